import { greater, interleaveLow, loadFour, loadShares, plus, storeEight, storeFour, times } from "./lanes";

/** Eight bytes less `zero`, in 64ths. */
function loadAbove(address: usize, zero: v128): v128 {
  return i16x8.shl(i16x8.sub(v128.load8x8_u(address), zero), 6);
}

function toLevels(sixtyFourths: v128, zero: v128): v128 {
  return i16x8.add(i16x8.shr_s(i16x8.add_sat_s(sixtyFourths, i16x8.splat(32)), 6), zero);
}

/** Lays a premultiplied row over the target, as far as `coverage` and `opacity` allow. Writes only `count` bytes. */
export function overRow(
  target: usize,
  source: usize,
  alpha: usize,
  coverage: usize,
  opacity: f32,
  zeroLevel: i32,
  count: i32,
): void {
  const zero = i16x8.splat(i16(zeroLevel));
  const overall = i16x8.splat(i16(opacity * 32767));
  const end = v128.load64_zero(target + count);
  for (let x = 0; x < count; x += 8) {
    const alphas = alpha ? load<i64>(alpha + x) : -1;
    const coverages = coverage ? load<i64>(coverage + x) : -1;
    if (alphas === 0 || coverages === 0) continue;
    if ((alphas & coverages) === -1 && opacity === 1) {
      store<i64>(target + x, load<i64>(source + x));
      continue;
    }
    const below = loadAbove(target + x, zero);
    const hidden = alpha ? i16x8.q15mulr_sat_s(below, loadShares(alpha + x)) : below;
    const share = coverage ? i16x8.q15mulr_sat_s(overall, loadShares(coverage + x)) : overall;
    const change = i16x8.q15mulr_sat_s(i16x8.sub_sat_s(loadAbove(source + x, zero), hidden), share);
    storeEight(target + x, toLevels(i16x8.add_sat_s(below, change), zero));
  }
  v128.store64_lane(target + count, end, 0);
}

export function multiplyRow(target: usize, shares: usize, zeroLevel: i32, count: i32): void {
  const zero = i16x8.splat(i16(zeroLevel));
  for (let x = 0; x < count; x += 8) {
    storeEight(
      target + x,
      toLevels(i16x8.q15mulr_sat_s(loadAbove(target + x, zero), loadShares(shares + x)), zero),
    );
  }
}

export function divideRow(target: usize, shares: usize, zeroLevel: f32, count: i32): void {
  for (let x = 0; x < count; x += 4) {
    const share = greater(loadFour(shares + x), f32x4.splat(1));
    storeFour(
      target + x,
      plus(f32x4.div(times(plus(loadFour(target + x), -zeroLevel), 255), share), zeroLevel),
    );
  }
}

// A weighted sum of rows is kept in 16ths of a level. It may wrap round on the way, so long as its end does not.

function addWeighted(sum: usize, in128ths: v128, weight: v128): void {
  v128.store(sum, i16x8.add(v128.load(sum), i16x8.q15mulr_sat_s(in128ths, weight)));
}

/** The row has `count << halvings` samples, or half of `count` for -1. Halving averages it with `nextRow`. */
export function addToSum(
  sum: usize,
  row: usize,
  nextRow: usize,
  halvings: i32,
  weight: f32,
  count: i32,
): void {
  const factor = i16x8.splat(i16(nearest(weight * 4096)));
  if (halvings === 0) {
    for (let x = 0; x < count; x += 8)
      addWeighted(sum + (x << 1), i16x8.shl(v128.load8x8_u(row + x), 7), factor);
  } else if (halvings > 0) {
    for (let x = 0; x < count; x += 8) {
      const upper = i16x8.extadd_pairwise_i8x16_u(v128.load(row + (x << 1)));
      const lower = i16x8.extadd_pairwise_i8x16_u(v128.load(nextRow + (x << 1)));
      addWeighted(sum + (x << 1), i16x8.shl(i16x8.add(upper, lower), 5), factor);
    }
  } else {
    for (let x = 0; x < count; x += 8) {
      const bytes = v128.load32_zero(row + (x >> 1));
      addWeighted(
        sum + (x << 1),
        i16x8.shl(i16x8.extend_low_i8x16_u(interleaveLow(bytes, bytes)), 7),
        factor,
      );
    }
  }
}

/** Writes the sum plus `bias`, and clears it for the next row. */
export function storeSum(target: usize, sum: usize, bias: f32, count: i32): void {
  const start = i16x8.splat(i16(i32(nearest(bias * 16)) + 8));
  for (let x = 0; x < count; x += 8) {
    storeEight(target + x, i16x8.shr_s(i16x8.add(v128.load(sum + (x << 1)), start), 4));
    v128.store(sum + (x << 1), i16x8.splat(0));
  }
}

function scrambled(value: v128, factor: u32): v128 {
  return i32x4.mul(v128.xor(value, i32x4.shr_u(value, 16)), i32x4.splat(factor));
}

/** Each sample is the mean of four hashed bytes, so the noise is near to Gaussian. */
export function noiseRow(target: usize, row: i32, seed: u32, count: i32): void {
  let counters = i32x4.add(i32x4.splat(seed * 0x9e3779b9 + (row << 16)), i32x4(0, 1, 2, 3));
  for (let x = 0; x < count; x += 4) {
    const hash = scrambled(scrambled(scrambled(counters, 0x21f0aaad), 0x735a2d97), 1);
    const sums = i32x4.extadd_pairwise_i16x8_u(i16x8.extadd_pairwise_i8x16_u(hash));
    storeFour(target + x, plus(times(f32x4.convert_i32x4_s(sums), 0.25), 0.5));
    counters = i32x4.add(counters, i32x4.splat(4));
  }
}

/** Adds `gain` (up to 4) times the noise in mid grey, and a third of that in black and white, as on film. */
export function grainRow(luma: usize, noise: usize, gain: f32, count: i32): void {
  const middle = i16x8.splat(128);
  const strength = i16x8.splat(i16(gain * 8191));
  for (let x = 0; x < count; x += 8) {
    const level = v128.load8x8_u(luma + x);
    const fromGrey = i16x8.shl(i16x8.sub(level, middle), 8);
    const falloff = i16x8.q15mulr_sat_s(i16x8.q15mulr_sat_s(fromGrey, fromGrey), i16x8.splat(28672));
    const weight = i16x8.q15mulr_sat_s(i16x8.sub(i16x8.splat(32767), falloff), strength);
    const change = i16x8.q15mulr_sat_s(i16x8.shl(i16x8.sub(v128.load8x8_u(noise + x), middle), 2), weight);
    storeEight(luma + x, i16x8.add(level, change));
  }
}
