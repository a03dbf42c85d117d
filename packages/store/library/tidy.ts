import { cachePrefix, type StoredFile } from "@/packages/platform/engine";
import { files } from "@/packages/platform/files";
import { tabs } from "@/packages/platform/tabs";
import { unusedAmong } from "./media";

/** A browser may still be reading a younger export into its downloads. */
const EXPORT_KEPT_MS = 10 * 60 * 1000;

async function removeOlder(candidates: readonly StoredFile[], beforeMs: number): Promise<void> {
  for (const file of candidates) {
    const facts = await files.describe(file);
    if (facts && facts.modifiedAtMs < beforeMs) await files.remove(file);
  }
}

export async function removeOldExports(): Promise<void> {
  await removeOlder(await files.list("exports"), Date.now() - EXPORT_KEPT_MS);
}

/**
 * Lists what is stored before this run writes anything, and returns the slow part: removing what crashes and
 * deletions left behind. Another open tab's new files would look the same, so then nothing is done.
 */
export async function findLeftovers(): Promise<() => Promise<void>> {
  const [scratch, cache, media] = await Promise.all((["scratch", "cache", "media"] as const).map(files.list));
  if (!(await tabs.isAlone())) return async () => {};
  return async () => {
    const orphans = new Set(await unusedAmong(media));
    const kept = new Set<string>(media.filter((file) => !orphans.has(file)).map(cachePrefix));
    const hasSource = (file: string): boolean =>
      [...file.matchAll(/\./g)].some(({ index }) => kept.has(file.slice(0, index + 1)));
    await Promise.allSettled(
      [...scratch, ...orphans, ...cache.filter((file) => !hasSource(file))].map(files.remove),
    );
    await removeOldExports();
  };
}
