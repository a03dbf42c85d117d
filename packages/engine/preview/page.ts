import type { Caller, Handlers } from "../peer";
import type { PreviewEvents, PreviewTasks } from "./contract";
import type { PlayerTasks } from "./tasks";

export interface PreviewPageSetup {
  /** The preview puts its canvas here, filling it. */
  stage: HTMLElement;
  callWorker: Caller<PlayerTasks>;
  emit<Name extends keyof PreviewEvents>(name: Name, payload: PreviewEvents[Name]): void;
}

export interface PreviewPage {
  tasks: Partial<Handlers<PreviewTasks>>;
  /** Every event of the worker comes here. */
  onWorkerEvent(name: string, payload: unknown): void;
  /** The worker was stopped or died; the next call starts a new one. */
  dispose(): void;
}

/** The part of the preview that a worker cannot hold: the canvas and the audio clock. */
export function createPreviewPage(_setup: PreviewPageSetup): PreviewPage {
  return { tasks: {}, onWorkerEvent: () => {}, dispose: () => {} };
}
