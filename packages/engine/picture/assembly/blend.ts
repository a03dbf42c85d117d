// Blending takes two rows of luma with their row of chroma, four blocks of 2 by 2 pixels at a time.
import {
  BLUE_PER_CB,
  greater,
  greenOffset,
  lesser,
  loadEvens,
  loadFour,
  loadOdds,
  lumaOf,
  oneMinus,
  plus,
  RED_PER_CR,
  storeEvensAndOdds,
  storeFour,
  times,
  toUnit,
} from "./lanes";

function loadOffset(chroma: usize, perLevel: f32): v128 {
  return times(plus(loadFour(chroma), -128), perLevel);
}

function storeOffset(chroma: usize, offset: v128, perLevel: f32): void {
  storeFour(chroma, plus(times(offset, 1 / perLevel), 128));
}

function unitLuma(levels: v128): v128 {
  return times(plus(levels, -16), 1.0 / 219);
}

/** `mode` is a place in BLEND_MODES of layer.ts. */
function blended(mode: i32, below: v128, above: v128): v128 {
  switch (mode) {
    case 1:
      return oneMinus(f32x4.mul(oneMinus(below), oneMinus(above)));
    case 2:
      return lesser(f32x4.add(below, above), f32x4.splat(1));
    case 3:
      return f32x4.mul(below, above);
    case 4:
      return v128.bitselect(
        times(f32x4.mul(below, above), 2),
        oneMinus(times(f32x4.mul(oneMinus(below), oneMinus(above)), 2)),
        f32x4.le(below, f32x4.splat(0.5)),
      );
    case 5:
      return lesser(below, above);
    case 6:
      return greater(below, above);
    default:
      return f32x4.abs(f32x4.sub(below, above));
  }
}

function blendChannel(mode: i32, belowLuma: v128, belowOffset: v128, luma: v128, offset: v128): v128 {
  return blended(mode, toUnit(f32x4.add(belowLuma, belowOffset)), toUnit(f32x4.add(luma, offset)));
}

/** Replaces the first picture's colours with their blend over those below. */
export function blendRows(
  upper: usize,
  lower: usize,
  cb: usize,
  cr: usize,
  belowUpper: usize,
  belowLower: usize,
  belowCb: usize,
  belowCr: usize,
  mode: i32,
  count: i32,
): void {
  const none = f32x4.splat(0);
  for (let x = 0; x < count; x += 4) {
    const red = loadOffset(cr + x, RED_PER_CR);
    const blue = loadOffset(cb + x, BLUE_PER_CB);
    const green = greenOffset(red, blue);
    const belowRed = loadOffset(belowCr + x, RED_PER_CR);
    const belowBlue = loadOffset(belowCb + x, BLUE_PER_CB);
    const belowGreen = greenOffset(belowRed, belowBlue);
    let redSum = none;
    let blueSum = none;
    let evens = none;
    for (let pixel = 0; pixel < 4; pixel++) {
      const own = (pixel < 2 ? upper : lower) + (x << 1);
      const other = (pixel < 2 ? belowUpper : belowLower) + (x << 1);
      const luma = unitLuma(pixel & 1 ? loadOdds(own) : loadEvens(own));
      const belowLuma = unitLuma(pixel & 1 ? loadOdds(other) : loadEvens(other));
      const newRed = blendChannel(mode, belowLuma, belowRed, luma, red);
      const newBlue = blendChannel(mode, belowLuma, belowBlue, luma, blue);
      const newLuma = lumaOf(newRed, blendChannel(mode, belowLuma, belowGreen, luma, green), newBlue);
      redSum = f32x4.add(redSum, f32x4.sub(newRed, newLuma));
      blueSum = f32x4.add(blueSum, f32x4.sub(newBlue, newLuma));
      const levels = plus(times(newLuma, 219), 16);
      if (pixel & 1) storeEvensAndOdds(own, evens, levels);
      else evens = levels;
    }
    storeOffset(cb + x, times(blueSum, 0.25), BLUE_PER_CB);
    storeOffset(cr + x, times(redSum, 0.25), RED_PER_CR);
  }
}
