import type { AnalysisStore } from "./analysis/store";
import type { EngineHost } from "./host";
import type { Task } from "./task";

/** What lives as long as the engine's worker. */
export interface Engine {
  host: EngineHost;
  analysis: AnalysisStore;
  /** Sends an event to the page. */
  emit(name: string, payload: unknown, transfer?: Transferable[]): void;
}

export type TaskContext = Engine & Task;
