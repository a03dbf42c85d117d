import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "@/packages/i18n";
import { frameOnScreen, type TimeRange } from "@/packages/timeline/time";
import { adjustable, DragArea, type DragPoint } from "../controls";
import {
  extent,
  pause,
  seekTo,
  stepFrames,
  togglePlay,
  useIsPlaying,
  usePlayheadMs,
} from "../preview/playback";
import { useSignal } from "../preview/signal";
import { timecode } from "../preview/timecode";
import { Direction, IconButton, Text } from "../ui";
import { CommandButton } from "./command-button";

const THUMB_PT = 12;

function Clock({ withTotal }: { withTotal: boolean }): ReactElement {
  const { t } = useTranslation();
  const { durationMs, fps } = useSignal(extent);
  const playheadMs = usePlayheadMs();
  const text = timecode(playheadMs, fps);
  return (
    <View
      className="min-h-11 flex-row flex-wrap content-center items-center gap-x-1 rounded-md px-2"
      {...adjustable({
        label: t("editor.playhead"),
        value: frameOnScreen(playheadMs, fps),
        min: 0,
        max: frameOnScreen(durationMs, fps),
        text,
        onStep: stepFrames,
      })}
    >
      <Text variant="time" maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
      {withTotal && (
        <Text variant="time" tone="muted" maxFontSizeMultiplier={1.2}>
          / {timecode(durationMs, fps)}
        </Text>
      )}
    </View>
  );
}

/** Stands in for the timeline where that is out of sight. The clock beside it is the keyboard's way. */
function Scrubber({ marked }: { marked?: TimeRange }): ReactElement {
  const { durationMs } = useSignal(extent);
  const playheadMs = usePlayheadMs();
  const [width, setWidth] = useState(0);
  const xOf = (timeMs: number): number => ((width - THUMB_PT) * timeMs) / (durationMs || 1);
  const seek = ({ x }: DragPoint): void => seekTo(((x - THUMB_PT / 2) / (width - THUMB_PT)) * durationMs);
  return (
    <DragArea
      testID="scrubber"
      className="web:cursor-pointer h-11 flex-1 justify-center"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStart={pause}
      onMove={seek}
      onTap={seek}
    >
      <View className="mx-1.5 h-1 rounded-full bg-border">
        {marked && (
          <View
            className="absolute h-1 rounded-full bg-primary"
            style={{ left: xOf(marked.startMs), width: xOf(marked.endMs - marked.startMs) }}
          />
        )}
      </View>
      <View className="absolute top-4 h-3 w-3 rounded-full bg-text" style={{ left: xOf(playheadMs) }} />
    </DragArea>
  );
}

function PlayButton(): ReactElement {
  const { t } = useTranslation();
  const playing = useIsPlaying();
  return (
    <IconButton
      icon={playing ? "pause" : "play-arrow"}
      size={30}
      label={t(playing ? "commands.pause" : "editor.play")}
      onPress={togglePlay}
    />
  );
}

const ROW = "web:select-none flex-row items-center px-1";

export function Transport({ wide }: { wide: boolean }): ReactElement {
  return (
    <Direction fixed="ltr" className={ROW}>
      <View className="min-w-0 flex-1 flex-row">
        <View className="shrink">
          <Clock withTotal />
        </View>
      </View>
      <CommandButton name="previousFrame" />
      <PlayButton />
      <CommandButton name="nextFrame" />
      <View className="flex-1 flex-row justify-end">
        {!wide && <CommandButton name="undo" />}
        {!wide && <CommandButton name="redo" />}
        <CommandButton name="fullScreen" />
      </View>
    </Direction>
  );
}

/** For full screen, and for a phone while a panel is open. `marked` is the clip being worked on. */
export function SlimTransport({ marked, onLeave }: { marked?: TimeRange; onLeave?(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Direction fixed="ltr" className={ROW}>
      <PlayButton />
      <Clock withTotal={!!onLeave} />
      <Scrubber marked={marked} />
      {onLeave ? (
        <IconButton icon="fullscreen-exit" label={t("editor.leaveFullScreen")} onPress={onLeave} />
      ) : (
        <>
          <CommandButton name="undo" />
          <CommandButton name="redo" />
        </>
      )}
    </Direction>
  );
}
