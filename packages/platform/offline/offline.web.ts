/** Stores the app's own files, the engine and the transcoder, so that later visits need no network. */
export function keepAppOffline(): void {
  if (__DEV__) return;
  // Where workers are blocked, as in a private window, the app still works online.
  navigator.serviceWorker?.register("/service-worker.js").catch(() => {});
}
