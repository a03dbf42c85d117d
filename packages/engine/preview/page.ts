import type { Caller, Handlers } from "../peer";
import type { PreviewEvents, PreviewTasks } from "./contract";
import { createSpeaker } from "./speaker";
import type { PlayerTasks } from "./tasks";

export interface PreviewPageSetup {
  /** The preview puts its canvas here, filling it. */
  stage: HTMLElement;
  callWorker: Caller<PlayerTasks>;
  emit<Name extends keyof PreviewEvents>(name: Name, payload: PreviewEvents[Name]): void;
}

export interface PreviewPage {
  /** Those that the page has a part in. The rest go straight to the worker. */
  tasks: Handlers<Pick<PreviewTasks, "previewOpen" | "previewPlay">>;
  /** Every event of the worker comes here. */
  onWorkerEvent(name: string, payload: unknown): void;
  /** The worker was stopped or died; the next call starts a new one. */
  dispose(): void;
}

/** The part of the preview that a worker cannot hold: the canvas's element and the audio device. */
export function createPreviewPage({ stage, callWorker, emit }: PreviewPageSetup): PreviewPage {
  const element = document.createElement("canvas");
  element.style.cssText = "position:absolute;inset:0;width:100%;height:100%";
  const { port1: workerPort, port2: speakerPort } = new MessageChannel();
  // These two calls fail only with the engine itself, which the call beside them reports.
  const speaker = createSpeaker(speakerPort, (latencyMs) => {
    callWorker("playerLatency", { latencyMs }).catch(() => {});
  });

  function attach(): void {
    if (element.parentNode) return;
    stage.append(element);
    const canvas = element.transferControlToOffscreen();
    callWorker("playerAttach", { canvas, speaker: workerPort }, { transfer: [canvas, workerPort] }).catch(
      () => {},
    );
  }

  return {
    tasks: {
      previewOpen(input) {
        attach();
        speaker.sleepSoon();
        return callWorker("previewOpen", input);
      },
      previewPlay(input) {
        if (input.rate === 0) speaker.sleepSoon();
        else speaker.wake();
        return callWorker("previewPlay", input);
      },
    },
    onWorkerEvent(name, payload) {
      if (name === "playbackEnded") speaker.sleepSoon();
      else emit(name as keyof PreviewEvents, payload as never);
    },
    dispose() {
      element.remove();
      speaker.close();
    },
  };
}
