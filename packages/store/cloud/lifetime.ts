import { EditorError } from "@/packages/timeline/errors";

let controller = new AbortController();
let lastTurn: Promise<unknown> = Promise.resolve();

/** Every request, timer and socket of the cloud ends with this signal. */
export function cloudSignal(): AbortSignal {
  return controller.signal;
}

export function endCloudWork(): void {
  controller.abort();
}

export function beginCloudWork(): AbortSignal {
  endCloudWork();
  controller = new AbortController();
  return controller.signal;
}

/** Work on links takes turns, so that none decides from what another is about to change. */
export function inSyncTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const { signal } = controller;
  const result = lastTurn.then(() =>
    signal.aborted ? Promise.reject(new EditorError("cancelled")) : work(),
  );
  lastTurn = result.catch(() => {});
  return result;
}

/** For a failure in the background. Checks repeat, and what the user must hear is told where it is found. */
export function leaveToNextCheck(): void {}
