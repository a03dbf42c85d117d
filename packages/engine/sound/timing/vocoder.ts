import type { Stereo } from "../contract";
import { emptySpectrum, fftOf, type Spectrum } from "../fft";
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

/**
 * A phase vocoder with identity phase locking. Each spectral peak, with the bins around it, is turned so that the
 * input one hop earlier would line up with the last frame that went out. That needs no estimate of frequency, so
 * pitch is exact at any speed. Both channels turn alike, which keeps the stereo image.
 */
export class Vocoder {
  private current = emptySpectrum(LONGEST_FRAME);
  private last = emptySpectrum(LONGEST_FRAME);
  private readonly spare = emptySpectrum(LONGEST_FRAME);
  /** By how much each bin was turned. */
  private turns = emptySpectrum(MAX_BINS);
  private lastTurns = emptySpectrum(MAX_BINS);
  private lastFrame?: Frame;
  private readonly power = new Float32Array(MAX_BINS);
  private readonly peaks = new Int32Array(MAX_BINS);
  /** Where each peak's bins end. */
  private readonly ends = new Int32Array(MAX_BINS);
  private readonly gains = new Float32Array(MAX_BINS);

  constructor(private readonly buffer: SlidingBuffer) {}

  /** Adds the frame to `sum` from `offset`, and its window's weight to `weights`. */
  add(frame: Frame, formantRatio: number, sum: Stereo, weights: Float32Array, offset: number): void {
    const { size } = frame;
    const fft = fftOf(size);
    [this.current, this.last, this.turns, this.lastTurns] = [
      this.last,
      this.current,
      this.lastTurns,
      this.turns,
    ];
    this.analyse(frame.centre, size, this.current);
    fft.power(this.current, this.power);
    const peakCount = this.findPeaks(size / 2);
    this.findTurns(frame, peakCount);
    if (formantRatio === 1) this.gains.fill(1, 0, peakCount);
    else formantGains(this.power, this.peaks.subarray(0, peakCount), size, formantRatio, this.gains);
    this.turn(size, peakCount);
    fft.inverse(this.spare);
    const { real, imaginary } = this.spare;
    const { window } = fft;
    const [left, right] = sum;
    for (let i = 0; i < size; i++) {
      left[offset + i] += real[i] * window[i];
      right[offset + i] += imaginary[i] * window[i];
      weights[offset + i] += window[i] * window[i];
    }
    this.lastFrame = frame;
  }

  private analyse(centre: number, size: number, into: Spectrum): void {
    const { samples, start } = this.buffer;
    fftOf(size).analyse(samples[0], samples[1], centre - size / 2 - start, into);
  }

  /** Divides the bins at the troughs between peaks. */
  private findPeaks(topBin: number): number {
    const { power, peaks, ends } = this;
    let count = 0;
    for (let bin = 0; bin <= topBin; count++) {
      while (bin < topBin && power[bin + 1] >= power[bin]) bin++;
      peaks[count] = bin;
      while (bin < topBin && power[bin + 1] < power[bin]) bin++;
      // The trough goes with its stronger neighbour.
      if (bin === topBin || power[bin - 1] > power[bin + 1]) bin++;
      ends[count] = bin;
    }
    return count;
  }

  private findTurns({ size, centre, hop, holdsAttack }: Frame, peakCount: number): void {
    const { lastFrame, power, ends } = this;
    const { real: turnRe, imaginary: turnIm } = this.turns;
    if (!lastFrame) {
      turnRe.fill(1);
      return;
    }
    if (lastFrame.size !== size) this.analyse(lastFrame.centre, size, this.last);
    const followsOn = centre - hop === lastFrame.centre;
    if (!followsOn) this.analyse(centre - hop, size, this.spare);
    const { real: earlyRe, imaginary: earlyIm } = followsOn ? this.last : this.spare;
    const { real: lastRe, imaginary: lastIm } = this.last;
    const { real: lastTurnRe, imaginary: lastTurnIm } = this.lastTurns;
    const binScale = lastFrame.size / size;
    for (let peak = 0, from = 0; peak < peakCount; from = ends[peak++]) {
      let sumRe = 0;
      let sumIm = 0;
      let growth = 0;
      for (let bin = from; bin < ends[peak]; bin++) {
        // With the channels packed as one complex signal, a bin and its twin give the sum over both.
        const twin = (size - bin) & (size - 1);
        const crossRe =
          lastRe[bin] * earlyRe[bin] +
          lastIm[bin] * earlyIm[bin] +
          lastRe[twin] * earlyRe[twin] +
          lastIm[twin] * earlyIm[twin];
        const crossIm =
          lastIm[bin] * earlyRe[bin] -
          lastRe[bin] * earlyIm[bin] -
          lastIm[twin] * earlyRe[twin] +
          lastRe[twin] * earlyIm[twin];
        const lastBin = (bin * binScale + 0.5) | 0;
        sumRe += crossRe * lastTurnRe[lastBin] - crossIm * lastTurnIm[lastBin];
        sumIm += crossRe * lastTurnIm[lastBin] + crossIm * lastTurnRe[lastBin];
        if (!holdsAttack) continue;
        const early = earlyRe[bin] ** 2 + earlyIm[bin] ** 2 + earlyRe[twin] ** 2 + earlyIm[twin] ** 2;
        growth += power[bin] - (ATTACK_GROWTH * early) / 2;
      }
      const length = Math.sqrt(sumRe * sumRe + sumIm * sumIm);
      const startsAfresh = growth > 0 || length < 1e-20;
      const re = startsAfresh ? 1 : sumRe / length;
      const im = startsAfresh ? 0 : sumIm / length;
      for (let bin = from; bin < ends[peak]; bin++) {
        turnRe[bin] = re;
        turnIm[bin] = im;
      }
    }
  }

  /** Leaves the turned spectrum in `spare`, scaled for the inverse transform. */
  private turn(size: number, peakCount: number): void {
    const { real, imaginary } = this.current;
    const { real: outRe, imaginary: outIm } = this.spare;
    const { real: turnRe, imaginary: turnIm } = this.turns;
    const { ends, gains } = this;
    for (let peak = 0, from = 0; peak < peakCount; from = ends[peak++]) {
      const re = (turnRe[from] * gains[peak]) / size;
      const im = (turnIm[from] * gains[peak]) / size;
      for (let bin = from; bin < ends[peak]; bin++) {
        const twin = (size - bin) & (size - 1);
        // The bins at 0 Hz and at the top have no phase, and turning them would swap the channels.
        const own = bin === twin ? 0 : im;
        outRe[bin] = real[bin] * re - imaginary[bin] * own;
        outIm[bin] = real[bin] * own + imaginary[bin] * re;
        outRe[twin] = real[twin] * re + imaginary[twin] * own;
        outIm[twin] = imaginary[twin] * re - real[twin] * own;
      }
    }
  }
}
