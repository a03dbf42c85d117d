import type { Stereo } from "../contract";
import { sampleAt } from "../samples";
import { GLIDE, type Processor, type StepOf } from "./processor";

/** Primes, so that the echoes never line up. */
const LINE_SAMPLES = [1123, 1427, 1693, 1987, 2269, 2591, 2903, 3299];
const DIFFUSER_SAMPLES = [151, 389, 173, 419];
const DIFFUSION = 0.65;
/** How much of each pass's treble survives, as in a furnished room. */
const BRIGHTNESS = 0.7;
const RING_SIZE = 4096;
const RING_MASK = RING_SIZE - 1;
const LINES = LINE_SAMPLES.length;

/** A feedback delay network of eight lines with Householder mixing, fed through all-pass diffusers. */
export class Reverb implements Processor<StepOf<"reverb">> {
  readonly settleSamples: number;
  private readonly rings = new Float32Array((LINES + DIFFUSER_SAMPLES.length) * RING_SIZE);
  private readonly taps = new Float64Array(LINES);
  private losses: number[] = [];
  private slot = 0;
  private targetWet = 0;
  private wet: number;

  constructor(step: StepOf<"reverb">) {
    this.settleSamples = sampleAt(Math.min(1000, step.decayMs / 2));
    this.update(step);
    this.wet = this.targetWet;
  }

  update({ decayMs, wet }: StepOf<"reverb">): void {
    this.losses = LINE_SAMPLES.map((length) => 0.001 ** (length / sampleAt(decayMs)));
    // A longer tail holds more energy, and would otherwise be louder too.
    this.targetWet = 0.6 * wet * Math.sqrt(1 - this.losses[LINES / 2] ** 2);
  }

  process([left, right]: Stereo): void {
    const { rings, taps, losses } = this;
    for (let i = 0; i < left.length; i++) {
      const slot = (this.slot = (this.slot + 1) & RING_MASK);
      const fedLeft = this.diffuse(1, this.diffuse(0, left[i]));
      const fedRight = this.diffuse(3, this.diffuse(2, right[i]));
      let sum = 0;
      for (let line = 0; line < LINES; line++) {
        const delayed = rings[line * RING_SIZE + ((slot - LINE_SAMPLES[line]) & RING_MASK)];
        taps[line] += BRIGHTNESS * (delayed - taps[line]) + 1e-25;
        sum += taps[line] * losses[line];
      }
      for (let line = 0; line < LINES; line++) {
        const other = (line + 3) % LINES;
        const fed = (line & 1 ? fedRight : fedLeft) * (line & 2 ? -1 : 1);
        rings[line * RING_SIZE + slot] = fed + taps[other] * losses[other] - (2 / LINES) * sum;
      }
      this.wet += GLIDE * (this.targetWet - this.wet);
      left[i] += this.wet * (taps[0] + taps[2] - taps[4] + taps[6]);
      right[i] += this.wet * (taps[1] - taps[3] + taps[5] + taps[7]);
    }
  }

  private diffuse(diffuser: number, input: number): number {
    const base = (LINES + diffuser) * RING_SIZE;
    const delayed = this.rings[base + ((this.slot - DIFFUSER_SAMPLES[diffuser]) & RING_MASK)];
    const stored = input + DIFFUSION * delayed;
    this.rings[base + this.slot] = stored;
    return delayed - DIFFUSION * stored;
  }
}
