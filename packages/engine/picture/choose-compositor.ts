import type { Compositor } from "./compositor";

/** A frame that the CPU makes faster than this would take as long just to reach the GPU and come back. */
const LIGHT_FRAME_MS = 5;
/** Starting WebGL takes a while, so it is tried only once heavier frames have taken this long in all. */
const WORK_BEFORE_TRIAL_MS = 3000;
/** The first of them compiles the shaders, and is not counted. */
const TRIAL_FRAMES = 4;
const WINNING_SHARE = 0.8;

/** Uses the GPU until it fails, as when its context is lost. The CPU then makes that same frame, and all after it. */
export function withFallback(gpu: Compositor, cpu: Compositor): Compositor {
  let current = gpu;
  return {
    get kind() {
      return current.kind;
    },
    async compose(...job) {
      try {
        return await current.compose(...job);
      } catch (error) {
        if (current === cpu) throw error;
        gpu.dispose();
        current = cpu;
        return cpu.compose(...job);
      }
    },
    dispose: () => [gpu, cpu].forEach((compositor) => compositor.dispose()),
  };
}

/** Starts on the CPU. If the work proves long and heavy, it makes a few frames on both and keeps the faster. */
export function chooseByTiming(
  cpu: Compositor,
  openGpu: () => Compositor | undefined,
  now = () => performance.now(),
): Compositor {
  let chosen: Compositor | undefined;
  let gpu: Compositor | undefined;
  let heavyWorkMs = 0;
  const gpuShares: number[] = [];

  async function trial(
    job: Parameters<Compositor["compose"]>,
    cpuMs: number,
  ): Promise<Compositor | undefined> {
    gpu ??= openGpu();
    if (!gpu) return cpu;
    const startMs = now();
    (await gpu.compose(...job)).close();
    gpuShares.push((now() - startMs) / cpuMs);
    if (gpuShares.length < TRIAL_FRAMES) return undefined;
    const wins = gpuShares.slice(1).filter((share) => share < WINNING_SHARE).length;
    return wins > (TRIAL_FRAMES - 1) / 2 ? withFallback(gpu, cpu) : cpu;
  }

  return {
    get kind() {
      return (chosen ?? cpu).kind;
    },
    async compose(...job) {
      if (chosen) return chosen.compose(...job);
      const startMs = now();
      const frame = await cpu.compose(...job);
      const cpuMs = now() - startMs;
      if (cpuMs < LIGHT_FRAME_MS || (heavyWorkMs += cpuMs) < WORK_BEFORE_TRIAL_MS) return frame;
      chosen = await trial(job, cpuMs).catch(() => cpu);
      if (chosen === cpu) gpu?.dispose();
      return frame;
    },
    dispose: () => [gpu, cpu].forEach((compositor) => compositor?.dispose()),
  };
}
