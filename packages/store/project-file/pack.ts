import { isStoredFile, type StoredFile } from "@/packages/platform/engine";
import { fileNameFor, files } from "@/packages/platform/files";
import { saveToFiles } from "@/packages/platform/gallery";
import { newId } from "@/packages/platform/ids";
import type { ProjectDocument } from "@/packages/timeline/schema";
import type { JobTask } from "../importing/queue";
import { removeOldExports } from "../library/tidy";
import { writeArchive, type ArchiveEntry } from "./archive";
import { DOCUMENT_ENTRY, PROJECT_FILE_EXTENSION } from "./layout";

export async function saveArchive(
  name: string,
  entries: readonly ArchiveEntry[],
  task: JobTask,
): Promise<void> {
  const archive: StoredFile = `exports/${newId()}.tar`;
  await writeArchive(archive, entries, task);
  await saveToFiles(archive, name);
}

/** Media that is not on this device is left out, and asks to be relinked wherever the file is opened. */
export async function packProject(document: ProjectDocument, task: JobTask): Promise<void> {
  await removeOldExports();
  const entries: ArchiveEntry[] = [{ name: DOCUMENT_ENTRY, text: JSON.stringify(document) }];
  for (const file of new Set(document.assets.map(({ localUri }) => localUri).filter(isStoredFile))) {
    if (await files.describe(file)) entries.push({ name: file, file });
  }
  await saveArchive(fileNameFor(document.project.name, PROJECT_FILE_EXTENSION), entries, task);
}
