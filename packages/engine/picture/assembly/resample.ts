import {
  dither,
  interleaveHigh,
  interleaveLow,
  pairSums,
  plus,
  rounded,
  times,
  toBytes,
  totals,
} from "./lanes";

// In the order of FILTERS in device.ts.
const CUBIC = 0;
const SPLINE = 1;
const GAUSSIAN = 2;

export const WEIGHT_BITS = 14;
/** The bits below a level that the vertical pass keeps for the horizontal one. */
const SPARE_BITS = 6;

export function catmullRom(distance: f32): f32 {
  if (distance < 1) return (1.5 * distance - 2.5) * distance * distance + 1;
  return distance < 2 ? ((2.5 - 0.5 * distance) * distance - 4) * distance + 2 : 0;
}

function weightAt(filter: i32, offset: f32, width: f32): f32 {
  const distance = abs(offset) / width;
  if (filter === CUBIC) return catmullRom(distance);
  if (filter === GAUSSIAN) return distance < 3 ? Mathf.exp(-0.5 * distance * distance) : 0;
  if (filter === SPLINE) {
    const outer = max<f32>(0, 2 - distance);
    const inner = max<f32>(0, 1 - distance);
    return outer * outer * outer - 4 * inner * inner * inner;
  }
  return max<f32>(0, min<f32>(offset + 0.5, width / 2) - max<f32>(offset - 0.5, -width / 2));
}

/**
 * For each of `count` outputs, its first source sample and `taps` weights that sum to exactly one. Samples beyond
 * the source's ends give their weight to the end.
 */
export function planTaps(
  starts: usize,
  weights: usize,
  count: i32,
  taps: i32,
  sourceLength: i32,
  step: f64,
  offset: f64,
  filter: i32,
  width: f32,
  reach: f64,
): void {
  memory.fill(weights, 0, (count * taps) << 1);
  for (let index = 0; index < count; index++) {
    const centre = step * index + offset;
    const first = i32(floor(centre - reach)) + 1;
    const start = max(0, min(first, sourceLength - taps));
    store<i32>(starts + (index << 2), start);
    const lead = f32(first - centre);
    let total: f32 = 0;
    for (let tap = 0; tap < taps; tap++) total += weightAt(filter, lead + f32(tap), width);
    let running: f32 = 0;
    let given = 0;
    for (let tap = 0; tap < taps; tap++) {
      running += weightAt(filter, lead + f32(tap), width);
      const due = i32(nearest((running / total) * f32(1 << WEIGHT_BITS)));
      const slot = weights + ((index * taps + max(0, min(first + tap, sourceLength - 1)) - start) << 1);
      store<i16>(slot, load<i16>(slot) + due - given);
      given = due;
    }
  }
}

function weighPairs(sum: v128, pairs: v128, weights: v128): v128 {
  return i32x4.add(sum, i32x4.dot_i16x8_s(pairs, weights));
}

function toWords(first: v128, second: v128): v128 {
  const shift = WEIGHT_BITS - SPARE_BITS;
  return i16x8.narrow_i32x4_s(i32x4.shr_s(first, shift), i32x4.shr_s(second, shift));
}

/** Weighs `taps` rows, an even number, into one row of 16-bit samples. */
export function filterRows(
  words: usize,
  rows: usize,
  stride: i32,
  weights: usize,
  taps: i32,
  count: i32,
): void {
  const half = i32x4.splat(1 << (WEIGHT_BITS - SPARE_BITS - 1));
  const zero = i8x16.splat(0);
  for (let x = 0; x < count; x += 16) {
    let first = half;
    let second = half;
    let third = half;
    let fourth = half;
    for (let tap = 0, row = rows + x; tap < taps; tap += 2, row += stride << 1) {
      const pair = v128.load32_splat(weights + (tap << 1));
      const upper = v128.load(row);
      const lower = v128.load(row + stride);
      const left = interleaveLow(upper, lower);
      const right = interleaveHigh(upper, lower);
      first = weighPairs(first, interleaveLow(left, zero), pair);
      second = weighPairs(second, interleaveHigh(left, zero), pair);
      third = weighPairs(third, interleaveLow(right, zero), pair);
      fourth = weighPairs(fourth, interleaveHigh(right, zero), pair);
    }
    v128.store(words + (x << 1), toWords(first, second));
    v128.store(words + (x << 1), toWords(third, fourth), 16);
  }
}

function samplesAt(words: usize, start: usize): usize {
  return words + (load<i32>(start) << 1);
}

function twoOfFourTaps(words: usize, starts: usize, weights: usize): v128 {
  const first = v128.load64_zero(samplesAt(words, starts));
  return i32x4.dot_i16x8_s(v128.load64_lane(samplesAt(words, starts + 4), first, 1), v128.load(weights));
}

function fourOfFourTaps(words: usize, starts: usize, weights: usize): v128 {
  return pairSums(twoOfFourTaps(words, starts, weights), twoOfFourTaps(words, starts + 8, weights + 16));
}

function fourOfManyTaps(words: usize, starts: usize, weights: usize, rowBytes: i32): v128 {
  const a = samplesAt(words, starts);
  const b = samplesAt(words, starts + 4);
  const c = samplesAt(words, starts + 8);
  const d = samplesAt(words, starts + 12);
  let first = i32x4.splat(0);
  let second = first;
  let third = first;
  let fourth = first;
  for (let byte = 0; byte < rowBytes; byte += 16) {
    first = weighPairs(first, v128.load(a + byte), v128.load(weights + byte));
    second = weighPairs(second, v128.load(b + byte), v128.load(weights + rowBytes + byte));
    third = weighPairs(third, v128.load(c + byte), v128.load(weights + 2 * rowBytes + byte));
    fourth = weighPairs(fourth, v128.load(d + byte), v128.load(weights + 3 * rowBytes + byte));
  }
  return totals(first, second, third, fourth);
}

