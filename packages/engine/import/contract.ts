import type { MediaAsset } from "@/packages/timeline/schema";
import type { PickedFile } from "../files";

export interface Waveform {
  peaksPerSecond: number;
  /** The loudest sample of each slice, 0 to 255. */
  peaks: Uint8Array;
}

export interface ImportTasks {
  /** Judges a file by its content and stores it in a form that the engine reads exactly. */
  importMedia(input: {
    file: PickedFile;
    assetId: string;
    /** Reads a suitable original where it lies, so the asset lasts only until the engine stops. */
    inPlace?: boolean;
  }): MediaAsset;
  /** Upright JPEG data URLs, one for each time. */
  thumbnails(input: { asset: MediaAsset; timesMs: number[]; heightPx: number }): string[];
  waveform(input: { asset: MediaAsset }): Waveform;
}
