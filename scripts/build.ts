import { rm } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";
import { PACKAGE_ROOT } from "@/apps/cli/paths";
import manifest from "@/package.json";
import { buildEngine } from "./build-engine";

async function buildCli(): Promise<void> {
  const outdir = join(PACKAGE_ROOT, "dist/cli");
  await rm(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: PACKAGE_ROOT,
    entryPoints: { main: "apps/cli/main.ts", "feature-process": "apps/server/ai/feature-process.ts" },
    outdir,
    outExtension: { ".js": ".mjs" },
    bundle: true,
    splitting: true,
    platform: "node",
    format: "esm",
    // An installed package has only these, so everything else goes into the bundle.
    external: Object.keys(manifest.dependencies),
  });
}

const TARGETS: Record<string, () => Promise<unknown>> = {
  engine: () => Promise.all([buildEngine(), buildCli()]),
  web: async () => (await import("./build-web")).buildWeb(),
};

async function main(names: string[]): Promise<void> {
  for (const name of names.length > 0 ? names : Object.keys(TARGETS)) await TARGETS[name]();
}

void main(process.argv.slice(2));
