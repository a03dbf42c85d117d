import type { AiRefusal } from "@/packages/api/ai/results";
import type { Ability, Engine } from "./abilities";
import type { Media } from "./media";
import type { AiSettings } from "./settings";

/** What a feature has to work with, inside its own process. */
export interface Job {
  id: string;
  settings: AiSettings;
  /** Those that the feature needs are all present. */
  engines: Record<Ability, Engine>;
  /** Absent only for features that take no upload, which never read it. */
  media: Media;
  reference: Media;
  /** A path in the job's own folder. */
  file(name: string): string;
  /** 0 to 1. */
  report(fraction: number): void;
}

/** There was nothing to work on, so trying again would not help. */
export class Refusal extends Error {
  constructor(readonly code: AiRefusal) {
    super(code);
  }
}

/** The job, with its progress filling `from` to `to` of the whole. */
export function stage(job: Job, from: number, to: number): Job {
  return { ...job, report: (fraction) => job.report(from + (to - from) * Math.min(1, fraction)) };
}
