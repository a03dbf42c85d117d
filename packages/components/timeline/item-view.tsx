import { clsx } from "clsx";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "@/packages/i18n";
import { useAppStore } from "@/packages/store/store";
import { isClip, itemRange, type Item } from "@/packages/timeline/edits";
import type { Clip, MediaAsset, Slot } from "@/packages/timeline/schema";
import { timeMapOf } from "@/packages/timeline/time-map";
import { findTool } from "@/packages/tools/catalogue";
import { timelineTimeOfKeyframe } from "@/packages/tools/edits";
import { isAnimated } from "@/packages/tools/params";
import { itemName } from "../editor/item-name";
import { Filmstrip } from "../preview";
import { useIsMissing } from "../preview/missing-media";
import { timecode } from "../preview/timecode";
import { Icon, Text, useColours, type IconName } from "../ui";
import { activatable } from "../controls/activatable";
import { selectItem } from "./gestures";
import type { Page } from "./viewport";
import { WaveformStrip } from "./waveform-strip";

/** Between lanes. */
export const INSET_PT = 2;
const LABEL_NEEDS_PT = 44;
const SOUND_PT = 10;

export interface ItemViewProps {
  item: Item;
  asset?: MediaAsset;
  slot?: Slot;
  page: Page;
  top: number;
  height: number;
  /** The colour of whoever has it selected. */
  outline?: string;
  selected?: boolean;
  silenced?: boolean;
  dimmed?: boolean;
}

function speedLabel({ speedKeyframes }: Clip): string | undefined {
  const speeds = new Set(speedKeyframes.map(({ speed }) => Math.round(speed * 100) / 100));
  if (speeds.size > 1) return `${Math.min(...speeds)}–${Math.max(...speeds)}×`;
  return speeds.size === 0 || speeds.has(1) ? undefined : `${[...speeds][0]}×`;
}

function keyframeTimesMs(item: Item): number[] {
  const values = [...(isClip(item) ? [] : [item]), ...item.effects].flatMap(({ params }) =>
    Object.values(params),
  );
  const timesMs = values.filter(isAnimated).flatMap(({ keyframes }) => keyframes.map(({ atMs }) => atMs));
  return [...new Set(timesMs)].map((atMs) => timelineTimeOfKeyframe(item, atMs));
}

/** Only the part of the item that lies on the page is drawn, so an hour's clip costs no more than a short one. */
export const ItemView = memo(function ItemView(props: ItemViewProps): ReactElement {
  const { item, asset, slot, page, top, outline, selected, silenced, dimmed } = props;
  const { t } = useTranslation();
  const store = useAppStore();
  const colours = useColours();
  const missing = useIsMissing(asset?.id);
  const { startMs, endMs } = itemRange(item);
  const height = props.height - 2 * INSET_PT;
  const fromX = Math.max(0, page.startMs - startMs) * page.ptPerMs;
  const toX = Math.max(fromX + 2, (Math.min(endMs, page.endMs) - startMs) * page.ptPerMs - 1);
  const isPicture = !!slot?.startsWith("V");
  const name = missing ? t("errors.mediaMissing") : itemName(t, item, asset);
  const strip = isClip(item) &&
    asset &&
    !missing && { asset, fromX, toX, sourceAt: (x: number) => timeMapOf(item).sourceAt(x / page.ptPerMs) };
  const ownIcon = isClip(item) ? (isPicture ? undefined : "music-note") : findTool(item.type)?.icon;
  const icon = (missing ? "link-off" : ownIcon) as IconName | undefined;
  const caption = [
    isPicture && !missing ? selected && timecode(endMs - startMs) : name,
    isClip(item) && speedLabel(item),
  ]
    .filter(Boolean)
    .join("  ");
  const hasEffects = item.effects.some(({ enabled, type }) => enabled && type !== "transform");
  const ground = isPicture ? "bg-raised" : slot ? "bg-successSoft" : "bg-warningSoft";
  const times = { start: timecode(startMs), end: timecode(endMs) };
  const place = t("timeline.item", { name, slot: slot ?? t("groups.graphics"), ...times });
  const label = caption && caption !== name ? `${place}, ${caption}` : place;

  return (
    <View
      {...activatable(label, (extend) => selectItem(store, item.id, extend))}
      {...{ "aria-pressed": !!selected }}
      accessibilityState={{ selected }}
      className={clsx(
        "web:cursor-pointer absolute overflow-hidden rounded-md",
        missing ? "bg-errorSoft" : ground,
      )}
      style={{
        left: (startMs - page.startMs) * page.ptPerMs + fromX,
        top: top + INSET_PT,
        width: toX - fromX,
        height,
        opacity: dimmed ? 0.45 : 1,
      }}
    >
      <View aria-hidden pointerEvents="none" className="flex-1">
        {strip && isPicture && <Filmstrip {...strip} height={height} />}
        {strip && isPicture && strip.asset.hasAudio && !silenced && (
          <View className="absolute inset-x-0 bottom-0 bg-black/50">
            <WaveformStrip {...strip} height={SOUND_PT} colour={colours.muted} from="bottom" />
          </View>
        )}
        {strip && !isPicture && (
          <View className="absolute bottom-0.5">
            <WaveformStrip
              {...strip}
              height={height - 20}
              colour={silenced ? colours.muted : colours.success}
              from="middle"
            />
          </View>
        )}
        {toX - fromX >= LABEL_NEEDS_PT && (caption.length > 0 || hasEffects) && (
          <View className={clsx("absolute inset-x-1 flex-row", slot ? "top-0.5" : "inset-y-0 items-center")}>
            <View
              className={clsx("shrink flex-row items-center gap-1 rounded px-1", isPicture && "bg-black/70")}
            >
              {icon && <Icon name={icon} size={14} tone={missing ? "error" : slot ? "success" : "warning"} />}
              {caption.length > 0 && (
                <Text
                  variant="caption"
                  numberOfLines={1}
                  className="shrink"
                  style={{ fontVariant: ["tabular-nums"] }}
                >
                  {caption}
                </Text>
              )}
              {hasEffects && <Icon name="auto-fix-high" size={14} />}
            </View>
          </View>
        )}
        {selected &&
          keyframeTimesMs(item).map((atMs) => (
            <View
              key={atMs}
              className="absolute h-2.5 w-2.5 border border-background bg-text"
              style={{
                left: (atMs - startMs) * page.ptPerMs - fromX - 5,
                top: height / 2 - 5,
                transform: [{ rotate: "45deg" }],
              }}
            />
          ))}
        {outline && (
          <View className="absolute inset-0 rounded-md border-2" style={{ borderColor: outline }} />
        )}
      </View>
    </View>
  );
});
