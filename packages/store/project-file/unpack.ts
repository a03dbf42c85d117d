import type { PickedFile, StoredFile } from "@/packages/platform/engine";
import { files } from "@/packages/platform/files";
import { newId } from "@/packages/platform/ids";
import { EditorError, toEditorError } from "@/packages/timeline/errors";
import type { ProjectDocument } from "@/packages/timeline/schema";
import type { JobTask } from "../importing/queue";
import { removeMedia } from "../library/media";
import { parseProjectText } from "../library/project-records";
import { storeProject } from "../library/session";
import type { AppThunk } from "../store";
import { readArchive, type UnpackedEntry } from "./archive";

const MAX_DOCUMENT_BYTES = 64 * 2 ** 20;

async function readDocumentEntry({ sizeBytes, copyTo }: UnpackedEntry): Promise<ProjectDocument> {
  if (sizeBytes > MAX_DOCUMENT_BYTES) throw new Error("its document is over the limit of 64 MB");
  const bytes = new Uint8Array(sizeBytes);
  let lengthBytes = 0;
  await copyTo(async (chunk) => {
    bytes.set(chunk, lengthBytes);
    lengthBytes += chunk.length;
  });
  return parseProjectText(new TextDecoder().decode(bytes));
}

/** It becomes a new project with files of its own, so it can neither replace nor read anything that is here. */
export function unpackProject(source: PickedFile, task: JobTask): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const stored = new Map<string, StoredFile>();
    let document: ProjectDocument | undefined;
    try {
      await readArchive(source, task, async (entry) => {
        if (!document) return void (document = await readDocumentEntry(entry));
        if (stored.has(entry.name) || !document.assets.some(({ localUri }) => localUri === entry.name))
          return;
        const file: StoredFile = `media/${newId()}${/\.\w{1,8}$/.exec(entry.name)?.[0] ?? ""}`;
        stored.set(entry.name, file);
        await files.write(file, entry.copyTo);
      });
      if (!document) throw new Error("it is empty");
      const project = { ...document.project, id: newId() };
      const assets = document.assets.map((asset) => ({
        ...asset,
        localUri: stored.get(asset.localUri) ?? "",
      }));
      await dispatch(storeProject({ ...document, project, assets }));
      return project.id;
    } catch (thrown) {
      await removeMedia([...stored.values()]);
      const error = toEditorError(thrown);
      throw error.code === "unexpected" ? new EditorError("projectFileDamaged", error.details) : error;
    }
  };
}
