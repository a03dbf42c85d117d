import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { largestDifference, meanDifference } from "@/tests/support/judge";
import { layerWith } from "@/tests/support/planned-layer";
import { cornersOf, inverse } from "../plan/affine";
import { sourceToFrame } from "../plan/placement";
import { lightLeak } from "./light-leak";

const COLUMNS = 32;
const ROWS = 18;

/** Red, green and blue light over the picture, each row by row. */
function leakAt(params, timelineMs = 0) {
  const [{ at }] = layerWith("lightLeak", params, timelineMs).passes;
  const points = Array.from({ length: COLUMNS * ROWS }, (_, n) => {
    const lighting = [0, 0, 0, 1];
    at(((n % COLUMNS) + 0.5) / COLUMNS, (Math.floor(n / COLUMNS) + 0.5) / ROWS, lighting, 16 / 9);
    return lighting;
  });
  return [0, 1, 2].map((channel) => points.map((lighting) => lighting[channel]));
}
const sum = (values) => values.reduce((total, value) => total + value);

describe("light leaks", () => {
  const styles = Object.keys(lightLeak.presets);

  it("come in at least six styles of different shapes", () => {
    const shapes = styles.map((style) => leakAt({ style })[0]);
    expect(shapes.length).toBeGreaterThanOrEqual(6);
    shapes.forEach((a, index) =>
      shapes.slice(0, index).forEach((b) => expect(meanDifference(a, b)).toBeGreaterThan(0.04)),
    );
  });

  it.each(styles)(
    "%s is repeatable, moves without jumping, and never goes out or fills the frame",
    (style) => {
      const at = (timelineMs, params = {}) =>
        leakAt({ ...lightLeak.presets[style], ...params }, timelineMs).flat();
      expect(at(1000)).toEqual(at(1000));
      expect(at(1000, { speed: 2 })).toEqual(at(2000));
      expect(at(1000, { speed: 0 })).toEqual(at(5000, { speed: 0 }));
      expect(largestDifference(at(1000), at(1000, { seed: 2 }))).toBeGreaterThan(0.05);
      expect(largestDifference(at(1000), at(3000))).toBeGreaterThan(0.05);
      for (let timelineMs = 0; timelineMs < 9000; timelineMs += 1000) {
        const light = at(timelineMs);
        expect(meanDifference(light, at(timelineMs + 33))).toBeLessThan(0.01);
        expect(Math.max(...light)).toBeGreaterThan(0.3);
        expect(sum(light) / light.length).toBeLessThan(0.3);
      }
    },
  );

  it.each(styles)("%s has the colour and the place that it is given", (style) => {
    const [red, , blue] = leakAt({ style, colour: "#2060ff", x: 100, y: 50 });
    expect(sum(blue)).toBeGreaterThan(1.3 * sum(red));
    expect(sum(blue.filter((_, n) => n % COLUMNS >= COLUMNS / 2))).toBeGreaterThan(0.6 * sum(blue));
  });
});

describe("camera shake", () => {
  const cornersAt = (params, timelineMs) =>
    cornersOf(
      inverse(sourceToFrame(layerWith("cameraShake", params, timelineMs), { widthPx: 1920, heightPx: 1080 })),
    ).flat();

  it("never shows what lies outside the source", () => {
    const params = fc.record({ amount: fc.nat(100), seed: fc.integer({ min: 1, max: 99 }) });
    const property = fc.property(params, fc.nat(9000), (values, timelineMs) =>
      cornersAt(values, timelineMs).every((share) => share > -1e-9 && share < 1 + 1e-9),
    );
    fc.assert(property, { seed: 6, numRuns: 300 });
  });

  it("moves the picture in step with its amount", () => {
    const travel = (amount) =>
      sum(
        [0, 1, 2, 3, 4].map((n) =>
          meanDifference(cornersAt({ amount }, 300 * n), cornersAt({ amount }, 300 * n + 300)),
        ),
      );
    expect(travel(40)).toBeGreaterThan(0.01);
    expect(travel(80) / travel(40)).toBeCloseTo(2, 0);
  });
});
