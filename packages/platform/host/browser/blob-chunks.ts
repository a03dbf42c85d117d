const CHUNK_BYTES = 4 * 2 ** 20;

export interface Chunks {
  /** Good only until the next call. Empty or undefined at the end. */
  next(): Promise<Uint8Array | undefined>;
  cancel(): Promise<void>;
}

/** Through one buffer where the browser allows, since used chunks pile up faster than they are collected. */
export function chunksOf(blob: Blob): Chunks {
  const stream = blob.stream();
  try {
    const reader = stream.getReader({ mode: "byob" });
    let buffer = new ArrayBuffer(CHUNK_BYTES);
    return {
      async next() {
        const { value } = await reader.read(new Uint8Array(buffer));
        if (value) buffer = value.buffer;
        return value;
      },
      cancel: () => reader.cancel(),
    };
  } catch {
    // Not every browser's blobs give byte streams.
    const reader = stream.getReader();
    return { next: async () => (await reader.read()).value, cancel: () => reader.cancel() };
  }
}
