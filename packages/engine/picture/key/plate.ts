import type { Yuv } from "@/packages/tools/plan/rgb";
import { BLACK } from "../plane";

/** A picture's mean colours on a coarse grid, as 8-bit levels. */
export interface Cells {
  columns: number;
  rows: number;
  planes: readonly ArrayLike<number>[];
}

/** Below this much chroma, in levels, a screen has no hue to go by. */
export const LEAST_CHROMA = 14;
/** A screen's hue may be this far from the colour that was picked. */
const HUE_REACH_RADIANS = 0.5;
/** A dark screen's colours are compared as if it were this bright. */
const LEAST_LENGTH = 60;
/** A colour that covers less of the picture is not a lit screen, and is keyed just as given. */
const LEAST_SCREEN_SHARE = 0.02;

/** How far a step spreads what it learns, in cells, and how unlike the plate a bare cell may be in brightness and tint. */
type Step = [radius: number, brightness: number, tint: number];

/** Whatever lies before a screen is likelier to darken it, so a darker cell is held to this much less. */
const DARKER_STRICTNESS = 2.5;

const MOST_TINT_DRIFT = 0.16;

const repeated = (times: number, step: Step): Step[] => Array(times).fill(step);

/** From one flat colour to the fall of the light: outwards by small changes, so that it stops at any edge. */
const FIT: Step[] = [
  ...repeated(2, [12, 0.4, 0.14]),
  ...repeated(8, [8, 0.3, 0.08]),
  ...repeated(6, [4, 0.25, 0.06]),
  ...repeated(2, [2, 0.15, 0.04]),
];
const FOLLOW: Step[] = [
  [8, 0.3, 0.08],
  [4, 0.25, 0.06],
  [2, 0.15, 0.04],
];

/** Replaces each of a line's values with their sum over a window, in time that does not grow with it. */
function sumAlong(
  values: Float32Array,
  start: number,
  step: number,
  count: number,
  radius: number,
  running: Float64Array,
): void {
  for (let index = 0; index < count; index++)
    running[index + 1] = running[index] + values[start + index * step];
  for (let index = 0; index < count; index++) {
    values[start + index * step] =
      running[Math.min(count, index + radius + 1)] - running[Math.max(0, index - radius)];
  }
}

function spread(values: Float32Array, { columns, rows }: Cells, radius: number): void {
  const running = new Float64Array(Math.max(columns, rows) + 1);
  for (const part of [Math.ceil(radius / 2), Math.floor(radius / 2)]) {
    for (let row = 0; row < rows; row++) sumAlong(values, row * columns, 1, columns, part, running);
    for (let column = 0; column < columns; column++) sumAlong(values, column, columns, rows, part, running);
  }
}

/** 1 where a cell is the plate's colour, falling smoothly to 0, so that the plate never jumps between frames. */
export function bareness(
  { planes: seen }: Cells,
  { planes }: Cells,
  cell: number,
  brightness: number,
  tint: number,
): number {
  const y = planes[0][cell] - BLACK[0];
  const cb = planes[1][cell] - BLACK[1];
  const cr = planes[2][cell] - BLACK[2];
  const dy = seen[0][cell] - planes[0][cell];
  const dCb = seen[1][cell] - planes[1][cell];
  const dCr = seen[2][cell] - planes[2][cell];
  const square = Math.max(LEAST_LENGTH ** 2, y * y + cb * cb + cr * cr);
  const brighter = (dy * y + dCb * cb + dCr * cr) / square;
  const tinted = (dy * dy + dCb * dCb + dCr * dCr) / square - brighter * brighter;
  const unlit = (brighter < 0 ? DARKER_STRICTNESS * brighter : brighter) / brightness;
  const misfit = unlit * unlit + tinted / (tint * tint);
  return misfit < 1 ? (1 - misfit) * (1 - misfit) : 0;
}

