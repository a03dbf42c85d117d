import { z } from "zod";
import { dataParam, type DataParam } from "../params";
import { addTint, saturate, turnHue } from "./adjust";
import { allZero, defineColourTool } from "./grade";
import { chromaOf, hueOf, smoothStep } from "./hue";

export const BAND_HUES = { red: 0, orange: 30, yellow: 60, green: 120, cyan: 180, blue: 230, purple: 290 };
export type HueBand = keyof typeof BAND_HUES;
export const HUE_BANDS = Object.keys(BAND_HUES) as HueBand[];

const signed = z.number().min(-100).max(100).default(0);
const bandSchema = z.object({ hue: signed, saturation: signed, lightness: signed });
export type BandChange = z.infer<typeof bandSchema>;

const FULL_TURN_DEGREES = 40;
const bandParam = dataParam(bandSchema, bandSchema.parse({}));
const params = Object.fromEntries(HUE_BANDS.map((band) => [band, bandParam]));

export const hsl = defineColourTool({
  key: "hsl",
  icon: "palette",
  params: params as Record<HueBand, DataParam<BandChange>>,
  grade(values) {
    const changes = HUE_BANDS.map((band) => values[band]);
    if (changes.every(allZero)) return;
    const hues = [...Object.values(BAND_HUES), 360];
    return (colour) => {
      const hue = hueOf(colour);
      const next = hues.findIndex((bandHue) => bandHue > hue);
      const share = smoothStep(hues[next - 1], hues[next], hue);
      const [from, to] = [changes[next - 1], changes[next % changes.length]];
      const amountOf = (name: keyof BandChange): number =>
        (from[name] + (to[name] - from[name]) * share) / 100;
      // In step with the chroma, so that greys, whose hue is only noise, stay as they are.
      addTint(colour, [1, 1, 1], 0.45 * amountOf("lightness") * chromaOf(colour));
      turnHue(colour, FULL_TURN_DEGREES * amountOf("hue"));
      saturate(colour, amountOf("saturation"));
    };
  },
});
