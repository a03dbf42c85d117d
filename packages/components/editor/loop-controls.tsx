import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "@/packages/i18n";
import { setLoopPoint, useLoopRange, type LoopPoint } from "../preview/loop-points";
import { playhead } from "../preview/playback";
import { timecode } from "../preview/timecode";
import { Direction, Text, Touchable } from "../ui";
import { CommandButton } from "./command-button";

function PointControls({ point, atMs }: { point: LoopPoint; atMs: number | undefined }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <CommandButton name={`${point}Earlier`} />
      <Touchable
        aria-label={t(point === "a" ? "commands.setA" : "commands.setB")}
        onPress={() => setLoopPoint(point, playhead.get())}
        className="h-11 min-w-14 justify-center"
      >
        <View className="items-center rounded-md bg-primarySoft px-1.5 py-0.5">
          <Text variant="caption" tone="primary" className="font-bold">
            {point.toUpperCase()}
          </Text>
          <Text variant="caption" style={{ fontVariant: ["tabular-nums"] }}>
            {atMs === undefined ? "–" : timecode(atMs)}
          </Text>
        </View>
      </Touchable>
      <CommandButton name={`${point}Later`} />
    </View>
  );
}

/** A and B are set to the playhead by their buttons, and nudged a frame by the arrows, also while it plays. */
export function LoopControls(): ReactElement {
  const range = useLoopRange();
  return (
    <Direction fixed="ltr" className="flex-row items-center justify-center">
      <PointControls point="a" atMs={range?.startMs} />
      <PointControls point="b" atMs={range?.endMs} />
    </Direction>
  );
}
