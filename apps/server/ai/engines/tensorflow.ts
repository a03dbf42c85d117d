import { readFile } from "node:fs/promises";
import { pathToFileURL } from "node:url";
import type { Frame } from "./frames";
import { enginePath, requireEngine } from "./installed";

export interface Tensor {
  dataSync(): Float32Array;
  dispose(): void;
}

export interface Model {
  predict(input: Tensor): Tensor;
}

interface Core {
  tensor4d(values: Float32Array, shape: number[]): Tensor;
  setBackend(name: string): Promise<boolean>;
  env(): { platform: { fetch: typeof fetch } };
}

export const WASM_FOLDER = enginePath("@tensorflow/tfjs-backend-wasm/dist/");

export function modelUrl(path: string): string {
  return pathToFileURL(enginePath(path)).href;
}

/** The libraries load models by `fetch`. From here on it reads files, and nothing else. */
export async function startTensorflow(): Promise<Core> {
  const core = requireEngine<Core>("@tensorflow/tfjs-core");
  requireEngine("@tensorflow/tfjs-backend-wasm");
  globalThis.fetch = core.env().platform.fetch = async (url) =>
    new Response(await readFile(new URL(String(url))));
  await core.setBackend("wasm");
  return core;
}

/** Gives `work` the pixels, times `scale`, as a batch of one. */
export async function withTensor<Result>(
  core: Core,
  frame: Omit<Frame, "atMs">,
  scale: number,
  work: (input: Tensor) => Result,
): Promise<Awaited<Result>> {
  const values = new Float32Array(frame.pixels);
  for (let index = 0; scale !== 1 && index < values.length; index++) values[index] *= scale;
  const tensor = core.tensor4d(values, [1, frame.heightPx, frame.widthPx, 3]);
  try {
    return await work(tensor);
  } finally {
    tensor.dispose();
  }
}

export function predict(model: Model, input: Tensor): Float32Array {
  const output = model.predict(input);
  const values = output.dataSync().slice();
  output.dispose();
  return values;
}