/** Moves the plate towards the bare cells round each of its own. Hidden cells keep what wider steps gave them. */
function settle(start: Cells, frames: readonly Cells[], steps: readonly Step[]): Cells {
  const planes = start.planes.map((levels) => Float32Array.from(levels));
  const plate = { ...start, planes };
  const count = start.columns * start.rows;
  const [weights, ...changes] = [0, 1, 2, 3].map(() => new Float32Array(count));
  for (const [radius, brightness, tint] of steps) {
    for (const sums of [weights, ...changes]) sums.fill(0);
    for (const frame of frames) {
      for (let cell = 0; cell < count; cell++) {
        // Held to the tint that it started with, the plate cannot creep into a veil.
        const weight =
          bareness(frame, plate, cell, brightness, tint) * bareness(frame, start, cell, 4, MOST_TINT_DRIFT);
        weights[cell] += weight;
        for (let index = 0; index < 3; index++)
          changes[index][cell] += weight * (frame.planes[index][cell] - planes[index][cell]);
      }
    }
    for (const sums of [weights, ...changes]) spread(sums, plate, radius);
    const doubt = 0.006 * (radius + 1) ** 4;
    for (let index = 0; index < 3; index++) {
      for (let cell = 0; cell < count; cell++)
        planes[index][cell] += changes[index][cell] / (weights[cell] + doubt);
    }
  }
  return plate;
}

export function coloursOf(frames: readonly Cells[]): Yuv[] {
  return frames.flatMap(({ planes: [y, cb, cr] }) =>
    Array.from(y, (luma, cell): Yuv => [luma, cb[cell], cr[cell]]),
  );
}

export function chromaOf([, cb, cr]: Yuv): number {
  return Math.hypot(cb - 128, cr - 128);
}

export function hueOf([, cb, cr]: Yuv): number {
  return Math.atan2(cr - 128, cb - 128);
}

export function medianColour(colours: readonly Yuv[]): Yuv {
  return [0, 1, 2].map(
    (index) => Float32Array.from(colours, (colour) => colour[index]).sort()[colours.length >> 1],
  ) as Yuv;
}

/** The screen as it was filmed, which is rarely just the colour that was named. */
function screenColour(frames: readonly Cells[], key: Yuv): Yuv | undefined {
  const all = coloursOf(frames);
  const keyChroma = chromaOf(key);
  const alike = all.filter((colour) => {
    if (keyChroma < LEAST_CHROMA) return chromaOf(colour) < LEAST_CHROMA && Math.abs(colour[0] - key[0]) < 40;
    const along = ((colour[1] - 128) * (key[1] - 128) + (colour[2] - 128) * (key[2] - 128)) / keyChroma;
    return along > Math.max(0.25 * keyChroma, Math.cos(HUE_REACH_RADIANS) * chromaOf(colour));
  });
  if (alike.length < LEAST_SCREEN_SHARE * all.length) return undefined;
  if (keyChroma < LEAST_CHROMA) return medianColour(alike);
  // Whatever is seen against the screen makes it paler, so the purer half is the bare screen.
  const purity = (colour: Yuv): number => chromaOf(colour) / (colour[0] + 16);
  return medianColour(alike.sort((a, b) => purity(b) - purity(a)).slice(0, Math.ceil(alike.length / 2)));
}

export function flatPlate({ columns, rows }: Cells, colour: Yuv): Cells {
  return { columns, rows, planes: colour.map((level) => new Float32Array(columns * rows).fill(level)) };
}

/** The bare screen in some frames, filled in smoothly where it is never seen. Undefined where they show none. */
export function fitPlate(frames: readonly Cells[], key: Yuv): Cells | undefined {
  const colour = screenColour(frames, key);
  return colour && settle(flatPlate(frames[0], colour), frames, FIT);
}

/** How much brighter a frame shows the screen than the plate does, going by the cells that have its tint. */
function exposureOf(frame: Cells, plate: Cells): number {
  const gains: number[] = [];
  for (let cell = 0; cell < plate.columns * plate.rows; cell++) {
    const [seen, known] = [frame, plate].map(({ planes }) => planes[0][cell] - BLACK[0] + 1);
    if (bareness(frame, plate, cell, 2, 0.08) > 0.25) gains.push(seen / known);
  }
  const isSeen = gains.length >= LEAST_SCREEN_SHARE * plate.columns * plate.rows;
  return isSeen ? Float32Array.from(gains).sort()[Math.floor(0.6 * gains.length)] : 1;
}

/** A clip's plate brought up to date with one frame, for a camera that moves or changes its exposure. */
export function followPlate(plate: Cells, frame: Cells): Cells {
  const gain = exposureOf(frame, plate);
  const planes = plate.planes.map((levels, index) =>
    Float32Array.from(levels).map((level) => BLACK[index] + gain * (level - BLACK[index])),
  );
  return settle({ ...plate, planes }, [frame], FOLLOW);
}
