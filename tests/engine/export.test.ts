import { randomUUID } from "node:crypto";
import { join } from "node:path";
import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import type { ExportedFile } from "@/packages/engine/export/contract";
import { PLATFORMS, projectOf, startEngine, type TestEngine } from "../support/engine";
import {
  endToEnd,
  expectBeepsAt,
  expectedNumbers,
  expectStandardForm,
  failureOf,
  frameChecksums,
  h264Units,
  inWorker,
  storedFiles,
} from "../support/exactness";
import {
  colourAt,
  ffmpeg,
  largestDifference,
  meanDifference,
  probe,
  readFrames,
  readSound,
} from "../support/judge";
import {
  colourCard,
  frameNumbers,
  madeFile,
  madeSound,
  numberedClip,
  numberOn,
  patchColours,
  PATCHES,
} from "../support/made-clips";

const phoneDisk = vi.hoisted(() => ({ isFull: false }));
vi.mock("@/apps/cli/session/desktop-device", async (original) => {
  const { createDesktopDevice } = await original<typeof import("@/apps/cli/session/desktop-device")>();
  return {
    async createDesktopDevice(folder: string) {
      const device = await createDesktopDevice(folder);
      const writeBase64: typeof device.writeBase64 = (...args) =>
        phoneDisk.isFull ? Promise.reject(new Error("ENOSPC")) : device.writeBase64(...args);
      return { ...device, writeBase64 };
    },
  };
});

const SMALL = { width: 320, height: 180 };
const SETTINGS = { resolution: "720p", fps: 30, quality: "standard", compositor: "auto" } as const;
const SOURCE = { quality: "source" } as const;
const plain = () => numberedClip(SMALL);
const remade = (path: string, ...args: string[]) => madeFile("mp4", ["-i", path, ...args]);
const recoded = (path: string, filter: string, ...tags: string[]) =>
  remade(path, "-vf", filter, "-c:v", "libx264", "-crf", "12", "-c:a", "copy", ...tags);

