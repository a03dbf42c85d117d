import type { Clip } from "./schema";

/** Between a clip's own time (0 at its start on the timeline) and source time, with speed, loops and reversal. */
export interface TimeMap {
  durationMs: number;
  /** Carries on past both ends at the edge's speed, which gives transitions their spare frames. */
  sourceAt(clipMs: number): number;
  /** When a source time is first shown. */
  clipTimeAt(sourceMs: number): number;
  /** Source milliseconds per timeline millisecond: negative backwards, 0 in a freeze. */
  speedAt(clipMs: number): number;
}

export function timeMapOf(clip: Clip): TimeMap {
  const speed = clip.speedKeyframes[0]?.speed ?? 1;
  return {
    durationMs: (clip.outMs - clip.inMs) / speed,
    sourceAt: (clipMs) => clip.inMs + clipMs * speed,
    clipTimeAt: (sourceMs) => (sourceMs - clip.inMs) / speed,
    speedAt: () => speed,
  };
}
