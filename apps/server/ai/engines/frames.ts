import type { MediaResult } from "@/packages/api/ai/results";
import type { Size } from "@/packages/timeline/queries";
import { stage, type Job } from "./job";
import { input, QUIET } from "./media";
import { readPieces, writePieces } from "./programs";

/** Upright RGB, or one grey byte a pixel for a mask. */
export interface Frame extends Size {
  pixels: Uint8Array;
  atMs: number;
}

const EXACT = "flags=bicubic+accurate_rnd+full_chroma_int";
export const TO_BT709 = `scale=out_color_matrix=bt709:out_range=tv:${EXACT},format=yuv420p,setsar=1`;
export const H264 = [
  ...["-c:v", "libx264", "-preset", "veryfast", "-crf", "16", "-g", "30", "-c:a", "aac", "-b:a", "192k"],
  ...["-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709", "-color_range", "tv"],
  ...["-map_metadata", "-1", "-movflags", "+faststart"],
];

/** The upload's size, made smaller if its long side is over the limit. Video sides are even. */
export function sizeWithin({ media }: Pick<Job, "media">, longSidePx = Infinity): Size {
  const { widthPx, heightPx, still } = media.picture!;
  const scale = Math.min(1, longSidePx / Math.max(widthPx, heightPx));
  const step = still ? 1 : 2;
  const side = (lengthPx: number): number => Math.max(step, step * Math.round((lengthPx * scale) / step));
  return { widthPx: side(widthPx), heightPx: side(heightPx) };
}

/** The upload's frames at a steady rate, by default its own, reporting progress. */
export async function* readFrames(job: Job, size: Size, fps = job.media.picture!.fps): AsyncGenerator<Frame> {
  const { path, durationMs, picture } = job.media;
  // Rounding up makes each frame the one on screen at its time, however low the rate.
  const rate = picture!.still ? "" : `fps=${fps}:start_time=0:round=${fps < picture!.fps ? "up" : "near"},`;
  const filter = `${rate}scale=${size.widthPx}:${size.heightPx}:${EXACT}`;
  const args = [
    ...QUIET,
    ...input(path),
    "-map",
    "0:V:0",
    "-vf",
    filter,
    "-pix_fmt",
    "rgb24",
    "-f",
    "rawvideo",
    "-",
  ];
  let index = 0;
  for await (const pixels of readPieces("ffmpeg", args, size.widthPx * size.heightPx * 3)) {
    const atMs = Math.round((index++ * 1000) / fps);
    yield { ...size, pixels, atMs };
    job.report(atMs / (durationMs || 1));
  }
}

export function videoResult(job: Job): MediaResult {
  return { path: job.file("result.mp4"), contentType: "video/mp4" };
}

export function rawInput({ widthPx, heightPx }: Size, format: string, fps = 1): string[] {
  return ["-f", "rawvideo", "-pix_fmt", format, "-s", `${widthPx}x${heightPx}`, "-r", String(fps), "-i", "-"];
}

/** Runs every frame through `change`, which works in place, and keeps the sound. */
export async function changeFrames(
  job: Job,
  change: (frame: Frame, index: number) => unknown,
): Promise<MediaResult> {
  const size = sizeWithin(job);
  async function* changed(): AsyncGenerator<Uint8Array> {
    let index = 0;
    for await (const frame of readFrames(job, size)) {
      await change(frame, index++);
      yield frame.pixels;
    }
  }
  const inputs = [...rawInput(size, "rgb24", job.media.picture!.fps), ...input(job.media.path)];
  await writePieces(
    "ffmpeg",
    [...QUIET, ...inputs, "-map", "0:v", "-map", "1:a:0?", "-vf", TO_BT709, ...H264, videoResult(job).path],
    changed(),
  );
  return videoResult(job);
}

export async function readStill(job: Job, size: Size): Promise<Frame> {
  for await (const frame of readFrames(stage(job, 0, 0), size)) return frame;
  throw new Error("The picture could not be decoded.");
}

/** `filter` gets the pieces as its first input, and the upload as its second. */
export async function writeStill(
  job: Job,
  piecesInput: string[],
  filter: string,
  pieces: AsyncIterable<Uint8Array> | Uint8Array[],
): Promise<MediaResult> {
  const path = job.file("result.png");
  await writePieces(
    "ffmpeg",
    [
      ...QUIET,
      ...piecesInput,
      ...input(job.media.path),
      "-filter_complex",
      filter,
      "-f",
      "image2pipe",
      "-c:v",
      "png",
      path,
    ],
    pieces,
  );
  return { path, contentType: "image/png" };
}
