import type { RenderPlan } from "@/packages/tools/plan/render-plan";

export { SAMPLE_RATE_HZ } from "@/packages/tools/plan/sound-step";

export const AAC_FRAME_SAMPLES = 1024;

export type Stereo = [left: Float32Array, right: Float32Array];

/** Gives arrays of the caller's own. */
export type ReadSamples = (startSample: number, sampleCount: number) => Promise<Stereo>;

/** One asset's sound as 48 kHz stereo. Sample 0 is the start of the file, and outside it is silence. */
export interface SoundSource {
  /** Fastest when each read follows the last, forwards or backwards. */
  read: ReadSamples;
  close(): void;
}

/** The timeline's sound, for playback and export alike. The samples do not depend on the size of the reads. */
export interface Mixer {
  /**
   * One call at a time. A read that does not follow the last is a seek, and fades in from silence; but one that
   * is `joined`, as at the wrap of an A-B loop, is played straight after the last and is spliced to it.
   */
  read(startSample: number, sampleCount: number, joined?: boolean): Promise<Stereo>;
  /** Heard from the next read, without a crackle. */
  setPlan(plan: RenderPlan): void;
  /** A second reader of the same plan and open files, with a position of its own. */
  twin(): Pick<Mixer, "read">;
  close(): void;
}
