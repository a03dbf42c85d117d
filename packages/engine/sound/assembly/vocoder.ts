// The bin-by-bin work of ../timing/vocoder.ts. Complex arrays are laid out as in ./fft.ts. A spectrum holds the left
// channel as its real part and the right as its imaginary, so a bin and its twin together give the sum over both.
// A region is a peak with the bins around it.

function reversed(lanes: v128): v128 {
  return f32x4.shuffle(lanes, lanes, 3, 2, 1, 0);
}

/** Bin 0 is its own twin, so it is repeated past the end. */
function wrap(spectrum: usize, gap: usize, length: usize): void {
  store<f32>(spectrum + length, load<f32>(spectrum));
  store<f32>(spectrum + gap + length, load<f32>(spectrum + gap));
}

function twinsOf(part: usize, length: usize, at: usize): v128 {
  return reversed(v128.load(part + length - at - 12));
}

function sumOfProducts(a: v128, b: v128, c: v128, d: v128): v128 {
  return f32x4.add(f32x4.mul(a, b), f32x4.mul(c, d));
}

function gapOfProducts(a: v128, b: v128, c: v128, d: v128): v128 {
  return f32x4.sub(f32x4.mul(a, b), f32x4.mul(c, d));
}

/** The power of both channels together, in each bin up to half the length. */
export function binPowers(spectrum: usize, gap: usize, length: usize, powers: usize): void {
  wrap(spectrum, gap, length);
  for (let at: usize = 0; at <= length >> 1; at += 16) {
    const re = v128.load(spectrum + at);
    const im = v128.load(spectrum + gap + at);
    const twinRe = twinsOf(spectrum, length, at);
    const twinIm = twinsOf(spectrum + gap, length, at);
    const both = f32x4.add(sumOfProducts(re, re, im, im), sumOfProducts(twinRe, twinRe, twinIm, twinIm));
    v128.store(powers + at, f32x4.mul(both, f32x4.splat(0.5)));
  }
}

/** Divides the bins at the troughs, each of which goes with its stronger neighbour. Gives the number of regions. */
export function findRegions(powers: usize, topBin: usize, regions: usize): usize {
  let region: usize = 0;
  let startsHere: usize = 0;
  store<u32>(regions, 0);
  // Without branches, since noise would make each a guess.
  for (let at: usize = 4; at < 4 * topBin; at += 4) {
    const before = load<f32>(powers + at - 4);
    const here = load<f32>(powers + at);
    const after = load<f32>(powers + at + 4);
    const isTrough = usize(here < before) & usize(after >= here);
    const goesBefore = usize(before > after);
    region += startsHere | (isTrough & (goesBefore ^ 1));
    startsHere = isTrough & goesBefore;
    store<u32>(regions + at, region);
  }
  region += startsHere;
  store<u32>(regions + 4 * topBin, region);
  return region + 1;
}

/** Multiplies each bin's last turn by what takes `early` to `last`. */
export function advanceTurns(last: usize, early: usize, gap: usize, length: usize, turns: usize): void {
  wrap(last, gap, length);
  wrap(early, gap, length);
  for (let at: usize = 0; at <= length >> 1; at += 16) {
    const lastRe = v128.load(last + at);
    const lastIm = v128.load(last + gap + at);
    const earlyRe = v128.load(early + at);
    const earlyIm = v128.load(early + gap + at);
    const lastTwinRe = twinsOf(last, length, at);
    const lastTwinIm = twinsOf(last + gap, length, at);
    const earlyTwinRe = twinsOf(early, length, at);
    const earlyTwinIm = twinsOf(early + gap, length, at);
    const crossRe = f32x4.add(
      sumOfProducts(lastRe, earlyRe, lastIm, earlyIm),
      sumOfProducts(lastTwinRe, earlyTwinRe, lastTwinIm, earlyTwinIm),
    );
    const crossIm = f32x4.sub(
      gapOfProducts(lastIm, earlyRe, lastRe, earlyIm),
      gapOfProducts(lastTwinIm, earlyTwinRe, lastTwinRe, earlyTwinIm),
    );
    const turnRe = v128.load(turns + at);
    const turnIm = v128.load(turns + gap + at);
    v128.store(turns + at, gapOfProducts(crossRe, turnRe, crossIm, turnIm));
    v128.store(turns + gap + at, sumOfProducts(crossRe, turnIm, crossIm, turnRe));
  }
}

