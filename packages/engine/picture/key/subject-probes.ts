import type { Yuv } from "@/packages/tools/plan/rgb";
import { bearingOf, solidityOf, type Bearing } from "./bearing";
import { around, CELL_PROBES, coloursOf, type Cells } from "./grid";
import type { Slopes } from "./wedge";

export interface Probe {
  /** With its neighbours, for less noise. */
  colour: Yuv;
  screen: Yuv;
  bearing: Bearing;
  /** How far its neighbours' distances are from its own, as a share of that. */
  unevenness: number;
  /** Whether it plainly shows some of the screen. */
  isInWedge: boolean;
}

/** With a gap wherever the screen is bare. */
export type Probes = (Probe | undefined)[];

/** Anything nearer to the screen's colour is too faint to have a direction. */
const LEAST_DISTANCE = 0.12;
const SOLID_FROM = 0.85;
/** A solid thing is less uneven than this. */
export const FLAT = 0.06;

export function probesOf(frame: Cells, plate: Cells, slopes: Slopes): Probes {
  const colourOf = ({ planes }: Cells, at: number): Yuv => [planes[0][at], planes[1][at], planes[2][at]];
  const screens = coloursOf([plate]);
  const screenAt = (at: number): Yuv => {
    const row = Math.floor(at / frame.columns / CELL_PROBES);
    return screens[row * plate.columns + Math.floor((at % frame.columns) / CELL_PROBES)];
  };
  const bearings = Array.from({ length: frame.columns * frame.rows }, (_, at) =>
    bearingOf(colourOf(frame, at), screenAt(at)),
  );
  return bearings.map((bearing, at) => {
    if (bearing.distance < LEAST_DISTANCE) return undefined;
    const near = around(frame, at, 1);
    const colour = colourOf(frame, at);
    let difference = 0;
    for (const other of near) {
      difference = Math.max(difference, Math.abs(bearings[other].distance - bearing.distance));
      for (let index = 0; index < 3; index++) colour[index] += frame.planes[index][other];
    }
    for (let index = 0; index < 3; index++) colour[index] /= near.length + 1;
    const isInWedge = solidityOf(bearing, slopes) < SOLID_FROM;
    return { colour, screen: screenAt(at), bearing, unevenness: difference / bearing.distance, isInWedge };
  });
}
