import { greater, lengthOf, lesser, plus, storeFour, times, toUnit } from "./lanes";

const SPAN = 16;

/** How far outside the shape each point is. A `corner` below 0 makes it an ellipse. */
function distanceOutside(x: v128, y: v128, halfWidth: f32, halfHeight: f32, corner: f32): v128 {
  if (corner < 0) {
    const across = plus(times(f32x4.abs(x), 1 / halfWidth), 1e-5);
    const down = times(y, 1 / halfHeight);
    const reach = lengthOf(across, down);
    const slope = lengthOf(times(across, 1 / halfWidth), times(down, 1 / halfHeight));
    return f32x4.div(f32x4.mul(reach, plus(reach, -1)), slope);
  }
  const zero = f32x4.splat(0);
  const across = plus(f32x4.abs(x), corner - halfWidth);
  const down = plus(f32x4.abs(y), corner - halfHeight);
  const outside = lengthOf(greater(across, zero), greater(down, zero));
  return plus(f32x4.add(outside, lesser(greater(across, down), zero)), -corner);
}

/** The coverage of a shape centred on the origin, along a line. A negative `edgeWidth` inverts it. */
export function shapeRow(
  target: usize,
  count: i32,
  x: f32,
  y: f32,
  stepX: f32,
  stepY: f32,
  halfWidth: f32,
  halfHeight: f32,
  corner: f32,
  edgeWidth: f32,
): void {
  const spanPx = f32(SPAN) * sqrt(stepX * stepX + stepY * stepY);
  const clear = f32x4.splat((abs(edgeWidth) + spanPx) / 2);
  for (let start = 0; start < count; start += SPAN) {
    const probes = plus(f32x4(0, 5, 10, 15), f32(start));
    const far = distanceOutside(
      plus(times(probes, stepX), x),
      plus(times(probes, stepY), y),
      halfWidth,
      halfHeight,
      corner,
    );
    if (i32x4.all_true(f32x4.gt(f32x4.abs(far), clear))) {
      const last = f32x4.extract_lane(far, 3);
      const level = i8x16.splat(last * edgeWidth < 0 ? -1 : 0);
      // A rectangle's distance is exact, so all that lies nearer than its edge is alike.
      const spansAlike = corner < 0 ? 0 : i32((abs(last) - abs(edgeWidth) / 2) / spanPx);
      v128.store(target + start, level);
      for (let span = 0; span < spansAlike && start + SPAN < count; span++)
        v128.store(target + (start += SPAN), level);
      continue;
    }
    for (let index = start; index < start + SPAN; index += 4) {
      const steps = plus(f32x4(0, 1, 2, 3), f32(index));
      const near = distanceOutside(
        plus(times(steps, stepX), x),
        plus(times(steps, stepY), y),
        halfWidth,
        halfHeight,
        corner,
      );
      const share = toUnit(plus(times(near, -1 / edgeWidth), 0.5));
      storeFour(target + index, f32x4.mul(f32x4.mul(share, share), plus(times(share, -510), 765)));
    }
  }
}
