import { meanOf, type Plane, type Pyramid } from "./pyramid";

/** A point of the earlier frame and its move, in pixels of the finest plane. */
export interface Flow {
  x: number;
  y: number;
  dx: number;
  dy: number;
  /** An estimate of the move's error, in pixels squared. */
  variance: number;
}

const FINE_RADIUS = 5;
const COARSE_RADIUS = 3;
/** Mean squared slope in the patch's weakest direction, in levels per pixel. Less is flat, or only an edge. */
const LEAST_TEXTURE = 0.08;
/** The most of a patch's own variance that may be left over once it is lined up. */
const MOST_MISMATCH = 0.35;
const BLOCK = 4;

const PATCH_AREA = (2 * FINE_RADIUS + 1) ** 2;
const [template, slopesX, slopesY] = [0, 1, 2].map(() => new Float32Array(PATCH_AREA));

function weakestSlope(xx: number, xy: number, yy: number): number {
  return (xx + yy) / 2 - Math.sqrt(((xx - yy) / 2) ** 2 + xy * xy);
}

/** The most corner-like point of a box, which is given and answered in pixels of the finest plane. */
export function bestCorner(
  pyramid: Pyramid,
  left: number,
  top: number,
  right: number,
  bottom: number,
): [number, number] {
  const scale = pyramid.length > 1 ? 2 : 1;
  const { width, height, levels } = pyramid[scale - 1];
  const margin = FINE_RADIUS >> 1;
  const [lastX, lastY] = [
    Math.min(right / scale, width - margin) - BLOCK,
    Math.min(bottom / scale, height - margin) - BLOCK,
  ];
  let best = -1;
  const corner: [number, number] = [Math.round((left + right) / 2), Math.round((top + bottom) / 2)];
  for (let y = Math.max(margin, (top / scale) | 0); y <= lastY; y += BLOCK) {
    for (let x = Math.max(margin, (left / scale) | 0); x <= lastX; x += BLOCK) {
      let xx = 0;
      let xy = 0;
      let yy = 0;
      for (let row = y; row < y + BLOCK; row++) {
        for (let at = row * width + x, end = at + BLOCK; at < end; at++) {
          const slopeX = levels[at + 1] - levels[at - 1];
          const slopeY = levels[at + width] - levels[at - width];
          xx += slopeX * slopeX;
          xy += slopeX * slopeY;
          yy += slopeY * slopeY;
        }
      }
      const strength = weakestSlope(xx, xy, yy);
      if (strength <= best) continue;
      best = strength;
      corner[0] = (x + BLOCK / 2) * scale;
      corner[1] = (y + BLOCK / 2) * scale;
    }
  }
  return corner;
}

/** The whole picture's shift, to the nearest pixel of the coarsest plane, so that a whip pan is not lost. */
export function roughShift(before: Pyramid, after: Pyramid): [dx: number, dy: number] {
  const [from, to] = [before.at(-1)!, after.at(-1)!];
  const { width, height } = from;
  const [earlier, later] = [from.levels, to.levels];
  const brightening = meanOf(to) - meanOf(from);
  const [reachX, reachY] = [Math.floor(width / 5), Math.floor(height / 5)];
  let least = Infinity;
  let best: [number, number] = [0, 0];
  for (let dy = -reachY; dy <= reachY; dy++) {
    for (let dx = -reachX; dx <= reachX; dx++) {
      let sum = 0;
      let count = 0;
      const [firstX, endX, offset] = [Math.max(0, -dx), Math.min(width, width - dx), dy * width + dx];
      for (let y = Math.max(0, -dy); y < Math.min(height, height - dy); y += 3) {
        for (let at = y * width + firstX, end = y * width + endX; at < end; at += 2, count++)
          sum += Math.abs(later[at + offset] - earlier[at] - brightening);
      }
      // Between equal matches, as on a plain or repeating scene, the smallest shift is the likeliest.
      const cost = (sum / count + 0.5) * (1 + 0.02 * (Math.abs(dx) + Math.abs(dy)));
      if (cost < least) [least, best] = [cost, [dx, dy]];
    }
  }
  const scale = 2 ** (before.length - 1);
  return [best[0] * scale, best[1] * scale];
}

/**
 * Lucas-Kanade on one plane. It improves the flow's move in place, and returns the move's variance, or Infinity
 * where the patch cannot be followed. The patch's mean is left out, so a change of exposure does not move it.
 */
