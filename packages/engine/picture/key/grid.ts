import type { Yuv } from "@/packages/tools/plan/rgb";
import { BLACK } from "../plane";

/** A picture's colours on a coarse grid: Y, Cb and Cr, row by row, in 8-bit levels. */
export interface Cells {
  columns: number;
  rows: number;
  planes: readonly Float32Array[];
}

/** Below this much chroma, in levels, a screen has no hue to go by. */
export const LEAST_CHROMA = 14;
/** A dark screen's colours are compared as if it were this bright. */
const LEAST_LENGTH = 60;

export function chromaOf([, cb, cr]: Yuv): number {
  return Math.hypot(cb - 128, cr - 128);
}

export function hueOf([, cb, cr]: Yuv): number {
  return Math.atan2(cr - 128, cb - 128);
}

export function coloursOf(frames: readonly Cells[]): Yuv[] {
  return frames.flatMap(({ planes: [y, cb, cr] }) =>
    Array.from(y, (luma, cell): Yuv => [luma, cb[cell], cr[cell]]),
  );
}

export function medianColour(colours: readonly Yuv[]): Yuv {
  return [0, 1, 2].map(
    (index) => Float32Array.from(colours, (colour) => colour[index]).sort()[colours.length >> 1],
  ) as Yuv;
}

export function flatCells({ columns, rows }: Cells, colour: Yuv): Cells {
  return { columns, rows, planes: colour.map((level) => new Float32Array(columns * rows).fill(level)) };
}

/** How a colour may differ from a screen's, as shares of that. More or less light changes only the first two. */
export type Leeway = readonly [brighter: number, darker: number, tint: number];

/** 1 where two cells have the same colour, falling smoothly to 0 at the end of the leeway. */
export function likeness(
  { planes: seen }: Cells,
  seenCell: number,
  { planes }: Cells,
  cell: number,
  leeway: Leeway,
): number {
  const y = planes[0][cell] - BLACK[0];
  const cb = planes[1][cell] - BLACK[1];
  const cr = planes[2][cell] - BLACK[2];
  const dy = seen[0][seenCell] - planes[0][cell];
  const dCb = seen[1][seenCell] - planes[1][cell];
  const dCr = seen[2][seenCell] - planes[2][cell];
  const square = Math.max(LEAST_LENGTH * LEAST_LENGTH, y * y + cb * cb + cr * cr);
  const brighter = (dy * y + dCb * cb + dCr * cr) / square;
  const tinted = (dy * dy + dCb * dCb + dCr * dCr) / square - brighter * brighter;
  const unlit = brighter / leeway[brighter > 0 ? 0 : 1];
  const misfit = unlit * unlit + tinted / (leeway[2] * leeway[2]);
  return misfit < 1 ? (1 - misfit) * (1 - misfit) : 0;
}
