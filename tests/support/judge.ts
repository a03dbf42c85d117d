// Reads media with FFmpeg, so that no export is judged by our own code alone.
import { execFileSync, spawnSync } from "node:child_process";

export const JUDGE_RATE_HZ = 48_000;
const maxBuffer = 2 ** 31;

/** Returns standard output. */
export const ffmpeg = (...args: string[]) =>
  execFileSync("ffmpeg", ["-v", "error", "-nostdin", "-y", ...args], { maxBuffer });

/** Returns the log, where filters such as psnr and ebur128 report. */
export const ffmpegLog = (...args: string[]) =>
  spawnSync("ffmpeg", ["-hide_banner", "-nostdin", ...args, "-f", "null", "-"], {
    maxBuffer,
    encoding: "utf8",
  }).stderr;

type Fields = Record<string, string | number | Record<string, string> | undefined>;

export function probe(path: string): { format: Fields; streams: Fields[]; video: Fields; audio: Fields } {
  const args = ["-v", "error", "-of", "json", "-show_format", "-show_streams", path];
  const { format, streams } = JSON.parse(execFileSync("ffprobe", args, { encoding: "utf8" }));
  const first = (type: string) => streams.find((stream: Fields) => stream.codec_type === type);
  return { format, streams, video: first("video"), audio: first("audio") };
}

export interface RgbFrame {
  width: number;
  height: number;
  rgb: Uint8Array;
}

/** Every frame, or those numbered in `only`, upright, as RGB at the given size. */
export function readFrames(path: string, width: number, height: number, only?: number[]): RgbFrame[] {
  const select = only ? `select='${only.map((n) => `eq(n,${n})`).join("+")}',` : "";
  const scale = `scale=${width}:${height}:flags=area+accurate_rnd+full_chroma_int`;
  const bytes = ffmpeg(
    "-i",
    path,
    "-vf",
    select + scale,
    "-vsync",
    "passthrough",
    "-pix_fmt",
    "rgb24",
    "-f",
    "rawvideo",
    "-",
  );
  const frameBytes = width * height * 3;
  return Array.from({ length: bytes.length / frameBytes }, (_, index) => ({
    width,
    height,
    rgb: bytes.subarray(index * frameBytes, (index + 1) * frameBytes),
  }));
}

/** The mean colour of a square about a point, all in fractions of the frame. */
export function colourAt({ width, height, rgb }: RgbFrame, x: number, y: number, radius = 0.01): number[] {
  const span = (centre: number, length: number) => {
    const first = Math.max(0, Math.floor((centre - radius) * length));
    const last = Math.min(length - 1, Math.floor((centre + radius) * length));
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  };
  const offsets = span(y, height).flatMap((row) =>
    span(x, width).map((column) => (row * width + column) * 3),
  );
  return [0, 1, 2].map(
    (channel) => offsets.reduce((sum, offset) => sum + rgb[offset + channel], 0) / offsets.length,
  );
}

export const largestDifference = (a: ArrayLike<number>, b: ArrayLike<number>) =>
  Array.from(a).reduce((largest, value, index) => Math.max(largest, Math.abs(value - b[index])), 0);

export function meanDifference(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += Math.abs(a[index] - b[index]);
  return sum / a.length;
}

/** 48 kHz stereo, with sample 0 at the file's time 0. */
export function readSound(path: string): [left: Float32Array, right: Float32Array] {
  const filter = `aresample=${JUDGE_RATE_HZ}:async=1:min_hard_comp=0.001:first_pts=0`;
  const bytes = ffmpeg("-i", path, "-vn", "-af", filter, "-ac", "2", "-f", "f32le", "-");
  const both = new Float32Array(new Uint8Array(bytes).buffer);
  const channel = (offset: number) =>
    Float32Array.from({ length: both.length / 2 }, (_, index) => both[2 * index + offset]);
  return [channel(0), channel(1)];
}

/** When each beep starts: the first loud sample after 30 ms without one. */
export function beepTimesMs(samples: Float32Array, threshold = 0.15): number[] {
  const timesMs: number[] = [];
  let lastLoudMs = -Infinity;
  samples.forEach((sample, index) => {
    if (Math.abs(sample) < threshold) return;
    const timeMs = (index * 1000) / JUDGE_RATE_HZ;
    if (timeMs - lastLoudMs > 30) timesMs.push(timeMs);
    lastLoudMs = timeMs;
  });
  return timesMs;
}
