import { expect, test } from "vitest";
import { palettes } from "@/theme.config";

const TINTS = ["primary", "ai", "success", "warning", "error"];

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.entries(palettes))("%s text keeps a contrast of 4.5 on every ground", (_scheme, colours) => {
  const grounds = ["background", "surface", "raised", ...TINTS.map((tint) => `${tint}Soft`)];
  const pairs = [
    ...["text", "muted", ...TINTS].flatMap((text) => grounds.map((ground) => [text, ground])),
    ...TINTS.map((ground) => ["onPrimary", ground]),
  ];
  const tooFaint = pairs.filter((pair) => {
    const [darker, lighter] = pair.map((name) => luminance(colours[name])).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05) < 4.5;
  });
  expect(tooFaint).toEqual([]);
});
