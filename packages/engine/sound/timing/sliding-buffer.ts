import type { ReadSamples, Stereo } from "../contract";
import { copyInto, partOf, silence } from "../samples";

const CHUNK_SAMPLES = 4096;

/** A stretch of a stream that is read once, in order, and forgotten from behind. */
export class SlidingBuffer {
  samples: Stereo = silence(8 * CHUNK_SAMPLES);
  /** The stream's sample at index 0, and the first that is not here yet. */
  start: number;
  end: number;

  constructor(
    private readonly read: ReadSamples,
    firstSample: number,
    private readonly chunkSamples = CHUNK_SAMPLES,
  ) {
    this.start = this.end = Math.floor(firstSample / chunkSamples) * chunkSamples;
  }

  /** Holds `from` up to `to` afterwards. Nothing before `from` may be asked for again. */
  async cover(from: number, to: number): Promise<void> {
    if (to <= this.end) return;
    const block = await this.read(
      this.end,
      Math.ceil((to - this.end) / this.chunkSamples) * this.chunkSamples,
    );
    const end = this.end + block[0].length;
    if (end - this.start > this.samples[0].length) {
      const start = Math.max(this.start, Math.min(this.end, Math.floor(from)));
      const kept = partOf(this.samples, start - this.start, this.end - this.start);
      if (2 * (end - start) > this.samples[0].length) this.samples = silence(3 * (end - start));
      copyInto(this.samples, kept, 0);
      this.start = start;
    }
    copyInto(this.samples, block, this.end - this.start);
    this.end = end;
  }
}
