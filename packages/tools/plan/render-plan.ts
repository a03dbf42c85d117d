import { clipsOnTrack, projectDurationMs } from "@/packages/timeline/queries";
import {
  SLOTS,
  type Clip,
  type MediaAsset,
  type ProjectDocument,
  type Slot,
} from "@/packages/timeline/schema";
import type { TimeRange } from "@/packages/timeline/time";
import { timeMapOf, type TimeMap } from "@/packages/timeline/time-map";
import type { AnalysisRequest } from "../analysis";
import { bindTool, type BoundTool } from "../bind";

export interface PlannedClip extends TimeRange {
  clip: Clip;
  asset: MediaAsset;
  map: TimeMap;
  /** Those that are switched on, in order. */
  effects: BoundTool[];
  audible: boolean;
  /** A transition is centred on its cut, so the clip is also seen and heard this long before its start... */
  leadMs: number;
  /** ...and this long after its end. Each crossfade lasts twice as long. */
  tailMs: number;
}

export interface PlannedTrack {
  slot: Slot;
  /** In timeline order. */
  clips: PlannedClip[];
}

/** A document made ready to answer, for any time, what is seen and heard. */
export interface RenderPlan {
  document: ProjectDocument;
  durationMs: number;
  /** V1 first. */
  tracks: PlannedTrack[];
}

export function compilePlan(document: ProjectDocument): RenderPlan {
  const assets = new Map(document.assets.map((asset) => [asset.id, asset]));
  const tracks = [...document.tracks]
    .sort((a, b) => SLOTS.indexOf(a.slot) - SLOTS.indexOf(b.slot))
    .map(({ id, slot, muted }) => {
      const silenced = muted || (slot.startsWith("V") && document.project.originalSoundMuted);
      const clips = clipsOnTrack(document, id).map((clip): PlannedClip => {
        const asset = assets.get(clip.assetId)!;
        const map = timeMapOf(clip);
        const effects = clip.effects.filter((effect) => effect.enabled).map(bindTool);
        const audible = asset.hasAudio && !silenced;
        const { startMs } = clip;
        return {
          clip,
          asset,
          map,
          effects,
          audible,
          startMs,
          endMs: startMs + map.durationMs,
          leadMs: 0,
          tailMs: 0,
        };
      });
      return { slot, clips };
    });
  return { document, durationMs: projectDurationMs(document), tracks };
}

/** Every measurement that the plan's tools ask for. */
export function analysisNeeds(plan: RenderPlan): AnalysisRequest[] {
  return plan.tracks
    .flatMap((track) => track.clips)
    .flatMap(({ clip, asset, effects }) =>
      effects.flatMap(({ tool, valuesAt }) => tool.needs?.(valuesAt(clip.inMs), clip, asset) ?? []),
    );
}
