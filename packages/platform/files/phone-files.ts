import { Directory, File, Paths } from "expo-file-system";
import type { StoredFile } from "@/packages/engine/files";
import { EditorError, toEditorError } from "@/packages/timeline/errors";

/** With less room than this, a failed write is put down to the disk. */
const NEARLY_FULL_BYTES = 32 * 2 ** 20;

export function phoneFile(file: StoredFile): File {
  return new File(Paths.document, ...file.split("/"));
}

export function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The systems word a full disk differently, and in the user's language, so the disk itself is asked. */
export function toFileError(thrown: unknown): EditorError {
  const isFull = !(thrown instanceof EditorError) && Paths.availableDiskSpace < NEARLY_FULL_BYTES;
  return isFull ? new EditorError("diskFull") : toEditorError(thrown);
}

/** Other apps show a file's own name, so they get a copy under the user's. It goes with the next one. */
export async function namedCopy(file: StoredFile, name: string): Promise<File> {
  const folder = new Directory(Paths.cache, "outgoing");
  removeIfThere(folder);
  folder.create({ intermediates: true });
  const copy = new File(folder, name);
  await phoneFile(file)
    .copy(copy)
    .catch((error: unknown) => Promise.reject(toFileError(error)));
  return copy;
}
