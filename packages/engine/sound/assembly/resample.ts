function sumOfLanes(lanes: v128): f32 {
  const pairs = f32x4.add(lanes, f32x4.shuffle(lanes, lanes, 2, 3, 0, 1));
  return f32x4.extract_lane(pairs, 0) + f32x4.extract_lane(pairs, 1);
}

/**
 * Output sample i is the taps times the input from `position + i * step` on. `taps` has a row for each of `phases`
 * fractions of a sample, and one more. Each right channel lies `gap` bytes after its left.
 */
export function resample(
  input: usize,
  output: usize,
  gap: usize,
  count: usize,
  position: f64,
  step: f64,
  taps: usize,
  rowBytes: usize,
  phases: f64,
): void {
  for (let i: usize = 0; i < count; i++) {
    const place = position + f64(i) * step;
    const whole = floor(place);
    const phase = (place - whole) * phases;
    const blend = f32x4.splat(f32(phase - floor(phase)));
    const row = taps + usize(phase) * rowBytes;
    const first = input + 4 * usize(whole);
    let left = f32x4.splat(0);
    let right = f32x4.splat(0);
    for (let at: usize = 0; at < rowBytes; at += 16) {
      const near = v128.load(row + at);
      const weight = f32x4.add(near, f32x4.mul(blend, f32x4.sub(v128.load(row + rowBytes + at), near)));
      left = f32x4.add(left, f32x4.mul(weight, v128.load(first + at)));
      right = f32x4.add(right, f32x4.mul(weight, v128.load(first + gap + at)));
    }
    store<f32>(output + 4 * i, sumOfLanes(left));
    store<f32>(output + gap + 4 * i, sumOfLanes(right));
  }
}
