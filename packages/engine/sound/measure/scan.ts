import type { TimeRange } from "@/packages/timeline/time";
import type { Task } from "../../task";
import { SAMPLE_RATE_HZ, type ReadSamples, type Stereo } from "../contract";
import { sampleAt } from "../samples";

/** A range of one asset's sound. */
export interface Excerpt {
  read: ReadSamples;
  range: TimeRange;
}

/** Hands over a second at a time, with progress and cancel. The last block may be shorter. */
export async function scan(
  { read, range }: Excerpt,
  task: Task,
  take: (block: Stereo) => void,
): Promise<void> {
  const first = sampleAt(range.startMs);
  const end = sampleAt(range.endMs);
  for (let sample = first; sample < end; sample += SAMPLE_RATE_HZ) {
    task.signal.throwIfAborted();
    task.report({ fraction: (sample - first) / (end - first) });
    take(await read(sample, Math.min(SAMPLE_RATE_HZ, end - sample)));
  }
}
