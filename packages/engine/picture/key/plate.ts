import type { Yuv } from "@/packages/tools/plan/rgb";
import { BLACK } from "../plane";
import { bareCells, LEAST_SCREEN_SHARE, screenColour } from "./bare-screen";
import { flatCells, likeness, type Cells, type Leeway } from "./grid";

/** How far, in cells, each step spreads what it learns: from the fall of the light down to folds in the cloth. */
const FIT_RADII = [24, 12, 12, 8, 8, 6, 4, 4, 4, 2, 2];
const FOLLOW_RADII = [8, 8, 4, 4, 2, 2];
/** Whatever lies before a screen is likelier to darken it, so a darker cell gets less leeway. */
const FOLLOW_LEEWAY: Leeway = [0.3, 0.13, 0.07];
export const BARE_LEEWAY: Leeway = [0.2, 0.08, 0.04];
const SAME_TINT: Leeway = [2, 0.8, 0.08];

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

/** Moves the plate towards the bare cells round each of its own. Hidden cells keep what wider steps gave them. */
function settle(
  start: Cells,
  frames: readonly Cells[],
  radii: readonly number[],
  bareness: (frame: number, cell: number, plate: Cells) => number,
): Cells {
  const planes = start.planes.map((levels) => Float32Array.from(levels));
  const plate = { ...start, planes };
  const count = start.columns * start.rows;
  const [weights, ...changes] = [0, 1, 2, 3].map(() => new Float32Array(count));
  for (const radius of radii) {
    for (const sums of [weights, ...changes]) sums.fill(0);
    frames.forEach(({ planes: seen }, frame) => {
      for (let cell = 0; cell < count; cell++) {
        const weight = bareness(frame, cell, plate);
        weights[cell] += weight;
        for (let index = 0; index < 3; index++)
          changes[index][cell] += weight * (seen[index][cell] - planes[index][cell]);
      }
    });
    for (const sums of [weights, ...changes]) spread(sums, plate, radius);
    // One stray cell must not drag the plate of a whole hidden stretch with it.
    const doubt = 0.006 * (radius + 1) ** 4;
    for (let index = 0; index < 3; index++) {
      for (let cell = 0; cell < count; cell++)
        planes[index][cell] += changes[index][cell] / (weights[cell] + doubt);
    }
  }
  return plate;
}

/** The bare screen in some frames, filled in smoothly where it is never seen. Undefined where they show none. */
export function fitPlate(frames: readonly Cells[], key: Yuv): Cells | undefined {
  const colour = screenColour(frames, key);
  if (!colour) return undefined;
  const flat = flatCells(frames[0], colour);
  const bare = frames.map((frame) => bareCells(frame, flat));
  return settle(flat, frames, FIT_RADII, (frame, cell) => bare[frame][cell]);
}

/** How much brighter a frame shows the screen than the plate does, going by the cells that have its tint. */
function exposureOf(frame: Cells, plate: Cells): number {
  const gains: number[] = [];
  for (let cell = 0; cell < plate.columns * plate.rows; cell++) {
    if (likeness(frame, cell, plate, cell, SAME_TINT) < 0.25) continue;
    gains.push(Math.max(1, frame.planes[0][cell] - BLACK[0]) / Math.max(1, plate.planes[0][cell] - BLACK[0]));
  }
  const isSeen = gains.length >= LEAST_SCREEN_SHARE * plate.columns * plate.rows;
  return isSeen ? Float32Array.from(gains).sort()[Math.floor(0.6 * gains.length)] : 1;
}

/**
 * A clip's plate brought up to date with one frame, for a camera that moves or changes its exposure. Every weight
 * changes smoothly with the frame, so the plate does not flicker.
 */
export function followPlate(plate: Cells, frame: Cells): Cells {
  const gain = exposureOf(frame, plate);
  const planes = plate.planes.map((levels, index) =>
    Float32Array.from(levels).map((level) => BLACK[index] + gain * (level - BLACK[index])),
  );
  return settle({ ...plate, planes }, [frame], FOLLOW_RADII, (_, cell, sofar) =>
    likeness(frame, cell, sofar, cell, FOLLOW_LEEWAY),
  );
}
