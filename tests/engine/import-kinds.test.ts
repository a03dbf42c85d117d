import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { PLATFORMS, projectOf, startEngine, type TestEngine } from "../support/engine";
import { frameTimesMs, indexOnScreen, originalSound, pictureDigest } from "../support/import-judge";
import {
  beepTimesMs,
  JUDGE_RATE_HZ,
  largestDifference,
  readFrames,
  readSound,
  type RgbFrame,
} from "../support/judge";
import { numberOn, patchColours, PATCHES } from "../support/made-clips";
import { SOUND_KINDS, VIDEO_KINDS, type MediaKind } from "../support/media-kinds";

const [IN_MS, OUT_MS] = [300, 700];
const PIECE_MS = OUT_MS - IN_MS;
const FRAMES_PER_PIECE = (PIECE_MS * 30) / 1000;

/** The original as FFmpeg plays it. */
function truthOf(path: string, isVideo: boolean) {
  const timesMs = isVideo ? frameTimesMs(path) : [];
  const numbers = isVideo ? readFrames(path, 64, 36).map(numberOn) : [];
  const sound = originalSound(path);
  return {
    endMs: Math.max((timesMs.at(-1) ?? 0) + 40, (1000 * sound.length) / JUDGE_RATE_HZ),
    hasAudio: sound.length > 0,
    numbers: Array.from(
      { length: FRAMES_PER_PIECE },
      (_, n) => numbers[indexOnScreen(timesMs, IN_MS + (n * 1000) / 30)],
    ),
    beepsMs: beepTimesMs(sound, 0.08).filter((timeMs) => timeMs >= IN_MS && timeMs < OUT_MS),
  };
}

const cases = [
  ...Object.entries(VIDEO_KINDS).map(([name, kind]) => ({ name, kind, isVideo: true })),
  ...Object.entries(SOUND_KINDS).map(([name, make]) => ({
    name,
    kind: { make } as MediaKind,
    isVideo: false,
  })),
].map((entry, index) => ({ ...entry, index }));

let paths: string[];
let truths: ReturnType<typeof truthOf>[];

beforeAll(() => {
  paths = cases.map(({ kind }) => kind.make());
  truths = cases.map(({ kind, isVideo, index }) => truthOf(kind.truth?.() ?? paths[index], isVideo));
});

describe.each(PLATFORMS)("a piece of every kind of file, exported on the %s", (platform) => {
  let engine: TestEngine;
  let frames: RgbFrame[];
  let beepsMs: number[];

  beforeAll(async () => {
    engine = await startEngine(platform);
    const clips = cases.map(({ isVideo, index }) => ({
      path: paths[index],
      slot: isVideo ? ("V1" as const) : ("A1" as const),
      inMs: IN_MS,
      outMs: OUT_MS,
      startMs: index * PIECE_MS,
    }));
    const exported = await engine.render(projectOf(clips));
    frames = readFrames(exported, 64, 36);
    beepsMs = beepTimesMs(readSound(exported)[0], 0.08);
  });
  afterAll(() => engine?.close());

  it.each(cases)("$name", async ({ kind, isVideo, index }) => {
    const truth = truths[index];
    const asset = await engine.importFile(paths[index]);
    expect(asset).toMatchObject({ kind: isVideo ? "video" : "audio", hasAudio: truth.hasAudio });
    // Readers differ by up to a packet over padding and a last frame's length.
    expect(Math.abs(asset.durationMs - truth.endMs)).toBeLessThan(50);

    const heardMs = beepsMs
      .map((timeMs) => timeMs - index * PIECE_MS + IN_MS)
      .filter((ms) => ms >= IN_MS && ms < OUT_MS);
    expect(heardMs).toHaveLength(truth.hasAudio ? 1 : 0);
    expect(largestDifference(heardMs, truth.beepsMs)).toBeLessThanOrEqual(1);
    if (!isVideo) return;

    const piece = frames.slice(index * FRAMES_PER_PIECE, (index + 1) * FRAMES_PER_PIECE);
    expect([asset.width, asset.height]).toEqual(kind.size ?? [320, 180]);
    expect(piece.map(numberOn)).toEqual(truth.numbers);
    expect(largestDifference(patchColours(piece[6]).flat(), PATCHES.flat())).toBeLessThanOrEqual(4);
    if (kind.lossless) {
      const stored = join(engine.workFolder, "stored.mp4");
      await engine.save(asset.localUri as never, stored);
      expect(pictureDigest(stored)).toBe(pictureDigest(paths[index]));
    }
  });
});