function align(before: Plane, after: Plane, x: number, y: number, radius: number, flow: Flow): number {
  const { width, height } = before;
  if (x <= radius || y <= radius || x >= width - radius - 1 || y >= height - radius - 1) return Infinity;
  const [earlier, later] = [before.levels, after.levels];
  const side = 2 * radius + 1;
  const area = side * side;
  let [sum, squares, sumX, sumY, xx, xy, yy] = [0, 0, 0, 0, 0, 0, 0];
  for (let row = y - radius, n = 0; row <= y + radius; row++) {
    for (let at = row * width + x - radius, end = at + side; at < end; at++, n++) {
      const level = (template[n] = earlier[at]);
      const slopeX = (slopesX[n] = (earlier[at + 1] - earlier[at - 1]) * 0.5);
      const slopeY = (slopesY[n] = (earlier[at + width] - earlier[at - width]) * 0.5);
      sum += level;
      squares += level * level;
      sumX += slopeX;
      sumY += slopeY;
      xx += slopeX * slopeX;
      xy += slopeX * slopeY;
      yy += slopeY * slopeY;
    }
  }
  xx -= (sumX * sumX) / area;
  xy -= (sumX * sumY) / area;
  yy -= (sumY * sumY) / area;
  const texture = weakestSlope(xx, xy, yy) / area;
  if (texture < LEAST_TEXTURE) return Infinity;

  const determinant = xx * yy - xy * xy;
  const closeEnough = radius === FINE_RADIUS ? 0.02 : 0.15;
  let { dx, dy } = flow;
  for (let round = 0; round < 8; round++) {
    const left = x - radius + dx;
    const top = y - radius + dy;
    if (!(left >= 0 && top >= 0 && left + side < width && top + side < height)) return Infinity;
    const right = left - (left | 0);
    const down = top - (top | 0);
    let [errors, errorSquares, pullX, pullY] = [0, 0, 0, 0];
    for (let row = 0, n = 0; row < side; row++) {
      let at = ((top | 0) + row) * width + (left | 0);
      let previous = later[at] + (later[at + width] - later[at]) * down;
      for (const end = ++at + side; at < end; at++, n++) {
        const next = later[at] + (later[at + width] - later[at]) * down;
        const error = previous + (next - previous) * right - template[n];
        previous = next;
        errors += error;
        errorSquares += error * error;
        pullX += error * slopesX[n];
        pullY += error * slopesY[n];
      }
    }
    pullX -= (errors * sumX) / area;
    pullY -= (errors * sumY) / area;
    const stepX = (xy * pullY - yy * pullX) / determinant;
    const stepY = (xy * pullX - xx * pullY) / determinant;
    dx += stepX;
    dy += stepY;
    if (Math.abs(stepX) + Math.abs(stepY) > closeEnough) continue;
    const mismatch = errorSquares - (errors * errors) / area;
    if (mismatch > MOST_MISMATCH * (squares - (sum * sum) / area)) return Infinity;
    flow.dx = dx;
    flow.dy = dy;
    // Softening leaves about one independent sample in every eight pixels.
    return (8 * (mismatch / area + 0.05)) / (texture * area);
  }
  return Infinity;
}

/** Follows a point from coarse planes to fine, starting from a guess at its move. */
export function followPoint(
  before: Pyramid,
  after: Pyramid,
  [x, y]: [number, number],
  guess: [dx: number, dy: number],
): Flow | undefined {
  const coarsest = Math.min(2, before.length - 1);
  const flow = { x, y, dx: guess[0] / 2 ** coarsest, dy: guess[1] / 2 ** coarsest, variance: 0 };
  for (let level = coarsest; level > 0; level--) {
    const { width, height } = before[level];
    const margin = COARSE_RADIUS + 2;
    // Near an edge the patch is taken from further in, where the move is much the same.
    const inside = (position: number, move: number, length: number): number =>
      Math.round(
        Math.max(margin + Math.max(0, -move), Math.min(length - margin - 1 - Math.max(0, move), position)),
      );
    const [coarseX, coarseY] = [inside(x >> level, flow.dx, width), inside(y >> level, flow.dy, height)];
    align(before[level], after[level], coarseX, coarseY, COARSE_RADIUS, flow);
    flow.dx *= 2;
    flow.dy *= 2;
  }
  flow.variance = align(before[0], after[0], x, y, FINE_RADIUS, flow);
  return flow.variance < Infinity ? flow : undefined;
}
