/** Files served beside the browser's engine, by their name there, with their paths from the project's root. */
export const ENGINE_RESOURCES: Record<string, string> = {
  // FFmpeg is under the GPL, so it stays a separate, unchanged program and is never bundled.
  "ffmpeg-core.js": "node_modules/@ffmpeg/core/dist/esm/ffmpeg-core.js",
  "ffmpeg-core.wasm": "node_modules/@ffmpeg/core/dist/esm/ffmpeg-core.wasm",
};
