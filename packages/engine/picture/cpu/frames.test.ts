import { afterEach, expect, it, vi } from "vitest";

afterEach(() => vi.unstubAllGlobals());

/** A 2 by 2 I420 frame. Firefox's pays no heed to the layout. */
const frameClass = (heedsLayout: boolean) =>
  class {
    levels: number[];
    wasPacked: boolean;
    constructor(data: Uint8Array, { layout }: VideoFrameBufferInit) {
      const [y, cb, cr] = (heedsLayout && layout) || [0, 4, 5].map((offset) => ({ offset, stride: 2 }));
      const rows = [y.offset, y.offset + y.stride].flatMap((start) => [start, start + 1]);
      this.levels = [...rows, cb.offset, cr.offset].map((place) => data[place]);
      this.wasPacked = !layout;
    }
    copyTo = async (target: Uint8Array) => target.set(this.levels);
    close() {}
  };

it.each([true, false])("makes the right frame of padded planes (layout heeded: %s)", async (heedsLayout) => {
  vi.resetModules();
  vi.stubGlobal("VideoFrame", frameClass(heedsLayout));
  const { frameOfStores } = await import("./frames");
  const heap = { bytes: () => Uint8Array.from({ length: 64 }, (_, place) => place) };
  const stores = [40, 8, 24].map((address) => ({ address, stride: 8, sizeBytes: 16 }));
  const make = () => frameOfStores(heap as never, stores, 2, 2, 0);
  const levels = [40, 41, 48, 49, 8, 24];
  expect(make()).toMatchObject({ levels });
  await new Promise((resolve) => setImmediate(resolve));
  expect(make()).toMatchObject({ levels, wasPacked: !heedsLayout });
});
