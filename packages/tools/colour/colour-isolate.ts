import { colourParam, numberParam } from "../params";
import { hueShare, saturate } from "./adjust";
import { defineColourTool, partOf, percentParam } from "./grade";
import { rgbOfHex } from "../plan/rgb";
import { hueOf } from "./hue";

export const colourIsolate = defineColourTool({
  key: "colourIsolate",
  icon: "colorize",
  startsOn: true,
  params: {
    colour: colourParam("#e02020"),
    range: numberParam({ min: 10, max: 120, initial: 25, unit: "degrees" }),
    amount: percentParam(100),
  },
  grade(values) {
    const hue = hueOf(rgbOfHex(values.colour));
    return partOf((colour) => saturate(colour, hueShare(colour, hue, values.range) - 1), values.amount / 100);
  },
});
