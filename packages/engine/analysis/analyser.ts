import type { AnalysisKind, AnalysisRequest } from "@/packages/tools/analysis";
import type { EngineHost } from "../host";
import type { Task } from "../task";

export interface Analyser<Options = unknown, Result = unknown> {
  kind: string;
  measure(request: AnalysisRequest<Options, Result>, host: EngineHost, task: Task): Promise<Result>;
}

export function defineAnalyser<Options, Result>(
  kind: AnalysisKind<Options, Result>,
  measure: Analyser<Options, Result>["measure"],
): Analyser<Options, Result> {
  return { kind: kind.name, measure };
}
