import type { ProcessorStep } from "@/packages/tools/plan/sound-step";
import type { Stereo } from "../contract";
import { SAMPLES_PER_MS } from "../samples";

export type StepOf<Kind> = Extract<ProcessorStep, { kind: Kind }>;

export interface Processor<Step = ProcessorStep> {
  /** How late its output is. */
  readonly latencySamples?: number;
  /** After a seek, how much earlier sound it needs to be where it would have been. */
  readonly settleSamples: number;
  /** In place. */
  process(block: Stereo): void;
  /** Glides to new values. */
  update(step: Step): void;
}

/** The share of the way to its target that a one-pole smoother goes each sample. */
export function smoothing(timeConstantMs: number): number {
  return 1 - Math.exp(-1 / (timeConstantMs * SAMPLES_PER_MS));
}

/** Slow enough not to crackle, and quick enough to feel immediate. */
export const GLIDE = smoothing(8);
