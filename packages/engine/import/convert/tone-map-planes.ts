import type { Size } from "@/packages/timeline/queries";
import type { Rgb } from "@/packages/tools/plan/layer";
import { BT709_LUMA } from "../../decode/colour-space";
import type { WideColour } from "../picture-rules";
import { BT2020_LUMA, dot, toneMap } from "./tone-map";

/** The table has a point every 8 of the 1024 codes, and one past the last. */
const STEP_BITS = 3;
const STEP = 1 << STEP_BITS;
const POINTS = 1024 / STEP + 1;
const V_STRIDE = 3;
const U_STRIDE = V_STRIDE * POINTS;
const Y_STRIDE = U_STRIDE * POINTS;
/** Entries are in sixteenths of an 8-bit code. */
const FRACTION_BITS = 4;

/** From 10-bit BT.2020 codes to 8-bit BT.709 codes, both of limited range. */
function mapCodes(y: number, u: number, v: number, colour: WideColour): Rgb {
  const luma = (y - 64) / 876;
  const red = luma + (2 * (1 - BT2020_LUMA[0]) * (v - 512)) / 896;
  const blue = luma + (2 * (1 - BT2020_LUMA[2]) * (u - 512)) / 896;
  const green = (luma - BT2020_LUMA[0] * red - BT2020_LUMA[2] * blue) / BT2020_LUMA[1];
  const mapped = toneMap([red, green, blue], colour);
  const mappedLuma = dot(mapped, BT709_LUMA);
  return [
    16 + 219 * mappedLuma,
    128 + (112 * (mapped[2] - mappedLuma)) / (1 - BT709_LUMA[2]),
    128 + (112 * (mapped[0] - mappedLuma)) / (1 - BT709_LUMA[0]),
  ];
}

/** Turns 10-bit BT.2020 4:2:0 planes, of even size, into 8-bit BT.709 ones. */
export type PlaneMapper = (planes: Uint16Array, size: Size) => Uint8Array;

/**
 * Each pixel's luma goes through the curve for grey. What colour adds to that, and the new chroma, are looked
 * up once for each block of four pixels, in a table that is filled only where the footage has colours.
 */
function createPlaneMapper(colour: WideColour): PlaneMapper {
  const fixed = (code: number): number => Math.round(code * (1 << FRACTION_BITS));
  const greyCurve = Int32Array.from({ length: 1025 }, (_, y) => fixed(mapCodes(y, 512, 512, colour)[0]));
  const table = new Int16Array(Y_STRIDE * POINTS);
  const cellReady = new Uint8Array(table.length);

  function fillCell(y: number, u: number, v: number): void {
    for (let corner = 0; corner < 8; corner++) {
      const [atY, atU, atV] = [y + (corner & 1), u + ((corner >> 1) & 1), v + (corner >> 2)];
      const entry = atY * Y_STRIDE + atU * U_STRIDE + atV * V_STRIDE;
      // No colour has a chroma of 0.
      if (table[entry + 1] !== 0) continue;
      const [luma, blue, red] = mapCodes(atY * STEP, atU * STEP, atV * STEP, colour).map(fixed);
      table.set([luma - greyCurve[atY * STEP], blue, red], entry);
    }
  }

  function mapRowPair(planes: Uint16Array, mapped: Uint8ClampedArray, row: number, size: Size): void {
    const { widthPx, heightPx } = size;
    const chromaLength = (widthPx * heightPx) >> 2;
    const half = 1 << (FRACTION_BITS - 1);
    let chroma = widthPx * heightPx + (row >> 1) * (widthPx >> 1);
    for (let top = row * widthPx, end = top + widthPx; top < end; top += 2, chroma++) {
      const y0 = planes[top] & 1023;
      const y1 = planes[top + 1] & 1023;
      const y2 = planes[top + widthPx] & 1023;
      const y3 = planes[top + widthPx + 1] & 1023;
      const y = (y0 + y1 + y2 + y3) >> 2;
      const u = planes[chroma] & 1023;
      const v = planes[chroma + chromaLength] & 1023;
      const first = (y >> STEP_BITS) * Y_STRIDE + (u >> STEP_BITS) * U_STRIDE + (v >> STEP_BITS) * V_STRIDE;
      if (!cellReady[first]) {
        fillCell(y >> STEP_BITS, u >> STEP_BITS, v >> STEP_BITS);
        cellReady[first] = 1;
      }
      // Chroma is interpolated over a triangle, and luma between two of those. Grey stays exactly grey.
      const alongY = y & (STEP - 1);
      const alongU = u & (STEP - 1);
      const alongV = v & (STEP - 1);
      const uLeads = (alongV - alongU) >> 31;
      const most = alongV ^ ((alongU ^ alongV) & uLeads);
      const least = alongU + alongV - most;
      const second = first + V_STRIDE + ((U_STRIDE - V_STRIDE) & uLeads);
      const third = first + U_STRIDE + V_STRIDE;
      const a = STEP - most;
      const b = most - least;
      const shift = 2 * STEP_BITS;
      let lumaChange = 0;
      for (let channel = 0; channel < 3; channel++) {
        const upper = channel + Y_STRIDE;
        const low = a * table[first + channel] + b * table[second + channel] + least * table[third + channel];
        const high = a * table[first + upper] + b * table[second + upper] + least * table[third + upper];
        const value = (((low << STEP_BITS) + (high - low) * alongY) >> shift) + half;
        if (channel === 0) lumaChange = value;
        else mapped[chroma + (channel - 1) * chromaLength] = value >> FRACTION_BITS;
      }
      mapped[top] = (greyCurve[y0] + lumaChange) >> FRACTION_BITS;
      mapped[top + 1] = (greyCurve[y1] + lumaChange) >> FRACTION_BITS;
      mapped[top + widthPx] = (greyCurve[y2] + lumaChange) >> FRACTION_BITS;
      mapped[top + widthPx + 1] = (greyCurve[y3] + lumaChange) >> FRACTION_BITS;
    }
  }

  return (planes, size) => {
    const mapped = new Uint8ClampedArray(planes.length);
    for (let row = 0; row < size.heightPx; row += 2) mapRowPair(planes, mapped, row, size);
    return new Uint8Array(mapped.buffer);
  };
}

const mappers = new Map<WideColour, WeakRef<PlaneMapper>>();

/** Shared while it is in use, so that its table is filled once. */
export function planeMapperFor(colour: WideColour): PlaneMapper {
  const mapper = mappers.get(colour)?.deref() ?? createPlaneMapper(colour);
  mappers.set(colour, new WeakRef(mapper));
  return mapper;
}
