import { readdirSync, rmSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";

const heldHere = new Set<string>();

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === "EPERM";
  }
}

/**
 * Returns the release. Each process writes its own claim and then looks for others, so two can never both
 * win, and the claim of one that was killed does not block the next start.
 */
export function lockFolder(folder: string): () => void {
  const claim = resolve(folder, `lock.${process.pid}`);
  const inUse = (pid: number): Error =>
    new Error(`${folder} is in use by process ${pid}. Stop that server, or set another DATA_DIR.`);
  if (heldHere.has(claim)) throw inUse(process.pid);
  writeFileSync(claim, "");
  for (const name of readdirSync(folder)) {
    const pid = Number(/^lock\.(\d+)$/.exec(name)?.[1]);
    if (!pid || pid === process.pid) continue;
    if (isRunning(pid)) {
      rmSync(claim);
      throw inUse(pid);
    }
    rmSync(join(folder, name), { force: true });
  }
  heldHere.add(claim);
  return () => {
    heldHere.delete(claim);
    rmSync(claim, { force: true });
  };
}
