import type { AnalysisLookup, AnalysisRequest } from "@/packages/tools/analysis";
import type { EngineHost } from "../host";
import type { Task } from "../task";
import type { Analyser } from "./analyser";

export interface AnalysisStore {
  /** What is in memory now. */
  lookup: AnalysisLookup;
  /** From memory, from the cache, or by measuring. */
  ensure<Result>(request: AnalysisRequest<unknown, Result>, task: Task): Promise<Result>;
}

export function createAnalysisStore(host: EngineHost, analysers: readonly Analyser[]): AnalysisStore {
  const results = new Map<string, unknown>();
  const keyOf = ({ kind, asset, range, options }: AnalysisRequest): string =>
    JSON.stringify([kind, asset.localUri, range, options]);
  return {
    lookup: (request) => results.get(keyOf(request)) as never,
    async ensure(request, task) {
      const key = keyOf(request);
      const analyser = analysers.find(({ kind }) => kind === request.kind)!;
      if (!results.has(key)) results.set(key, await analyser.measure(request, host, task));
      return results.get(key) as never;
    },
  };
}
