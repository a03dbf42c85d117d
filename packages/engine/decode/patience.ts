/** A codec that has said nothing for this long has died without reporting it. */
const PATIENCE_MS = 30_000;

/** Waits for one step of a codec, but never for ever, and no longer than the signal allows. */
export function patiently<Result>(step: Promise<Result>, signal?: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const stop = (reason: unknown): void => {
      tidy();
      reject(reason);
    };
    const onAbort = (): void => stop(signal?.reason);
    const timer = setTimeout(() => stop(new Error("the codec stopped answering")), PATIENCE_MS);
    const tidy = (): void => {
      clearTimeout(timer);
      signal?.removeEventListener("abort", onAbort);
    };
    signal?.addEventListener("abort", onAbort);
    step.then(resolve, reject).finally(tidy);
    if (signal?.aborted) onAbort();
  });
}
