import type { Stereo } from "./contract";
import { createWorkspace, type Kernels } from "./kernels";
import { copyInto, partOf } from "./samples";

const ZERO_CROSSINGS = 20;
const KAISER_BETA = 8.6;
/** Of the lower Nyquist frequency. */
const CUTOFF = 0.97;
const PHASES = 128;
/** Steps this close in pitch share a filter. */
const FILTERS_PER_OCTAVE = 24;
const BATCH_SAMPLES = 4096;

interface Filter {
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

function designFilter(width: number): Filter {
  // The kernel takes eight taps at a time.
  const reach = 4 * Math.ceil((ZERO_CROSSINGS * width) / 4);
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

const filters: Filter[] = [];

function filterFor(step: number): Filter {
  const index = Math.max(0, Math.round(Math.log2(step) * FILTERS_PER_OCTAVE));
  return (filters[index] ??= designFilter(2 ** (index / FILTERS_PER_OCTAVE)));
}

/** How many input samples either side of a position `resample` may read. */
export function resampleReach(step: number): number {
  return Math.ceil(ZERO_CROSSINGS * Math.max(1, step) * 1.02) + 6;
}

/** More than the largest filter needs. */
const PART_FLOATS = 8192;

let resampler:
  { kernels: Kernels; input: Stereo; output: Stereo; taps: Float32Array; filter?: Filter } | undefined;

function createResampler(): NonNullable<typeof resampler> {
  const { kernels, take } = createWorkspace(5 * PART_FLOATS);
  const pair = (): Stereo => [take(PART_FLOATS), take(PART_FLOATS)];
  return { kernels, input: pair(), output: pair(), taps: take(PART_FLOATS) };
}

/** Fills `output` with the input at `position`, `position + step` and so on, through a windowed sinc. */
export function resample(input: Stereo, output: Stereo, position: number, step: number): void {
  resampler ??= createResampler();
  const filter = filterFor(step);
  if (resampler.filter !== filter) resampler.taps.set(filter.taps);
  resampler.filter = filter;
  const { reach, phases } = filter;
  const batchSamples = Math.min(BATCH_SAMPLES, Math.floor((PART_FLOATS - 2 * reach - 2) / step));
  for (let done = 0; done < output[0].length; done += batchSamples) {
    const count = Math.min(batchSamples, output[0].length - done);
    const from = position + done * step;
    const first = Math.floor(from) - reach + 1;
    copyInto(resampler.input, partOf(input, first, first + Math.ceil(count * step) + 2 * reach + 1), 0);
    resampler.kernels.resample(
      resampler.input[0].byteOffset,
      resampler.output[0].byteOffset,
      4 * PART_FLOATS,
      count,
      from - Math.floor(from),
      step,
      resampler.taps.byteOffset,
      8 * reach,
      phases,
    );
    copyInto(output, partOf(resampler.output, 0, count), done);
  }
}
