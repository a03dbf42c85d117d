import {
  inverse,
  mapPoint,
  ontoRegion,
  rotation,
  scaling,
  sideLengths,
  translation,
} from "@/packages/tools/plan/affine";
import { chain, type Affine, type Matte } from "@/packages/tools/plan/layer";
import { boundsOf, imagePart, type Box, type Coverage, type Image } from "./plane";
import { project, stretchLevels } from "./project";
import type { Stage } from "./stage";

type ShapeMatte = Extract<Matte, { kind: "shape" }>;

const SMALLEST_SIDE = 1e-5;
/** With a smooth step, an edge this many samples wide has the slope of an exact average. */
const EDGE_SAMPLES = 1;

/** From the unit square to the shape's rectangle in the frame's pixels. */
function shapeMap({ placement }: Stage, { space, region, rotationDegrees = 0 }: ShapeMatte): Affine {
  const [width, height] = [region.width, region.height].map((side) => Math.max(side, SMALLEST_SIDE));
  const map = chain(ontoRegion({ ...region, width, height }), placement[space]);
  const [x, y] = mapPoint(map, [0.5, 0.5]);
  return chain(map, translation(-x, -y), rotation(rotationDegrees), translation(x, y));
}

/** The part of `limit` outside which a matte is 0, grown by a margin. */
export function matteBounds(stage: Stage, matte: Matte, limit: Box, marginPx: number): Box | undefined {
  if (matte.kind !== "shape" || matte.invert) return limit;
  return boundsOf(shapeMap(stage, matte), limit, marginPx + 1 + ((matte.feather ?? 0) * stage.unitPx) / 2);
}

/** The coverage of the rectangle that `map` makes of the unit square, or of the shape inside it. */
export function shapeCoverage(stage: Stage, box: Box, map: Affine, look: Partial<ShapeMatte> = {}): Coverage {
  const { form, roundness = 0, feather = 0, invert } = look;
  const [width, height] = sideLengths(map);
  const toShape = chain(inverse(map), translation(-0.5, -0.5), scaling(width, height));
  const corner = form === "ellipse" ? -1 : (roundness * Math.min(width, height)) / 2;
  const coverage = stage.work.coverage(box);
  coverage.forEach((plane, index) => {
    const edgeWidth = Math.max(feather * stage.unitPx, (index + 1) * EDGE_SAMPLES) * (invert ? -1 : 1);
    // A hard edge is judged at the middle of chroma's block, so that one on an even pixel stays clean.
    const grid = chain(plane.grid, translation(index / 2, 0), toShape);
    stage.work.device.shape(plane, { halfWidth: width / 2, halfHeight: height / 2, corner, edgeWidth }, grid);
  });
  return coverage;
}

/** A matte's coverage of a box. `image` is the layer's own picture, which a luma matte reads. */
export function coverageOf(stage: Stage, matte: Matte, box: Box, image: Image): Coverage | undefined {
  if (matte.kind === "shape") return shapeCoverage(stage, box, shapeMap(stage, matte), matte);
  const { work, sources, placement } = stage;
  const [luma, chroma] = work.coverage(box);
  const stretch = (from: number, to: number): void =>
    matte.invert ? stretchLevels(work, luma, to, from) : stretchLevels(work, luma, from, to);
  if (matte.kind === "luma") {
    work.device.copy(luma, imagePart(image, box).colour[0]);
    stretch(16 + 219 * matte.from, 16 + 219 * matte.to);
  } else if (matte.kind === "raster") {
    const { alpha } = sources.get(matte.raster)!.source;
    if (alpha) project(work, luma, alpha, placement[matte.space]);
    else work.device.fill(luma, 255);
    stretch(0, 255);
  } else {
    const mask = sources.get(matte.mask)?.source;
    if (!mask) return undefined;
    project(work, luma, mask.colour[0], placement.source);
    if (mask.encoding.fullRange) stretch(0, 255);
    else stretch(16, 235);
  }
  work.device.sum(chroma, [[luma, 1]], 0);
  return [luma, chroma];
}

/** Where all of them cover. It reuses the first one's planes. */
export function intersect({ work }: Stage, coverages: (Coverage | undefined)[]): Coverage | undefined {
  const [first, ...others] = coverages.filter((coverage) => coverage !== undefined);
  for (const other of others) first.forEach((plane, index) => work.device.multiply(plane, other[index], 0));
  return first;
}
