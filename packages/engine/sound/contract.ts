import type { RenderPlan } from "@/packages/tools/plan/render-plan";

export const SAMPLE_RATE_HZ = 48_000;

export type Stereo = [left: Float32Array, right: Float32Array];

/** One asset's sound as 48 kHz stereo. Sample 0 is the start of the file, and outside it is silence. */
export interface SoundSource {
  /** Fastest when each read follows the last. */
  read(startSample: number, sampleCount: number): Promise<Stereo>;
  close(): void;
}

/** The timeline's sound, for playback and export alike. */
export interface Mixer {
  /** One call at a time. A read that does not follow the last is a seek. */
  read(startSample: number, sampleCount: number): Promise<Stereo>;
  /** Heard from the next read, without a crackle. */
  setPlan(plan: RenderPlan): void;
  close(): void;
}
