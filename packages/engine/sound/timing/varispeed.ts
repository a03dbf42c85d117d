import type { ReadSamples } from "../contract";
import { resample, resampleReach } from "../resample";
import { partOf, silence } from "../samples";
import { SlidingBuffer } from "./sliding-buffer";

/** A changing speed is taken as steady for this long. */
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
  /** For how long the speed may be taken as steady. */
  cellSamples = CELL_SAMPLES,
): ReadSamples {
  let buffer: SlidingBuffer | undefined;
  let input: ReadSamples | undefined;
  return async (startSample, sampleCount) => {
    const block = silence(sampleCount);
    const endSample = startSample + sampleCount;
    let cell = Math.floor(startSample / cellSamples) * cellSamples;
    let cellStart = positionAt(cell);
    for (; cell < endSample; cell += cellSamples) {
      const cellEnd = positionAt(cell + cellSamples);
      const step = (cellEnd - cellStart) / cellSamples;
      const [first, end] = [Math.max(cell, startSample), Math.min(cell + cellSamples, endSample)];
      const from = cellStart + (first - cell) * step;
      buffer ??= new SlidingBuffer(
        (start, count) => (input ??= openInput(start))(start, count),
        from - REACH_SAMPLES,
        CHUNK_SAMPLES,
      );
      const neededEnd = from + (end - first) * step + resampleReach(step);
      if (neededEnd > buffer.end) await buffer.cover(from - REACH_SAMPLES, neededEnd);
      resample(
        buffer.samples,
        partOf(block, first - startSample, end - startSample),
        from - buffer.start,
        step,
      );
      cellStart = cellEnd;
    }
    return block;
  };
}
