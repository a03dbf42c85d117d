import type { Compositor, CompositorChoice } from "./compositor";
import { createCpuDevice } from "./cpu/cpu-device";
import { createHeap } from "./cpu/heap";
import { createDeviceCompositor } from "./device-compositor";

export async function createCompositor(_choice: CompositorChoice): Promise<Compositor> {
  const heap = await createHeap();
  return createDeviceCompositor(createCpuDevice(heap), heap);
}
