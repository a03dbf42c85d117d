import { EditorError } from "@/packages/timeline/errors";
import { asText } from "../inspect/sniff";

interface HeifImage {
  get_width(): number;
  get_height(): number;
  is_primary(): boolean;
  has_alpha_channel(): boolean;
  display(pixels: ImageData, done: (pixels: ImageData | null) => void): void;
}

interface Libheif {
  HeifDecoder: new () => { decode(bytes: Uint8Array): HeifImage[] };
}

/** Inside the largest canvas that iOS allows. The engine shows no more of a still than this. */
const MAX_PIXELS = 4096 * 4096;
const JPEG_QUALITY = 0.97;
const METADATA_BYTES = 64 * 1024;
/** An ICC profile's name, in UTF-16 or ASCII, or the code for P3 primaries. */
const DISPLAY_P3 = /D\0?i\0?s\0?p\0?l\0?a\0?y\0? \0?P\0?3|colrnclx\0\x0c/;

/** Decodes with libheif, since only Safari opens HEIC. Returns an upright sRGB JPEG, or a PNG if it has alpha. */
export async function convertHeic(bytes: Uint8Array): Promise<Blob> {
  const { default: startLibheif } = await import("libheif-js/libheif-wasm/libheif-bundle.mjs");
  // An instance for each picture: its memory can only grow, and goes when it does.
  const libheif = (await startLibheif()) as Libheif;
  const images = new libheif.HeifDecoder().decode(bytes);
  const image = images.find((candidate) => candidate.is_primary()) ?? images[0];
  if (!image) throw new EditorError("convertDamaged");
  const colorSpace = DISPLAY_P3.test(asText(bytes.subarray(0, METADATA_BYTES))) ? "display-p3" : "srgb";
  const blank = new ImageData(image.get_width(), image.get_height(), { colorSpace });
  const pixels = await new Promise<ImageData | null>((resolve) => image.display(blank, resolve));
  if (!pixels) throw new EditorError("convertDamaged");

  const bitmap = await createImageBitmap(pixels);
  const scale = Math.min(1, Math.sqrt(MAX_PIXELS / (bitmap.width * bitmap.height)));
  const canvas = new OffscreenCanvas(Math.floor(bitmap.width * scale), Math.floor(bitmap.height * scale));
  const context = canvas.getContext("2d", { willReadFrequently: true })!;
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({
    type: image.has_alpha_channel() ? "image/png" : "image/jpeg",
    quality: JPEG_QUALITY,
  });
}
