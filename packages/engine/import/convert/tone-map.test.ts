import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { BT2020_LUMA, BT709_LUMA, dot, toneMap } from "./tone-map";
import { createPlaneMapper } from "./tone-map-planes";

const SEEDED = { seed: 2, numRuns: 300 };
const level = (min = 0, max = 1) =>
  fc.integer({ min: 1000 * min, max: 1000 * max }).map((value) => value / 1000);
const grey = (signal: number, colour: "pq" | "hlg") => toneMap([signal, signal, signal], colour)[1];

describe("tone mapping", () => {
  it("puts BT.2408's grey card and reference white where SDR has them, alike for both transfers", () => {
    for (const card of [grey(0.38, "pq"), grey(0.38, "hlg")]) expect(card).toBeCloseTo(0.425, 1.5);
    for (const white of [grey(0.58, "pq"), grey(0.75, "hlg")]) expect(white).toBeCloseTo(0.84, 1.5);
    expect([grey(0, "hlg"), grey(1, "hlg")]).toEqual([0, expect.closeTo(1, 3)]);
  });

  it.each(["pq", "hlg"] as const)("keeps every step of %s brightness up to 1000 nits", (colour) =>
    fc.assert(
      fc.property(level(0, 0.75), (signal) => grey(signal + 0.01, colour) > grey(signal, colour)),
      SEEDED,
    ),
  );

  it.each(["pq", "hlg", "sdr"] as const)("gives %s planes the colours of the exact formula", (colour) => {
    const mapPlanes = createPlaneMapper(colour);
    const offset = level(-0.08, 0.08);
    fc.assert(
      fc.property(level(0.25, 0.8), offset, offset, (green, toRed, toBlue) => {
        const signal: [number, number, number] = [green + toRed, green, green + toBlue];
        const codes = (rgb: typeof signal, shares: typeof signal, scale: number) => {
          const luma = dot(rgb, shares);
          const chroma = (channel: number) => 128 + (112 * (rgb[channel] - luma)) / (1 - shares[channel]);
          return [...Array(4).fill(16 + 219 * luma), chroma(2), chroma(0)].map((code) => code * scale);
        };
        const planes = Uint16Array.from(codes(signal, BT2020_LUMA, 4), Math.round);
        const mapped = mapPlanes(planes, { widthPx: 2, heightPx: 2 });
        const errors = codes(toneMap(signal, colour), BT709_LUMA, 1).map((code, index) =>
          Math.abs(code - mapped[index]),
        );
        // Where a channel nears 0, at the edge of BT.709, the curve is too steep for a table to follow closely.
        fc.pre(Math.min(...toneMap(signal, colour)) > 0.2);
        expect(Math.max(...errors)).toBeLessThan(3);
      }),
      SEEDED,
    );
  });
});
