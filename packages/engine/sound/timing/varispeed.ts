import type { ReadSamples } from "../contract";
import { resample, resampleReach } from "../resample";
import { partOf, silence } from "../samples";
import { SlidingBuffer } from "./sliding-buffer";

/** The speed is steady for this long. */
const CELL_SAMPLES = 64;
/** Above any speed or pitch ratio. */
const MAX_STEP = 17;
const REACH_SAMPLES = resampleReach(MAX_STEP) + MAX_STEP * CELL_SAMPLES;
const CHUNK_SAMPLES = 512;

/**
 * Plays a stream faster or slower, pitch and all: output sample n is the input at `positionAt(n)`.
 * Reads must follow each other. `openInput` is told the first sample that will be asked of it.
 */
export function varispeed(
  openInput: (firstSample: number) => ReadSamples,
  positionAt: (sample: number) => number,
): ReadSamples {
  let buffer: SlidingBuffer | undefined;
  let input: ReadSamples | undefined;
  return async (startSample, sampleCount) => {
    const block = silence(sampleCount);
    const endSample = startSample + sampleCount;
    let cell = Math.floor(startSample / CELL_SAMPLES) * CELL_SAMPLES;
    let from = positionAt(cell);
    buffer ??= new SlidingBuffer(
      (start, count) => (input ??= openInput(start))(start, count),
      from - REACH_SAMPLES,
      CHUNK_SAMPLES,
    );
    for (; cell < endSample; cell += CELL_SAMPLES) {
      const to = positionAt(cell + CELL_SAMPLES);
      const step = (to - from) / CELL_SAMPLES;
      const neededEnd = to + resampleReach(step);
      if (neededEnd > buffer.end) await buffer.cover(from - REACH_SAMPLES, neededEnd);
      const first = Math.max(cell, startSample);
      const part = partOf(block, first - startSample, cell + CELL_SAMPLES - startSample);
      resample(buffer.samples, part, from + (first - cell) * step - buffer.start, step);
      from = to;
    }
    return block;
  };
}
