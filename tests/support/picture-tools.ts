import { ALL_TOOLS } from "@/packages/tools/catalogue";
import type { Tool } from "@/packages/tools/tool";

/** Settings that do something, for the tools whose defaults leave the picture alone. */
const STRONGER: Record<string, Record<string, unknown>> = {
  transform: { scale: 0.7, x: 0.1, rotation: 12, opacity: 0.8 },
  crop: { aspect: "1:1" },
  rotate: { quarterTurns: 1, straighten: 3 },
  fade: { inMs: 4000 },
  exposure: { stops: 0.5, contrast: 20 },
  whiteBalance: { temperature: 40 },
  curves: { all: [0, 18, 50, 82, 100] },
  hsl: { red: { hue: 30, saturation: -40 } },
  channelMixer: { redFromGreen: 30, blueFromBlue: 70 },
  sharpen: { size: 100 },
};

/** They need an analysis or a file as well, and have tests and timings of their own. */
const NOT_ALONE = ["stabilise", "reframe", "motionTracking", "lutImport", "speed"];

export interface PictureEffect {
  type: string;
  params: Record<string, unknown>;
}

function strongEffect({ key, startsOn, presets = {} }: Tool): PictureEffect {
  return { type: key, params: STRONGER[key] ?? (startsOn ? {} : Object.values(presets)[0]) ?? {} };
}

/** The tools of the catalogue that change a clip's picture. */
export const PICTURE_TOOLS = ALL_TOOLS.filter(
  ({ picture, appliesTo }) => picture && appliesTo.includes("video"),
);

/** One effect for each of them that needs nothing else. */
export const PICTURE_EFFECTS = PICTURE_TOOLS.filter(
  ({ key, use, group }) => use === "effect" && group !== "ai" && !NOT_ALONE.includes(key),
).map(strongEffect);
