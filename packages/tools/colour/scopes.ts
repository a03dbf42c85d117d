import type { Size } from "@/packages/timeline/queries";
import type { Rgb } from "../plan/layer";
import { defineTool } from "../tool";
import { lumaOf, yuvOfRgb } from "../plan/rgb";

export interface ScopePicture extends Size {
  rgba: Uint8Array;
}

/** The share of the pixels at each of `bins` levels, for red, green and blue. */
export function histogramsOf({ rgba }: ScopePicture, bins: number): number[][] {
  return [0, 1, 2].map((channel) => {
    const shares = new Array<number>(bins).fill(0);
    for (let index = channel; index < rgba.length; index += 4)
      shares[(rgba[index] * bins) >> 8] += 4 / rgba.length;
    return shares;
  });
}

/** Where a colour lies on a vectorscope, from 0 to 1: blue difference across, red difference up. */
export function vectorscopePlace(colour: Rgb): [x: number, y: number] {
  const [, cb, cr] = yuvOfRgb(colour);
  return [0.5 + (cb - 128) / 290, 0.5 - (cr - 128) / 290];
}

/** The share of the pixels in each cell of a square grid, row by row from the top. */
export function traceOf(
  picture: ScopePicture,
  scope: "waveform" | "vectorscope",
  cells: number,
): Float32Array {
  const { rgba, widthPx } = picture;
  const trace = new Float32Array(cells * cells);
  const cellOf = (fraction: number): number => Math.max(0, Math.min(cells - 1, Math.floor(fraction * cells)));
  for (let index = 0; index < rgba.length; index += 4) {
    const colour: Rgb = [rgba[index] / 255, rgba[index + 1] / 255, rgba[index + 2] / 255];
    const [x, y] =
      scope === "waveform"
        ? [((index / 4) % widthPx) / widthPx, 1 - lumaOf(colour)]
        : vectorscopePlace(colour);
    trace[cellOf(y) * cells + cellOf(x)] += 4 / rgba.length;
  }
  return trace;
}

export const scopes = defineTool({
  key: "scopes",
  tier: "pro",
  group: "colour",
  icon: "equalizer",
  appliesTo: ["project"],
  use: "panel",
  params: {},
});
