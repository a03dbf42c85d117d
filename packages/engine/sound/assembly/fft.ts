// A complex array is its real part at an address, and its imaginary part `gap` bytes on. Lengths are in bytes.

export function windowed(data: usize, gap: usize, window: usize, length: usize): void {
  for (let at: usize = 0; at < length; at += 16) {
    const weight = v128.load(window + at);
    v128.store(data + at, f32x4.mul(v128.load(data + at), weight));
    v128.store(data + gap + at, f32x4.mul(v128.load(data + gap + at), weight));
  }
}

/** Four butterflies at once have four twiddles in the first pass, and share one in the others. */
function twiddle(address: usize, isFirstPass: bool): v128 {
  return isFirstPass ? v128.load(address) : v128.load32_splat(address);
}

/** In the first pass each butterfly's outputs lie together, so the lanes are transposed. */
function storeOutputs(address: usize, stride: usize, a: v128, b: v128, c: v128, d: v128): void {
  if (stride === 4) {
    const lowAb = f32x4.shuffle(a, b, 0, 4, 1, 5);
    const lowCd = f32x4.shuffle(c, d, 0, 4, 1, 5);
    const highAb = f32x4.shuffle(a, b, 2, 6, 3, 7);
    const highCd = f32x4.shuffle(c, d, 2, 6, 3, 7);
    v128.store(address, f32x4.shuffle(lowAb, lowCd, 0, 1, 4, 5));
    v128.store(address, f32x4.shuffle(lowAb, lowCd, 2, 3, 6, 7), 16);
    v128.store(address, f32x4.shuffle(highAb, highCd, 0, 1, 4, 5), 32);
    v128.store(address, f32x4.shuffle(highAb, highCd, 2, 3, 6, 7), 48);
  } else {
    v128.store(address, a);
    v128.store(address + stride, b);
    v128.store(address + 2 * stride, c);
    v128.store(address + 3 * stride, d);
  }
}

function realOf(re: v128, im: v128, cos: v128, sin: v128): v128 {
  return f32x4.sub(f32x4.mul(re, cos), f32x4.mul(im, sin));
}

function imaginaryOf(re: v128, im: v128, cos: v128, sin: v128): v128 {
  return f32x4.add(f32x4.mul(re, sin), f32x4.mul(im, cos));
}

/** One Stockham pass. `twiddles` is a complex array whose first three quarters hold the three powers. */
export function fourWayPass(
  from: usize,
  to: usize,
  gap: usize,
  twiddles: usize,
  length: usize,
  stride: usize,
): void {
  const quarter = length >> 2;
  const isFirstPass = stride === 4;
  const step = isFirstPass ? usize(16) : stride;
  for (let group: usize = 0; group < quarter; group += step) {
    const cos1 = twiddle(twiddles + group, isFirstPass);
    const sin1 = twiddle(twiddles + gap + group, isFirstPass);
    const cos2 = twiddle(twiddles + quarter + group, isFirstPass);
    const sin2 = twiddle(twiddles + gap + quarter + group, isFirstPass);
    const cos3 = twiddle(twiddles + 2 * quarter + group, isFirstPass);
    const sin3 = twiddle(twiddles + gap + 2 * quarter + group, isFirstPass);
    for (let at: usize = 0; at < step; at += 16) {
      const a = from + group + at;
      const b = a + quarter;
      const c = b + quarter;
      const d = c + quarter;
      const evenSumRe = f32x4.add(v128.load(a), v128.load(c));
      const evenGapRe = f32x4.sub(v128.load(a), v128.load(c));
      const evenSumIm = f32x4.add(v128.load(a + gap), v128.load(c + gap));
      const evenGapIm = f32x4.sub(v128.load(a + gap), v128.load(c + gap));
      const oddSumRe = f32x4.add(v128.load(b), v128.load(d));
      const oddGapRe = f32x4.sub(v128.load(b), v128.load(d));
      const oddSumIm = f32x4.add(v128.load(b + gap), v128.load(d + gap));
      const oddGapIm = f32x4.sub(v128.load(b + gap), v128.load(d + gap));
      const re1 = f32x4.add(evenGapRe, oddGapIm);
      const im1 = f32x4.sub(evenGapIm, oddGapRe);
      const re2 = f32x4.sub(evenSumRe, oddSumRe);
      const im2 = f32x4.sub(evenSumIm, oddSumIm);
      const re3 = f32x4.sub(evenGapRe, oddGapIm);
      const im3 = f32x4.add(evenGapIm, oddGapRe);
      const out = to + 4 * group + at;
      storeOutputs(
        out,
        stride,
        f32x4.add(evenSumRe, oddSumRe),
        realOf(re1, im1, cos1, sin1),
        realOf(re2, im2, cos2, sin2),
        realOf(re3, im3, cos3, sin3),
      );
      storeOutputs(
        out + gap,
        stride,
        f32x4.add(evenSumIm, oddSumIm),
        imaginaryOf(re1, im1, cos1, sin1),
        imaginaryOf(re2, im2, cos2, sin2),
        imaginaryOf(re3, im3, cos3, sin3),
      );
    }
  }
}

/** The last pass, where the size is not a power of four, on one part. */
export function twoWayPass(from: usize, to: usize, length: usize): void {
  const half = length >> 1;
  for (let at: usize = 0; at < half; at += 16) {
    const first = v128.load(from + at);
    const second = v128.load(from + half + at);
    v128.store(to + at, f32x4.add(first, second));
    v128.store(to + half + at, f32x4.sub(first, second));
  }
}
