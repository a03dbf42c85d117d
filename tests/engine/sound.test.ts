import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { applyEdit } from "@/packages/tools/edits";
import { findTool } from "@/packages/tools/catalogue";
import { cookbookDb } from "../support/cookbook";
import { PLATFORMS, projectOf, startEngine, type TestEngine } from "../support/engine";
import { beepTimesMs, colourAt, ffmpegLog, largestDifference, readFrames, readSound } from "../support/judge";
import { colourCard, frameNumbers, madeFile, madeSound, numberedClip } from "../support/made-clips";
import { hasRealMedia, realMedia, realMediaManifest } from "../support/real-media";
import {
  between,
  clickSize,
  decibels,
  difference,
  peak,
  rms,
  sampled,
  sizeAt,
  toneNear,
  TRIAD_HZ,
} from "../support/signals";

const effect = (type: string, params = {}) => ({ type, params });
const sines = (frequenciesHz: number[], size: number) =>
  frequenciesHz.map((each) => `${size}*sin(2*PI*${each}*t)`).join("+");
const range = (from: number, to: number) => Array.from({ length: to - from }, (_, index) => from + index);

/** It never repeats, so being one sample out shows. */
const SWEEP = "0.3*sin(2*PI*(400+40*t)*t)";
const sweep = (timeS: number) => 0.3 * Math.sin(2 * Math.PI * (400 + 40 * timeS) * timeS);
const PICTURE = ["-f", "lavfi", "-i", "color=s=64x36:r=10:d=22", "-pix_fmt", "yuv420p"];
const sweepFile = (extension: string, expression: string, rateHz: number, ...args: string[]) =>
  madeFile(extension, ["-f", "lavfi", "-i", `aevalsrc='${expression}':s=${rateHz}:d=22`, ...args]);

