const NEEDED = ["VideoDecoder", "VideoEncoder", "OffscreenCanvas", "WebAssembly", "FileSystemFileHandle"];

/** What the engine needs and this browser lacks, by the names that its makers use. */
export function missingAbilities(): string[] {
  return NEEDED.filter((name) => !(name in globalThis));
}
