import type { AnalysisRequest } from "@/packages/tools/analysis";
import type { TaskContext } from "../context";
import type { Handlers } from "../peer";

export interface AnalysisTasks {
  analyse(input: AnalysisRequest): unknown;
}

export const analysisTasks: Handlers<AnalysisTasks, TaskContext> = {
  analyse: (request, context) => context.analysis.ensure(request, context),
};
