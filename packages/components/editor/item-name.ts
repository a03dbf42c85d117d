import type { TFunction } from "i18next";
import { isClip, type Item } from "@/packages/timeline/edits";
import type { MediaAsset } from "@/packages/timeline/schema";

/** A clip's file, or a graphic's own words where it has any. */
export function itemName(t: TFunction, item: Item, asset: MediaAsset | undefined): string {
  if (isClip(item)) return asset?.name || t("editor.clip");
  const { text } = item.params;
  return (
    (typeof text === "string" && text.trim().replace(/\s+/g, " ").slice(0, 80)) ||
    t(`tools.${item.type}.name`)
  );
}
