import { gainOfDb } from "@/packages/tools/plan/sound-step";
import type { Stereo } from "../contract";
import { copyInto, partOf, peakOf, remember, sampleAt, silence } from "../samples";
import { GLIDE, smoothing, type Processor, type StepOf } from "./processor";

export const LOOKAHEAD_SAMPLES = 240;
/** Half a cycle at 20 Hz, so that the gain does not ride a bass note's waveform. */
const HOLD_SAMPLES = sampleAt(25);
const RELEASE = smoothing(80);
/** The most of the way back to 1 that the gain can go while a peak waits in the look-ahead. */
const CREEP = RELEASE * (LOOKAHEAD_SAMPLES + 1);
/** A mix that has to be limited is left this far under full scale, since AAC overshoots. */
const GUARD_CEILING = gainOfDb(-1);

/** Turns the gain down smoothly ahead of a peak. Sound that never passes `threshold` is only delayed. */
class PeakLimiter {
  private readonly waiting = silence(LOOKAHEAD_SAMPLES);
  /** The latest cuts in gain, whose mean is applied. */
  private readonly cuts = new Float64Array(LOOKAHEAD_SAMPLES);
  private cutSum = 0;
  private slot = 0;
  private cut = 0;
  private holdLeft = 0;
  private idleSamples = LOOKAHEAD_SAMPLES;

  constructor(
    public threshold: number,
    /** What a peak above the threshold is brought down to. */
    private readonly ceilingFor: (peak: number) => number,
  ) {}

  process(block: Stereo): void {
    const isIdle = this.idleSamples >= LOOKAHEAD_SAMPLES && Math.max(...block.map(peakOf)) <= this.threshold;
    // While idle, only the end of the block has to be set aside.
    const [left, right] = partOf(block, isIdle ? -LOOKAHEAD_SAMPLES : 0);
    const ahead: Stereo = [left.slice(), right.slice()];
    for (const channel of block) channel.copyWithin(LOOKAHEAD_SAMPLES, 0);
    copyInto(block, this.waiting, 0);
    remember(this.waiting, ahead);
    if (!isIdle) this.limit(ahead, block);
  }

  private limit([aheadLeft, aheadRight]: Stereo, [left, right]: Stereo): void {
    for (let i = 0; i < left.length; i++) {
      const peak = Math.max(Math.abs(aheadLeft[i]), Math.abs(aheadRight[i]));
      const needed = peak > this.threshold ? 1 - this.ceilingFor(peak) / peak : 0;
      if (needed > this.cut * (1 - CREEP)) {
        this.cut = Math.max(this.cut, needed);
        this.holdLeft = HOLD_SAMPLES;
      } else if (this.holdLeft > 0) this.holdLeft--;
      else this.cut = this.cut < 1e-5 ? 0 : this.cut * (1 - RELEASE);
      this.idleSamples = this.cut === 0 ? this.idleSamples + 1 : 0;
      this.cutSum += this.cut - this.cuts[this.slot];
      if (this.idleSamples >= LOOKAHEAD_SAMPLES) this.cutSum = 0;
      this.cuts[this.slot] = this.cut;
      this.slot = (this.slot + 1) % LOOKAHEAD_SAMPLES;
      const gain = 1 - this.cutSum / LOOKAHEAD_SAMPLES;
      left[i] *= gain;
      right[i] *= gain;
    }
  }
}

function guardCeiling(peak: number): number {
  return Math.max(GUARD_CEILING, 1 - 4 * (peak - 1));
}

/** For the whole mix: it touches only peaks that would clip. */
export function clipGuard(): PeakLimiter {
  return new PeakLimiter(1, guardCeiling);
}

/** Roughly the gain that `clipGuard` applies, from the peak of each stretch of `LOOKAHEAD_SAMPLES` in turn. */
export function clipGuardEstimate(): (peak: number) => number {
  const kept = (1 - RELEASE) ** LOOKAHEAD_SAMPLES;
  let cut = 0;
  let holdLeft = 0;
  return (peak) => {
    const needed = peak > 1 ? 1 - guardCeiling(peak) / peak : 0;
    holdLeft = needed > cut * kept ? HOLD_SAMPLES : holdLeft - LOOKAHEAD_SAMPLES;
    cut = Math.max(needed, holdLeft < 0 ? cut * kept : cut);
    return 1 - cut;
  };
}

export function limiterOf(first: StepOf<"limiter">): Processor<StepOf<"limiter">> {
  const limiter: PeakLimiter = new PeakLimiter(gainOfDb(first.ceilingDb), () => limiter.threshold);
  let targetGain = gainOfDb(first.inputGainDb);
  let gain = targetGain;
  return {
    latencySamples: LOOKAHEAD_SAMPLES,
    settleSamples: sampleAt(250),
    process([left, right]) {
      for (let i = 0; i < left.length; i++) {
        gain += GLIDE * (targetGain - gain);
        left[i] *= gain;
        right[i] *= gain;
      }
      limiter.process([left, right]);
    },
    update({ inputGainDb, ceilingDb }) {
      targetGain = gainOfDb(inputGainDb);
      limiter.threshold = gainOfDb(ceilingDb);
    },
  };
}
