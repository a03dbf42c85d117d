import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { PLATFORMS, projectOf, startEngine, type TestEngine } from "../support/engine";
import {
  endToEnd,
  expectBeepsAt,
  expectedNumbers,
  expectStandardForm,
  frameChecksums,
  h264Units,
} from "../support/exactness";
import { ffmpeg, largestDifference, probe, readFrames } from "../support/judge";
import {
  colourCard,
  frameNumbers,
  madeFile,
  numberedClip,
  patchColours,
  PATCHES,
} from "../support/made-clips";
import { plain, recoded, remade, saved, SETTINGS, SMALL, SOURCE } from "../support/exporting";

describe.each(PLATFORMS)("export formats on the %s", (platform) => {
  let session: TestEngine;
  beforeAll(async () => void (session = await startEngine(platform)));
  afterAll(() => session.close());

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
      session,
      await call("exportStill", { document, timelineMs: 500, resolution: "720p", format: "png" }),
    );
    expect(probe(still).video).toMatchObject({ codec_name: "png", width: 1280, height: 720 });
    expect(frameNumbers(still)).toEqual([21]);
    expect(
      largestDifference(patchColours(readFrames(still, 64, 36)[0]).flat(), PATCHES.flat()),
    ).toBeLessThanOrEqual(2);

    for (const format of ["m4a", "wav"] as const) {
      const sound = await saved(session, await call("exportAudio", { document, format }));
      expectBeepsAt(sound, [300, 800]);
      expect(Number(probe(sound).audio.duration)).toBeCloseTo(1.2, 2);
    }

    const gif = await saved(
      session,
      await call("exportGif", { document, range: { startMs: 200, endMs: 800 }, shortSidePx: 240, fps: 15 }),
    );
    expect(frameNumbers(gif)).toEqual([12, 14, 16, 18, 20, 22, 24, 26, 28]);
    expect(Number(probe(gif).format.duration)).toBeCloseTo(0.6, 1);

    const matroska = madeFile("mkv", ["-i", plain(), "-c:v", "copy", "-c:a", "flac"]);
    const converted = await saved(
      session,
      await call("convertVideo", { file: await session.pick(matroska) }),
    );
    expect(frameChecksums(converted).slice(0, 120)).toEqual(frameChecksums(plain()));
    await expectStandardForm(converted);

    const [url] = await call("snapshots", { documents: [document], timelineMs: 100, shortSidePx: 90 });
    const snapshot = join(session.workFolder, "snapshot.png");
    ffmpeg("-i", url, snapshot);
    expect(frameNumbers(snapshot)).toEqual([9]);
  });
});
