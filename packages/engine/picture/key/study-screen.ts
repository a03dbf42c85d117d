import type { Plate } from "@/packages/tools/plan/layer";
import type { Yuv } from "@/packages/tools/plan/rgb";
import type { Cells } from "./grid";
import { fitPlate } from "./plate";
import { learnReaches } from "./wedge";

/** What some frames tell of their screen and their subject. Undefined where they show no screen of that colour. */
export function studyScreen(frames: readonly Cells[], key: Yuv): Plate | undefined {
  const plate = fitPlate(frames, key);
  if (!plate) return undefined;
  const planes = plate.planes.map((levels) => Array.from(levels, Math.round));
  return { ...plate, planes, reaches: learnReaches(plate, frames) };
}
