import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import { PLATFORMS, projectOf, startEngine, type TestEngine } from "../support/engine";
import {
  endToEnd,
  expectedNumbers,
  expectStandardForm,
  failureOf,
  inWorker,
  storedFiles,
} from "../support/exactness";
import { frameNumbers, numberedClip } from "../support/made-clips";
import { plain, SETTINGS, SMALL, SOURCE } from "../support/exporting";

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

describe.each(PLATFORMS)("export failures on the %s", (platform) => {
  let session: TestEngine;
  beforeAll(async () => void (session = await startEngine(platform)));
  afterAll(() => session.close());

  const expectNothingLeft = async (exportsBefore: string[]) => {
    expect(await storedFiles(session, "scratch")).toEqual([]);
    expect(await storedFiles(session, "exports")).toEqual(exportsBefore);
  };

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
