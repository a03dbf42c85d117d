import fc from "fast-check";
import { expect, test } from "vitest";
import { fileNameFor } from "./file-name";

test("any title gives one short, visible file name", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 200, size: "max" }), (title) => {
      const name = fileNameFor(title, "videoproject.tar");
      expect(name).toMatch(/^[^.\s][^/\\:\0]*\.videoproject\.tar$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      expect(name.isWellFormed()).toBe(true);
    }),
    { seed: 1 },
  );
  expect(["../../etc", "夏 🌊", "..."].map((title) => fileNameFor(title, "mp4"))).toEqual([
    "etc.mp4",
    "夏 🌊.mp4",
    "video.mp4",
  ]);
});