describe.each(PLATFORMS)("sound on the %s", (platform) => {
  let session: TestEngine;
  beforeAll(async () => void (session = await startEngine(platform)));
  afterAll(() => session.close());

  async function exportSound(clips: Parameters<typeof projectOf>[0], format: "wav" | "m4a") {
    const document = await session.importDocument(projectOf(clips.map((clip) => ({ slot: "A1", ...clip }))));
    const path = join(session.workFolder, `${randomUUID()}.${format}`);
    await session.save((await session.engine.call("exportAudio", { document, format })).file, path);
    return path;
  }

  it.each([
    [
      "a video's mono AAC at 44.1 kHz",
      () => sweepFile("mp4", SWEEP, 44_100, ...PICTURE, "-b:a", "160k"),
      1,
      -40,
    ],
    ["PCM at 16 kHz", () => sweepFile("wav", SWEEP, 16_000), 1, -70],
    ["FLAC at 96 kHz", () => sweepFile("flac", `${SWEEP}|0`, 96_000, "-sample_fmt", "s16"), 1, -70],
    ["the centre of 5.1", () => sweepFile("m4a", `0|0|${SWEEP}|0|0|0`, 48_000), Math.SQRT1_2, -40],
  ])("plays %s to the sample, from its start and after a seek", async (_name, file, gain, maxErrorDb) => {
    const clips = [
      { path: file(), outMs: 1000 },
      { path: file(), startMs: 1000, inMs: 17_777, outMs: 21_000 },
    ];
    const [left] = readSound(await exportSound(clips, "wav"));
    const expected = sampled((timeS) => gain * sweep(timeS < 1 ? timeS : timeS + 16.777), 4.2);
    for (const fromS of [0.1, 1.01, 2.1, 3.1]) {
      expect(decibels(rms(between(difference(left, expected), fromS, fromS + 0.8)) / 0.21)).toBeLessThan(
        maxErrorDb,
      );
    }
  });

  it("keeps a late start and a gap in the sound", async () => {
    const shift = ["-af", "asetpts='PTS+(0.3+0.256*gte(T,1.2))/TB'"];
    const path = numberedClip({ durationS: 3, extra: shift });
    const heardMs = beepTimesMs(readSound(await exportSound([{ path, outMs: 3000 }], "wav"))[0]);
    expect(heardMs).toHaveLength(4);
    expect(largestDifference(heardMs, [800, 1300, 2056, 2556])).toBeLessThan(1);
  });

  it("plays on without a waver where a file's times were rounded", async () => {
    const [left] = readSound(
      await exportSound(
        [{ path: sweepFile("mkv", sines([1234], 0.3), 44_100, "-c:a", "aac"), outMs: 9000 }],
        "wav",
      ),
    );
    for (const seamS of [2, 4, 6, 8])
      expect(sizeAt(between(left, seamS - 0.05, seamS + 0.05), 1234)).toBeCloseTo(0.3, 2);
  });

  it.skipIf(!hasRealMedia)("agrees with FFmpeg on real files", async () => {
    for (const { file, durationS } of realMediaManifest.filter(
      (each) => each.hasAudio && /\.(m4a|mp3|ogg|flac|wav)$|iphone|prores|surround|geese/.test(each.file),
    )) {
      const inMs = Math.round(durationS! * 400);
      const outMs = Math.min(inMs + 2500, Math.floor(durationS! * 900));
      const [left] = readSound(await exportSound([{ path: realMedia(file), inMs, outMs }], "wav"));
      const ours = between(left, 0.01, (outMs - inMs) / 1000 - 0.01);
      const plain = madeFile("wav", [
        "-i",
        realMedia(file),
        "-t",
        "60",
        "-af",
        "aresample=async=1:first_pts=0",
        "-c:a",
        "pcm_f32le",
      ]);
      const theirs = readSound(plain)[0].subarray(48 * (inMs + 10), 48 * (inMs + 10) + ours.length);
      // FFmpeg makes mono 3 dB quieter.
      const scale = rms(ours) / rms(theirs);
      const errorDb = decibels(
        rms(
          difference(
            ours,
            theirs.map((sample) => sample * scale),
          ),
        ) / rms(ours),
      );
      expect.soft(errorDb, file).toBeLessThan(-20);
      expect.soft([0, 3], file).toContain(Math.abs(Math.round(decibels(scale))));
    }
  });

  it("keeps picture and sound on a ramp's integral, through a split, and repeats, reverses, freezes and fades", async () => {
    const path = numberedClip({ width: 320, height: 180 });
    const speedKeyframes = [
      { atMs: 0, speed: 3.4 },
      { atMs: 3000, speed: 0.4 },
    ];
    const timeOf = (sourceMs: number) => 1000 * Math.log(3.4 / (3.4 - sourceMs / 1000));
    const sourceOf = (timeMs: number) => 3400 * (1 - Math.exp(-timeMs / 1000));
    const loop = effect("loop", { aMs: 467, bMs: 667, count: 3 });
    const exported = await session.render(
      projectOf([
        { path, outMs: 1800, speedKeyframes },
        { path, inMs: 1800, outMs: 3000, startMs: Math.round(timeOf(1800)), speedKeyframes },
        { path, inMs: 400, outMs: 800, startMs: 2200, effects: [loop] },
        { path, inMs: 1100, outMs: 1300, startMs: 3000, effects: [effect("reverse")] },
        {
          path,
          inMs: 2000,
          outMs: 2033,
          startMs: 3200,
          effects: [effect("freezeFrame", { durationMs: 100 })],
        },
        { path: colourCard("#c8c8c8"), outMs: 400, startMs: 3300, effects: [effect("fade", { inMs: 400 })] },
      ]),
    );
    const numbers = frameNumbers(exported);
    const ramped = range(0, Math.ceil(timeOf(3000) * 0.03));
    for (const frame of ramped)
      expect(Math.abs(numbers[frame] - Math.floor((sourceOf(frame / 0.03) + 1) * 0.03))).toBeLessThanOrEqual(
        1,
      );
    expect([numbers[ramped.length - 1], numbers[ramped.length]]).toEqual([89, 0]);
    expect(numbers.slice(66, 99)).toEqual([
      ...range(12, 20),
      ...range(14, 20),
      ...range(14, 24),
      ...range(33, 39).reverse(),
      60,
      60,
      60,
    ]);
    expect(Math.abs(colourAt(readFrames(exported, 64, 36, [105])[0], 0.5, 0.5)[1] - 100)).toBeLessThan(4);

    const [left] = readSound(exported);
    const expectedMs = [...[500, 1000, 1500, 2000, 2500].map(timeOf), 2300, 2500, 2700];
    const heardMs = beepTimesMs(left);
    expect(heardMs).toHaveLength(expectedMs.length);
    heardMs.forEach((atMs, index) => expect(Math.abs(atMs - expectedMs[index])).toBeLessThan(2));
    const slowBeep = between(left, timeOf(2500) / 1000, timeOf(2540) / 1000);
    expect(Math.abs(toneNear(slowBeep, 1000).cents)).toBeLessThan(5);
  });

  it("slows down on every real frame, and blends where there are too few", async () => {
    const speedKeyframes = [{ atMs: 0, speed: 0.25 }];
    const exported = await session.render(
      projectOf([
        {
          path: numberedClip({ fps: 120, durationS: 0.5, width: 320, height: 180 }),
          outMs: 100,
          speedKeyframes,
        },
        {
          path: numberedClip({ width: 320, height: 180 }),
          outMs: 100,
          startMs: 400,
          speedKeyframes,
          effects: [effect("speed", { blendFrames: true })],
        },
      ]),
    );
    expect(frameNumbers(exported).slice(0, 12)).toEqual(range(0, 12));
    // The first bar goes from black in frame 0 to white in frame 1.
    const bars = readFrames(exported, 64, 36, range(12, 17)).map(
      (frame) => colourAt(frame, 1 / 32, 0.25, 0)[1],
    );
    expect(largestDifference(bars, [0, 64, 128, 191, 255])).toBeLessThan(12);
  });

  it("exports an EQ, a shifted triad, a ramped tone and a loop within their figures", async () => {
    const tonesHz = [60, 250, 1000, 3000, 9000];
    const bands = [
      { shape: "lowShelf", frequency: 150, gainDb: 9, q: 0.7 },
      { frequency: 1200, gainDb: -12, q: 2 },
      { frequency: 8000, gainDb: 6, q: 0.8 },
    ];
    const triad = madeSound(sines(TRIAD_HZ, 0.2));
    const low = madeSound(sines([223], 0.5), { durationS: 4 });
    const speedKeyframes = [
      { atMs: 0, speed: 0.3 },
      { atMs: 2000, speed: 4 },
    ];
    const path = await exportSound(
      [
        { path: madeSound(sines(tonesHz, 0.05)), effects: [effect("eq", { bands })] },
        { path: triad, startMs: 2000, effects: [effect("pitch", { semitones: 5.5 })] },
        { path: low, startMs: 4000, speedKeyframes },
        {
          path: low,
          startMs: 6000,
          outMs: 1000,
          effects: [effect("loop", { aMs: 301, bMs: 453, count: 7 })],
        },
        {
          path: low,
          startMs: 8000,
          outMs: 1000,
          effects: [effect("eq", { bands: [{ frequency: 223, gainDb: 12 }] })],
        },
      ],
      "m4a",
    );
    const [left] = readSound(path);
    for (const toneHz of tonesHz) {
      expect(
        Math.abs(decibels(sizeAt(between(left, 0.5, 1.5), toneHz) / 0.05) - cookbookDb(bands, toneHz)),
      ).toBeLessThan(0.2);
    }
    for (const noteHz of TRIAD_HZ) {
      const { cents, size } = toneNear(between(left, 2.5, 3.5), noteHz * 2 ** (5.5 / 12));
      expect(Math.abs(cents)).toBeLessThan(2);
      expect(Math.abs(decibels(size / 0.2))).toBeLessThan(1);
    }
    for (const fromS of [4.1, 4.6, 5.1, 5.6])
      expect(Math.abs(toneNear(between(left, fromS, fromS + 0.2), 223).cents)).toBeLessThan(5);
    // A hard join in this tone measures about 1, and AAC's own noise about 0.01.
    expect(clickSize(between(left, 6.1, 7.8))).toBeLessThan(0.03);
    expect(peak(left)).toBeLessThan(1);
  });

  it("lands within 1 LU of a loudness, also where its peaks must be limited", async () => {
    const path = madeSound(
      "0.02*sin(2*PI*200*t)*(1+sin(5*t))+0.5*lt(mod(t,0.25),0.0003)|0.03*(random(0)-0.5)",
      { durationS: 5 },
    );
    const exported = await exportSound([{ path, effects: [effect("loudness", { targetLufs: -16 })] }], "m4a");
    const [, lufs] = ffmpegLog("-i", exported, "-af", "ebur128").match(/I:\s+(\S+) LUFS\s+Threshold/)!;
    expect(Math.abs(Number(lufs) + 16)).toBeLessThan(1);
  });

  it("moves a second recording into step with the first", async () => {
    const talk = "aevalsrc='(random(0)-0.5)*max(0,sin(t*t*3)*sin(t*7))':s=48000:d=8";
    const camera = madeFile("m4a", ["-f", "lavfi", "-i", talk]);
    const recorder = madeFile("wav", [
      "-f",
      "lavfi",
      "-i",
      talk,
      "-af",
      "atrim=2.345:7,lowpass=6000,volume=0.3",
      "-ar",
      "44100",
    ]);
    const document = await session.importDocument(
      projectOf([
        { path: camera, slot: "A1", inMs: 500, startMs: 1000 },
        { path: recorder, slot: "A2" },
      ]),
    );
    const analyse = (request) => session.engine.call("analyse", request);
    const edit = await findTool("syncBySound")!.action!(
      {},
      { document, selectedIds: ["clip1"], playheadMs: 0, analyse },
    );
    const { clips } = applyEdit(document, edit, { tier: "pro", newId: randomUUID }).document;
    expect(clips[1].startMs).toBeCloseTo(2845, 0);
  });
});
