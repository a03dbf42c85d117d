import type { Aspect, Project } from "@/packages/timeline/schema";
import { MINUTE_MS } from "@/packages/timeline/time";
import type { Region } from "../plan/layer";

export interface SocialFormat {
  aspect: Aspect;
  resolution: "1080p";
  /** The longest video that the network takes in this format. */
  longestMs: number;
  /** The part of the frame that the network's own buttons and captions leave clear. */
  safe: Region;
}

function format(aspect: Aspect, minutes: number, [top, right, bottom, left]: number[]): SocialFormat {
  const safe = { left, top, width: 1 - left - right, height: 1 - top - bottom };
  return { aspect, resolution: "1080p", longestMs: minutes * MINUTE_MS, safe };
}

export const SOCIAL_FORMATS = {
  reels: format("9:16", 3, [0.14, 0.12, 0.22, 0.06]),
  tiktok: format("9:16", 10, [0.1, 0.14, 0.24, 0.06]),
  shorts: format("9:16", 3, [0.1, 0.15, 0.2, 0.05]),
  youtube: format("16:9", 12 * 60, [0.08, 0.05, 0.12, 0.05]),
  square: format("1:1", 3, [0.06, 0.06, 0.06, 0.06]),
  portrait: format("4:5", 3, [0.1, 0.06, 0.1, 0.06]),
};
export type SocialFormatName = keyof typeof SOCIAL_FORMATS;

/** The project's preset, unless its aspect has been changed since. */
export function socialFormatOf({ socialPreset = "", aspect }: Project): SocialFormat | undefined {
  const chosen = Object.hasOwn(SOCIAL_FORMATS, socialPreset)
    ? SOCIAL_FORMATS[socialPreset as SocialFormatName]
    : undefined;
  return chosen?.aspect === aspect ? chosen : undefined;
}
