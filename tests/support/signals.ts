// Made sounds, and measurements of sound that share no code with the engine.
import { JUDGE_RATE_HZ as RATE } from "./judge";

export type Signal = (timeS: number) => number;

export const TRIAD_HZ = [261.63, 329.63, 392];

export const tone =
  (frequencyHz: number, size = 0.5): Signal =>
  (timeS) =>
    size * Math.sin(2 * Math.PI * frequencyHz * timeS);

export const mixOf =
  (...signals: Signal[]): Signal =>
  (timeS) =>
    signals.reduce((sum, signal) => sum + signal(timeS), 0);

export const chord = (frequenciesHz = TRIAD_HZ, size = 0.2) =>
  mixOf(...frequenciesHz.map((each) => tone(each, size)));

/** The signal for `lengthS` from each multiple of `everyS` but 0, and silence between. */
export const bursts =
  (signal: Signal, everyS: number, lengthS: number): Signal =>
  (timeS) => {
    const sinceS = (timeS + 1e-9) % everyS;
    return timeS + 1e-9 >= everyS && sinceS < lengthS ? signal(sinceS) : 0;
  };

/** White, and the same at the same time. */
export const noise =
  (size: number, seed = 0): Signal =>
  (timeS) => {
    let bits = Math.imul(Math.round(timeS * RATE) + Math.imul(seed, 0x9e3779b9), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 15), 0xc2b2ae35);
    bits = Math.imul(bits ^ (bits >>> 13), 0x27d4eb2f);
    return (size * (bits ^ (bits >>> 16))) / 2 ** 31;
  };

export const sampled = (signal: Signal, durationS: number) =>
  new Float32Array(Math.round(durationS * RATE)).map((_, index) => signal(index / RATE));

export const between = (samples: Float32Array, fromS: number, toS: number) =>
  samples.subarray(Math.round(fromS * RATE), Math.round(toS * RATE));

export const decibels = (ratio: number) => 20 * Math.log10(ratio);

export const peak = (samples: Float32Array) =>
  samples.reduce((highest, each) => Math.max(highest, Math.abs(each)), 0);

export const rms = (samples: Float32Array) =>
  Math.sqrt(samples.reduce((sum, each) => sum + each * each, 0) / samples.length);

export const difference = (a: Float32Array, b: Float32Array) => a.map((each, index) => each - b[index]);

/** The amplitude of one frequency, through a Hann window. */
export function sizeAt(samples: Float32Array, frequencyHz: number): number {
  let real = 0;
  let imaginary = 0;
  for (let index = 0; index < samples.length; index++) {
    const windowed = samples[index] * (1 - Math.cos((2 * Math.PI * index) / samples.length));
    real += windowed * Math.cos((2 * Math.PI * frequencyHz * index) / RATE);
    imaginary += windowed * Math.sin((2 * Math.PI * frequencyHz * index) / RATE);
  }
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

/** The strongest tone within the main lobe about a frequency: how many cents off it is, and its amplitude. */
export function toneNear(samples: Float32Array, frequencyHz: number): { cents: number; size: number } {
  let bestHz = frequencyHz;
  for (let stepHz = RATE / samples.length; stepHz > frequencyHz / 20_000; stepHz /= 2) {
    const [below, at, above] = [-1, 0, 1].map((side) => sizeAt(samples, bestHz + side * stepHz));
    if (Math.max(below, above) > at) bestHz += above > below ? stepHz : -stepHz;
  }
  return { cents: 1200 * Math.log2(bestHz / frequencyHz), size: sizeAt(samples, bestHz) };
}

/** The largest third difference. It is tiny for low tones, and as big as the jump at a click. */
export const clickSize = (samples: Float32Array) =>
  peak(samples.subarray(3).map((each, at) => each - 3 * samples[at + 2] + 3 * samples[at + 1] - samples[at]));

/** The time of the centre of energy. */
export function centreS(samples: Float32Array): number {
  const moment = samples.reduce((sum, each, index) => sum + index * each * each, 0);
  return moment / (rms(samples) ** 2 * samples.length) / RATE;
}
