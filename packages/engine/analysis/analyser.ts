import type { AnalysisKind, AnalysisRequest } from "@/packages/tools/analysis";
import type { EngineHost } from "../host";
import type { Task } from "../task";

export interface Analyser<Options = unknown, Result = unknown> {
  kind: string;
  /** The result is a list of samples in time order, so it can be measured in pieces and serve any range in it. */
  isTimeSeries: boolean;
  measure(request: AnalysisRequest<Options, Result>, host: EngineHost, task: Task): Promise<Result>;
}

export interface Sample {
  /** Source time. */
  atMs: number;
}

/** For a result that sums up its range, such as a loudness: it serves only that same range again. */
export function defineAnalyser<Options, Result>(
  kind: AnalysisKind<Options, Result>,
  measure: Analyser<Options, Result>["measure"],
): Analyser<Options, Result> {
  return { kind: kind.name, isTimeSeries: false, measure };
}

/**
 * For samples over time. No stretch of a source is measured twice. Where two pieces overlap, the earlier
 * piece's samples are kept.
 */
export function defineSeriesAnalyser<Options, Result extends Sample[]>(
  kind: AnalysisKind<Options, Result>,
  measure: Analyser<Options, Result>["measure"],
): Analyser<Options, Result> {
  return { kind: kind.name, isTimeSeries: true, measure };
}
