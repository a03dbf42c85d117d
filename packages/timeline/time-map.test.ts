import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { eased } from "./ease";
import { clipSchema, EASES } from "./schema";
import { frameAtEdge, frameOnScreen, frameToMs } from "./time";
import { timeMapOf } from "./time-map";
import { sliceClip, sliceLimits } from "./time-map-cut";

const clipOf = (fields) => clipSchema.parse({ id: "c", trackId: "t", assetId: "a", ...fields });
const loop = (params) => ({ type: "loop", params });
const framesOf = (clip, fps = 30) => {
  const map = timeMapOf(clip);
  return Array.from({ length: frameAtEdge(map.durationMs, fps) }, (_, frame) =>
    frameOnScreen(map.pictureAt(frameToMs(frame, fps)), fps),
  );
};
const cutClip = (clip, atMs) => [sliceClip(clip, 0, atMs), sliceClip(clip, atMs, timeMapOf(clip).durationMs)];
const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

const fraction = fc.integer({ min: 1, max: 999 }).map((value) => value / 1000);
const anyClip = fc
  .record({
    inMs: fc.integer({ min: 0, max: 1500 }),
    outMs: fc.integer({ min: 2500, max: 5000 }),
    speedKeyframes: fc
      .uniqueArray(
        fc.record({
          atMs: fc.integer({ min: 0, max: 5000 }),
          speed: fc.constantFrom(0.1, 0.4, 1, 3, 16),
          ease: fc.constantFrom(...EASES),
        }),
        { maxLength: 4, selector: (keyframe) => keyframe.atMs },
      )
      .map((keyframes) => keyframes.sort((a, b) => a.atMs - b.atMs)),
    effects: fc
      .tuple(
        fc.option(
          fc.record({
            aMs: fc.integer({ min: 0, max: 1900 }),
            bMs: fc.integer({ min: 2000, max: 5000 }),
            count: fc.integer({ min: 2, max: 5 }),
            direction: fc.constantFrom("forwards", "backAndForth"),
          }),
        ),
        fc.boolean(),
      )
      .map(([params, reverse]) => [params && loop(params), reverse && { type: "reverse" }].filter(Boolean)),
  })
  .map(clipOf);

describe("speed", () => {
  test.each(EASES)("a ramp eased %s lasts as long as its integral", (ease) => {
    const speedKeyframes = [
      { atMs: 1000, speed: 0.1, ease },
      { atMs: 3000, speed: 16 },
    ];
    let expectedMs = 500 / 0.1 + 1000 / 16;
    for (let atMs = 0.005; atMs < 2000; atMs += 0.01)
      expectedMs += 0.01 / (0.1 + 15.9 * eased(atMs / 2000, ease));
    expect(timeMapOf(clipOf({ inMs: 500, outMs: 4000, speedKeyframes })).durationMs).toBeCloseTo(
      expectedMs,
      3,
    );
  });

  test("clipTimeAt finds a time that shows the source time", () => {
    const property = fc.property(anyClip, fraction, (clip, at) => {
      const map = timeMapOf(clip);
      const sourceMs = map.sourceAt(at * map.durationMs) + 1e-4;
      expect(map.sourceAt(map.clipTimeAt(sourceMs))).toBeCloseTo(sourceMs, 4);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe("frames", () => {
  test.each([1333, 1667])("a hundred repeats of a range ending at %i ms show no wrong frame", (bMs) => {
    const end = Math.round(bMs * 0.03);
    const frames = framesOf(clipOf({ outMs: 2000, effects: [loop({ aMs: 1000, bMs, count: 100 })] }));
    expect(frames).toEqual([
      ...range(0, 30),
      ...range(0, 100).flatMap(() => range(30, end)),
      ...range(end, 60),
    ]);
  });

  test("back and forth mirrors the range", () => {
    const effects = [loop({ aMs: 33, bMs: 133, count: 3, direction: "backAndForth" })];
    expect(framesOf(clipOf({ outMs: 167, effects }))).toEqual([0, 1, 2, 3, 3, 2, 1, 1, 2, 3, 4]);
  });

  test("reverse shows the same frames, last first", () => {
    const frames = framesOf(clipOf({ inMs: 667, outMs: 1667, effects: [{ type: "reverse" }] }));
    expect(frames).toEqual(range(20, 50).reverse());
  });

  test("a freeze holds the first frame, and is cut by its length", () => {
    const clip = clipOf({
      inMs: 1000,
      outMs: 1033,
      effects: [{ type: "freezeFrame", params: { durationMs: 200 } }],
    });
    expect(cutClip(clip, 100).map((half) => framesOf(half))).toEqual([
      [30, 30, 30],
      [30, 30, 30],
    ]);
  });

  test("slow motion never reaches the frame at the out point", () => {
    const clip = clipOf({ outMs: 1000, speedKeyframes: [{ atMs: 0, speed: 0.2498 }] });
    expect(framesOf(clip).at(-1)).toBe(29);
  });
});

describe("cutting", () => {
  function expectToPlayAs(part, whole) {
    const map = timeMapOf(part);
    expect(part.outMs).toBeGreaterThan(part.inMs);
    for (const at of [0.0137, 0.3119, 0.6271, 0.9873]) {
      const clipMs = at * map.durationMs;
      expect(map.sourceAt(clipMs)).toBeCloseTo(timeMapOf(whole).sourceAt(part.startMs + clipMs), 2);
    }
  }

  test("the pieces of any clip, cut twice, play as the whole did", () => {
    const property = fc.property(anyClip, fraction, fraction, (clip, first, second) => {
      const { durationMs } = timeMapOf(clip);
      const [head, rest] = cutClip(clip, first * durationMs);
      const pieces = [head, ...cutClip(rest, second * timeMapOf(rest).durationMs)];
      expect(pieces.reduce((sumMs, piece) => sumMs + timeMapOf(piece).durationMs, 0)).toBeCloseTo(
        durationMs,
        2,
      );
      for (const piece of pieces) expectToPlayAs(piece, clip);
    });
    fc.assert(property, { seed: 2, numRuns: 1000 });
  });

  test("any clip can be lengthened to the ends of its source", () => {
    const property = fc.property(anyClip, (clip) => {
      const { startMs, endMs } = sliceLimits(clip, 6000);
      const longest = sliceClip(clip, startMs, endMs);
      expect(longest.inMs).toBeCloseTo(0, 3);
      expect(longest.outMs).toBeCloseTo(6000, 3);
    });
    fc.assert(property, { seed: 3, numRuns: 300 });
  });
});
