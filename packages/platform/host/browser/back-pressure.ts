const BYTES_PER_RECEIPT = 24 * 2 ** 20;
const POLL_INTERVAL_MS = 10;

function isLive(blobUrl: string): boolean {
  const request = new XMLHttpRequest();
  request.open("GET", blobUrl, false);
  try {
    request.send();
    return request.status === 200;
  } catch {
    return false;
  }
}

/**
 * Holds FFmpeg back when it writes faster than the engine takes. Its worker never returns to the event loop,
 * so it hears no message, and memory cannot be shared without cross-origin isolation. What it can see while
 * blocked is whether a blob address still exists: it sends one after each stretch of output, the engine
 * revokes it on getting there, and FFmpeg waits whenever it is two stretches ahead.
 *
 * Returns the function to call with the size of each piece sent.
 */
export function createBackPressure(sendReceipt: (url: string) => void): (sentBytes: number) => void {
  // Shared memory that stays within one thread is always allowed, and lets it sleep.
  const sleeper = new Int32Array(new WebAssembly.Memory({ initial: 1, maximum: 1, shared: true }).buffer);
  let bytesSinceReceipt = 0;
  let lastReceipt: string | undefined;
  return (sentBytes) => {
    bytesSinceReceipt += sentBytes;
    if (bytesSinceReceipt < BYTES_PER_RECEIPT) return;
    bytesSinceReceipt = 0;
    while (lastReceipt && isLive(lastReceipt)) Atomics.wait(sleeper, 0, 0, POLL_INTERVAL_MS);
    lastReceipt = URL.createObjectURL(new Blob([" "]));
    sendReceipt(lastReceipt);
  };
}