describe.each(PLATFORMS)("export on the %s", (platform) => {
  let session: TestEngine;
  beforeAll(async () => void (session = await startEngine(platform)));
  afterAll(() => session.close());

  const expectNothingLeft = async (exportsBefore: string[]) => {
    expect(await storedFiles(session, "scratch")).toEqual([]);
    expect(await storedFiles(session, "exports")).toEqual(exportsBefore);
  };
  const saved = async ({ file }: ExportedFile) => {
    const path = join(session.workFolder, `${randomUUID()}.${file.split(".").pop()}`);
    await session.save(file, path);
    return path;
  };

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

  it.runIf(platform === "browser")("follows a slow change of colour at even brightness", async () => {
    const opacity = {
      keyframes: [
        { atMs: 0, value: 0 },
        { atMs: 1000, value: 1 },
      ],
    };
    const over = {
      path: colourCard("#6088a0", SMALL),
      slot: "V2" as const,
      outMs: 1000,
      effects: [{ type: "transform", params: { opacity } }],
    };
    const output = await session.render(
      projectOf([{ path: colourCard("#a07878", SMALL), outMs: 1000 }, over]),
    );
    const reds = readFrames(output, 64, 36).map((frame) => colourAt(frame, 0.5, 0.5)[0]);
    expect(
      largestDifference(
        Array.from({ length: 30 }, (_, frame) => 160 - (64 * frame) / 30),
        reds,
      ),
    ).toBeLessThanOrEqual(4);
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

  it("at source quality, copies what is untouched from several streams and re-encodes only the edges", async () => {
    const noisy = (seed: number, ...x264: string[]) =>
      recoded(
        plain(),
        `noise=alls=6:allf=t:all_seed=${seed}`,
        "-g",
        "30",
        "-sc_threshold",
        "0",
        "-colorspace",
        "bt709",
        "-metadata",
        "location=+51.5-000.1/",
        ...x264,
      );
    const [high, baseline] = [noisy(1), noisy(2, "-profile:v", "baseline", "-slices", "3")];
    const clips = endToEnd([
      { path: high, inMs: 400, outMs: 2400 },
      { path: baseline, inMs: 900, outMs: 2000 },
      { path: high, inMs: 3000, outMs: 4000 },
    ]);
    const overlay = {
      path: colourCard("#ffffff", SMALL),
      slot: "V2" as const,
      outMs: 100,
      startMs: 3600,
      effects: [{ type: "transform", params: { scale: 0.1, y: 0.4 } }],
    };
    const output = await session.render(
      projectOf([...clips, overlay], { project: { aspect: "16:9", fps: 60 } }),
      SOURCE,
    );

    expect(frameNumbers(output)).toEqual(expectedNumbers(clips, 30));
    expectBeepsAt(output, [100, 600, 1100, 1600, 2100, 2600, 3100, 3600]);
    expect(probe(output).video).toMatchObject({ ...SMALL, r_frame_rate: "30/1" });
    const originals = new Set([...frameChecksums(high), ...frameChecksums(baseline)]);
    const copied = frameChecksums(output)
      .map((checksum) => (originals.has(checksum) ? "c" : "e"))
      .join("");
    // The start of a GOP is copied too, as far as its frames need none that is cut away.
    expect(copied).toMatch(/^e{18}c{38,42}e{3,7}c{30}c{8,15}e{15,22}$/);
    expect(h264Units(output)).toEqual({ sps: 3, pps: 3, messages: 0 });
    await expectStandardForm(output);

    const again = await session.render(projectOf([{ path: output, inMs: 100, outMs: 3500 }]), SOURCE);
    expect(frameNumbers(again)).toEqual(frameNumbers(output).slice(3, 105));
    expect(
      frameNumbers(await session.render(projectOf([{ path: output, inMs: 1500, outMs: 2500 }]))),
    ).toEqual(frameNumbers(output).slice(45, 75));
  });

  it("at source quality, keeps a rotation and a rate of 29.97", async () => {
    const sideways = recoded(
      numberedClip({ ...SMALL, fps: "30000/1001" }),
      "transpose=clock",
      "-g",
      "30",
      "-sc_threshold",
      "0",
      "-colorspace",
      "bt709",
    );
    const path = remade(sideways, "-c", "copy", "-metadata:s:v", "rotate=90");
    const clips = endToEnd([{ path, inMs: 667, outMs: 2002 }]);
    const output = await session.render(projectOf(clips), SOURCE);
    expect(frameNumbers(output)).toEqual(expectedNumbers(clips, 30000 / 1001));
    expect(probe(output).video).toMatchObject({
      width: 180,
      height: 320,
      r_frame_rate: "30000/1001",
      side_data_list: [{ rotation: 90 }],
    });
    expect(frameChecksums(output).slice(10)).toEqual(frameChecksums(path).slice(30, 60));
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
        saved(await session.engine.call("exportVideo", { document, settings: { ...SETTINGS, ...SOURCE } }));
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

  it("estimates the size as bitrate times duration, and offers what the encoder can do", async () => {
    const document = await session.importDocument(projectOf([{ path: plain(), outMs: 4000 }]));
    for (const [quality, megabits] of [
      ["small", 5],
      ["standard", 8],
      ["high", 16],
    ] as const) {
      const { sizeBytes } = await session.engine.call("estimateExport", {
        document,
        settings: { ...SETTINGS, resolution: "1080p", quality },
      });
      expect(sizeBytes).toBe(((megabits * 1e6 + 192_000) * 4) / 8);
    }
    expect(await session.engine.call("supportedResolutions", { document, fps: 30 })).toEqual([
      "720p",
      "1080p",
      "4k",
    ]);
  });

  it("saves a frame, the sound, a GIF and a converted file", async () => {
    const { call } = session.engine;
    const document = await session.importDocument(projectOf([{ path: plain(), inMs: 200, outMs: 1400 }]));
    const still = await saved(
      await call("exportStill", { document, timelineMs: 500, resolution: "720p", format: "png" }),
    );
    expect(probe(still).video).toMatchObject({ codec_name: "png", width: 1280, height: 720 });
    expect(frameNumbers(still)).toEqual([21]);
    expect(
      largestDifference(patchColours(readFrames(still, 64, 36)[0]).flat(), PATCHES.flat()),
    ).toBeLessThanOrEqual(2);

    for (const format of ["m4a", "wav"] as const) {
      const sound = await saved(await call("exportAudio", { document, format }));
      expectBeepsAt(sound, [300, 800]);
      expect(Number(probe(sound).audio.duration)).toBeCloseTo(1.2, 2);
    }

    const gif = await saved(
      await call("exportGif", { document, range: { startMs: 200, endMs: 800 }, shortSidePx: 240, fps: 15 }),
    );
    expect(frameNumbers(gif)).toEqual([12, 14, 16, 18, 20, 22, 24, 26, 28]);
    expect(Number(probe(gif).format.duration)).toBeCloseTo(0.6, 1);

    const matroska = madeFile("mkv", ["-i", plain(), "-c:v", "copy", "-c:a", "flac"]);
    const converted = await saved(await call("convertVideo", { file: await session.pick(matroska) }));
    expect(frameChecksums(converted).slice(0, 120)).toEqual(frameChecksums(plain()));
    await expectStandardForm(converted);

    const [url] = await call("snapshots", { documents: [document], timelineMs: 100, shortSidePx: 90 });
    const snapshot = join(session.workFolder, "snapshot.png");
    ffmpeg("-i", url, snapshot);
    expect(frameNumbers(snapshot)).toEqual([9]);
  });

  it("names missing media and refuses an empty project", async () => {
    const document = await session.importDocument(projectOf([{ path: plain() }]));
    const gone = {
      ...document,
      assets: [{ ...document.assets[0], localUri: "media/gone.mp4", name: "Beach.mov" }],
    };
    const failure = (edited: typeof document) =>
      failureOf(session.engine.call("exportVideo", { document: edited, settings: SETTINGS }));
    expect(await failure(gone)).toMatchObject({
      code: "exportMediaMissing",
      details: { names: "Beach.mov" },
    });
    expect(await failure({ ...document, clips: [] })).toMatchObject({ code: "nothingToExport" });
  });

  it("leaves nothing when cancelled or when the disk fills", async () => {
    const document = await session.importDocument(projectOf([{ path: plain() }]));
    const before = await storedFiles(session, "exports");
    const controller = new AbortController();
    const cancelled = session.engine.call(
      "exportVideo",
      { document, settings: SETTINGS },
      { signal: controller.signal, report: () => controller.abort() },
    );
    expect(await failureOf(cancelled)).toMatchObject({ code: "cancelled" });
    await expectNothingLeft(before);

    const devtools = await session.page.context().newCDPSession(session.page);
    const limitDisk = async (quotaSize?: number) => {
      phoneDisk.isFull = quotaSize !== undefined;
      if (platform === "browser")
        await devtools.send("Storage.overrideQuotaForOrigin", {
          origin: new URL(session.page.url()).origin,
          quotaSize,
        });
    };
    await limitDisk(1000);
    const full = await failureOf(
      session.engine.call("exportVideo", { document, settings: { ...SETTINGS, ...SOURCE } }),
    ).finally(() => limitDisk());
    expect(full).toMatchObject({ code: "diskFull" });
    await expectNothingLeft(before);
  });

  it("replaces a decoder that fails once, and says where one keeps failing", async () => {
    const written = projectOf([{ path: plain(), inMs: 1200, outMs: 1900 }]);
    const failTimes = (count: number) =>
      inWorker(
        session,
        `{
        const { decode } = (self.realDecoder ??= { decode: VideoDecoder.prototype.decode });
        let left = ${count};
        VideoDecoder.prototype.decode = function (chunk) {
          const broken = new EncodedVideoChunk({ type: "delta", timestamp: chunk.timestamp, data: new Uint8Array(40).fill(255) });
          decode.call(this, Math.abs(chunk.timestamp - 1.5e6) < 1e3 && left-- > 0 ? broken : chunk);
        };
      }`,
      );
    await failTimes(1);
    expect(frameNumbers(await session.render(written, SOURCE))).toEqual(
      Array.from({ length: 21 }, (_, index) => 36 + index),
    );
    const before = await storedFiles(session, "exports");
    await failTimes(99);
    const failure = await failureOf(session.render(written, SOURCE)).finally(() => failTimes(0));
    expect(failure).toMatchObject({
      code: "decodeFailed",
      details: { name: expect.stringContaining(".mp4") },
    });
    expect(Math.abs(Number(failure.details.seconds) - 1.4)).toBeLessThan(0.3);
    await expectNothingLeft(before);
  });

  it("encodes with FFmpeg where the web view has no encoder", async () => {
    const clips = endToEnd([{ path: numberedClip({ ...SMALL, keyframeEvery: 90 }), inMs: 600, outMs: 3600 }]);
    const document = await session.importDocument(projectOf(clips));
    await inWorker(session, "delete self.VideoEncoder");
    expect(await session.engine.call("supportedResolutions", { document, fps: 30 })).toEqual([
      "720p",
      "1080p",
    ]);
    const output = await session.render(projectOf(clips), SOURCE);
    expect(frameNumbers(output)).toEqual(expectedNumbers(clips, 30));
    await expectStandardForm(output);
    expect(await storedFiles(session, "scratch")).toEqual([]);
  });
});
