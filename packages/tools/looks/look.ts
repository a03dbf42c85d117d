import type { Size } from "@/packages/timeline/queries";
import { PICTURE_EFFECT } from "../colour/grade";
import { smoothStep } from "../colour/hue";
import { numberParam } from "../params";
import { sideLengths } from "../plan/affine";
import type { Layer, Pass, Rgb } from "../plan/layer";
import { placementOf } from "../plan/placement";

// What several looks share. Amounts are 0 to 1, and at 0 each gives no pass, so the frame is not touched at all.

export const LOOK = { ...PICTURE_EFFECT, group: "looks", startsOn: true } as const;

export const seedParam = numberParam({ min: 1, max: 99, initial: 1, advanced: true });

export const CINEMA_RATIO = 2.39;

/** `size` is how far out the picture stays clear, and `softness` how gradually it darkens from there. */
export function vignettePasses(amount: number, size = 0.5, softness = 0.7): Pass[] {
  if (amount === 0) return [];
  const middle = 0.45 + 0.75 * size;
  const halfWidth = 0.1 + 0.6 * softness;
  return [
    {
      kind: "light",
      key: `vignette:${amount}:${size}:${softness}`,
      at(x, y, lighting) {
        const towardsCorner = Math.SQRT2 * Math.hypot(x - 0.5, y - 0.5);
        lighting[3] =
          1 - amount * smoothStep(Math.max(0, middle - halfWidth), middle + halfWidth, towardsCorner);
      },
    },
  ];
}

export function grainPasses(amount: number, size: number, seed: number, timelineMs: number): Pass[] {
  if (amount === 0) return [];
  const frameSeed = Math.round(timelineMs) + Math.round(seed) * 7_654_321;
  return [{ kind: "grain", amount: 0.08 * amount, size: 0.001 + 0.004 * size, seed: frameSeed }];
}

export function bloomPasses(amount: number, threshold: number, radius: number, tint?: Rgb): Pass[] {
  return amount === 0 ? [] : [{ kind: "bloom", amount: 2 * amount, threshold, radius, tint }];
}

/** Bars that leave a window of `ratio` in the middle of the layer's picture. */
export function barPasses(layer: Layer, output: Size, ratio: number, colour: Rgb = [0, 0, 0]): Pass[] {
  const [widthPx, heightPx] = sideLengths(placementOf(layer, output).picture);
  // On an even pixel, a bar's edge is clean in colour as well as in brightness.
  const barShare = (sidePx: number, windowPx: number): number =>
    Math.max(0, 2 * Math.round((sidePx - windowPx) / 4)) / sidePx;
  const left = barShare(widthPx, heightPx * ratio);
  const top = barShare(heightPx, widthPx / ratio);
  if (left === 0 && top === 0) return [];
  const region = { left, top, width: 1 - 2 * left, height: 1 - 2 * top };
  const within = { kind: "shape", form: "rectangle", space: "picture", region, invert: true } as const;
  return [{ kind: "fill", colour, opacity: 1, within }];
}
