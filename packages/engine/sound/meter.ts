import { dbOfGain } from "@/packages/tools/plan/sound-step";
import { SAMPLE_RATE_HZ, type Stereo } from "./contract";
import { emptySpectrum, fftOf } from "./fft";
import { peakOf, remember, silence } from "./samples";

const SIZE = 4096;
const BANDS = 96;
const FLOOR_DB = -100;

export interface Meter {
  push(block: Stereo): void;
  /** The peaks since the last reading, and the latest spectrum, in which a full-scale tone is 0 dB. */
  read(): { peakDb: [left: number, right: number]; spectrumDb: number[] };
}

/** Tenths are all that a display needs, and keep the phone's messages short. */
function shownDb(gain: number): number {
  return Math.round(10 * Math.max(FLOOR_DB, dbOfGain(gain))) / 10;
}

export function createMeter(): Meter {
  const history = silence(SIZE);
  const spectrum = emptySpectrum(SIZE);
  const power = new Float32Array(SIZE / 2 + 1);
  const binAt = (band: number): number =>
    Math.round((20 * 1000 ** (band / (BANDS - 1)) * SIZE) / SAMPLE_RATE_HZ);
  let peaks = [0, 0];
  let hasSound = false;
  return {
    push(block) {
      remember(history, block);
      hasSound ||= peakOf(history[0]) + peakOf(history[1]) > 0;
      peaks = peaks.map((peak, channel) => Math.max(peak, peakOf(block[channel])));
    },
    read() {
      if (hasSound) {
        fftOf(SIZE).analyse(history[0], history[1], 0, spectrum);
        fftOf(SIZE).power(spectrum, power);
      }
      const spectrumDb = Array.from({ length: BANDS }, (_, band) => {
        const strongest = peakOf(power.subarray(binAt(band - 0.5), binAt(band + 0.5) + 1));
        return shownDb(Math.sqrt(strongest / 2) / (SIZE / 4));
      });
      const [left, right] = peaks;
      peaks = [0, 0];
      return { peakDb: [shownDb(left), shownDb(right)], spectrumDb };
    },
  };
}
