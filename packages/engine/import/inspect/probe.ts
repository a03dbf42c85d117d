import { turned, type Size } from "@/packages/timeline/queries";
import { shownSize, wideColourOf, type WideColour } from "../picture-rules";

interface ProbedStream {
  index: number;
  /** FFmpeg's name for it, or the file's tag for one that FFmpeg does not know. */
  codec: string;
}

export type Layer = "colour" | "alpha";

export interface ProbedPicture extends ProbedStream {
  pixelFormat: string;
  storedSize: Size;
  /** In stored pixels, once upright. */
  uprightSize: Size;
  shownSize: Size;
  fps?: number;
  interlaced: boolean;
  fullRange: boolean;
  /** FFmpeg's name for it. */
  matrix?: string;
  wideColour?: WideColour;
  /** Its colours are Dolby Vision's own, with no HLG or HDR10 beneath them, as in profile 5. */
  needsDolbyVision: boolean;
  /** It says that alpha travels beside the picture, as in WebM. */
  hasSideAlpha: boolean;
  /** The one to use in place of FFmpeg's own choice. */
  decoder?: string;
  /** Which half of a transparent picture is being converted. Without it, the picture is laid on black. */
  layer?: Layer;
}

export interface ProbedSound extends ProbedStream {
  profile?: string;
  sampleRateHz: number;
  layout: string;
}

/** A file as FFmpeg reads it. */
export interface Probe {
  /** The demuxer's first name, such as `mov` or `mpegts`. */
  format: string;
  durationMs?: number;
  startS: number;
  picture?: ProbedPicture;
  sound?: ProbedSound;
}

interface StreamText extends ProbedStream {
  type: string;
  line: string;
  /** With the metadata and side data below it. */
  block: string;
}

/** For these, what FFmpeg calls the duration counts from 0 and not from the start. */
const STATES_ITS_END = ["matroska", "mov", "flv"];
const FIELD_ORDER = /^(top|bottom) (coded )?first/;
const DOLBY_VISION_ALONE = /^ +DOVI configuration record: .*profile: (5,|[12]0,.*compatibility id: 0)/m;

function parsePicture({ index, codec, line, block }: StreamText): ProbedPicture {
  const [, pixelFormat = "", notes = "", widthPx = "0", heightPx = "0"] =
    /, (\w+)(?:\((.{0,200}?)\))?, (\d{1,6})x(\d{1,6})/.exec(line) ?? [];
  const traits = notes.split(", ");
  const colour = traits.find((trait) => /^(bt|smpte|fcc|gbr|ycgco|unknown|reserved)/.test(trait)) ?? "";
  const [matrix, primaries = matrix, transfer = matrix] = colour.split("/");
  // The container's pixel shape comes last, and overrides the codec's.
  const [, aspectWidth = 1, aspectHeight = 1] =
    [...line.matchAll(/SAR ([1-9]\d{0,9}):([1-9]\d{0,9})/g)].at(-1) ?? [];
  const rotationDegrees = Math.round(Number(/^ +displaymatrix: rotation of (\S+)/m.exec(block)?.[1] ?? 0));
  const size = { widthPx: Number(widthPx), heightPx: Number(heightPx) };
  return {
    index,
    codec,
    pixelFormat,
    storedSize: size,
    uprightSize: turned(size, rotationDegrees),
    shownSize: shownSize(size, Number(aspectWidth) / Number(aspectHeight), rotationDegrees),
    fps: Number(/, (\d{1,3}(?:\.\d+)?) (?:fps|tbr)/.exec(line)?.[1]) || undefined,
    // DV is interlaced, but says so only frame by frame.
    interlaced: traits.some((trait) => FIELD_ORDER.test(trait)) || codec === "dvvideo",
    fullRange: traits.includes("pc") || pixelFormat.startsWith("yuvj"),
    matrix: /^(unknown|reserved|)$/.test(matrix) ? undefined : matrix,
    wideColour: wideColourOf(transfer, primaries),
    needsDolbyVision: DOLBY_VISION_ALONE.test(block),
    hasSideAlpha: /^ +alpha_mode +: 1$/im.test(block),
  };
}

function parseSound({ index, codec, line }: StreamText): ProbedSound {
  const [, sampleRateHz = "0", layout = ""] = /, (\d{1,8}) Hz, ([^,]+)/.exec(line) ?? [];
  const profile = /Audio: \w+ \(([\w-]+)\)/.exec(line)?.[1];
  return { index, codec, profile, sampleRateHz: Number(sampleRateHz), layout };
}

function primaryOf(streams: StreamText[]): StreamText | undefined {
  return streams.find(({ line }) => line.includes("(default)")) ?? streams[0];
}

/** Reads the description that FFmpeg logs of its first input. There is none if it could not open the file. */
export function parseProbe(log: string): Probe | undefined {
  const [header, ...blocks] = log.split(/^ {2}(?=Stream #0:)/m);
  const format = /^Input #0, (\w+)/m.exec(header)?.[1];
  if (!format) return undefined;
  const [, hours, minutes, seconds] = /^ {2}Duration: (\d{1,9}):(\d\d):(\d\d\.\d\d)/m.exec(header) ?? [];
  const statedS = hours ? 3600 * Number(hours) + 60 * Number(minutes) + Number(seconds) : 0;
  const startS = Number(/^ {2}Duration: .*, start: (-?\d{1,12}\.\d+)/m.exec(header)?.[1] ?? 0);
  const lengthS =
    STATES_ITS_END.includes(format) && startS > 0 && startS < statedS ? statedS - startS : statedS;
  const streams = blocks.flatMap((block): StreamText[] => {
    const [line] = block.split("\n");
    const [, index, type, name, tag] =
      /^Stream #0:(\d{1,4})\S*: (Video|Audio): (\w+)(?: \(([^\s)]+))?/.exec(line) ?? [];
    // Cover art is not footage, and a broadcast may list sound that it never sends.
    const isUnused =
      line.includes("(attached pic)") || (format.startsWith("mpeg") && line.includes(", 0 channels"));
    const codec = name === "none" ? (tag ?? name) : name;
    return type && !isUnused ? [{ index: Number(index), type, codec, line, block }] : [];
  });
  const [picture, sound] = ["Video", "Audio"].map((kind) =>
    primaryOf(streams.filter(({ type }) => type === kind)),
  );
  return {
    format,
    durationMs: Math.round(1000 * lengthS) || undefined,
    startS,
    picture: picture && parsePicture(picture),
    sound: sound && parseSound(sound),
  };
}
