import { spawn } from "node:child_process";
import { once } from "node:events";
import { rmSync } from "node:fs";
import { join } from "node:path";
import { buildSync } from "esbuild";
import { PACKAGE_ROOT } from "@/apps/cli/paths";

/** The server in a process of its own, bundled as the installed command is, for killing and for timing. */
export async function spawnServer(dataDir: string, environment: Record<string, string> = {}, port = 0) {
  const outfile = join(PACKAGE_ROOT, ".cache", `server-${crypto.randomUUID()}.mjs`);
  buildSync({
    absWorkingDir: PACKAGE_ROOT,
    entryPoints: ["tests/support/server-main.ts"],
    outfile,
    bundle: true,
    platform: "node",
    format: "esm",
    packages: "external",
  });
  const child = spawn(process.execPath, [outfile, String(port), dataDir], {
    env: environment as NodeJS.ProcessEnv,
  });
  let log = "";
  child.stderr.on("data", (chunk) => (log += chunk));
  const exited = once(child, "close");
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.once("data", (chunk) => resolve(String(chunk)));
    void exited.then(() => reject(new Error(log)));
  }).finally(() => rmSync(outfile));
  return {
    url,
    port: Number(new URL(url).port),
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