/** Four taps along a row of 16-bit samples, into another such row. */
export function enlargeColumns(target: usize, words: usize, starts: usize, weights: usize, count: i32): void {
  const half = i32x4.splat(1 << (WEIGHT_BITS - 1));
  for (let x = 0; x < count; x += 8, starts += 32, weights += 64) {
    const first = i32x4.shr_s(i32x4.add(fourOfFourTaps(words, starts, weights), half), WEIGHT_BITS);
    const second = i32x4.shr_s(
      i32x4.add(fourOfFourTaps(words, starts + 16, weights + 32), half),
      WEIGHT_BITS,
    );
    v128.store(target + (x << 1), i16x8.narrow_i32x4_s(first, second));
  }
}

export function widenRow(words: usize, row: usize, count: i32): void {
  for (let x = 0; x < count; x += 8)
    v128.store(words + (x << 1), i16x8.shl(v128.load8x8_u(row + x), SPARE_BITS));
}

/** What rounds a sum of weighted 16-bit samples. A `ditherRow` below 0 rounds plainly. */
function roundingOf(ditherRow: i32): v128 {
  const offsets = ditherRow < 0 ? f32x4.splat(0) : dither(ditherRow);
  return rounded(times(plus(offsets, 0.5), f32(1 << (WEIGHT_BITS + SPARE_BITS))));
}

/** Weighs four rows of 16-bit samples into one of bytes. */
export function enlargeRows(
  target: usize,
  rows: usize,
  stride: i32,
  weights: usize,
  count: i32,
  ditherRow: i32,
): void {
  const shift = WEIGHT_BITS + SPARE_BITS;
  const half = roundingOf(ditherRow);
  const upperPair = v128.load32_splat(weights);
  const lowerPair = v128.load32_splat(weights + 4);
  for (let x = 0; x < count; x += 8, rows += 16) {
    const a = v128.load(rows);
    const b = v128.load(rows + stride);
    const c = v128.load(rows + 2 * stride);
    const d = v128.load(rows + 3 * stride);
    const left = weighPairs(weighPairs(half, leftPairs(a, b), upperPair), leftPairs(c, d), lowerPair);
    const right = weighPairs(weighPairs(half, rightPairs(a, b), upperPair), rightPairs(c, d), lowerPair);
    v128.store64_lane(target + x, toBytes(i32x4.shr_s(left, shift), i32x4.shr_s(right, shift)), 0);
  }
}

function leftPairs(first: v128, second: v128): v128 {
  return i16x8.shuffle(first, second, 0, 8, 1, 9, 2, 10, 3, 11);
}

function rightPairs(first: v128, second: v128): v128 {
  return i16x8.shuffle(first, second, 4, 12, 5, 13, 6, 14, 7, 15);
}

function fourHalved(samples: usize, weights: usize, half: v128): v128 {
  const first = weighPairs(half, v128.load(samples), v128.load32_splat(weights));
  const second = weighPairs(first, v128.load(samples, 4), v128.load32_splat(weights, 4));
  const third = weighPairs(second, v128.load(samples, 8), v128.load32_splat(weights, 8));
  return weighPairs(third, v128.load(samples, 12), v128.load32_splat(weights, 12));
}

/** As `filterColumns`, for eight taps and a step of just 2, where all outputs but those at the ends are weighed alike. */
export function halveColumns(
  target: usize,
  words: usize,
  starts: usize,
  weights: usize,
  taps: i32,
  count: i32,
  ditherRow: i32,
): void {
  const shift = WEIGHT_BITS + SPARE_BITS;
  const half = roundingOf(ditherRow);
  for (let x = 0; x < count; x += 8, starts += 32, weights += 128) {
    if (load<i32>(starts, 28) - load<i32>(starts) !== 14) {
      filterColumns(target + x, words, starts, weights, taps, 8, ditherRow);
      continue;
    }
    const samples = samplesAt(words, starts);
    const first = i32x4.shr_s(fourHalved(samples, weights, half), shift);
    const second = i32x4.shr_s(fourHalved(samples + 16, weights, half), shift);
    v128.store64_lane(target + x, toBytes(first, second), 0);
  }
}

/** `taps` is 4 or a multiple of 8, planned for a multiple of 8 outputs. */
export function filterColumns(
  target: usize,
  words: usize,
  starts: usize,
  weights: usize,
  taps: i32,
  count: i32,
  ditherRow: i32,
): void {
  const shift = WEIGHT_BITS + SPARE_BITS;
  const half = roundingOf(ditherRow);
  if (taps === 4) {
    for (let x = 0; x < count; x += 8, starts += 32, weights += 64) {
      const first = i32x4.shr_s(i32x4.add(fourOfFourTaps(words, starts, weights), half), shift);
      const second = i32x4.shr_s(i32x4.add(fourOfFourTaps(words, starts + 16, weights + 32), half), shift);
      v128.store64_lane(target + x, toBytes(first, second), 0);
    }
    return;
  }
  for (let x = 0; x < count; x += 4, starts += 16, weights += taps << 3) {
    const levels = i32x4.shr_s(i32x4.add(fourOfManyTaps(words, starts, weights, taps << 1), half), shift);
    v128.store32_lane(target + x, toBytes(levels, levels), 0);
  }
}
