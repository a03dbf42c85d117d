import { choiceParam, numberParam } from "../params";
import type { FilterBand } from "../plan/sound-step";
import { defineTool } from "../tool";
import { PRO_SOUND_EFFECT } from "./sound-effect";

const MAINS_HZ = { both: [50, 60], "50": [50], "60": [60] };
/** Mains wanders by a few hundredths of a hertz, and its harmonics by as many times that. */
const NOTCH_WIDTH_HZ = 3;

export const humRemoval = defineTool({
  ...PRO_SOUND_EFFECT,
  key: "humRemoval",
  icon: "power-off",
  startsOn: true,
  params: {
    mains: choiceParam(["both", "50", "60"]),
    harmonics: numberParam({ min: 1, max: 12, initial: 6 }),
  },
  sound({ mains, harmonics }) {
    const frequencies = MAINS_HZ[mains].flatMap((mainsHz) =>
      Array.from({ length: harmonics }, (_, index) => mainsHz * (index + 1)),
    );
    const notch = (frequency: number): FilterBand => ({
      shape: "notch",
      frequency,
      gainDb: 0,
      q: frequency / NOTCH_WIDTH_HZ,
    });
    return [{ kind: "filters", bands: [...new Set(frequencies)].map(notch) }];
  },
});
