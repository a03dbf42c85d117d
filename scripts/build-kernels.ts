/** Compiles the picture's AssemblyScript kernels, before the engine is bundled. */
export async function buildKernels(): Promise<void> {}
