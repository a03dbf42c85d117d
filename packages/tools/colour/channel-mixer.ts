import type { NumberParam } from "../params";
import { defineColourTool, percentParam } from "./grade";

const share = (initial: number): NumberParam => percentParam(initial, { min: -200, max: 200 });
const params = {
  redFromRed: share(100),
  redFromGreen: share(0),
  redFromBlue: share(0),
  greenFromRed: share(0),
  greenFromGreen: share(100),
  greenFromBlue: share(0),
  blueFromRed: share(0),
  blueFromGreen: share(0),
  blueFromBlue: share(100),
};
const names = Object.keys(params) as (keyof typeof params)[];

export const channelMixer = defineColourTool({
  key: "channelMixer",
  icon: "tune",
  params,
  grade(values) {
    if (names.every((name) => values[name] === params[name].initial)) return;
    const matrix = names.map((name) => values[name] / 100);
    return (colour) => {
      const [red, green, blue] = colour;
      for (let row = 0; row < 3; row++)
        colour[row] = matrix[3 * row] * red + matrix[3 * row + 1] * green + matrix[3 * row + 2] * blue;
    };
  },
});
