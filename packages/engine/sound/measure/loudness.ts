import type { Task } from "../../task";
import { sampleAt } from "../samples";
import { meanOf, scan, type Excerpt } from "./scan";

/** The two stages of K-weighting at 48 kHz, from ITU-R BS.1770: b0, b1, b2, a1, a2. */
const K_WEIGHTING = [
  [1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585],
  [1, -2, 1, -1.99004745483398, 0.99007225036621],
];
const STEP_SAMPLES = sampleAt(100);
const STEPS_PER_WINDOW = 4;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

function biquad([b0, b1, b2, a1, a2]: number[]): (samples: Float32Array) => void {
  const state = new Float64Array(2);
  return (samples) => {
    for (let i = 0; i < samples.length; i++) {
      const input = samples[i] + 1e-20;
      const output = b0 * input + state[0];
      state[0] = b1 * input - a1 * output + state[1];
      state[1] = b2 * input - a2 * output;
      samples[i] = output;
    }
  };
}

function lufsOf(power: number): number {
  return -0.691 + 10 * Math.log10(power);
}

/** Integrated loudness in LUFS; null for silence. */
export async function measureLoudness(excerpt: Excerpt, task: Task): Promise<number | null> {
  const filters = [K_WEIGHTING.map(biquad), K_WEIGHTING.map(biquad)];
  const steps: number[] = [];
  await scan(excerpt, task, (block) => {
    block.forEach((samples, channel) => filters[channel].forEach((filter) => filter(samples)));
    const [left, right] = block;
    for (let start = 0; start + STEP_SAMPLES <= left.length; start += STEP_SAMPLES) {
      let energy = 0;
      for (let i = start; i < start + STEP_SAMPLES; i++) energy += left[i] * left[i] + right[i] * right[i];
      steps.push(energy / STEP_SAMPLES);
    }
  });
  // A clip shorter than one window is measured whole.
  const windowCount = Math.max(1, steps.length - STEPS_PER_WINDOW + 1);
  const windows = Array.from({ length: windowCount }, (_, step) =>
    meanOf(steps.slice(step, step + STEPS_PER_WINDOW)),
  );
  const heard = windows.filter((power) => lufsOf(power) > ABSOLUTE_GATE_LUFS);
  if (heard.length === 0) return null;
  const gateLufs = lufsOf(meanOf(heard)) + RELATIVE_GATE_LU;
  return lufsOf(meanOf(heard.filter((power) => lufsOf(power) > gateLufs)));
}
