// Clips whose truth is known, made by FFmpeg and kept between runs.
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, renameSync } from "node:fs";
import { join } from "node:path";
import { PACKAGE_ROOT } from "@/apps/cli/paths";
import { colourAt, ffmpeg, readFrames, type RgbFrame } from "./judge";

export const BT709_TAGS = [
  "-colorspace",
  "bt709",
  "-color_primaries",
  "bt709",
  "-color_trc",
  "bt709",
  "-color_range",
  "tv",
];
export const TO_BT709 =
  "scale=out_color_matrix=bt709:out_range=tv:flags=accurate_rnd+full_chroma_int,format=yuv420p";
export const X264 = ["-c:v", "libx264", "-preset", "veryfast", "-crf", "16", ...BT709_TAGS];

/** Runs FFmpeg with these arguments unless it already has, and returns the file that it wrote. */
export function madeFile(extension: string, args: string[]): string {
  const folder = join(PACKAGE_ROOT, ".cache/made-clips");
  const name = `${createHash("sha1").update(args.join("\n")).digest("hex").slice(0, 16)}.${extension}`;
  if (!existsSync(join(folder, name))) {
    mkdirSync(folder, { recursive: true });
    const draft = join(folder, `${process.pid}-${name}`);
    ffmpeg(...args, draft);
    renameSync(draft, join(folder, name));
  }
  return join(folder, name);
}

const BITS = 16;
/** Across the bottom half of a numbered clip, left to right. */
export const PATCHES = [
  [0, 136, 0],
  [200, 40, 40],
  [40, 60, 196],
  [224, 172, 140],
  [128, 128, 128],
  [235, 220, 30],
  [16, 16, 16],
  [245, 245, 245],
];
const BEEP_LENGTH_MS = 40;

/**
 * The top half of each frame is its number plus `firstNumber`, in 16 black or white bars. The bottom half is
 * PATCHES. A 1 kHz beep starts at `beepEveryMs` and each multiple of it.
 */
export function numberedClip({
  fps = 30 as number | string,
  durationS = 4,
  soundS = undefined as number | undefined,
  width = 640,
  height = 360,
  firstNumber = 0,
  beepEveryMs = 500,
  sampleRate = 48_000,
  sound = true,
  keyframeEvery = 30,
  extension = "mp4",
  /** Output arguments, which override the H.264 and AAC defaults. */
  extra = [] as string[],
} = {}): string {
  const bit = `255*mod(floor((N+${firstNumber})/pow(2,X)),2)`;
  const patch = (channel: number) =>
    PATCHES.map((colour, index) => `${colour[channel]}*eq(floor(X/2),${index})`).join("+");
  const planes = ["r", "g", "b"].map((name, channel) => `${name}='if(Y,${patch(channel)},${bit})'`).join(":");
  const picture = `color=s=${BITS}x2:r=${fps}:d=${durationS},format=gbrp,geq=${planes}:i=n,scale=${width}:${height}:flags=neighbor,setsar=1`;
  const periodS = beepEveryMs / 1000;
  const beeps = `0.5*cos(2*PI*1000*mod(t,${periodS}))*lt(mod(t,${periodS}),${BEEP_LENGTH_MS / 1000})*gte(t,${periodS})`;
  const soundInput = [
    "-f",
    "lavfi",
    "-i",
    `aevalsrc='${beeps}|${beeps}':s=${sampleRate}:d=${soundS ?? durationS}`,
  ];
  return madeFile(extension, [
    ...["-f", "lavfi", "-i", picture],
    ...(sound ? [...soundInput, "-c:a", "aac", "-b:a", "192k"] : []),
    ...["-vf", TO_BT709, ...X264, "-g", String(keyframeEvery), "-sc_threshold", "0", ...extra],
  ]);
}

/** The number on a frame that a numbered clip fills. */
export function numberOn(frame: RgbFrame): number {
  const isSet = (bit: number) => colourAt(frame, (bit + 0.5) / BITS, 0.25, 0)[1] > 128;
  return Array.from({ length: BITS }, (_, bit) => (isSet(bit) ? 2 ** bit : 0)).reduce(
    (sum, value) => sum + value,
  );
}

export const frameNumbers = (path: string) => readFrames(path, 64, 36).map(numberOn);

export const patchColours = (frame: RgbFrame) =>
  PATCHES.map((_, index) => colourAt(frame, (index + 0.5) / PATCHES.length, 0.75));

/** A silent card of one colour, given as `#rrggbb`. */
export const colourCard = (colour: string, { durationS = 2, width = 640, height = 360, fps = 30 } = {}) =>
  madeFile("mp4", [
    "-f",
    "lavfi",
    "-i",
    `color=${colour}:s=${width}x${height}:r=${fps}:d=${durationS},format=gbrp`,
    "-vf",
    TO_BT709,
    ...X264,
  ]);

/** A WAV file of an FFmpeg expression in `t`; `left|right` makes it stereo. */
export const madeSound = (expression: string, { durationS = 2, sampleRate = 48_000 } = {}) =>
  madeFile("wav", [
    "-f",
    "lavfi",
    "-i",
    `aevalsrc='${expression}':s=${sampleRate}:d=${durationS}`,
    "-c:a",
    "pcm_s16le",
  ]);
