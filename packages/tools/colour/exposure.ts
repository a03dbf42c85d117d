import { numberParam } from "../params";
import { contrasted, eachChannel, expose, saturate } from "./adjust";
import { allZero, defineColourTool, signedParam } from "./grade";

export const exposure = defineColourTool({
  key: "exposure",
  icon: "exposure",
  params: {
    stops: numberParam({ min: -3, max: 3, step: 0.05, initial: 0 }),
    contrast: signedParam(),
    highlights: signedParam(),
    shadows: signedParam(),
    saturation: signedParam(),
  },
  grade(values) {
    if (allZero(values)) return;
    const { stops, contrast, highlights, shadows, saturation } = values;
    return (colour) => {
      expose(colour, stops);
      eachChannel(colour, (value) => {
        const lift = (value * (1 - value) * (shadows * (1 - value) ** 2 + highlights * value ** 2)) / 100;
        return contrasted(value + lift, contrast / 100);
      });
      saturate(colour, saturation / 100);
    };
  },
});
