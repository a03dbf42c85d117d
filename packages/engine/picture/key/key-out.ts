/**
 * A pixel in front of a screen is the subject times alpha, plus the screen times the rest. With a plate of the bare
 * screen, alpha is how far the pixel's chroma has gone from the plate's towards grey, and taking the plate's share
 * away leaves the subject with no fringe. Luma, which is twice as sharp, then shares alpha out within each block.
 */
import { clamp } from "@/packages/timeline/time";
import { IDENTITY, type Key } from "@/packages/tools/plan/layer";
import { yuvOfRgb, type Yuv } from "@/packages/tools/plan/rgb";
import type { KeySettings } from "../device";
import { cutOut } from "../images";
import { BLACK, shareOf, type ColourPlanes, type Image, type Plane } from "../plane";
import { blur, project, soften, stretchLevels } from "../project";
import { evenGrid, type Source } from "../sources";
import type { Stage } from "../stage";
import { meanCells, middleCells } from "./read-cells";
import { chromaOf, flatCells, LEAST_CHROMA, likeness, type Cells, type Leeway } from "./grid";
import { BARE_LEEWAY, followPlate } from "./plate";
import { studyScreen } from "./study-screen";
import { learnReaches, meanColourOf, REACH_SIDE, wedgeSlopes } from "./wedge";

const NOISY_LEEWAY: Leeway = [0.5, 0.3, 0.2];
const LEAST_NOISE = 0.015;
const MOST_NOISE = 0.2;
/** The side of the neighbourhood that decides what is noise and what is solid. */
const NEIGHBOURHOOD = 0.005;

/** How far single pixels of the bare screen stray from the plate, as a share of alpha. */
function noiseOf(plate: Cells, means: Cells, middles: Cells, screen: Yuv): number {
  const isGrey = chromaOf(screen) < LEAST_CHROMA;
  let [sum, total] = [0, 1e-6];
  for (let cell = 0; cell < plate.columns * plate.rows; cell++) {
    const weight =
      likeness(means, cell, plate, cell, BARE_LEEWAY) * likeness(middles, cell, plate, cell, NOISY_LEEWAY);
    const [y, cb, cr] = [0, 1, 2].map((index) => middles.planes[index][cell] - plate.planes[index][cell]);
    sum += weight * (isGrey ? Math.hypot(y / 60, cb / 24, cr / 24) : Math.hypot(cb, cr) / chromaOf(screen));
    total += weight;
  }
  return sum / total;
}

function settingsOf({ tolerance, softness, spill }: Key, screen: Yuv, noise: number): KeySettings {
  const clearBelow = 0.7 * tolerance ** 2.5;
  const solidAt = Math.max(clearBelow + 0.1, 0.45 + 0.55 * softness);
  const [leftSlope, rightSlope] = wedgeSlopes(screen);
  const floor = Math.min(MOST_NOISE, (LEAST_NOISE + 2 * noise) * Math.max(1, leftSlope, rightSlope));
  return {
    leftSlope,
    rightSlope,
    noise: clamp(floor * Math.min(1, 5 * tolerance) * (0.5 + 2 * tolerance), 1e-3, solidAt / 2),
    clearBelow,
    keptFrom: Math.min(solidAt, 2 * clearBelow + 1e-3),
    solidFrom: solidAt - 0.1,
    solidAt,
    spill: chromaOf(screen) < LEAST_CHROMA ? 0 : spill,
  };
}

/** Pulls in and softens the outline of all that shows, leaving what is sheer inside it as it is. */
function trimEdge({ work, unitPx }: Stage, image: Image, { shrink, feather }: Key): void {
  const [kept, blocks] = work.coverage(image.box);
  work.device.copy(kept, image.alpha![0]);
  stretchLevels(work, kept, 16, 80);
  if (shrink > 0) {
    // One deviation inside an edge, its blur has risen to level 215.
    blur(work, kept, shrink * unitPx);
    stretchLevels(work, kept, 195, 235);
  }
  if (feather > 0) {
    blur(work, kept, feather * unitPx);
    stretchLevels(work, kept, 128, 255);
  }
  work.device.sum(blocks, [[kept, 1]], 0);
  cutOut(work, image, [kept, blocks]);
}

/** Makes the screen in an image clear. */
export function keyOut(stage: Stage, image: Image, source: Source, key: Key): void {
  const { work, placement, unitPx } = stage;
  const named = yuvOfRgb(key.colour);
  const means = meanCells(work, source);
  const studied = key.plate ?? studyScreen([means], named);
  const known = studied && { ...studied, planes: studied.planes.map((levels) => new Float32Array(levels)) };
  const plate = known ? followPlate(known, means) : flatCells(means, named);
  const screen = meanColourOf(known ?? plate);
  const settings = settingsOf(key, screen, noiseOf(plate, means, middleCells(work, source), screen));

  const { alpha: ownAlpha, colour } = image;
  if (ownAlpha)
    colour.forEach((plane, index) => work.device.divide(plane, shareOf(ownAlpha, index)!, BLACK[index]));
  const alpha = work.coverage(image.box);
  work.scope(() => {
    const blocks = (): Plane => work.like(image.colour[1]);
    const screenPlanes = plate.planes.map((levels) => {
      const plane = blocks();
      project(
        work,
        plane,
        work.planeOf(levels, plate.columns, evenGrid(plate.columns, plate.rows)),
        placement.source,
        "spline",
      );
      return plane;
    }) as ColourPlanes;
    const guess = { alpha: blocks(), contrast: blocks(), solidity: blocks() };
    const reaches = work.planeOf(known?.reaches ?? learnReaches(plate, []), REACH_SIDE, IDENTITY);
    work.device.keySolidity(guess, colour, screenPlanes, settings);
    soften(work, guess.solidity, guess.alpha, Math.max(3, NEIGHBOURHOOD * unitPx));
    if (settings.leftSlope > 0) work.device.keyGuess(guess, colour, screenPlanes, reaches, settings);
    work.device.keyOut(image.colour, alpha, guess, screenPlanes, settings);
  });
  image.alpha = alpha;
  if (ownAlpha) cutOut(work, image, ownAlpha);
  if (key.shrink + key.feather > 0) work.scope(() => trimEdge(stage, image, key));
}
