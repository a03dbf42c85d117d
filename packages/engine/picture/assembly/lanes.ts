export const RED_SHARE: f32 = 0.2126;
export const GREEN_SHARE: f32 = 0.7152;
export const BLUE_SHARE: f32 = 0.0722;
/** Red and blue minus luma, from 0 to 1, for one level of Cr and of Cb. */
export const RED_PER_CR: f32 = 1.5748 / 224;
export const BLUE_PER_CB: f32 = 1.8556 / 224;

export function times(value: v128, factor: f32): v128 {
  return f32x4.mul(value, f32x4.splat(factor));
}

export function plus(value: v128, term: f32): v128 {
  return f32x4.add(value, f32x4.splat(term));
}

export function oneMinus(value: v128): v128 {
  return f32x4.sub(f32x4.splat(1), value);
}

export function lesser(first: v128, second: v128): v128 {
  return f32x4.pmin(first, second);
}

export function greater(first: v128, second: v128): v128 {
  return f32x4.pmax(first, second);
}

export function toUnit(value: v128): v128 {
  return lesser(greater(value, f32x4.splat(0)), f32x4.splat(1));
}

export function lengthOf(x: v128, y: v128): v128 {
  return f32x4.sqrt(f32x4.add(f32x4.mul(x, x), f32x4.mul(y, y)));
}

export function lumaOf(red: v128, green: v128, blue: v128): v128 {
  return f32x4.add(f32x4.add(times(red, RED_SHARE), times(green, GREEN_SHARE)), times(blue, BLUE_SHARE));
}

/** Green minus luma, from red and blue minus luma. */
export function greenOffset(red: v128, blue: v128): v128 {
  return f32x4.add(times(red, -RED_SHARE / GREEN_SHARE), times(blue, -BLUE_SHARE / GREEN_SHARE));
}

/** To the nearest integers. Adding 1.5 * 2^23 leaves them in the low bits, far faster than a conversion. */
export function rounded(value: v128): v128 {
  return i32x4.sub(plus(value, 12582912), i32x4.splat(0x4b400000));
}

/** Four bytes as floats. */
export function loadFour(address: usize): v128 {
  return f32x4.convert_i32x4_s(i32x4.extend_low_i16x8_u(i16x8.extend_low_i8x16_u(v128.load32_zero(address))));
}

/** Of eight bytes, those at even places as floats. */
export function loadEvens(address: usize): v128 {
  return f32x4.convert_i32x4_s(v128.and(v128.load8x8_u(address), i32x4.splat(0xffff)));
}

export function loadOdds(address: usize): v128 {
  return f32x4.convert_i32x4_s(i32x4.shr_u(v128.load8x8_u(address), 16));
}

/** Clamps two sets of four integers into the low eight bytes. */
export function toBytes(first: v128, second: v128): v128 {
  const words = i16x8.narrow_i32x4_s(first, second);
  return i8x16.narrow_i16x8_u(words, words);
}

export function storeFour(address: usize, levels: v128): void {
  const integers = rounded(levels);
  v128.store32_lane(address, toBytes(integers, integers), 0);
}

export function storeEvensAndOdds(address: usize, evens: v128, odds: v128): void {
  storeInterleaved(address, rounded(evens), rounded(odds));
}

/** Two sets of four integers, in turn, as eight bytes. */
export function storeInterleaved(address: usize, evens: v128, odds: v128): void {
  const bytes = toBytes(evens, odds);
  v128.store64_lane(address, i8x16.shuffle(bytes, bytes, 0, 4, 1, 5, 2, 6, 3, 7, 0, 0, 0, 0, 0, 0, 0, 0), 0);
}

export function storeEight(address: usize, words: v128): void {
  v128.store64_lane(address, i8x16.narrow_i16x8_u(words, words), 0);
}

/** The sums of neighbouring 32-bit lanes: those of `first`, then those of `second`. */
export function pairSums(first: v128, second: v128): v128 {
  return i32x4.add(i32x4.shuffle(first, second, 0, 2, 4, 6), i32x4.shuffle(first, second, 1, 3, 5, 7));
}

/** Each vector's total, in one lane each. */
export function totals(first: v128, second: v128, third: v128, fourth: v128): v128 {
  const upper = i32x4.add(i32x4.shuffle(first, second, 0, 4, 1, 5), i32x4.shuffle(first, second, 2, 6, 3, 7));
  const lower = i32x4.add(i32x4.shuffle(third, fourth, 0, 4, 1, 5), i32x4.shuffle(third, fourth, 2, 6, 3, 7));
  return i32x4.add(i64x2.shuffle(upper, lower, 0, 2), i64x2.shuffle(upper, lower, 1, 3));
}

export function interleaveLow(first: v128, second: v128): v128 {
  return i8x16.shuffle(first, second, 0, 16, 1, 17, 2, 18, 3, 19, 4, 20, 5, 21, 6, 22, 7, 23);
}

export function interleaveHigh(first: v128, second: v128): v128 {
  return i8x16.shuffle(first, second, 8, 24, 9, 25, 10, 26, 11, 27, 12, 28, 13, 29, 14, 30, 15, 31);
}

/** Eight bytes, where 255 is one, as 15-bit fractions. */
export function loadShares(address: usize): v128 {
  const bytes = v128.load64_zero(address);
  return i16x8.shr_u(interleaveLow(bytes, bytes), 1);
}

/**
 * A magic square, in place of Bayer's: each row and column is spread evenly, so a gradient gets no stripes. Each row
 * is there twice, so that it can be read from any of its places.
 */
const THRESHOLDS = memory.data<f32>(
  [
    0, 11, 6, 13, 0, 11, 6, 13, 14, 5, 8, 3, 14, 5, 8, 3, 9, 2, 15, 4, 9, 2, 15, 4, 7, 12, 1, 10, 7, 12, 1,
    10,
  ],
  16,
);

/**
 * A row of an ordered dither, between -0.5 and 0.5: whole levels stay as they are, and gradients do not band. The
 * square moves along every four rows, so that each column meets all of it.
 */
export function dither(row: i32): v128 {
  return times(plus(v128.load(THRESHOLDS + ((row & 3) << 5) + (row & 12)), -7.5), 1.0 / 16);
}
