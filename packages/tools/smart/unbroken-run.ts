import type { Clip, Effect, ProjectDocument } from "@/packages/timeline/schema";
import { EDGE_TOLERANCE_MS, type TimeRange } from "@/packages/timeline/time";
import { clipsOnTrack } from "@/packages/timeline/queries";

const runsByClips = new WeakMap<Clip[], Map<string, Map<string, TimeRange>>>();

function findRuns(document: ProjectDocument, trackId: string, toolKey: string): Map<string, TimeRange> {
  const effectOf = (clip: Clip): Effect | undefined =>
    clip.effects.find(({ type, enabled }) => type === toolKey && enabled);
  const runs = new Map<string, TimeRange>();
  let previous: Clip | undefined;
  for (const clip of clipsOnTrack(document, trackId)) {
    if (!effectOf(clip)) continue;
    const carriesOn =
      previous?.assetId === clip.assetId &&
      Math.abs(previous.outMs - clip.inMs) <= EDGE_TOLERANCE_MS &&
      JSON.stringify(effectOf(previous)) === JSON.stringify(effectOf(clip));
    const run = carriesOn ? runs.get(previous!.id)! : { startMs: clip.inMs, endMs: clip.outMs };
    run.endMs = clip.outMs;
    runs.set(clip.id, run);
    previous = clip;
  }
  return runs;
}

/**
 * The source range of a clip together with the pieces that it was split from, while they have the same settings
 * of a tool. A path worked out over that range has no jump at the splits.
 */
export function unbrokenRun(document: ProjectDocument, clip: Clip, toolKey: string): TimeRange {
  const known = runsByClips.get(document.clips) ?? new Map<string, Map<string, TimeRange>>();
  runsByClips.set(document.clips, known);
  const key = `${clip.trackId}:${toolKey}`;
  if (!known.has(key)) known.set(key, findRuns(document, clip.trackId, toolKey));
  return known.get(key)!.get(clip.id) ?? { startMs: clip.inMs, endMs: clip.outMs };
}
