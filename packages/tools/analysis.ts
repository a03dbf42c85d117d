import type { MediaAsset } from "@/packages/timeline/schema";
import type { TimeRange } from "@/packages/timeline/time";

/** A measurement of one asset. Results are JSON, cached by asset and never stored in the document. */
export interface AnalysisRequest<Options = unknown, Result = unknown> {
  kind: string;
  asset: MediaAsset;
  /** The source time that the result must cover. */
  range: TimeRange;
  options: Options;
  /** Never set: it only carries the type. */
  result?: Result;
}

export interface AnalysisKind<Options, Result> {
  name: string;
  request(asset: MediaAsset, range: TimeRange, options: Options): AnalysisRequest<Options, Result>;
}

/** Names a measurement, so that a tool can ask for it and the engine can supply it. */
export function defineAnalysis<Options, Result>(name: string): AnalysisKind<Options, Result> {
  return { name, request: (asset, range, options) => ({ kind: name, asset, range, options }) };
}

/** Undefined until it has been measured: the preview then shows the clip without it, and an export waits. */
export type AnalysisLookup = <Result>(request: AnalysisRequest<unknown, Result>) => Result | undefined;
