import type { Store } from "../plane";
import { loadKernels, type Kernels } from "./kernels";

export interface HeapStore extends Store {
  address: number;
  /** Bytes from one row to the next. */
  stride: number;
}

/** The kernels' memory. */
export interface Heap {
  kernels: Kernels;
  /** Ask again after any `allocate`, which may move it. */
  bytes(): Uint8Array<ArrayBuffer>;
  integers(): Int32Array<ArrayBuffer>;
  /** Its contents are whatever was there before. */
  allocate(rowBytes: number, rows: number): HeapStore;
  free(store: Store): void;
}

const PAGE_BYTES = 65536;
const ROW_PADDING_BYTES = 32;
const TILE_ROWS = 16;

export function roundUp(value: number, multiple: number): number {
  return Math.ceil(value / multiple) * multiple;
}

export async function createHeap(): Promise<Heap> {
  const kernels = await loadKernels();
  const { memory } = kernels;
  /** In order of address. Taking the first gap reuses the same few addresses, which are still in the cache. */
  const taken: HeapStore[] = [];
  let view = new Uint8Array(memory.buffer);
  let integers = new Int32Array(memory.buffer);

  return {
    kernels,
    bytes: () => view,
    integers: () => integers,
    allocate(rowBytes, rows) {
      const stride = roundUp(rowBytes + ROW_PADDING_BYTES, 32);
      const sizeBytes = stride * (rows === 1 ? 2 : roundUp(rows + 1, TILE_ROWS));
      let address = roundUp(kernels.heapStart() + ROW_PADDING_BYTES, 64);
      let index = 0;
      for (; index < taken.length && taken[index].address - address < sizeBytes; index++) {
        address = taken[index].address + taken[index].sizeBytes;
      }
      if (address + sizeBytes > view.length) {
        memory.grow(Math.ceil((address + sizeBytes - view.length) / PAGE_BYTES));
        view = new Uint8Array(memory.buffer);
        integers = new Int32Array(memory.buffer);
      }
      const store = { address, stride, sizeBytes };
      taken.splice(index, 0, store);
      return store;
    },
    free: (store) => void taken.splice(taken.indexOf(store as HeapStore), 1),
  };
}
