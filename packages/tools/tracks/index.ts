import { addTrack, inSequence } from "@/packages/timeline/edits";
import { AUDIO_SLOTS, type Slot } from "@/packages/timeline/schema";
import type { Tool } from "../tool";

function trackTool(key: string, icon: string, slots: readonly Slot[]): Tool {
  return {
    key,
    icon,
    tier: "pro",
    group: "tracks",
    appliesTo: ["project"],
    use: "action",
    params: {},
    action: () => inSequence(slots.map(addTrack)),
  };
}

export const tracksTools: Tool[] = [
  trackTool("trackV3", "filter-3", ["V3"]),
  trackTool("trackV4", "filter-4", ["V3", "V4"]),
  trackTool("audioStems", "multitrack-audio", AUDIO_SLOTS),
];