/** Adds up two arrays, `gap` bytes apart, over each region. */
export function sumRegions(values: usize, gap: usize, topBin: usize, regions: usize, sums: usize): void {
  let first: f32 = 0;
  let second: f32 = 0;
  let previous: usize = 0;
  for (let at: usize = 0; at <= 4 * topBin; at += 4) {
    const region = usize(load<u32>(regions + at));
    const kept = f32(region === previous);
    first = first * kept + load<f32>(values + at);
    second = second * kept + load<f32>(values + gap + at);
    store<f32>(sums + 4 * region, first);
    store<f32>(sums + gap + 4 * region, second);
    previous = region;
  }
}

/** Gives each complex number a length of 1. One that has none becomes 1. */
export function normalise(values: usize, gap: usize, count: usize): void {
  for (let at: usize = 0; at < 4 * count; at += 16) {
    const re = v128.load(values + at);
    const im = v128.load(values + gap + at);
    const size = f32x4.sqrt(sumOfProducts(re, re, im, im));
    const isNothing = f32x4.lt(size, f32x4.splat(1e-15));
    v128.store(values + at, v128.bitselect(f32x4.splat(1), f32x4.div(re, size), isNothing));
    v128.store(values + gap + at, v128.andnot(f32x4.div(im, size), isNothing));
  }
}

/** Gives each bin the complex number of its region. */
export function spreadRegions(values: usize, gap: usize, topBin: usize, regions: usize, bins: usize): void {
  for (let at: usize = 0; at <= 4 * topBin; at += 4) {
    const value = values + 4 * usize(load<u32>(regions + at));
    store<f32>(bins + at, load<f32>(value));
    store<f32>(bins + gap + at, load<f32>(value + gap));
  }
}

/** Turns each bin one way and its twin the other, and scales them for the inverse transform. */
export function turnBins(spectrum: usize, gap: usize, length: usize, turns: usize, turned: usize): void {
  wrap(spectrum, gap, length);
  const scale: f32 = f32(4) / f32(length);
  const half = length >> 1;
  for (let at: usize = 0; at < half; at += 16) {
    const cos = f32x4.mul(v128.load(turns + at), f32x4.splat(scale));
    const sin = f32x4.mul(v128.load(turns + gap + at), f32x4.splat(scale));
    const re = v128.load(spectrum + at);
    const im = v128.load(spectrum + gap + at);
    const twinRe = twinsOf(spectrum, length, at);
    const twinIm = twinsOf(spectrum + gap, length, at);
    v128.store(turned + at, gapOfProducts(re, cos, im, sin));
    v128.store(turned + gap + at, sumOfProducts(re, sin, im, cos));
    v128.store(turned + length - at - 12, reversed(sumOfProducts(twinRe, cos, twinIm, sin)));
    v128.store(turned + gap + length - at - 12, reversed(gapOfProducts(twinIm, cos, twinRe, sin)));
  }
  // The bins at 0 Hz and at the top have no phase, and turning them would swap the channels.
  for (let at: usize = 0; at <= half; at += half) {
    const gain = load<f32>(turns + at) * scale;
    store<f32>(turned + at, load<f32>(spectrum + at) * gain);
    store<f32>(turned + gap + at, load<f32>(spectrum + gap + at) * gain);
  }
}

/** Adds a frame, windowed, to `sum`, and the window's weight to the array that follows `sum`'s two. */
export function overlapAdd(frame: usize, gap: usize, length: usize, window: usize, sum: usize): void {
  for (let at: usize = 0; at < length; at += 16) {
    const weight = v128.load(window + at);
    const left = sum + at;
    const right = left + gap;
    v128.store(left, f32x4.add(v128.load(left), f32x4.mul(v128.load(frame + at), weight)));
    v128.store(right, f32x4.add(v128.load(right), f32x4.mul(v128.load(frame + gap + at), weight)));
    v128.store(right + gap, f32x4.add(v128.load(right + gap), f32x4.mul(weight, weight)));
  }
}
