import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readdir, readFile, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const THIS_FILE = fileURLToPath(import.meta.url);
const ROOT = join(THIS_FILE, "../..");
const OUTPUT_FOLDER = join(ROOT, "build");
/** Large enough for every helper, so that the sources need no `@inline`, which is not TypeScript. */
const INLINE_SIZE = 400;

function sourceFolder(part: string): string {
  return join(ROOT, "packages/engine", part, "assembly");
}

async function fingerprint(folder: string): Promise<string> {
  const hash = createHash("sha256").update(await readFile(THIS_FILE));
  for (const name of (await readdir(folder)).sort()) hash.update(await readFile(join(folder, name)));
  return hash.digest("hex");
}

async function compile(folder: string): Promise<Uint8Array> {
  const { main } = await import("assemblyscript/asc");
  const { default: binaryen } = await import("assemblyscript/binaryen");
  let compiled: Uint8Array = new Uint8Array();
  const options =
    "-O3 --noAssert --runtime stub --enable simd --use abort= --disableWarning --outFile kernels.wasm".split(
      " ",
    );
  const { error, stderr } = await main(["index.ts", "--baseDir", folder, ...options], {
    writeFile: (_name, contents) => void (compiled = contents as Uint8Array),
  });
  if (error) throw new Error(`The kernels in ${folder} did not compile:\n${stderr.toString()}`);
  const module = binaryen.readBinary(compiled);
  const { SIMD128, BulkMemory, BulkMemoryOpt, NontrappingFPToInt, SignExt, MutableGlobals } =
    binaryen.Features;
  module.setFeatures(SIMD128 | BulkMemory | BulkMemoryOpt | NontrappingFPToInt | SignExt | MutableGlobals);
  binaryen.setAlwaysInlineMaxSize(INLINE_SIZE);
  module.runPasses(["inlining-optimizing", "remove-unused-module-elements"]);
  return module.emitBinary();
}

/** Compiles `packages/engine/<part>/assembly` to `build/<part>.wasm`, unless that is up to date, and gives its path. */
export async function buildKernel(part: string): Promise<string> {
  const output = join(OUTPUT_FOLDER, `${part}.wasm`);
  const stamp = `${output}.sha256`;
  const wanted = await fingerprint(sourceFolder(part));
  if (existsSync(output) && existsSync(stamp) && (await readFile(stamp, "utf8")) === wanted) return output;
  await mkdir(OUTPUT_FOLDER, { recursive: true });
  // Test workers may build at once, and none must read half a file.
  const partial = `${output}.${process.pid}`;
  await writeFile(partial, await compile(sourceFolder(part)));
  await rename(partial, output);
  await writeFile(stamp, wanted);
  return output;
}

/** Compiles the engine's AssemblyScript kernels, before the engine is bundled. */
export async function buildKernels(): Promise<void> {
  for (const part of await readdir(join(ROOT, "packages/engine"))) {
    if (existsSync(sourceFolder(part))) await buildKernel(part);
  }
}
