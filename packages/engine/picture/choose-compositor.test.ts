import { expect, test, vi } from "vitest";
import { chooseByTiming } from "./choose-compositor";
import type { Compositor } from "./compositor";

/** Two compositors on a made clock. The GPU's first frame also compiles its shaders. */
function race(cpuMs: number, gpuMs: number | "fails") {
  let clockMs = 0;
  const fake = (kind: "cpu" | "gpu", costMs: number | "fails", firstMs = 0) => {
    const compose = async () => {
      if (costMs === "fails") throw new Error("lost");
      clockMs += costMs + firstMs;
      firstMs = 0;
      return { kind, close() {} } as unknown as VideoFrame;
    };
    return { kind, compose, dispose: vi.fn() } satisfies Compositor;
  };
  const gpu = fake("gpu", gpuMs, 500);
  const openGpu = vi.fn(() => gpu);
  const chooser = chooseByTiming(fake("cpu", cpuMs), openGpu, () => clockMs);
  async function run(frames: number) {
    for (let frame = 0; frame < frames; frame++)
      expect(await chooser.compose(undefined!, undefined!, 0)).toBeDefined();
    return chooser.kind;
  }
  return { run, openGpu, gpu };
}

test.each([
  [20, 100],
  [2, 5000],
])("%i ms a frame for %i frames never starts the GPU", async (cpuMs, frames) => {
  const { run, openGpu } = race(cpuMs, 1);
  expect(await run(frames)).toBe("cpu");
  expect(openGpu).not.toHaveBeenCalled();
});

test("long heavy work moves to a faster GPU", async () => {
  expect(await race(20, 6).run(200)).toBe("gpu");
});

test.each([19, "fails"] as const)("a GPU that takes %s is let go", async (gpuMs) => {
  const { run, gpu } = race(20, gpuMs);
  expect(await run(200)).toBe("cpu");
  expect(gpu.dispose).toHaveBeenCalledOnce();
});
