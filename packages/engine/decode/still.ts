import type { StoredFile } from "../files";
import type { EngineHost } from "../host";
import { readWhole } from "../storage";

/** Room to zoom into a 4K frame, and inside the largest canvas that iOS allows. */
const MAX_PIXELS = 4096 * 4096;

/** Upright sRGB with straight alpha. */
export async function decodeStill(host: EngineHost, file: StoredFile): Promise<VideoFrame> {
  const bitmap = await createImageBitmap(new Blob([(await readWhole(host, file)) as BlobPart]));
  const scale = Math.min(1, Math.sqrt(MAX_PIXELS / (bitmap.width * bitmap.height)));
  const [width, height] = [bitmap.width, bitmap.height].map((sidePx) =>
    Math.max(1, Math.floor(sidePx * scale)),
  );
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { willReadFrequently: true })!;
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const { data } = context.getImageData(0, 0, width, height);
  // Frees the canvas's pixels now, and not when it is collected.
  canvas.width = 0;
  const init = {
    format: "RGBA" as const,
    codedWidth: width,
    codedHeight: height,
    timestamp: 0,
    transfer: [data.buffer],
  };
  return new VideoFrame(data, init);
}
