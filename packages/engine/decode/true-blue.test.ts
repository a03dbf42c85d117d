import { expect, it } from "vitest";
import { largestDifference } from "@/tests/support/judge";
import { PATCHES } from "@/tests/support/made-clips";
import { uncapBlue } from "./true-blue";

/** The numbered clip's patches, as Firefox 153 on Linux decoded them. */
const DECODED = "1,137,6 200,41,42 40,59,189 224,172,142 128,128,128 235,221,40 16,16,16 244,244,244";

it("brings Firefox's colours back to those that were encoded", () => {
  const colours = DECODED.split(" ").map((colour) => colour.split(",").map(Number));
  const asPixels = (list: number[][]) =>
    Uint8ClampedArray.from(list.flatMap((rgb) => [...rgb.toReversed(), 9]));
  const pixels = asPixels(colours);
  expect(largestDifference(pixels, asPixels(PATCHES))).toBe(10);
  uncapBlue(pixels);
  expect(largestDifference(pixels, asPixels(PATCHES))).toBeLessThanOrEqual(1);
});
