import { SAMPLE_RATE_HZ, type Stereo } from "./contract";

export const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;

export function sampleAt(timeMs: number): number {
  return Math.round(timeMs * SAMPLES_PER_MS);
}

export function silence(sampleCount: number): Stereo {
  return [new Float32Array(sampleCount), new Float32Array(sampleCount)];
}

/** Shares the block's memory. */
export function partOf([left, right]: Stereo, start: number, end?: number): Stereo {
  return [left.subarray(start, end), right.subarray(start, end)];
}

/** Copies whatever part of `source` lands inside `target` when its first sample is put at `offset`. */
export function copyInto(target: Stereo, source: Stereo, offset: number): void {
  const from = Math.max(0, -offset);
  const to = Math.min(source[0].length, target[0].length - offset);
  if (from >= to) return;
  target[0].set(source[0].subarray(from, to), offset + from);
  target[1].set(source[1].subarray(from, to), offset + from);
}

/** As `copyInto`, but summing. */
export function addInto(target: Stereo, source: Stereo, offset: number): void {
  const to = Math.min(source[0].length, target[0].length - offset);
  for (let channel = 0; channel < 2; channel++) {
    const sum = target[channel];
    const added = source[channel];
    for (let i = Math.max(0, -offset); i < to; i++) sum[offset + i] += added[i];
  }
}

export function peakOf(samples: Float32Array): number {
  let peak = 0;
  for (let i = 0; i < samples.length; i++) {
    const size = Math.abs(samples[i]);
    if (size > peak) peak = size;
  }
  return peak;
}

/** A raised cosine over `length` samples. With its mirror image it sums to 1. */
export function rise(index: number, length: number): number {
  return 0.5 - 0.5 * Math.cos((Math.PI * (index + 0.5)) / length);
}

/** Fades whatever part of the block lies in the `length` samples from `offset`. */
export function fade(block: Stereo, direction: "in" | "out", offset: number, length: number): void {
  const [left, right] = block;
  for (let i = Math.max(0, offset); i < Math.min(left.length, offset + length); i++) {
    const gain = direction === "in" ? rise(i - offset, length) : 1 - rise(i - offset, length);
    left[i] *= gain;
    right[i] *= gain;
  }
}

/** Moves the end of `block` onto the end of `history`, pushing out the oldest samples. */
export function remember(history: Stereo, block: Stereo): void {
  const count = block[0].length;
  for (const channel of history) channel.copyWithin(0, count);
  copyInto(history, block, history[0].length - count);
}
