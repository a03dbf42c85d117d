import kernelsUrl from "@/build/sound.wasm";

/** The exports of ./assembly, where each is described. */
export type Kernels = { memory: WebAssembly.Memory } & Record<
  | "heapStart"
  | "windowed"
  | "fourWayPass"
  | "twoWayPass"
  | "resample"
  | "binPowers"
  | "findRegions"
  | "advanceTurns"
  | "sumRegions"
  | "normalise"
  | "spreadRegions"
  | "turnBins"
  | "overlapAdd",
  (...numbers: number[]) => number
>;

export interface Workspace {
  kernels: Kernels;
  /** Hands out the next floats of the kernels' memory. */
  take(length: number): Float32Array;
}

const PAGE_BYTES = 65_536;
const ALIGNMENT_BYTES = 64;

let compiled: WebAssembly.Module | undefined;

/** Must have finished before a transform or a resampling. Opening a source or reading a mixer sees to it. */
export async function loadKernels(): Promise<void> {
  compiled ??= await WebAssembly.compile(await (await fetch(kernelsUrl)).arrayBuffer());
}

/** Kernels with a memory of their own, which goes when they do. */
export function createWorkspace(floatCount: number): Workspace {
  const kernels = new WebAssembly.Instance(compiled!).exports as Kernels;
  let nextByte = Math.ceil(kernels.heapStart() / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
  kernels.memory.grow(Math.ceil((nextByte + 4 * floatCount) / PAGE_BYTES));
  return {
    kernels,
    take(length) {
      const floats = new Float32Array(kernels.memory.buffer, nextByte, length);
      nextByte += floats.byteLength;
      return floats;
    },
  };
}
