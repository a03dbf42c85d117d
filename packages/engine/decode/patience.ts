/** A codec that has said nothing for this long has died without reporting it. */
const PATIENCE_S = 30;

/**
 * Waits for one step of a codec or a worker, but never for ever, and no longer than the signal allows. It counts
 * ticks and not the clock, so time spent frozen in the background, or asleep, is not held against the step.
 */
export function patiently<Result>(
  step: Promise<Result>,
  signal?: AbortSignal,
  patienceS = PATIENCE_S,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const stop = (reason: unknown): void => {
      tidy();
      reject(reason);
    };
    const onAbort = (): void => stop(signal?.reason);
    let waitedS = 0;
    const timer = setInterval(() => {
      if (++waitedS >= patienceS) stop(new Error("the codec stopped answering"));
    }, 1000);
    const tidy = (): void => {
      clearInterval(timer);
      signal?.removeEventListener("abort", onAbort);
    };
    signal?.addEventListener("abort", onAbort);
    step.then(resolve, (error: unknown) => reject(asCodecFailure(error))).finally(tidy);
    if (signal?.aborted) onAbort();
  });
}

/** A codec that the system takes back, or that is closed in mid-step, must pass for neither a full disk nor a cancel. */
function asCodecFailure(error: unknown): unknown {
  const misleads = error instanceof DOMException && ["QuotaExceededError", "AbortError"].includes(error.name);
  return misleads ? new Error(error.message) : error;
}
