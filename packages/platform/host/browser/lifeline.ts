// A worker that is killed says nothing. But its Web Locks are let go, so it holds one, and its parent waits for that.

/** Called in the worker. */
export function holdLifeline(): Promise<void> {
  const lifeline = `worker/${crypto.randomUUID()}`;
  return new Promise((held) => {
    const holdForEver = (): Promise<never> => {
      self.postMessage({ lifeline });
      held();
      return new Promise(() => {});
    };
    // Where storage is refused, so are locks.
    navigator.locks.request(lifeline, holdForEver).catch(() => held());
  });
}

/** Starts a worker whose death, unless by `terminate`, comes as an `error` event. */
export function startWatchedWorker(url: string | URL): Worker {
  const worker = new Worker(url, { type: "module" });
  let isTerminated = false;
  worker.terminate = () => {
    isTerminated = true;
    Worker.prototype.terminate.call(worker);
  };
  worker.addEventListener("message", (event: MessageEvent<{ lifeline?: string }>) => {
    if (!event.data.lifeline) return;
    event.stopImmediatePropagation();
    void navigator.locks.request(event.data.lifeline, () => {
      if (!isTerminated) worker.dispatchEvent(new ErrorEvent("error", { message: "its worker was ended" }));
    });
  });
  return worker;
}
