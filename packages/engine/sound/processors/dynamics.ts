import { gainOfDb } from "@/packages/tools/plan/sound-step";
import type { Stereo } from "../contract";
import { sampleAt } from "../samples";
import { GLIDE, smoothing, type Processor, type StepOf } from "./processor";

const KNEE_DB = 6;
const DB_PER_NEPER = 20 / Math.LN10;
/** A peak is held for half a cycle of a low note, so that a steady tone gets a steady gain. */
const PEAK_HOLD_SAMPLES = sampleAt(12);

/** Follows the louder channel's peaks, and turns both down alike. */
export class Compressor implements Processor<StepOf<"compressor">> {
  readonly settleSamples = sampleAt(400);
  private peak = 0;
  private holdLeft = 0;
  private cutDb = 0;
  private makeUpDb: number;

  constructor(private step: StepOf<"compressor">) {
    this.makeUpDb = step.makeUpDb;
  }

  update(step: StepOf<"compressor">): void {
    this.step = step;
  }

  process([left, right]: Stereo): void {
    const { thresholdDb, ratio, attackMs, releaseMs, makeUpDb } = this.step;
    const attack = smoothing(attackMs);
    const release = smoothing(releaseMs);
    for (let i = 0; i < left.length; i++) {
      const size = Math.max(Math.abs(left[i]), Math.abs(right[i]), 1e-6);
      if (size >= this.peak * 0.99) {
        this.peak = Math.max(this.peak, size);
        this.holdLeft = PEAK_HOLD_SAMPLES;
      } else if (--this.holdLeft < 0) this.peak *= 1 - GLIDE;
      const overDb = DB_PER_NEPER * Math.log(this.peak) - thresholdDb;
      const intoKneeDb = Math.max(0, overDb + KNEE_DB / 2);
      const wantedDb = (1 - 1 / ratio) * (intoKneeDb < KNEE_DB ? intoKneeDb ** 2 / (2 * KNEE_DB) : overDb);
      this.cutDb += (wantedDb > this.cutDb ? attack : release) * (wantedDb - this.cutDb + 1e-12);
      this.makeUpDb += GLIDE * (makeUpDb - this.makeUpDb);
      const gain = Math.exp((this.makeUpDb - this.cutDb) / DB_PER_NEPER);
      left[i] *= gain;
      right[i] *= gain;
    }
  }
}

const GATE_LOOKAHEAD_SAMPLES = 192;
const GATE_HOLD_SAMPLES = sampleAt(60);
const GATE_OPENING = smoothing(0.8);

/** Looks ahead, so that it is open by the time that a word starts. */
export class Gate implements Processor<StepOf<"gate">> {
  readonly latencySamples = GATE_LOOKAHEAD_SAMPLES;
  readonly settleSamples = sampleAt(400);
  private readonly waiting = new Float32Array(2 * GATE_LOOKAHEAD_SAMPLES);
  private slot = 0;
  private holdLeft = 0;
  private gain = 0;

  constructor(private step: StepOf<"gate">) {}

  update(step: StepOf<"gate">): void {
    this.step = step;
  }

  process([left, right]: Stereo): void {
    const { waiting } = this;
    const threshold = gainOfDb(this.step.thresholdDb);
    // Down by 40 dB at the end of the release time.
    const closing = smoothing(this.step.releaseMs / Math.log(100));
    for (let i = 0; i < left.length; i++) {
      const inLeft = left[i];
      const inRight = right[i];
      if (Math.abs(inLeft) > threshold || Math.abs(inRight) > threshold) this.holdLeft = GATE_HOLD_SAMPLES;
      if (--this.holdLeft > 0) this.gain += GATE_OPENING * (1 - this.gain);
      else this.gain = this.gain < 1e-6 ? 0 : this.gain * (1 - closing);
      left[i] = waiting[this.slot] * this.gain;
      right[i] = waiting[this.slot + 1] * this.gain;
      waiting[this.slot] = inLeft;
      waiting[this.slot + 1] = inRight;
      this.slot = (this.slot + 2) % waiting.length;
    }
  }
}
