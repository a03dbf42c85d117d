// NetInfo's web build would poll a server, and a guest's editing sends nothing.
export function isOnline(): boolean {
  return navigator.onLine;
}

/** Returns the function that stops listening. */
export function onConnectivityChange(listener: (online: boolean) => void): () => void {
  const controller = new AbortController();
  for (const name of ["online", "offline"]) {
    addEventListener(name, () => listener(isOnline()), { signal: controller.signal });
  }
  return () => controller.abort();
}
