// Plain JavaScript on Node's own modules, because it runs before anything is installed.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("..", import.meta.url));
const cache = join(root, ".cache");

const ENGINE_SOURCES = ["packages", "apps/cli", "apps/server", "scripts", "pnpm-lock.yaml"];
const TARGETS = {
  engine: { sources: ENGINE_SOURCES, product: "dist/cli/main.mjs" },
  web: {
    sources: [
      ...ENGINE_SOURCES,
      "app",
      "assets",
      "public",
      ...readdirSync(root).filter((name) => /\.(ts|js|css)$/.test(name)),
    ],
    product: "dist/web/index.html",
  },
};

function readText(path) {
  return existsSync(path) ? readFileSync(path, "utf8") : "";
}

/** Standard output is the caller's, so all that a step prints goes to standard error. */
function runStep(label, command, args) {
  console.error(`${label}…`);
  const { status } = spawnSync(command, args, {
    cwd: root,
    stdio: ["ignore", 2, 2],
    shell: process.platform === "win32" && command === "npx",
  });
  if (status !== 0) throw new Error(`${label} failed.`);
}

function stampOf(sources) {
  const hash = createHash("sha256");
  const visit = (path) => {
    const stats = statSync(path, { throwIfNoEntry: false });
    if (!stats || /node_modules$|public.engine$|\.test\.tsx?$/.test(path)) return;
    if (stats.isDirectory()) for (const name of readdirSync(path)) visit(join(path, name));
    else hash.update(`${path} ${stats.size} ${stats.mtimeMs}\n`);
  };
  for (const source of sources) visit(join(root, source));
  return hash.digest("hex");
}

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** Commands started together on a fresh clone would otherwise install and build over each other. */
async function exclusively(work) {
  const lock = join(cache, "prepare.lock");
  mkdirSync(cache, { recursive: true });
  for (;;) {
    try {
      writeFileSync(lock, String(process.pid), { flag: "wx" });
      break;
    } catch (error) {
      if (error.code !== "EEXIST") throw error;
      const holder = Number(readText(lock));
      if (holder && !isRunning(holder)) rmSync(lock, { force: true });
      await sleep(100);
    }
  }
  try {
    work();
  } finally {
    rmSync(lock);
  }
}

export const tsx = join(root, "node_modules/tsx/dist/cli.mjs");

/** Installs with the pinned pnpm, then builds each named target whose sources have changed. */
export async function prepare(targetNames) {
  await exclusively(() => {
    const installed = readText(join(root, "node_modules/.pnpm/lock.yaml"));
    if (!existsSync(tsx) || installed !== readText(join(root, "pnpm-lock.yaml"))) {
      const { packageManager } = JSON.parse(readText(join(root, "package.json")));
      const flags = ["--frozen-lockfile", "--prod=false", "--config.confirmModulesPurge=false"];
      runStep("Installing", "npx", ["--yes", packageManager, "install", ...flags]);
    }
    for (const name of targetNames) {
      const { sources, product } = TARGETS[name];
      const stampFile = join(cache, `${name}.stamp`);
      const stamp = stampOf(sources);
      if (readText(stampFile) === stamp && existsSync(join(root, product))) continue;
      rmSync(stampFile, { force: true });
      runStep(`Building the ${name === "web" ? "web app" : name}`, process.execPath, [
        tsx,
        "scripts/build.ts",
        name,
      ]);
      writeFileSync(stampFile, stamp);
    }
  });
}
