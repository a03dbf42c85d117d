/** Bytes to floats. */
export function widen(target: usize, bytes: usize, count: i32): void {
  for (let index = 0; index < count; index += 4) {
    const words = i16x8.extend_low_i8x16_u(v128.load32_zero(bytes + index));
    v128.store(target + 4 * index, f32x4.convert_i32x4_s(i32x4.extend_low_i16x8_u(words)));
  }
}

function oneTwoOne(before: usize, middle: usize, after: usize): v128 {
  const doubled = f32x4.add(v128.load(middle), v128.load(middle));
  return f32x4.add(f32x4.add(v128.load(before), v128.load(after)), doubled);
}

/** A 1-2-1 filter both ways, in place, with the edges repeated. `scratch` is as large as the plane. */
export function soften(plane: usize, scratch: usize, width: i32, height: i32): void {
  const rowBytes = 4 * width;
  const endByte = rowBytes * height;
  for (let start = 0; start < endByte; start += rowBytes) {
    const last = start + rowBytes - 4;
    for (let at = start; at <= last; at += 16)
      v128.store(scratch + at, oneTwoOne(plane + at - 4, plane + at, plane + at + 4));
    store<f32>(scratch + start, 3 * load<f32>(plane + start) + load<f32>(plane + start + 4));
    store<f32>(scratch + last, 3 * load<f32>(plane + last) + load<f32>(plane + last - 4));
  }
  for (let start = 0; start < endByte; start += rowBytes) {
    const above = scratch - (start > 0 ? rowBytes : 0);
    const below = scratch + (start + rowBytes < endByte ? rowBytes : 0);
    for (let at = start; at < start + rowBytes; at += 16)
      v128.store(plane + at, f32x4.mul(oneTwoOne(above + at, scratch + at, below + at), f32x4.splat(0.0625)));
  }
}

/** Each of the target's `width` by `height` samples is the mean of four of the source's. */
export function halve(target: usize, source: usize, sourceWidth: i32, width: i32, height: i32): void {
  const rowBytes = 4 * sourceWidth;
  for (let y = 0; y < height; y++) {
    for (let x = 0, from = source + 2 * y * rowBytes; x < width; x += 4, from += 32) {
      const left = f32x4.add(v128.load(from), v128.load(from + rowBytes));
      const right = f32x4.add(v128.load(from, 16), v128.load(from + rowBytes, 16));
      const sums = f32x4.add(f32x4.shuffle(left, right, 0, 2, 4, 6), f32x4.shuffle(left, right, 1, 3, 5, 7));
      v128.store(target + 4 * (y * width + x), f32x4.mul(sums, f32x4.splat(0.25)));
    }
  }
}
