import { clsx } from "clsx";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "@/packages/i18n";
import { useAppStore } from "@/packages/store/store";
import { isClip, itemRange, type Item } from "@/packages/timeline/edits";
import type { Clip, MediaAsset, Slot } from "@/packages/timeline/schema";
import { itemName } from "../editor/item-name";
import { useIsMissing } from "../preview/missing-media";
import { timecode } from "../preview/timecode";
import { activatable } from "../controls/activatable";
import { selectItem } from "./gestures";
import { ItemFace } from "./item-face";
import type { Page } from "./viewport";

/** Between lanes. */
export const INSET_PT = 2;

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

/** Only the part of the item that lies on the page is drawn, so an hour's clip costs no more than a short one. */
export const ItemView = memo(function ItemView(props: ItemViewProps): ReactElement {
  const { item, asset, slot, page, top, outline, selected, silenced, dimmed } = props;
  const { t } = useTranslation();
  const store = useAppStore();
  const missing = useIsMissing(asset?.id);
  const { startMs, endMs } = itemRange(item);
  const height = props.height - 2 * INSET_PT;
  const fromX = Math.round(Math.max(0, page.startMs - startMs) * page.ptPerMs);
  const toX = Math.max(fromX + 2, Math.round((Math.min(endMs, page.endMs) - startMs) * page.ptPerMs - 1));
  const isPicture = !!slot?.startsWith("V");
  const name = missing ? t("errors.mediaMissing") : itemName(t, item, asset);
  const caption = [
    isPicture && !missing ? selected && timecode(endMs - startMs) : name,
    isClip(item) && speedLabel(item),
  ]
    .filter(Boolean)
    .join("  ");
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
      <ItemFace
        {...{ item, asset, slot, fromX, toX, height, caption, missing, outline, selected, silenced }}
        ptPerMs={page.ptPerMs}
      />
    </View>
  );
});
