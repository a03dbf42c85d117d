/** The exports of an `assembly` folder, where each is described. */
export type KernelsNamed<Name extends string> = { memory: WebAssembly.Memory } & Record<
  Name | "heapStart",
  (...numbers: number[]) => number
>;

export interface FloatWorkspace<Kernels> {
  kernels: Kernels;
  /** Hands out the next floats of the kernels' memory. */
  take(length: number): Float32Array;
}

interface KernelModule<Kernels> {
  /** Must have finished before a workspace is made. */
  loadKernels(): Promise<void>;
  /** Kernels with a memory of their own, which goes when they do. */
  createWorkspace(floatCount: number): FloatWorkspace<Kernels>;
}

const PAGE_BYTES = 65_536;
const ALIGNMENT_BYTES = 64;

/** For kernels that work on arrays of floats whose sizes are known at the start. */
export function floatKernels<Kernels extends KernelsNamed<never>>(url: string): KernelModule<Kernels> {
  let compiled: WebAssembly.Module | undefined;
  return {
    async loadKernels() {
      compiled ??= await WebAssembly.compile(await (await fetch(url)).arrayBuffer());
    },
    createWorkspace(floatCount) {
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
    },
  };
}
