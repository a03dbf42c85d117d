import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { PLATFORMS, projectOf, startEngine, type TestEngine } from "../support/engine";
import {
  endToEnd,
  expectBeepsAt,
  expectedNumbers,
  expectStandardForm,
  h264Units,
  inWorker,
} from "../support/exactness";
import { colourAt, largestDifference, meanDifference, probe, readFrames, readSound } from "../support/judge";
import {
  colourCard,
  frameNumbers,
  madeFile,
  madeSound,
  numberedClip,
  numberOn,
  patchColours,
  PATCHES,
  X264,
} from "../support/made-clips";
import { plain, recoded, remade, saved, SETTINGS, SMALL, SOURCE } from "../support/exporting";

describe.each(PLATFORMS)("exact export on the %s", (platform) => {
  let session: TestEngine;
  beforeAll(async () => void (session = await startEngine(platform)));
  afterAll(() => session.close());

  it("keeps every frame, beep and colour through forty cuts between 25 and 60 fps", async () => {
    const paths = [
      numberedClip({ ...SMALL, fps: 25 }),
      numberedClip({ ...SMALL, fps: 60, firstNumber: 1000, sampleRate: 44_100 }),
    ];
    const cut = fc.record({
      beep: fc.integer({ min: 1, max: 7 }),
      leadMs: fc.integer({ min: 5, max: 60 }),
      tailMs: fc.integer({ min: 75, max: 100 }),
    });
    const cuts = fc.sample(cut, { seed: 2, numRuns: 41 });
    const clips = endToEnd(
      cuts.map(({ beep, leadMs, tailMs }, index) => ({
        path: paths[index % 2],
        inMs: beep * 500 - leadMs,
        outMs: beep * 500 + tailMs,
      })),
    );
    const output = await session.render(projectOf(clips));

    const frames = readFrames(output, 64, 36);
    expect(frames.map(numberOn)).toEqual(expectedNumbers(clips, 30));
    expectBeepsAt(
      output,
      clips.map(({ startMs }, index) => startMs + cuts[index].leadMs),
    );
    expect(
      Math.max(...frames.map((frame) => largestDifference(patchColours(frame).flat(), PATCHES.flat()))),
    ).toBeLessThanOrEqual(4);
    expect(probe(output).video).toMatchObject({ width: 1280, height: 720, r_frame_rate: "30/1" });
    expect(h264Units(output)).toEqual({ sps: 1, pps: 1, messages: 0 });
    await expectStandardForm(output);
  });

  it("finds the right frame in awkward files", async () => {
    const variable = remade(plain(), "-vf", "select='lt(mod(n*n,7),3)'", "-vsync", "vfr", "-c:a", "copy");
    const editList = madeFile("mp4", ["-ss", "0.4", "-i", plain(), "-c", "copy"]);
    const lateStart = madeFile("mp4", [
      "-itsoffset",
      "0.3",
      "-i",
      plain(),
      "-i",
      plain(),
      "-map",
      "0:v",
      "-map",
      "1:a",
      "-c",
      "copy",
    ]);
    const openGops = numberedClip({
      ...SMALL,
      keyframeEvery: 12,
      extra: ["-x264-params", "open-gop=1:b-adapt=0:bframes=3"],
    });
    const shortPicture = numberedClip({ ...SMALL, durationS: 1, soundS: 1.4 });
    const ntsc = numberedClip({ ...SMALL, fps: "30000/1001" });
    const clips = endToEnd([
      { path: variable, inMs: 900, outMs: 1400 },
      { path: editList, inMs: 0, outMs: 300 },
      { path: lateStart, inMs: 150, outMs: 600 },
      { path: openGops, inMs: 1100, outMs: 1700 },
      { path: openGops, inMs: 733, outMs: 900 },
      { path: shortPicture, inMs: 900, outMs: 1300 },
      { path: ntsc, inMs: 3337, outMs: 3600 },
    ]);
    const output = await session.render(projectOf(clips));
    expect(frameNumbers(output)).toEqual(expectedNumbers(clips, 30));
    expectBeepsAt(output, [100, 600, 1150, 1650, 2117, 2580]);
  });

  it("brings other ranges, matrices and rotations to upright BT.709, and keeps a green card green", async () => {
    const one = numberedClip({ ...SMALL, durationS: 0.2 });
    const to601 =
      "scale=in_color_matrix=bt709:out_color_matrix=bt601:flags=accurate_rnd+full_chroma_int+full_chroma_inp";
    const via601 = `format=gbrp16le,${to601}`;
    const untagged = ["-colorspace", "unknown", "-color_primaries", "unknown", "-color_trc", "unknown"];
    const paths = [
      recoded(one, `${via601}:out_range=pc,format=yuvj420p`, "-colorspace", "smpte170m"),
      recoded(one, `${via601},format=yuv420p`, ...untagged),
      recoded(one, "scale=1280:720:flags=neighbor", ...untagged),
      remade(recoded(one, "transpose=clock"), "-c", "copy", "-metadata:s:v", "rotate=90"),
      colourCard("#008800", SMALL),
    ];
    const frames = readFrames(
      await session.render(projectOf(endToEnd(paths.map((path) => ({ path, inMs: 100, outMs: 133 }))))),
      64,
      36,
    );
    const card = frames.pop()!;
    expect(frames.map(numberOn)).toEqual([3, 3, 3, 3]);
    for (const frame of frames)
      expect(largestDifference(patchColours(frame).flat(), PATCHES.flat())).toBeLessThanOrEqual(4);
    expect(largestDifference(colourAt(card, 0.5, 0.5), [0, 136, 0])).toBeLessThanOrEqual(2);
  });

  /** How far the red in the middle strays from an even change, while one clip fades in over another. */
  async function lagOfFade(under: string, over: string, outMs: number): Promise<number> {
    const opacity = {
      keyframes: [
        { atMs: 0, value: 0 },
        { atMs: outMs, value: 1 },
      ],
    };
    const output = await session.render(
      projectOf([
        { path: under, outMs },
        { path: over, slot: "V2", outMs, effects: [{ type: "transform", params: { opacity } }] },
      ]),
    );
    const redsOf = (path: string) =>
      readFrames(path, 64, 36).map((frame) => colourAt(frame, 0.5, 0.5, 0.2)[0]);
    const [[from], [to]] = [under, over].map(redsOf);
    const frameCount = (30 * outMs) / 1000;
    const even = Array.from({ length: frameCount }, (_, frame) => from + ((to - from) * frame) / frameCount);
    return largestDifference(even, redsOf(output));
  }

  it.runIf(platform === "browser")("follows a slow change of colour at even brightness", async () => {
    expect(
      await lagOfFade(colourCard("#a07878", SMALL), colourCard("#6088a0", SMALL), 1000),
    ).toBeLessThanOrEqual(4);
  });

  it.runIf(platform === "browser")("does so on a detailed still picture too", async () => {
    const [under, over] = [128, 137].map((cr) =>
      madeFile("mp4", [
        ...[
          "-f",
          "lavfi",
          "-i",
          `color=s=320x180:r=30,geq=lum=128+25*sin(X*Y/400):cb=128:cr=${cr}`,
          "-t",
          "2",
        ],
        ...[...X264, "-qp", "4"],
      ]),
    );
    // The whole change is 16 levels, and key frames two seconds apart would show none of it.
    expect(await lagOfFade(under, over, 2000)).toBeLessThanOrEqual(8);
  });

  it("reads backwards and round a loop across key frames", async () => {
    const clips = [
      { path: plain(), inMs: 500, outMs: 2500, effects: [{ type: "reverse" }] },
      {
        path: plain(),
        inMs: 800,
        outMs: 1200,
        startMs: 2000,
        effects: [{ type: "loop", params: { aMs: 900, bMs: 1100, count: 3 } }],
      },
    ];
    const from = (first: number, count: number) => Array.from({ length: count }, (_, index) => first + index);
    const looped = [...from(24, 9), ...from(27, 6), ...from(27, 9)];
    expect(frameNumbers(await session.render(projectOf(clips), SOURCE))).toEqual([
      ...from(15, 60).reverse(),
      ...looped,
    ]);
  });

  it("is the same after a split with nothing moved", async () => {
    const whole = await session.render(projectOf([{ path: plain(), inMs: 300, outMs: 800 }]));
    const split = await session.render(
      projectOf(
        endToEnd([
          { path: plain(), inMs: 300, outMs: 517 },
          { path: plain(), inMs: 517, outMs: 800 },
        ]),
      ),
    );
    // The encoder's threads make no two exports alike to the byte.
    expect(frameNumbers(split)).toEqual(frameNumbers(whole));
    const pictures = (path: string) => Buffer.concat(readFrames(path, 64, 36).map(({ rgb }) => rgb));
    expect(meanDifference(pictures(split), pictures(whole))).toBeLessThan(0.2);
    expect(largestDifference(readSound(split)[0], readSound(whole)[0])).toBe(0);
  });

  it("does not click at a cut, and keeps 44.1 kHz music in tune", async () => {
    const tone = madeSound("0.5*sin(2*PI*441*t)", { sampleRate: 44_100 });
    const music = endToEnd([
      { path: tone, inMs: 0, outMs: 1004, slot: "A1" as const },
      { path: tone, inMs: 1005, outMs: 1500, slot: "A1" as const },
    ]);
    const [left] = readSound(
      await session.render(
        projectOf([{ path: colourCard("#008800", SMALL), outMs: 1500 }, ...music]),
        SOURCE,
      ),
    );
    const steps = left.subarray(4800, 67_200).map((sample, index) => Math.abs(sample - left[4799 + index]));
    const toneStep = (0.5 * 2 * Math.PI * 441) / 48_000;
    expect(steps.reduce((a, b) => Math.max(a, b))).toBeLessThan(1.5 * toneStep);
    const truth = Float32Array.from(
      { length: 38_400 },
      (_, index) => 0.5 * Math.sin((2 * Math.PI * 441 * (index + 4800)) / 48_000),
    );
    // AAC itself is up to 0.03 off. A tenth of a cent or of a millisecond would be more than this.
    expect(largestDifference(left.subarray(4800, 43_200), truth)).toBeLessThan(0.05);
  });

  it("does not drift over twenty clips whose sound outlasts their picture", async () => {
    const path = numberedClip({ width: 128, height: 72, durationS: 3, soundS: 3.03, beepEveryMs: 2000 });
    const clips = endToEnd(Array.from({ length: 20 }, () => ({ path, inMs: 0, outMs: 3030 })));
    const output = await session.render(projectOf(clips), SOURCE);
    expect(frameNumbers(output)).toEqual(expectedNumbers(clips, 30));
    expectBeepsAt(
      output,
      clips.map(({ startMs }) => startMs + 2000),
    );
  });

  it.runIf(platform === "browser")(
    "shares heavy composing among workers where there are cores for it, with the same frames",
    async () => {
      const effects = [{ type: "stabilise" }, { type: "blur", params: { amount: 1 } }];
      const title = {
        id: "title",
        type: "text",
        durationMs: 4000,
        params: { text: "Hi" },
        effects: [{ type: "transform", params: { y: 0.3 } }],
      };
      const document = await session.importDocument(
        projectOf([{ path: plain(), effects }], { graphics: [title] }),
      );
      const render = async () =>
        saved(
          session,
          await session.engine.call("exportVideo", { document, settings: { ...SETTINGS, ...SOURCE } }),
        );
      const pretend = (cores: number) =>
        inWorker(
          session,
          `Object.defineProperty(navigator, "hardwareConcurrency", { value: ${cores}, configurable: true }) && 0`,
        );
      await pretend(2);
      const alone = await render();

      // Each frame composed here waits, so that composing is the slowest part on any machine.
      await pretend(4);
      await inWorker(
        session,
        `{
      const { copyTo } = VideoFrame.prototype;
      self.composedHere = 0;
      self.restore = () => void (VideoFrame.prototype.copyTo = copyTo);
      VideoFrame.prototype.copyTo = function (...rest) {
        self.composedHere++;
        return new Promise((resolve) => setTimeout(resolve, 150)).then(() => copyTo.apply(this, rest));
      };
    }`,
      );
      const shared = await render().finally(() => inWorker(session, "self.restore()"));
      expect(await inWorker<number>(session, "self.composedHere")).toBeLessThan(120);
      const [aloneFrames, sharedFrames] = [alone, shared].map((path) => readFrames(path, 64, 36));
      expect(sharedFrames.map(numberOn)).toEqual(aloneFrames.map(numberOn));
      expect(
        Math.max(...sharedFrames.map(({ rgb }, index) => meanDifference(rgb, aloneFrames[index].rgb))),
      ).toBeLessThan(1);
      await expect.poll(() => session.page.workers().length, { timeout: 30_000 }).toBe(1);
    },
  );
});
