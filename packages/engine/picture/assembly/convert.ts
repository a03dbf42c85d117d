import {
  BLUE_PER_CB,
  interleaveHigh,
  interleaveLow,
  lumaOf,
  plus,
  RED_PER_CR,
  storeEight,
  storeFour,
  times,
} from "./lanes";

/** Leaves a row's Cb where the pairs were, and moves its Cr out. */
export function splitPairs(pairs: usize, cr: usize, count: i32): void {
  for (let x = 0; x < count; x += 8) {
    const both = v128.load(pairs + (x << 1));
    storeEight(pairs + x, v128.and(both, i16x8.splat(255)));
    storeEight(cr + x, i16x8.shr_u(both, 8));
  }
}

/** 16-bit samples to bytes, in place. */
export function narrowSamples(row: usize, count: i32, extraBits: i32): void {
  const half = i16x8.splat(i16(i32(1) << (extraBits - 1)));
  for (let x = 0; x < count; x += 8) {
    storeEight(row + x, i16x8.shr_u(i16x8.add(v128.load(row + (x << 1)), half), extraBits));
  }
}

function byteOf(pixels: v128, place: i32): v128 {
  return f32x4.convert_i32x4_s(v128.and(i32x4.shr_u(pixels, place << 3), i32x4.splat(255)));
}

/** Straight RGBA to premultiplied planes. Returns whether the row is opaque. */
export function rgbaToPlanes(rgba: usize, y: usize, cb: usize, cr: usize, alpha: usize, count: i32): bool {
  memory.fill(rgba + (count << 2), 255, 16);
  let shared = i32x4.splat(-1);
  for (let x = 0; x < count; x += 4) {
    const pixels = v128.load(rgba + (x << 2));
    shared = v128.and(shared, pixels);
    const opacity = byteOf(pixels, 3);
    const weight = times(opacity, 1.0 / (255 * 255));
    const red = f32x4.mul(byteOf(pixels, 0), weight);
    const blue = f32x4.mul(byteOf(pixels, 2), weight);
    const luma = lumaOf(red, f32x4.mul(byteOf(pixels, 1), weight), blue);
    storeFour(y + x, plus(times(luma, 219), 16));
    storeFour(cb + x, plus(times(f32x4.sub(blue, luma), 1 / BLUE_PER_CB), 128));
    storeFour(cr + x, plus(times(f32x4.sub(red, luma), 1 / RED_PER_CR), 128));
    storeFour(alpha + x, opacity);
  }
  return i32x4.all_true(i32x4.eq(i32x4.shr_u(shared, 24), i32x4.splat(255)));
}

/** Eight chroma samples a quarter of the way from one row to the next, centred on 0, in 128ths. */
function betweenRows(near: usize, far: usize): v128 {
  const nearest = v128.load8x8_u(near);
  const sum = i16x8.add(i16x8.add(nearest, v128.load8x8_u(far)), i16x8.shl(nearest, 1));
  return i16x8.shl(i16x8.sub(sum, i16x8.splat(512)), 5);
}

/** `factor` times values in 128ths, in 32nds. */
function scaled(values: v128, factor: f32): v128 {
  return i16x8.q15mulr_sat_s(values, i16x8.splat(i16(factor * 8192)));
}

/** Sixteen bytes from the even and the odd pixels' luma and colour offsets, all in 32nds. */
function channel(evenLuma: v128, oddLuma: v128, evenOffset: v128, oddOffset: v128): v128 {
  const evens = i16x8.shr_s(i16x8.add(evenLuma, evenOffset), 5);
  const odds = i16x8.shr_s(i16x8.add(oddLuma, oddOffset), 5);
  return interleaveLow(i8x16.narrow_i16x8_u(evens, evens), i8x16.narrow_i16x8_u(odds, odds));
}

function fullRange(luma: v128): v128 {
  return i16x8.add(scaled(i16x8.shl(i16x8.sub(luma, i16x8.splat(16)), 7), 255.0 / 219), i16x8.splat(16));
}

function greenOf(cb: v128, cr: v128): v128 {
  return i16x8.add(scaled(cb, -0.21325), scaled(cr, -0.53291));
}

function midway(first: v128, second: v128): v128 {
  return i16x8.shr_s(i16x8.add(first, second), 1);
}

/** `chromaStep` is from a nearer row of chroma to the farther one. Writes up to 63 bytes past the end. */
export function planesToRgba(rgba: usize, y: usize, cb: usize, cr: usize, chromaStep: i32, count: i32): void {
  const last = (count - 1) >> 1;
  for (let row = 0; row < 2; row++) {
    store<u8>(cb + row * chromaStep + last + 1, load<u8>(cb + row * chromaStep + last));
    store<u8>(cr + row * chromaStep + last + 1, load<u8>(cr + row * chromaStep + last));
  }
  for (let x = 0; x < count; x += 16) {
    const blueAt = cb + (x >> 1);
    const redAt = cr + (x >> 1);
    const evenCb = betweenRows(blueAt, blueAt + chromaStep);
    const evenCr = betweenRows(redAt, redAt + chromaStep);
    const oddCb = midway(evenCb, betweenRows(blueAt + 1, blueAt + chromaStep + 1));
    const oddCr = midway(evenCr, betweenRows(redAt + 1, redAt + chromaStep + 1));
    const lumas = v128.load(y + x);
    const evens = fullRange(v128.and(lumas, i16x8.splat(255)));
    const odds = fullRange(i16x8.shr_u(lumas, 8));
    const red = channel(evens, odds, scaled(evenCr, 255 * RED_PER_CR), scaled(oddCr, 255 * RED_PER_CR));
    const green = channel(evens, odds, greenOf(evenCb, evenCr), greenOf(oddCb, oddCr));
    const blue = channel(evens, odds, scaled(evenCb, 255 * BLUE_PER_CB), scaled(oddCb, 255 * BLUE_PER_CB));
    const opaque = i8x16.splat(-1);
    storePixels(rgba + (x << 2), interleaveLow(red, blue), interleaveLow(green, opaque));
    storePixels(rgba + (x << 2) + 32, interleaveHigh(red, blue), interleaveHigh(green, opaque));
  }
}

function storePixels(address: usize, redBlue: v128, greenAlpha: v128): void {
  v128.store(address, interleaveLow(redBlue, greenAlpha));
  v128.store(address, interleaveHigh(redBlue, greenAlpha), 16);
}

const TILES = memory.data(512, 16);

/** Four rounds of interleaving row i with row i + 8 transpose a tile of 16 by 16. */
function shuffleTile(to: usize, toStride: i32, from: usize, fromStride: i32): void {
  for (let row = 0; row < 8; row++) {
    const upper = v128.load(from + row * fromStride);
    const lower = v128.load(from + (row + 8) * fromStride);
    v128.store(to + 2 * row * toStride, interleaveLow(upper, lower));
    v128.store(to + (2 * row + 1) * toStride, interleaveHigh(upper, lower));
  }
}

/** Turns 16 columns into 16 rows, each `count` long. The heap rounds every plane up to 16 rows for this. */
export function transposeColumns(to: usize, toStride: i32, from: usize, fromStride: i32, count: i32): void {
  for (let x = 0; x < count; x += 16) {
    shuffleTile(TILES, 16, from + x * fromStride, fromStride);
    shuffleTile(TILES + 256, 16, TILES, 16);
    shuffleTile(TILES, 16, TILES + 256, 16);
    shuffleTile(to + x, toStride, TILES, 16);
  }
}
