import type { Stereo } from "./contract";

const ZERO_CROSSINGS = 20;
const KAISER_BETA = 8.6;
/** Of the lower Nyquist frequency. */
const CUTOFF = 0.97;
const PHASES = 128;
/** Steps this close in pitch share a kernel. */
const KERNELS_PER_OCTAVE = 24;

interface Kernel {
  reach: number;
  phases: number;
  /** One row of `2 * reach` taps for each phase, and one more. */
  taps: Float32Array;
}

function bessel(x: number): number {
  let sum = 1;
  for (let k = 1, term = 1; term > 1e-10; k++) sum += term *= (x / (2 * k)) ** 2;
  return sum;
}

function designKernel(width: number): Kernel {
  const reach = Math.ceil(ZERO_CROSSINGS * width);
  const phases = Math.ceil(PHASES / width);
  const taps = new Float32Array((phases + 1) * 2 * reach);
  const scale = CUTOFF / width / bessel(KAISER_BETA);
  for (let phase = 0, at = 0; phase <= phases; phase++) {
    for (let tap = 1 - reach; tap <= reach; tap++) {
      const distance = tap - phase / phases;
      const angle = (Math.PI * distance * CUTOFF) / width;
      const window = bessel(KAISER_BETA * Math.sqrt(1 - (distance / reach) ** 2));
      taps[at++] = scale * window * (angle === 0 ? 1 : Math.sin(angle) / angle);
    }
  }
  return { reach, phases, taps };
}

const kernels: Kernel[] = [];

function kernelFor(step: number): Kernel {
  const index = Math.max(0, Math.round(Math.log2(step) * KERNELS_PER_OCTAVE));
  return (kernels[index] ??= designKernel(2 ** (index / KERNELS_PER_OCTAVE)));
}

/** How many input samples either side of a position `resample` may read. */
export function resampleReach(step: number): number {
  return Math.ceil(ZERO_CROSSINGS * Math.max(1, step) * 1.02) + 2;
}

/** Fills `output` with the input at `position`, `position + step` and so on, through a windowed sinc. */
export function resample(input: Stereo, output: Stereo, position: number, step: number): void {
  const { reach, phases, taps } = kernelFor(step);
  const [inLeft, inRight] = input;
  const [outLeft, outRight] = output;
  const tapCount = 2 * reach;
  for (let i = 0; i < outLeft.length; i++) {
    const at = position + i * step;
    const whole = Math.floor(at);
    const phase = (at - whole) * phases;
    const blend = phase - (phase | 0);
    const row = (phase | 0) * tapCount;
    const first = (whole - reach + 1) | 0;
    let left = 0;
    let right = 0;
    for (let tap = 0; tap < tapCount; tap++) {
      const near = taps[row + tap];
      const weight = near + blend * (taps[row + tapCount + tap] - near);
      left += weight * inLeft[first + tap];
      right += weight * inRight[first + tap];
    }
    outLeft[i] = left;
    outRight[i] = right;
  }
}
