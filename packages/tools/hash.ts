/** Scatters a 32-bit integer. */
function mix(value: number): number {
  let bits = Math.imul(value ^ (value >>> 16), 0x7feb352d);
  bits = Math.imul(bits ^ (bits >>> 15), 0x846ca68b);
  return (bits ^ (bits >>> 16)) >>> 0;
}

/** 64 bits as letters and digits, for naming caches. Not for secrets. */
export function hashText(text: string): string {
  let [low, high] = [1, 2];
  for (let index = 0; index < text.length; index++) {
    low = mix(low + text.charCodeAt(index));
    high = mix(high + low);
  }
  return low.toString(36) + high.toString(36);
}

/** From 0 up to 1, and always the same for the same two integers. */
export function randomAt(seed: number, index: number): number {
  return mix(mix(seed + 0x9e3779b9) + index) / 2 ** 32;
}

/** Wanders smoothly between -1 and 1, taking a new value at each whole `position`. */
export function wanderAt(seed: number, position: number): number {
  const index = Math.floor(position);
  const t = position - index;
  const [a, b, c, d] = [-1, 0, 1, 2].map((offset) => 2 * randomAt(seed, index + offset) - 1);
  // A cubic B-spline: it has no corners, and never leaves the range of its points.
  return (
    ((1 - t) ** 3 * a + (3 * t ** 3 - 6 * t * t + 4) * b + (3 * t * (1 + t - t * t) + 1) * c + t ** 3 * d) / 6
  );
}
