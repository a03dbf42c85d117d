import { z } from "zod";
import { dataParam } from "../params";
import type { Rgb } from "../plan/layer";
import {
  balance,
  contrasted,
  eachChannel,
  expose,
  hueShare,
  saturate,
  splitTint,
  turnHue,
  vibrate,
} from "./adjust";
import { defineColourTool, partOf, percentParam, type Grade } from "./grade";
import { tintOfHue } from "./hue";

type Tint = [hueDegrees: number, chroma: number];

interface Recipe {
  stops?: number;
  warmth?: number;
  /** The share of each channel in a black-and-white picture. */
  grey?: Rgb;
  contrast?: number;
  saturation?: number;
  vibrance?: number;
  /** Turns and saturates what is near green. */
  foliage?: [degrees: number, saturation: number];
  shadows?: Tint;
  highlights?: Tint;
  levels?: [black: number, white: number];
}

const RECIPES = {
  vivid: { contrast: 0.25, vibrance: 0.55, stops: 0.08 },
  warm: { warmth: 0.42, contrast: 0.1, vibrance: 0.12 },
  cool: { warmth: -0.4, contrast: 0.12, saturation: -0.05, stops: 0.05 },
  golden: { warmth: 0.25, contrast: 0.2, foliage: [-22, 0], shadows: [15, 0.04], highlights: [42, 0.16] },
  dusk: { stops: -0.15, contrast: 0.15, shadows: [245, 0.09], highlights: [5, 0.1], levels: [0.03, 1] },
  forest: {
    stops: -0.2,
    contrast: 0.22,
    saturation: -0.2,
    foliage: [32, -0.2],
    shadows: [165, 0.06],
    levels: [0.04, 0.96],
  },
  faded: { stops: 0.15, saturation: -0.25, highlights: [35, 0.03], levels: [0.12, 0.95] },
  retro: {
    contrast: 0.25,
    saturation: -0.18,
    foliage: [-14, -0.15],
    shadows: [190, 0.07],
    highlights: [45, 0.14],
    levels: [0.08, 0.93],
  },
  drama: { stops: -0.1, contrast: 0.65, saturation: -0.4, shadows: [210, 0.03] },
  mono: { grey: [0.3, 0.6, 0.1], contrast: 0.15 },
  noir: { grey: [0.55, 0.4, 0.05], contrast: 0.85, stops: -0.15 },
  sepia: {
    grey: [0.3, 0.6, 0.1],
    contrast: 0.1,
    shadows: [24, 0.13],
    highlights: [38, 0.19],
    levels: [0.04, 0.96],
  },
} satisfies Record<string, Recipe>;

type FilterName = keyof typeof RECIPES;
const FILTER_NAMES = Object.keys(RECIPES) as FilterName[];

function gradeOfRecipe(recipe: Recipe): Grade {
  const { stops = 0, warmth = 0, grey, contrast = 0, saturation = 0, vibrance = 0, foliage } = recipe;
  const [black, white] = recipe.levels ?? [0, 1];
  const shadows = tintOfHue(...(recipe.shadows ?? [0, 0]));
  const highlights = tintOfHue(...(recipe.highlights ?? [0, 0]));
  return (colour) => {
    if (stops) expose(colour, stops);
    if (warmth) balance(colour, warmth, 0);
    if (grey) colour.fill(grey[0] * colour[0] + grey[1] * colour[1] + grey[2] * colour[2]);
    if (foliage) {
      const share = hueShare(colour, 100, 70);
      turnHue(colour, foliage[0] * share);
      saturate(colour, foliage[1] * share);
    }
    eachChannel(colour, (value) => black + (white - black) * contrasted(value, contrast));
    if (vibrance) vibrate(colour, vibrance);
    saturate(colour, saturation);
    splitTint(colour, shadows, highlights);
  };
}

export const filters = defineColourTool({
  key: "filters",
  tier: "free",
  icon: "filter-vintage",
  startsOn: true,
  // The filter is chosen from the presets' thumbnails, so it needs no control of its own.
  params: { filter: dataParam(z.enum(FILTER_NAMES), "vivid"), strength: percentParam(100) },
  presets: Object.fromEntries(FILTER_NAMES.map((filter) => [filter, { filter }])),
  grade: ({ filter, strength }) => partOf(gradeOfRecipe(RECIPES[filter]), strength / 100),
});
