import type { Stereo } from "../contract";
import { emptySpectrum, fftOf, PADDING, type Spectrum } from "../fft";
import { createWorkspace, type Kernels } from "../kernels";
import { formantGains } from "./formants";
import type { SlidingBuffer } from "./sliding-buffer";

export interface Frame {
  size: number;
  /** Its middle in the input. */
  centre: number;
  /** How far it lies after the last frame in the output. */
  hop: number;
  holdsAttack: boolean;
}

export const LONGEST_FRAME = 8192;
const MAX_BINS = LONGEST_FRAME / 2 + 1;
/** A partial that grows this much in power over one hop belongs to the attack. */
const ATTACK_GROWTH = 2;

const PART_FLOATS = LONGEST_FRAME + PADDING;
const GAP_BYTES = 4 * PART_FLOATS;
const PAIRS = ["current", "last", "spare", "powers", "turns", "regionTurns", "growth"] as const;

/** The kernels' memory. Every vocoder works in this one, and takes away what it needs for its next frame. */
type Scratch = Record<(typeof PAIRS)[number], Spectrum> &
  Record<"window" | "gains", Float32Array> & { kernels: Kernels; regions: Int32Array; sums: Float32Array[] };

let shared: Scratch | undefined;

function createScratch(): Scratch {
  const { kernels, take } = createWorkspace((2 * PAIRS.length + 6) * PART_FLOATS);
  const part = (): Float32Array => take(PART_FLOATS);
  const pairs = Object.fromEntries(PAIRS.map((name) => [name, { real: part(), imaginary: part() }]));
  const regions = new Int32Array(kernels.memory.buffer, part().byteOffset, MAX_BINS);
  return {
    ...pairs,
    kernels,
    regions,
    window: part(),
    gains: part(),
    sums: [part(), part(), part()],
  } as Scratch;
}

function at({ real }: Spectrum): number {
  return real.byteOffset;
}

function copy(from: Spectrum, to: Spectrum, count: number): void {
  to.real.set(from.real.subarray(0, count));
  to.imaginary.set(from.imaginary.subarray(0, count));
}

/**
 * A phase vocoder with identity phase locking. Each spectral peak, with the bins around it, is turned so that the
 * input one hop earlier would line up with the last frame that went out. That needs no estimate of frequency, so
 * pitch is exact at any speed. Both channels turn alike, which keeps the stereo image.
 */
export class Vocoder {
  private readonly scratch = (shared ??= createScratch());
  private readonly last = emptySpectrum(LONGEST_FRAME);
  /** By how much each bin was turned. */
  private readonly lastTurns = emptySpectrum(MAX_BINS);
  private lastFrame?: Frame;

  constructor(private readonly buffer: SlidingBuffer) {}

  /** Adds the frame to `sum` from `offset`, and its window's weight to `weights`. */
  add(frame: Frame, formantRatio: number, sum: Stereo, weights: Float32Array, offset: number): void {
    const { kernels, current, spare, powers, regions, turns, regionTurns, window, sums } = this.scratch;
    const { size } = frame;
    const topBin = size / 2;
    this.analyse(frame.centre, size, current);
    kernels.binPowers(at(current), GAP_BYTES, 4 * size, at(powers));
    const regionCount = kernels.findRegions(at(powers), topBin, regions.byteOffset);
    this.findTurns(frame, regionCount);
    const spreadTurns = (): unknown =>
      kernels.spreadRegions(at(regionTurns), GAP_BYTES, topBin, regions.byteOffset, at(turns));
    spreadTurns();
    copy(turns, this.lastTurns, topBin + 1);
    copy(current, this.last, size);
    this.lastFrame = frame;
    if (formantRatio !== 1) {
      this.keepFormants(size, regionCount, formantRatio);
      spreadTurns();
    }
    kernels.turnBins(at(current), GAP_BYTES, 4 * size, at(turns), at(spare));
    const fft = fftOf(size);
    fft.inverse(spare);
    window.set(fft.window);
    const outputs = [...sum, weights];
    outputs.forEach((output, index) => sums[index].set(output.subarray(offset, offset + size)));
    kernels.overlapAdd(at(spare), GAP_BYTES, 4 * size, window.byteOffset, sums[0].byteOffset);
    outputs.forEach((output, index) => output.set(sums[index].subarray(0, size), offset));
  }

  private analyse(centre: number, size: number, into: Spectrum): void {
    const { samples, start } = this.buffer;
    fftOf(size).analyse(samples[0], samples[1], centre - size / 2 - start, into);
  }

  /** Leaves each region's turn in `regionTurns`. */
  private findTurns({ size, centre, hop, holdsAttack }: Frame, regionCount: number): void {
    const { kernels, last, spare, powers, regions, turns, regionTurns, growth } = this.scratch;
    const { lastFrame, lastTurns } = this;
    const topBin = size / 2;
    if (!lastFrame) {
      regionTurns.real.fill(1);
      regionTurns.imaginary.fill(0);
      return;
    }
    if (lastFrame.size === size) {
      copy(this.last, last, size);
      copy(lastTurns, turns, topBin + 1);
    } else {
      this.analyse(lastFrame.centre, size, last);
      for (let bin = 0; bin <= topBin; bin++) {
        const lastBin = Math.round((bin * lastFrame.size) / size);
        turns.real[bin] = lastTurns.real[lastBin];
        turns.imaginary[bin] = lastTurns.imaginary[lastBin];
      }
    }
    const early = centre - hop === lastFrame.centre ? last : spare;
    if (early === spare) this.analyse(centre - hop, size, spare);
    kernels.advanceTurns(at(last), at(early), GAP_BYTES, 4 * size, at(turns));
    kernels.sumRegions(at(turns), GAP_BYTES, topBin, regions.byteOffset, at(regionTurns));
    if (holdsAttack) {
      // Each pair holds a power now, and the power one hop earlier.
      kernels.binPowers(at(early), GAP_BYTES, 4 * size, powers.imaginary.byteOffset);
      kernels.sumRegions(at(powers), GAP_BYTES, topBin, regions.byteOffset, at(growth));
      for (let region = 0; region < regionCount; region++) {
        if (growth.real[region] > ATTACK_GROWTH * growth.imaginary[region])
          regionTurns.real[region] = regionTurns.imaginary[region] = 0;
      }
    }
    kernels.normalise(at(regionTurns), GAP_BYTES, regionCount);
  }

  private keepFormants(size: number, regionCount: number, ratio: number): void {
    const { powers, regions, regionTurns, gains } = this.scratch;
    const peaks = new Int32Array(regionCount);
    for (let bin = 1; bin <= size / 2; bin++) {
      const region = regions[bin];
      if (region !== regions[bin - 1] || powers.real[bin] >= powers.real[bin - 1]) peaks[region] = bin;
    }
    formantGains(powers.real, peaks, size, ratio, gains);
    for (let region = 0; region < regionCount; region++) {
      regionTurns.real[region] *= gains[region];
      regionTurns.imaginary[region] *= gains[region];
    }
  }
}
