import { pathToFileURL } from "node:url";
import { enginePath } from "./installed";
import type { Job } from "./job";
import { RATE_HZ, readSound, writeSound } from "./sound";

interface RnnoiseModule {
  Rnnoise: { load(): Promise<{ createDenoiseState(): { processFrame(frame: Float32Array): number } }> };
}

const FRAME_SAMPLES = 480;
const DELAY_FRAMES = 2;
/** RNNoise works on the scale of 16-bit samples. */
const FULL_SCALE = 32_768;

/** Writes the upload's voice without its noise, in mono and in step with the original, and returns the file. */
export async function denoise(job: Job): Promise<string> {
  // The package is built for browsers and checks for one.
  Object.assign(globalThis, { WorkerGlobalScope: {} });
  const { Rnnoise }: RnnoiseModule = await import(
    pathToFileURL(enginePath("@shiguredo/rnnoise-wasm/dist/rnnoise.js")).href
  );
  const state = (await Rnnoise.load()).createDenoiseState();
  let frameCount = 0;
  function* cleaned(frame: Float32Array): Generator<Float32Array> {
    const scaled = frame.map((sample) => sample * FULL_SCALE);
    state.processFrame(scaled);
    if (++frameCount > DELAY_FRAMES) yield scaled.map((sample) => sample / FULL_SCALE);
  }
  async function* frames(): AsyncGenerator<Float32Array> {
    for await (const frame of readSound(job, RATE_HZ, FRAME_SAMPLES)) yield* cleaned(frame);
    for (let frame = 0; frame < DELAY_FRAMES; frame++) yield* cleaned(new Float32Array(FRAME_SAMPLES));
  }
  await writeSound(job, job.file("denoised.flac"), frames());
  return job.file("denoised.flac");
}
