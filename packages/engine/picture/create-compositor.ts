import { EditorError } from "@/packages/timeline/errors";
import { chooseByTiming, withFallback } from "./choose-compositor";
import type { Compositor, CompositorChoice } from "./compositor";
import { createCpuDevice } from "./cpu/cpu-device";
import { createHeap } from "./cpu/heap";
import { createDeviceCompositor } from "./device-compositor";
import { closeGl, createGpuDevice, openGl } from "./gpu/gpu-device";

/** These draw on the CPU, many times slower than our own kernels, so they are not worth even a trial. */
const SOFTWARE_RENDERERS = /swiftshader|llvmpipe|basic render/i;

let hasNoGpu = false;

function openHardwareGl(): WebGL2RenderingContext | undefined {
  const gl = hasNoGpu ? undefined : openGl();
  const about = gl?.getExtension("WEBGL_debug_renderer_info");
  hasNoGpu = !gl || SOFTWARE_RENDERERS.test(gl.getParameter(about?.UNMASKED_RENDERER_WEBGL ?? gl.RENDERER));
  if (gl && hasNoGpu) closeGl(gl);
  return hasNoGpu ? undefined : gl;
}

export async function createCompositor(choice: CompositorChoice): Promise<Compositor> {
  const heap = await createHeap();
  const cpu = createDeviceCompositor(createCpuDevice(heap), heap);
  const gpuOn = (gl: WebGL2RenderingContext | undefined): Compositor | undefined =>
    gl && createDeviceCompositor(createGpuDevice(gl, heap), heap);
  if (choice === "cpu") return cpu;
  if (choice === "auto") return chooseByTiming(cpu, () => gpuOn(openHardwareGl()));
  const gpu = gpuOn(openGl());
  if (!gpu) throw new EditorError("noGpu");
  return withFallback(gpu, cpu);
}
