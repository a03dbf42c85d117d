import { cornersOf, translation } from "@/packages/tools/plan/affine";
import { chain, type Affine } from "@/packages/tools/plan/layer";

/** Memory that a device holds: bytes on the CPU, a texture on the GPU. */
export interface Store {
  sizeBytes: number;
}

/** In whole samples. */
export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A box of 8-bit samples in a store. */
export interface Plane extends Box {
  store: Store;
  /** From a sample's column and row to where it lies: in the frame's pixels, or for a source in its unit square. */
  grid: Affine;
}

export type ColourPlanes = [y: Plane, cb: Plane, cr: Plane];
/** Shares, where 255 is all, once for the samples of luma and once for those of chroma. */
export type Coverage = [luma: Plane, chroma: Plane];

/** Part of a frame in BT.709 limited-range 4:2:0. Where it has alpha, its colour is premultiplied. */
export interface Image {
  /** In the frame's pixels, and all even. */
  box: Box;
  colour: ColourPlanes;
  alpha?: Coverage;
}

export const BLACK = [16, 128, 128] as const;

export function lumaGrid({ left, top }: Box): Affine {
  return translation(left + 0.5, top + 0.5);
}

/** As in H.264: level with the left pixel of its block, and midway between its rows. */
export function chromaGrid({ left, top }: Box): Affine {
  return [2, 0, 0, 2, left + 0.5, top + 1];
}

/** The one of a coverage's planes that fits the colour plane at `index`. */
export function shareOf(coverage: Coverage | undefined, index: number): Plane | undefined {
  return coverage?.[Math.min(index, 1)];
}

export function planesOf({ colour, alpha }: Image): Plane[] {
  return [...colour, ...(alpha ?? [])];
}

/** A view of the same samples. */
export function partOf(plane: Plane, { left, top, width, height }: Box): Plane {
  const grid = chain(translation(left, top), plane.grid);
  return { store: plane.store, left: plane.left + left, top: plane.top + top, width, height, grid };
}

export function imagePart({ box: whole, colour, alpha }: Image, box: Box): Image {
  const part = (plane: Plane, index: number): Plane => {
    const step = index === 0 ? 1 : 2;
    const [left, top] = [(box.left - whole.left) / step, (box.top - whole.top) / step];
    return partOf(plane, { left, top, width: box.width / step, height: box.height / step });
  };
  return { box, colour: colour.map(part) as ColourPlanes, alpha: alpha?.map(part) as Coverage | undefined };
}

/** A thousandth of a pixel is rounding, and claims no further row or column. */
const SLACK_PX = 1e-3;

/** The even box inside `limit` that holds where a map takes the unit square, if any of it is there. */
export function boundsOf(map: Affine, limit: Box, marginPx = 0): Box | undefined {
  const corners = cornersOf(map);
  const span = (axis: 0 | 1, start: number, length: number): [from: number, length: number] => {
    const values = corners.map((corner) => corner[axis]);
    const from = Math.max(start, 2 * Math.floor((Math.min(...values) - marginPx + SLACK_PX) / 2));
    const to = Math.min(start + length, 2 * Math.ceil((Math.max(...values) + marginPx - SLACK_PX) / 2));
    return [from, to - from];
  };
  const [left, width] = span(0, limit.left, limit.width);
  const [top, height] = span(1, limit.top, limit.height);
  return width > 0 && height > 0 ? { left, top, width, height } : undefined;
}
