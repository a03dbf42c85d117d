import { emptySpectrum, fftOf } from "../fft";
import { peakOf, silence } from "../samples";
import type { SlidingBuffer } from "./sliding-buffer";
import { LONGEST_FRAME } from "./vocoder";

/** Only the bass matters here, so the samples are summed in groups first. */
const SIZE = 256;
const GROUP = LONGEST_FRAME / SIZE;
/** From 30 to 280 Hz, in bins of just under 6 Hz. */
const LOWEST_BIN = 5;
const HIGHEST_BIN = 48;
/** Notes this close run together in a frame of half the length. */
const CLOSE_BINS = 5;
/** A note counts if it has this share of the strongest one's power. */
const AUDIBLE_SHARE = 0.05;

const bass = silence(SIZE);
const spectrum = emptySpectrum(SIZE);
const power = new Float32Array(SIZE / 2 + 1);

/** Whether the longest frame about `centre` holds low notes that no shorter one could tell apart. */
export function holdsLowChord({ samples, start }: SlidingBuffer, centre: number): boolean {
  for (let channel = 0; channel < 2; channel++) {
    const input = samples[channel];
    for (let group = 0, at = centre - LONGEST_FRAME / 2 - start; group < SIZE; group++) {
      let sum = 0;
      for (const end = at + GROUP; at < end; at++) sum += input[at];
      bass[channel][group] = sum;
    }
  }
  fftOf(SIZE).analyse(bass[0], bass[1], 0, spectrum);
  fftOf(SIZE).power(spectrum, power);
  const audible = AUDIBLE_SHARE * peakOf(power);
  for (let bin = LOWEST_BIN, lastNote = -Infinity; bin <= HIGHEST_BIN; bin++) {
    if (power[bin] <= Math.max(audible, power[bin - 1]) || power[bin] < power[bin + 1]) continue;
    if (bin - lastNote <= CLOSE_BINS) return true;
    lastNote = bin;
  }
  return false;
}
