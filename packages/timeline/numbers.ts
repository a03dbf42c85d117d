/** Colour comes in blocks of two pixels, so a side or an edge is clean only on an even pixel. */
export function nearestEven(lengthPx: number): number {
  return 2 * Math.round(lengthPx / 2);
}

export function evenAtLeast(lengthPx: number): number {
  return 2 * Math.ceil(lengthPx / 2);
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function meanOf(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;
}
