import { LIMITS } from "@/packages/timeline/limits";
import type { Clip } from "@/packages/timeline/schema";
import { EDGE_TOLERANCE_MS, type TimeRange } from "@/packages/timeline/time";
import { timeMapOf } from "@/packages/timeline/time-map";
import { LOOP_DIRECTIONS, MAX_LOOP_COUNT, MIN_LOOP_COUNT } from "@/packages/timeline/time-map-path";
import { choiceParam, numberParam, type NumberParam } from "../params";
import { defineTool } from "../tool";

function sourceTime(initial: number, advanced = false): NumberParam {
  return numberParam({ min: 0, max: LIMITS.durationMs, initial, unit: "ms", advanced });
}

/** The clip's time map does the work. */
export const loop = defineTool({
  key: "loop",
  tier: "free",
  group: "editing",
  icon: "repeat",
  appliesTo: ["video", "sound"],
  use: "panel",
  params: {
    aMs: sourceTime(0),
    bMs: sourceTime(LIMITS.durationMs),
    count: numberParam({
      min: MIN_LOOP_COUNT,
      max: MAX_LOOP_COUNT,
      initial: MIN_LOOP_COUNT,
      unit: "times",
      logarithmic: true,
    }),
    direction: choiceParam(LOOP_DIRECTIONS),
    skipStartMs: sourceTime(0, true),
    skipEndMs: sourceTime(0, true),
  },
  refuse({ aMs, bMs, count }) {
    if (bMs <= aMs) return "bMs must be after aMs";
    return Number.isInteger(count) ? undefined : "count must be a whole number";
  },
});

/** The source that a clip plays during a stretch of the timeline, or undefined where it plays none. */
export function sourceRangeUnder(
  clip: Clip,
  { startMs, endMs }: TimeRange,
): { aMs: number; bMs: number } | undefined {
  const map = timeMapOf(clip);
  const edgesMs = map.legs.flatMap((leg) => {
    const fromMs = Math.max(leg.startMs, startMs - clip.startMs);
    const toMs = Math.min(leg.endMs, endMs - clip.startMs);
    if (toMs - fromMs <= EDGE_TOLERANCE_MS) return [];
    return [map.sourceAt(fromMs), toMs === leg.endMs ? leg.toMs : map.sourceAt(toMs)];
  });
  return edgesMs.length > 0 ? { aMs: Math.min(...edgesMs), bMs: Math.max(...edgesMs) } : undefined;
}
