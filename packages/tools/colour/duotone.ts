import { colourParam } from "../params";
import { mixTowards } from "./adjust";
import { defineColourTool, partOf, percentParam, type Grade } from "./grade";
import { lumaOf, rgbOfHex } from "../plan/rgb";

export const duotone = defineColourTool({
  key: "duotone",
  icon: "invert-colors",
  startsOn: true,
  params: { shadows: colourParam("#1b1464"), highlights: colourParam("#ffc38a"), amount: percentParam(100) },
  grade(values) {
    const [shadows, highlights] = [values.shadows, values.highlights].map(rgbOfHex);
    const grade: Grade = (colour) => {
      const luma = lumaOf(colour);
      mixTowards(colour, shadows, 1);
      mixTowards(colour, highlights, luma);
    };
    return partOf(grade, values.amount / 100);
  },
});
