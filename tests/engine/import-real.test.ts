import { readFileSync } from "node:fs";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { exportToPath } from "@/apps/cli/render/render-project";
import type { ProjectDocument } from "@/packages/timeline/schema";
import { PLATFORMS, projectOf, startEngine, type TestEngine } from "../support/engine";
import { bestLagMs, fittedFrame, frameTimesMs, indexOnScreen, originalSound } from "../support/import-judge";
import { JUDGE_RATE_HZ, meanDifference, readFrames, readSound, type RgbFrame } from "../support/judge";
import { hasRealMedia, realMedia, realMediaManifest } from "../support/real-media";

const PIECE_MS = 100;
const FRAMES_PER_PIECE = 3;
const [WIDTH, HEIGHT] = [160, 90];

/** How many levels a picture may be from FFmpeg's, on average. */
function toleranceFor({ path, traits }: { path: string; traits: string }): number {
  // Tone mapping is a matter of taste, though a picture that had none would be twice as far.
  if (/HDR/.test(traits)) return 12;
  // FFmpeg ignores a picture's colour profile, which the browser applies.
  return path.endsWith(".png") && readFileSync(path).includes("iCCP") ? 8 : 2;
}

const cases = realMediaManifest.map((entry, index) => ({
  ...entry,
  index,
  path: realMedia(entry.file),
  inMs: 100 * Math.floor(Math.min(15, 4 * (entry.durationS ?? 0))),
}));
type Case = (typeof cases)[number];

const references = new Map<string, { picture?: Uint8Array; sound: Float32Array }>();

function referenceFor({ path, file, inMs, displayWidth, displayHeight }: Case) {
  // FFmpeg 5 reads no HEIC.
  const readable = !file.endsWith(".heic");
  if (!references.has(path)) {
    const frame = readable && displayWidth ? indexOnScreen(frameTimesMs(path, inMs + 500), inMs) : undefined;
    references.set(path, {
      picture:
        frame === undefined
          ? undefined
          : fittedFrame(path, frame, displayWidth! / displayHeight!, WIDTH, HEIGHT),
      sound: readable ? originalSound(path) : new Float32Array(),
    });
  }
  return references.get(path)!;
}

const meanOf = (values: ArrayLike<number>) => meanDifference(values, new Uint8Array(values.length));

describe.skipIf(!hasRealMedia).each(PLATFORMS)(
  "a piece of each real file, exported on the %s",
  (platform) => {
    let engine: TestEngine;
    let document: ProjectDocument;
    let frames: RgbFrame[];
    let sound: Float32Array;

    beforeAll(async () => {
      engine = await startEngine(platform);
      const clips = cases.map(({ path, inMs, index, displayWidth }) => ({
        path,
        slot: displayWidth ? ("V1" as const) : ("A1" as const),
        inMs,
        outMs: inMs + PIECE_MS,
        startMs: index * PIECE_MS,
      }));
      document = await engine.importDocument(projectOf(clips));
      const exported = join(engine.workFolder, "pieces.mp4");
      const task = { signal: new AbortController().signal, report() {} };
      await exportToPath(engine, document, { resolution: "720p", quality: "high" }, exported, task);
      frames = readFrames(exported, WIDTH, HEIGHT);
      [sound] = readSound(exported);
    });
    afterAll(() => engine?.close());

    it.each(cases)("$file", (entry) => {
      const { index, inMs, durationS, displayWidth, displayHeight, hasAudio } = entry;
      const asset = document.assets[index];
      const kind = durationS === null ? "image" : displayWidth ? "video" : "audio";
      expect(asset).toMatchObject({ kind, width: displayWidth ?? 0, height: displayHeight ?? 0, hasAudio });

      const reference = referenceFor(entry);
      if (durationS !== null) {
        // A container's length may count subtitles and padding, so the asset may end with its sound instead.
        const soundMs = (1000 * reference.sound.length) / JUDGE_RATE_HZ;
        expect(asset.durationMs).toBeGreaterThan(
          Math.min(hasAudio ? soundMs : Infinity, 1000 * durationS) - 50,
        );
        expect(asset.durationMs).toBeLessThan(1000 * durationS + 50);
      }

      const { rgb } = frames[index * FRAMES_PER_PIECE];
      if (reference.picture) {
        expect(meanDifference(rgb, reference.picture)).toBeLessThan(toleranceFor(entry));
      } else if (displayWidth) expect(meanOf(rgb)).toBeGreaterThan(10);

      // The middle of the piece, clear of the fades at its cuts.
      const at = (timeMs: number) => (timeMs * JUDGE_RATE_HZ) / 1000;
      const heard = sound.subarray(at(index * PIECE_MS + 20), at(index * PIECE_MS + 80));
      const expected = new Float32Array(heard.length);
      expected.set(reference.sound.subarray(at(inMs + 20), at(inMs + 80)));
      expect(Math.abs(meanOf(heard) - meanOf(expected))).toBeLessThan(0.1 * meanOf(expected) + 0.001);
      if (meanOf(expected) > 0.002)
        expect(Math.abs(bestLagMs(heard, reference.sound, at(inMs + 20)))).toBeLessThanOrEqual(1);
    });
  },
);
