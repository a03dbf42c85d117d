import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "@/packages/i18n";
import { useAppDispatch, useAppSelector } from "@/packages/store/store";
import { MAIN_SLOT } from "@/packages/timeline/edits";
import { addMediaTo, addMainMedia } from "../editor/add-media";
import { useDerived } from "../preview/signal";
import { Icon, Text, Touchable } from "../ui";
import type { LaneFrame } from "./lanes";
import { viewport } from "./viewport";

/** An invitation on each empty track, and a plus at the end of the main one. */
export function AddButtons({ lanes }: { lanes: readonly LaneFrame[] }): ReactElement[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const readOnly = useAppSelector((state) => state.editor.readOnly);
  const left = useDerived(viewport, ({ fixedX }) => fixedX ?? 20);
  return lanes.flatMap(({ slot, isEmpty, top, height, track }) => {
    if (!slot || slot === "CAP" || readOnly || track?.locked) return [];
    if (slot === MAIN_SLOT) {
      return (
        <Touchable
          key={slot}
          aria-label={t("commands.addMedia")}
          onPress={() => dispatch(addMainMedia())}
          className="absolute right-1 h-11 w-11 items-center justify-center"
          style={{ top: top + (height - 44) / 2 }}
        >
          <View className="h-8 w-8 items-center justify-center rounded-full bg-primary">
            <Icon name="add" tone="onPrimary" />
          </View>
        </Touchable>
      );
    }
    if (!isEmpty) return [];
    const label = t(slot.startsWith("V") ? "timeline.emptyOverlay" : "timeline.emptySound");
    return (
      <Touchable
        key={slot}
        aria-label={`${label}, ${slot}`}
        onPress={() => dispatch(addMediaTo([slot]))}
        className="absolute flex-row items-center gap-1 px-2"
        style={{ top, height, left }}
      >
        <Icon name="add" size={16} tone="muted" />
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {label}
        </Text>
      </Touchable>
    );
  });
}
