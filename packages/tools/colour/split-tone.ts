import { colourParam } from "../params";
import type { Rgb } from "../plan/layer";
import { splitTint } from "./adjust";
import { defineColourTool, partOf, percentParam, signedParam } from "./grade";
import { rgbOfHex } from "../plan/rgb";
import { chromaOf, hueOf, tintOfHue } from "./hue";

function tintOfHex(hex: string): Rgb {
  const colour = rgbOfHex(hex);
  return tintOfHue(hueOf(colour), 0.35 * chromaOf(colour));
}

export const splitTone = defineColourTool({
  key: "splitTone",
  icon: "tonality",
  startsOn: true,
  params: {
    amount: percentParam(50),
    shadows: colourParam("#1478c8"),
    highlights: colourParam("#ffa03c"),
    balance: signedParam(),
  },
  grade(values) {
    const [shadows, highlights] = [values.shadows, values.highlights].map(tintOfHex);
    const crossover = 0.5 - (0.3 * values.balance) / 100;
    return partOf((colour) => splitTint(colour, shadows, highlights, crossover), values.amount / 100);
  },
});
