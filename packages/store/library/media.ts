import { cachePrefix, type StoredFile } from "@/packages/platform/engine";
import { files } from "@/packages/platform/files";
import { records } from "@/packages/platform/records";

/** Found in the text, so that even a damaged project keeps its media. */
export function mediaNamedIn(text: string): StoredFile[] {
  return (text.match(/media\/\w[\w.-]*/g) ?? []) as StoredFile[];
}

/** Those of the files that no project and no setting names. */
export async function unusedAmong(
  candidates: readonly StoredFile[],
  exceptProjectId?: string,
): Promise<StoredFile[]> {
  const unused = new Set(candidates);
  for (const table of ["state", "projects"] as const) {
    for (const key of await records.keys(table)) {
      if (unused.size === 0) return [];
      if (table === "projects" && key === exceptProjectId) continue;
      for (const file of mediaNamedIn((await records.read(table, key)) ?? "")) unused.delete(file);
    }
  }
  return [...unused];
}

/** With everything that was derived from them. */
export async function removeMedia(media: readonly StoredFile[]): Promise<void> {
  if (media.length === 0) return;
  const prefixes = media.map(cachePrefix);
  const derived = (await files.list("cache")).filter((file) =>
    prefixes.some((start) => file.startsWith(start)),
  );
  // One that a stopping task still holds is removed at the next start.
  await Promise.allSettled([...derived, ...media].map(files.remove));
}
