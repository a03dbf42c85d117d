function sumOfLanes(lanes: v128): f32 {
  const pairs = f32x4.add(lanes, f32x4.shuffle(lanes, lanes, 2, 3, 0, 1));
  return f32x4.extract_lane(pairs, 0) + f32x4.extract_lane(pairs, 1);
}

function weightsAt(taps: usize, rowBytes: usize, blend: v128): v128 {
  const near = v128.load(taps);
  return f32x4.add(near, f32x4.mul(blend, f32x4.sub(v128.load(taps + rowBytes), near)));
}

function weighted(samples: usize, early: v128, late: v128): v128 {
  return f32x4.add(f32x4.mul(early, v128.load(samples)), f32x4.mul(late, v128.load(samples, 16)));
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
    const whole = i32(place);
    const phase = (place - f64(whole)) * phases;
    const rowIndex = i32(phase);
    const blend = f32x4.splat(f32(phase - f64(rowIndex)));
    const row = taps + usize(rowIndex) * rowBytes;
    const first = input + 4 * usize(whole);
    let left = f32x4.splat(0);
    let right = f32x4.splat(0);
    for (let at: usize = 0; at < rowBytes; at += 32) {
      const early = weightsAt(row + at, rowBytes, blend);
      const late = weightsAt(row + at + 16, rowBytes, blend);
      left = f32x4.add(left, weighted(first + at, early, late));
      right = f32x4.add(right, weighted(first + gap + at, early, late));
    }
    store<f32>(output + 4 * i, sumOfLanes(left));
    store<f32>(output + gap + 4 * i, sumOfLanes(right));
  }
}
