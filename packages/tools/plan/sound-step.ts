import type { Clip, MediaAsset } from "@/packages/timeline/schema";
import type { AnalysisLookup } from "../analysis";

export interface SoundContext {
  clip: Clip;
  asset: MediaAsset;
  durationMs: number;
  analysis: AnalysisLookup;
}

/** One processor of a clip's sound chain. */
export type SoundStep = { kind: "gain"; gainDb: number };
