import { yuvOfRgb, type Yuv } from "@/packages/tools/plan/rgb";
import { chromaOf, hueOf, LEAST_CHROMA, type Cells } from "./grid";

const DEGREE = Math.PI / 180;
/** Hues further than this from the screen's are solid. The limit comes in to spare skin, or a pure cyan nearby. */
const WIDEST_WEDGE = 50 * DEGREE;
const NARROWEST_WEDGE = 14 * DEGREE;
const NEAREST_CORNER = 30 * DEGREE;
const CORNER_HUES = [1, 2, 3, 4, 5, 6].map((bits) => hueOf(yuvOfRgb([bits & 1, (bits >> 1) & 1, bits >> 2])));
const SKIN_HUE = hueOf(yuvOfRgb([0.88, 0.67, 0.55]));
/** Skin takes on some of the screen's hue, so it needs this much room. */
const SKIN_MARGIN = 38 * DEGREE;

/** As in ../assembly/key.ts. */
export const REACH_SIDE = 32;
export const REACH_UNIT = 100;
const REACH_SPREAD = 1.6;
/** How many cells' worth of belief there is that a subject is grey, whose reach is 1. */
const GREY_BELIEF = 0.3;

export function meanColourOf({ planes }: Cells): Yuv {
  return planes.map((levels) => levels.reduce((sum, level) => sum + level) / levels.length) as Yuv;
}

/** What a step aside from the screen's hue counts for, to either side; 0 for a grey screen. */
export function wedgeSlopes(screen: Yuv): [left: number, right: number] {
  if (chromaOf(screen) < LEAST_CHROMA) return [0, 0];
  const slope = (side: number): number => {
    const angleTo = (hue: number): number => (side * (hue - hueOf(screen)) + 4 * Math.PI) % (2 * Math.PI);
    const corners = CORNER_HUES.map(angleTo).filter((angle) => angle >= NEAREST_CORNER);
    const skin = Math.max(NARROWEST_WEDGE, angleTo(SKIN_HUE) - SKIN_MARGIN);
    return 1 / Math.tan(Math.min(WIDEST_WEDGE, skin, ...corners));
  };
  return [slope(1), slope(-1)];
}

/**
 * A subject's colour, thinned by any alpha, lies on one line from the screen's. This table says, by a line's
 * direction, how far along it the solid colours of the footage lie: further than grey for red, and nearer for yellow.
 */
export function learnReaches(plate: Cells, frames: readonly Cells[]): number[] {
  const [leftSlope, rightSlope] = wedgeSlopes(meanColourOf(plate));
  const [weights, sums, nearness] = [0, 1, 2].map(() => new Float32Array(REACH_SIDE ** 2));
  for (const { planes } of leftSlope === 0 ? [] : frames) {
    for (let cell = 0; cell < plate.columns * plate.rows; cell++) {
      const [screenCb, screenCr] = [plate.planes[1][cell] - 128, plate.planes[2][cell] - 128];
      const [cb, cr] = [planes[1][cell] - 128, planes[2][cell] - 128];
      const square = screenCb ** 2 + screenCr ** 2 + 1;
      const paler = 1 - (cb * screenCb + cr * screenCr) / square;
      const across = (cr * screenCb - cb * screenCr) / square;
      if (paler + Math.max(across * leftSlope, -across * rightSlope) < 0.97) continue;
      const reach = Math.hypot(Math.max(0, paler), across);
      const lighter = (planes[0][cell] - plate.planes[0][cell]) / Math.sqrt(square);
      const [column, row] = [across / reach, lighter / reach / 2].map(
        (share) => ((share + 1) * (REACH_SIDE - 1)) / 2,
      );
      for (let y = Math.max(0, Math.ceil(row - 5)); y < Math.min(REACH_SIDE, row + 5); y++) {
        for (let x = Math.max(0, Math.ceil(column - 5)); x < Math.min(REACH_SIDE, column + 5); x++) {
          const at = y * REACH_SIDE + x;
          const weight = Math.exp(((x - column) ** 2 + (y - row) ** 2) / (-2 * REACH_SPREAD ** 2));
          weights[at] += weight;
          sums[at] += weight * (reach - 1);
          nearness[at] = Math.max(nearness[at], Math.min(1, 1.5 * weight));
        }
      }
    }
  }
  return Array.from(sums, (sum, at) =>
    Math.round(REACH_UNIT * (1 + (nearness[at] * sum) / (weights[at] + GREY_BELIEF * frames.length + 1e-6))),
  );
}
