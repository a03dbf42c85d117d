// Eight blocks of 2 by 2 pixels at a time. Shares have 15 bits, colours 14, and levels are in 64ths.
import {
  BLUE_PER_CB,
  BLUE_SHARE,
  dither,
  GREEN_SHARE,
  loadShares,
  plus,
  RED_PER_CR,
  RED_SHARE,
  rounded,
  storeEight,
  times,
} from "./lanes";

function product(first: v128, second: v128): v128 {
  return i16x8.q15mulr_sat_s(first, second);
}

function scaled(values: v128, factor: f32): v128 {
  return product(values, i16x8.splat(i16(nearest(factor * 32768))));
}

function lumaOf(red: v128, green: v128, blue: v128): v128 {
  return i16x8.add_sat_s(
    i16x8.add(scaled(red, RED_SHARE), scaled(blue, BLUE_SHARE)),
    scaled(green, GREEN_SHARE),
  );
}

function loadLight(address: usize, limit: v128, gain: v128): v128 {
  return i16x8.min_u(i16x8.mul(i16x8.min_u(v128.load8x8_u(address), limit), gain), i16x8.splat(32767));
}

function gainLanes(gain: f32): v128 {
  return i16x8.splat(i16(nearest(min<f32>(gain, 100) * 128.5)));
}

/** The level beyond which a light is full, so that its product with the gain cannot overflow. */
function limitLanes(gain: f32): v128 {
  return i16x8.splat(i16(ceil(f32(255) / max<f32>(1, min<f32>(gain, 100)))));
}

function loadOffset(chroma: usize, perLevel: f32): v128 {
  return scaled(i16x8.shl(i16x8.sub(v128.load8x8_u(chroma), i16x8.splat(128)), 8), perLevel * 64);
}

/** The level `zero`, with a row of dither that also does the rounding. */
function ditheredZero(zero: f32, row: i32): v128 {
  const offsets = rounded(times(plus(dither(row), zero + 0.5), 64));
  return i16x8.narrow_i32x4_s(offsets, offsets);
}

function relit(levels: v128, kept: v128, lift: v128, black: v128): v128 {
  const above = i16x8.shl(i16x8.sub(levels, i16x8.splat(16)), 6);
  return i16x8.shr_s(i16x8.add_sat_s(i16x8.add_sat_s(product(above, kept), lift), black), 6);
}

function leftDoubled(words: v128): v128 {
  return i16x8.shuffle(words, words, 0, 0, 1, 1, 2, 2, 3, 3);
}

function rightDoubled(words: v128): v128 {
  return i16x8.shuffle(words, words, 4, 4, 5, 5, 6, 6, 7, 7);
}

/** Returns the sum of each block's two levels from before. */
function relight(luma: usize, kept: v128, lift: v128, black: v128): v128 {
  const sums = i16x8.extadd_pairwise_i8x16_u(v128.load(luma));
  const left = relit(v128.load8x8_u(luma), leftDoubled(kept), leftDoubled(lift), black);
  const right = relit(v128.load8x8_u(luma, 8), rightDoubled(kept), rightDoubled(lift), black);
  v128.store(luma, i8x16.narrow_i16x8_u(left, right));
  return sums;
}

function storeOffset(chroma: usize, offset: v128, perLevel: f32, grey: v128): void {
  storeEight(chroma, i16x8.shr_s(i16x8.add_sat_s(scaled(offset, 1 / (256 * perLevel)), grey), 6));
}

/** Multiplies two rows of luma and their chroma by `shades`, then screens the light on. Both have chroma's size. */
export function lightRows(
  upper: usize,
  lower: usize,
  cb: usize,
  cr: usize,
  reds: usize,
  greens: usize,
  blues: usize,
  shades: usize,
  redGain: f32,
  greenGain: f32,
  blueGain: f32,
  row: i32,
  count: i32,
): void {
  const upperBlack = ditheredZero(16, 2 * row);
  const lowerBlack = ditheredZero(16, 2 * row + 1);
  const grey = ditheredZero(128, row);
  const redLimit = limitLanes(redGain),
    greenLimit = limitLanes(greenGain),
    blueLimit = limitLanes(blueGain);
  const redFactor = gainLanes(redGain),
    greenFactor = gainLanes(greenGain),
    blueFactor = gainLanes(blueGain);
  const whole = i16x8.splat(32767);
  const none = i16x8.splat(0);
  for (let x = 0; x < count; x += 8) {
    const shade = shades ? loadShares(shades + x) : whole;
    const red = loadOffset(cr + x, RED_PER_CR);
    const blue = loadOffset(cb + x, BLUE_PER_CB);
    if (!reds) {
      relight(upper + (x << 1), shade, none, upperBlack);
      relight(lower + (x << 1), shade, none, lowerBlack);
      storeOffset(cb + x, product(blue, shade), BLUE_PER_CB, grey);
      storeOffset(cr + x, product(red, shade), RED_PER_CR, grey);
      continue;
    }
    const green = i16x8.add(scaled(red, -RED_SHARE / GREEN_SHARE), scaled(blue, -BLUE_SHARE / GREEN_SHARE));
    const redLight = loadLight(reds + x, redLimit, redFactor);
    const greenLight = loadLight(greens + x, greenLimit, greenFactor);
    const blueLight = loadLight(blues + x, blueLimit, blueFactor);
    // Each channel ends as its `kept` times luma, plus its `base`.
    const redKept = product(shade, i16x8.sub(whole, redLight));
    const greenKept = product(shade, i16x8.sub(whole, greenLight));
    const blueKept = product(shade, i16x8.sub(whole, blueLight));
    const redBase = i16x8.add(product(red, redKept), i16x8.shr_u(redLight, 1));
    const greenBase = i16x8.add(product(green, greenKept), i16x8.shr_u(greenLight, 1));
    const blueBase = i16x8.add(product(blue, blueKept), i16x8.shr_u(blueLight, 1));
    const kept = lumaOf(redKept, greenKept, blueKept);
    const base = lumaOf(redBase, greenBase, blueBase);
    const lift = scaled(base, 219.0 / 256);
    const sums = i16x8.add(
      relight(upper + (x << 1), kept, lift, upperBlack),
      relight(lower + (x << 1), kept, lift, lowerBlack),
    );
    const luma = scaled(i16x8.shl(i16x8.sub(sums, i16x8.splat(64)), 5), 128.0 / 219);
    storeOffset(
      cb + x,
      i16x8.add(product(luma, i16x8.sub(blueKept, kept)), i16x8.sub(blueBase, base)),
      BLUE_PER_CB,
      grey,
    );
    storeOffset(
      cr + x,
      i16x8.add(product(luma, i16x8.sub(redKept, kept)), i16x8.sub(redBase, base)),
      RED_PER_CR,
      grey,
    );
  }
}
