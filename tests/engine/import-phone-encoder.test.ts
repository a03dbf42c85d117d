import { join } from "node:path";
import { expect, it, vi } from "vitest";
import { startEngine } from "../support/engine";
import { frameTimesMs } from "../support/import-judge";
import { largestDifference, readFrames } from "../support/judge";
import { numberOn, patchColours, PATCHES } from "../support/made-clips";
import { VIDEO_KINDS } from "../support/media-kinds";

// A desktop FFmpeg has no such encoder, so it fails as it does on some phones.
vi.mock("@/apps/cli/session/desktop-device", async (importOriginal) => {
  const { createDesktopDevice } = await importOriginal<typeof import("@/apps/cli/session/desktop-device")>();
  return {
    createDesktopDevice: async (folder: string) => ({
      ...(await createDesktopDevice(folder)),
      h264Encoders: ["h264_mediacodec"],
    }),
  };
});

it("converts on a phone whose FFmpeg cannot encode H.264", async () => {
  const engine = await startEngine("phone");
  try {
    for (const name of ["MPEG-1", "HEVC in a transport stream", "AV1 10-bit"]) {
      const original = VIDEO_KINDS[name].make();
      const asset = await engine.importFile(original);
      const stored = join(engine.workFolder, "stored.mp4");
      await engine.save(asset.localUri as never, stored);
      const frames = readFrames(stored, 64, 36);
      expect(asset.hasAudio, name).toBe(true);
      expect(frames.map(numberOn), name).toEqual(Array.from({ length: 50 }, (_, index) => index));
      expect(largestDifference(frameTimesMs(stored), frameTimesMs(original)), name).toBeLessThan(0.1);
      expect(largestDifference(patchColours(frames[9]).flat(), PATCHES.flat()), name).toBeLessThanOrEqual(4);
    }
  } finally {
    await engine.close();
  }
});
