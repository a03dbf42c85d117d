import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { splitItems } from "@/packages/timeline/edits";
import { footageSamples } from "@/tests/support/footage-samples";
import { documentWith, layersAt } from "@/tests/support/planned-layer";
import { jitterOf } from "@/tests/support/shaky-clips";
import { applyEdit } from "../edits";
import { randomAt } from "../hash";
import { inverse, mapPoint } from "../plan/affine";
import { IDENTITY } from "../plan/layer";
import { nudgeMap } from "./nudge";
import { steadyFrames } from "./steady-path";

const USUAL = { strength: 50, tripod: false, maxZoom: 8 };
const steadied = (samples, settings = {}, aspect = 16 / 9) =>
  steadyFrames(samples, { startMs: 0, endMs: Infinity }, { ...USUAL, ...settings }, aspect);
const shake = (seed, frame, size = 0.02) => size * (randomAt(seed, frame) - randomAt(seed, frame - 1));
const shaky = (count, pan = 0) =>
  footageSamples(count, (frame) => ({ x: pan + shake(1, frame), y: shake(2, frame) }));
const pathAfter = (frames) =>
  frames.map(({ path, correction }) => [[path.x + correction.x, path.y + correction.y]]);
const travelOf = (frames) => pathAfter(frames).at(-1)[0][0] - pathAfter(frames)[0][0][0];

describe("the steadied path", () => {
  it("never bares a corner or passes the zoom limit, and zooms no more than it must", () => {
    const settings = fc.record({
      strength: fc.nat(100),
      tripod: fc.boolean(),
      maxZoom: fc.integer({ min: 1, max: 40 }),
    });
    const shoot = fc.tuple(
      fc.integer({ min: 1, max: 150 }),
      fc.nat(),
      fc.constantFrom(0.001, 0.03, 0.3),
      fc.constantFrom(16 / 9, 9 / 16, 1),
    );
    const property = fc.property(settings, shoot, (values, [count, seed, size, aspect]) => {
      const samples = footageSamples(count, (n) => ({
        x: size / 9 + shake(seed, n, size),
        y: shake(seed + 1, n, size),
        turn: shake(seed + 2, n, size),
      }));
      const frames = steadied(samples, values, aspect);
      const reaches = frames.flatMap(({ correction, zoom }) =>
        [-1, 1].flatMap((across) =>
          [-1, 1].map((down) => {
            const [x, y] = mapPoint(inverse(nudgeMap(correction, zoom)), [(across * aspect) / 2, down / 2]);
            return Math.max((2 * Math.abs(x)) / aspect, 2 * Math.abs(y));
          }),
        ),
      );
      expect(Math.max(...reaches)).toBeCloseTo(1, 9);
      expect(Math.max(...frames.map(({ zoom }) => zoom))).toBeLessThanOrEqual(1 + values.maxZoom / 100);
    });
    fc.assert(property, { seed: 7, numRuns: 150 });
  });

  it("keeps a pan to its very ends, and is smoother the stronger it is", () => {
    const samples = shaky(150, 0.01);
    expect(travelOf(steadied(samples))).toBeCloseTo(1.49, 1.7);
    const [weak, usual, strong] = [15, 50, 100].map((strength) =>
      jitterOf(pathAfter(steadied(samples, { strength }))),
    );
    expect(usual).toBeLessThan(weak / 10);
    expect(strong).toBeLessThan(usual / 2);
  });

  it("stays smooth where the zoom limit makes it follow a sudden pan", () => {
    const samples = footageSamples(240, (frame) => ({
      x: shake(1, frame) + (frame > 100 && frame < 130 ? 0.03 : 0),
    }));
    const frames = steadied(samples);
    expect(frames[0].zoom).toBeGreaterThan(1.075);
    expect(jitterOf(pathAfter(frames))).toBeLessThan(jitterOf(frames.map(({ path }) => [[path.x, 0]])) / 20);
  });

  it("holds still on a tripod, drift and all", () => {
    expect(Math.abs(travelOf(steadied(shaky(300, 0.0002), { tripod: true })))).toBeLessThan(1 / 1080);
  });

  it("starts afresh at a cut, and leaves a steady shot unzoomed", () => {
    const samples = footageSamples(120, (n) =>
      n < 60 ? { x: shake(1, n) } : n === 60 ? { change: 0.9, tracked: false } : {},
    );
    const frames = steadied(samples);
    expect(frames[59].zoom).toBeGreaterThan(1.005);
    expect(frames.slice(60).every(({ zoom, correction }) => zoom === 1 && correction.x === 0)).toBe(true);
  });

  it("adds nothing to an even pan with rounded timestamps, dropped frames or a blurred one", () => {
    const rounded = footageSamples(90, (n) => ({ x: 0.02, atMs: Math.round((n * 1000) / 30) }));
    const dropped = footageSamples(90, (n) => ({ x: n === 41 ? 0.04 : 0.02 })).filter((_, n) => n !== 40);
    const blurred = footageSamples(90, (n) => (n === 40 ? { tracked: false } : { x: 0.02 }));
    for (const samples of [rounded, dropped, blurred]) expect(steadied(samples)[0].zoom).toBeCloseTo(1, 5);
  });
});

describe("the stabilise tool", () => {
  const samples = shaky(600, 0.002);
  const steadyAt = (document, timelineMs, measured = samples) =>
    layersAt(document, timelineMs, measured)[0].geometry.steady;
  const documentOf = (clip = {}, params = {}) =>
    documentWith([{ effects: [{ type: "stabilise", params }], ...clip }]);

  it("looks the same after a split, and follows the source through a change of speed", () => {
    const whole = documentOf();
    const split = applyEdit(whole, splitItems(["clip0"], [4000]), {
      newId: () => "half",
      tier: "free",
    }).document;
    const fast = documentOf({ speedKeyframes: [{ atMs: 0, speed: 2 }] });
    expect(split.clips).toHaveLength(2);
    for (const timelineMs of [0, 3967, 4000, 9000]) {
      expect(steadyAt(whole, timelineMs)).not.toEqual(IDENTITY);
      expect(steadyAt(split, timelineMs)).toEqual(steadyAt(whole, timelineMs));
      expect(steadyAt(fast, timelineMs / 2)).toEqual(steadyAt(whole, timelineMs));
    }
  });

  it("takes no zoom for a jolt that was trimmed away", () => {
    const jolted = footageSamples(300, (n) => ({ x: n < 28 ? shake(1, n, 0.08) : 0 }));
    const zoomOf = (inMs) => steadyAt(documentOf({ inMs }), 0, jolted)[0];
    expect(zoomOf(1000) - 1).toBeLessThan((zoomOf(0) - 1) / 2);
  });

  it("changes nothing at strength 0, before its analysis, or with nothing to track", () => {
    expect(steadyAt(documentOf({}, { strength: 0 }), 500)).toEqual(IDENTITY);
    expect(steadyAt(documentOf(), 500, null)).toEqual(IDENTITY);
    expect(
      steadyAt(
        documentOf(),
        500,
        footageSamples(600, () => ({ tracked: false })),
      ),
    ).toEqual(IDENTITY);
  });
});
