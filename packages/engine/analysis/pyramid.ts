export interface Plane {
  width: number;
  height: number;
  levels: Float32Array;
}

/** A small upright picture, as the planes of I420. */
export interface SmallFrame {
  width: number;
  height: number;
  luma: Uint8Array;
  cb: Uint8Array;
  cr: Uint8Array;
}

/** The finest plane first, and each next one half the size. */
export type Pyramid = Plane[];

const SMALLEST_SIDE = 24;

export function emptyPyramid(width: number, height: number): Pyramid {
  const plane = { width, height, levels: new Float32Array(width * height) };
  return Math.min(width, height) < 2 * SMALLEST_SIDE
    ? [plane]
    : [plane, ...emptyPyramid(width >> 1, height >> 1)];
}

let scratch = new Float32Array(0);

/** Takes out aliasing and most noise, both of which would pass for movement. */
function soften(source: ArrayLike<number>, { width, height, levels }: Plane): void {
  if (scratch.length < levels.length) scratch = new Float32Array(levels.length);
  const across = scratch;
  for (let start = 0; start < levels.length; start += width) {
    const last = start + width - 1;
    let [left, middle] = [source[start], source[start]];
    for (let at = start; at < last; at++) {
      const right = source[at + 1];
      across[at] = left + 2 * middle + right;
      left = middle;
      middle = right;
    }
    across[last] = left + 3 * middle;
  }
  for (let y = 0; y < height; y++) {
    const [up, down] = [y > 0 ? width : 0, y < height - 1 ? width : 0];
    for (let at = y * width, end = at + width; at < end; at++)
      levels[at] = (across[at - up] + 2 * across[at] + across[at + down]) * 0.0625;
  }
}

function halve(from: Plane, { width, height, levels }: Plane): void {
  const [source, stride] = [from.levels, from.width];
  for (let y = 0, to = 0; y < height; y++)
    for (let x = 0, at = 2 * y * stride; x < width; x++, at += 2)
      levels[to++] = (source[at] + source[at + 1] + source[at + stride] + source[at + stride + 1]) * 0.25;
}

export function fillPyramid(pyramid: Pyramid, luma: Uint8Array): void {
  pyramid[0].levels.set(luma);
  pyramid.forEach((plane, level) => {
    if (level > 0) halve(pyramid[level - 1], plane);
    soften(plane.levels, plane);
  });
}

/** Between pixels, with the edge repeated. Pixel centres are at whole numbers. */
export function levelAt({ width, height, levels }: Plane, x: number, y: number): number {
  const inX = Math.max(0, Math.min(width - 1.001, x));
  const inY = Math.max(0, Math.min(height - 1.001, y));
  const at = (inY | 0) * width + (inX | 0);
  const right = inX - (inX | 0);
  const top = levels[at] + (levels[at + 1] - levels[at]) * right;
  const bottom = levels[at + width] + (levels[at + width + 1] - levels[at + width]) * right;
  return top + (bottom - top) * (inY - (inY | 0));
}

export function meanOf({ levels }: Plane): number {
  let sum = 0;
  for (let at = 0; at < levels.length; at++) sum += levels[at];
  return sum / levels.length;
}
