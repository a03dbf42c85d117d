import type { MediaAsset } from "@/packages/timeline/schema";
import type { TaskContext } from "../context";
import { cacheFile } from "../files";
import { SAMPLE_RATE_HZ, type Stereo } from "../sound/contract";
import { openSoundSource } from "../sound/source";
import { fileOf } from "../storage";
import { cachedBytes, createQueue } from "./cache";
import type { Waveform } from "./contract";

const PEAKS_PER_SECOND = 100;
const SAMPLES_PER_PEAK = SAMPLE_RATE_HZ / PEAKS_PER_SECOND;
/** Short enough that the preview never waits long for the thread. */
const PEAKS_PER_READ = 2 * PEAKS_PER_SECOND;

const inTurn = createQueue();

function loudest([left, right]: Stereo, startSample: number): number {
  let peak = 0;
  for (let sample = startSample; sample < startSample + SAMPLES_PER_PEAK; sample++) {
    peak = Math.max(peak, Math.abs(left[sample]), Math.abs(right[sample]));
  }
  return Math.min(255, Math.round(255 * peak));
}

async function measurePeaks(asset: MediaAsset, { host, signal, report }: TaskContext): Promise<Uint8Array> {
  const peaks = new Uint8Array(Math.ceil((asset.durationMs * PEAKS_PER_SECOND) / 1000));
  const source = await openSoundSource(host, asset);
  try {
    for (let first = 0; first < peaks.length; first += PEAKS_PER_READ) {
      signal.throwIfAborted();
      const count = Math.min(PEAKS_PER_READ, peaks.length - first);
      const block = await source.read(first * SAMPLES_PER_PEAK, count * SAMPLES_PER_PEAK);
      for (let index = 0; index < count; index++)
        peaks[first + index] = loudest(block, index * SAMPLES_PER_PEAK);
      report({ fraction: (first + count) / peaks.length });
    }
    return peaks;
  } finally {
    source.close();
  }
}

export async function waveform({ asset }: { asset: MediaAsset }, context: TaskContext): Promise<Waveform> {
  const file = cacheFile(fileOf(asset), "waveform");
  const peaks = asset.hasAudio
    ? await inTurn(() => cachedBytes(context.host, file, () => measurePeaks(asset, context)))
    : new Uint8Array();
  return { peaksPerSecond: PEAKS_PER_SECOND, peaks };
}
