import { interleaveHigh, interleaveLow, toBytes, totals } from "./lanes";
import { catmullRom, WEIGHT_BITS } from "./resample";

const PHASE_BITS = 5;
const PHASES = 1 << PHASE_BITS;
/** For each position between four samples, the weights of the 4 by 4 around it. */
const WEIGHTS = memory.data(PHASES * PHASES * 32, 16);

function tapWeight(tap: i32, phase: i32): f32 {
  return catmullRom(abs(f32(tap - 1) - f32(phase) / f32(PHASES)));
}

for (let phases = 0; phases < PHASES * PHASES; phases++) {
  let running: f32 = 0;
  let given = 0;
  for (let tap = 0; tap < 16; tap++) {
    running += tapWeight(tap & 3, phases & (PHASES - 1)) * tapWeight(tap >> 2, phases >> PHASE_BITS);
    const due = i32(nearest(running * f32(1 << WEIGHT_BITS)));
    store<i16>(WEIGHTS + (phases << 5) + (tap << 1), due - given);
    given = due;
  }
}

function weighBlock(block: usize, stride: usize, weights: usize): v128 {
  const zero = i8x16.splat(0);
  let samples = v128.load32_zero(block);
  samples = v128.load32_lane(block + stride, samples, 1);
  samples = v128.load32_lane(block + 2 * stride, samples, 2);
  samples = v128.load32_lane(block + 3 * stride, samples, 3);
  return i32x4.add(
    i32x4.dot_i16x8_s(interleaveLow(samples, zero), v128.load(weights)),
    i32x4.dot_i16x8_s(interleaveHigh(samples, zero), v128.load(weights, 16)),
  );
}

/** Four positions in 65,536ths of a sample, ready to be cut to a phase, from the first of their 4 by 4. */
function positions(start: f64, step: f64): v128 {
  const first = i32x4.splat(i32((start - 1 + 0.5 / PHASES) * 65536));
  return i32x4.add(first, i32x4.mul(i32x4.splat(i32(nearest(step * 65536))), i32x4(0, 1, 2, 3)));
}

function inPhases(positions: v128, length: i32): v128 {
  const last = i32x4.splat(((length - 3) << PHASE_BITS) - 1);
  return i32x4.min_s(i32x4.max_s(i32x4.shr_s(positions, 16 - PHASE_BITS), i32x4.splat(0)), last);
}

/** Samples a line through the source bicubically. Positions are held one sample inside its edges. */
export function warpRow(
  target: usize,
  count: i32,
  source: usize,
  stride: i32,
  width: i32,
  height: i32,
  x: f64,
  y: f64,
  stepX: f64,
  stepY: f64,
): void {
  let xs = positions(x, stepX);
  let ys = positions(y, stepY);
  const advanceX = i32x4.splat(i32(nearest(stepX * 4 * 65536)));
  const advanceY = i32x4.splat(i32(nearest(stepY * 4 * 65536)));
  const phaseMask = i32x4.splat(PHASES - 1);
  const half = i32x4.splat(1 << (WEIGHT_BITS - 1));
  for (let index = 0; index < count; index += 4) {
    const across = inPhases(xs, width);
    const down = inPhases(ys, height);
    const rows = i32x4.add(
      i32x4.mul(i32x4.shr_u(down, PHASE_BITS), i32x4.splat(stride)),
      i32x4.splat(i32(source)),
    );
    const blocks = i32x4.add(rows, i32x4.shr_u(across, PHASE_BITS));
    const phases = v128.or(i32x4.shl(v128.and(down, phaseMask), PHASE_BITS), v128.and(across, phaseMask));
    const weights = i32x4.add(i32x4.shl(phases, 5), i32x4.splat(i32(WEIGHTS)));
    const sums = totals(
      weighBlock(i32x4.extract_lane(blocks, 0), stride, i32x4.extract_lane(weights, 0)),
      weighBlock(i32x4.extract_lane(blocks, 1), stride, i32x4.extract_lane(weights, 1)),
      weighBlock(i32x4.extract_lane(blocks, 2), stride, i32x4.extract_lane(weights, 2)),
      weighBlock(i32x4.extract_lane(blocks, 3), stride, i32x4.extract_lane(weights, 3)),
    );
    const levels = i32x4.shr_s(i32x4.add(sums, half), WEIGHT_BITS);
    v128.store32_lane(target + index, toBytes(levels, levels), 0);
    xs = i32x4.add(xs, advanceX);
    ys = i32x4.add(ys, advanceY);
  }
}
