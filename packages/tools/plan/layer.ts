import type { Size } from "@/packages/timeline/queries";
import type { MediaAsset } from "@/packages/timeline/schema";

/** `[a, b, c, d, e, f]` maps (x, y) to (a x + c y + e, b x + d y + f), as in a canvas. */
export type Affine = readonly [number, number, number, number, number, number];
export const IDENTITY: Affine = [1, 0, 0, 1, 0, 0];

/** Gamma-encoded BT.709, 0 to 1. */
export type Rgb = [red: number, green: number, blue: number];

/** In fractions of a picture's width and height. */
export interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Drawn once with Canvas 2D, and reused while its key stays the same. */
export interface Raster extends Size {
  key: string;
  /** Awaited before `draw`: loads fonts, for one. */
  prepare?(): Promise<void>;
  draw(canvas: OffscreenCanvasRenderingContext2D): void;
}

export type LayerSource =
  | { kind: "media"; asset: MediaAsset; sourceMs: number; blendFrames: boolean }
  /** Placed pixel for pixel at the frame's centre, where media is fitted. */
  | { kind: "raster"; raster: Raster }
  | { kind: "solid"; colour: Rgb };

/** All the steps of a layer are baked into one table, kept while their keys stay the same. */
export interface ColourStep {
  key: string;
  /** Changes the colour in place. */
  apply(colour: Rgb): void;
}

/** Folded, in this order, into one warp. */
export interface Geometry {
  /** Moves the upright source inside its own bounds; origin at its centre, in units of its height. */
  steady: Affine;
  crop: Region;
  quarterTurns: number;
  flipX: boolean;
  flipY: boolean;
  fit: "fit" | "fill";
  /** Moves the fitted picture in the frame; origin at the frame's centre, in units of the frame's height. */
  place: Affine;
}

export type BlendMode =
  "normal" | "add" | "screen" | "multiply" | "overlay" | "darken" | "lighten" | "difference";

/** A step on a layer's pixels that is neither colour nor geometry. */
export type Pass = { kind: "blur"; radius: number };

/** Decides which parts of a layer show. */
export type Matte = { kind: "raster"; raster: Raster };

export interface Layer {
  /** The clip, graphic or caption that it shows. */
  id: string;
  source: LayerSource;
  mattes: Matte[];
  colour: ColourStep[];
  geometry: Geometry;
  passes: Pass[];
  opacity: number;
  blend: BlendMode;
}

/** Everything that one output frame shows, bottom layer first. */
export interface FramePlan extends Size {
  timelineMs: number;
  layers: Layer[];
}

export function plainLayer(id: string, source: LayerSource): Layer {
  const crop = { left: 0, top: 0, width: 1, height: 1 };
  return {
    id,
    source,
    mattes: [],
    colour: [],
    geometry: {
      steady: IDENTITY,
      crop,
      quarterTurns: 0,
      flipX: false,
      flipY: false,
      fit: "fit",
      place: IDENTITY,
    },
    passes: [],
    opacity: 1,
    blend: "normal",
  };
}

/** The map that applies `first`, then `second`. */
export function chain(first: Affine, second: Affine): Affine {
  const [a, b, c, d, e, f] = first;
  const [g, h, i, j, k, l] = second;
  return [g * a + i * b, h * a + j * b, g * c + i * d, h * c + j * d, g * e + i * f + k, h * e + j * f + l];
}
