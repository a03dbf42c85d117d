import { readFile } from "node:fs/promises";
import { buildKernel } from "@/scripts/build-kernels";

/** What the bundler makes of `build/<part>.wasm`, for `vi.mock` to give a test in Node. */
export async function kernelModule(part: string): Promise<{ default: string }> {
  return { default: `data:;base64,${await readFile(await buildKernel(part), "base64")}` };
}
