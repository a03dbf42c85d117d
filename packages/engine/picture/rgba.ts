import { readYuv } from "./cpu/frames";
import { createHeap, type Heap } from "./cpu/heap";

const ROW_OVERRUN_BYTES = 64;

/** A heap serves one frame at a time, since growing it would cut off a copy that is under way. */
const idleHeaps: Heap[] = [];

/**
 * The exact colours of a composed frame, which drawing it on a canvas does not give.
 * The pixels are only good until the next call.
 */
export async function toRgba(frame: VideoFrame): Promise<ImageData> {
  const heap = idleHeaps.pop() ?? (await createHeap());
  const [luma, cb, cr] = await readYuv(heap, frame);
  const { width, height } = luma;
  const rgba = heap.allocate(width * height * 4 + ROW_OVERRUN_BYTES, 1);
  for (let row = 0; row < height; row++) {
    const near = row >> 1;
    const far = Math.max(0, Math.min(cb.height - 1, near + (row % 2 === 0 ? -1 : 1)));
    heap.kernels.planesToRgba(
      rgba.address + row * width * 4,
      luma.store.address + row * luma.store.stride,
      cb.store.address + near * cb.store.stride,
      cr.store.address + near * cr.store.stride,
      (far - near) * cb.store.stride,
      width,
    );
  }
  [rgba, luma.store, cb.store, cr.store].forEach(heap.free);
  idleHeaps.push(heap);
  return new ImageData(
    new Uint8ClampedArray(heap.bytes().buffer, rgba.address, width * height * 4),
    width,
    height,
  );
}
