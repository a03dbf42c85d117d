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

/** Each cell holds a weight and three weighted changes. */
const LANES = 4;

/** Sums each cell's window along its row, in time that does not grow with it, and turns the rows into columns. */
function sumAndTranspose(target: Float32Array, source: Float32Array, columns: number, radius: number): void {
  const rows = source.length / LANES / columns;
  for (let line = 0; line < rows * LANES; line++) {
    const start = (line >> 2) * columns * LANES + (line & 3);
    let sum = 0;
    for (let column = -radius; column < columns; column++) {
      if (column + radius < columns) sum += source[start + (column + radius) * LANES];
      if (column > radius) sum -= source[start + (column - radius - 1) * LANES];
      if (column >= 0) target[column * rows * LANES + line] = sum;
    }
  }
}

/** Moves the plate towards the bare cells round each of its own. Hidden cells keep what wider steps gave them. */
function settle(
  start: Cells,
  frames: readonly Cells[],
  radii: readonly number[],
  bareness: (frame: number, cell: number, plate: Cells) => number,
): Cells {
  const planes = start.planes.map((levels) => levels.slice());
  const plate = { columns: start.columns, rows: start.rows, planes };
  const count = start.columns * start.rows;
  const [sums, turned] = [new Float32Array(count * LANES), new Float32Array(count * LANES)];
  for (const radius of radii) {
    sums.fill(0);
    for (let frame = 0; frame < frames.length; frame++) {
      const seen = frames[frame].planes;
      for (let cell = 0; cell < count; cell++) {
        const weight = bareness(frame, cell, plate);
        sums[cell * LANES + 3] += weight;
        for (let index = 0; index < 3; index++)
          sums[cell * LANES + index] += weight * (seen[index][cell] - planes[index][cell]);
      }
    }
    for (const part of [Math.ceil(radius / 2), radius >> 1]) {
      sumAndTranspose(turned, sums, start.columns, part);
      sumAndTranspose(sums, turned, start.rows, part);
    }
    // One stray cell must not drag the plate of a whole hidden stretch with it.
    const doubt = 0.006 * (radius + 1) ** 4;
    for (let cell = 0; cell < count; cell++) {
      for (let index = 0; index < 3; index++)
        planes[index][cell] += sums[cell * LANES + index] / (sums[cell * LANES + 3] + doubt);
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
    levels.map((level) => BLACK[index] + gain * (level - BLACK[index])),
  );
  return settle({ ...plate, planes }, [frame], FOLLOW_RADII, (_, cell, sofar) =>
    likeness(frame, cell, sofar, cell, FOLLOW_LEEWAY),
  );
}
