import { subtask, type PickedFile, type StoredFile, type Task } from "@/packages/platform/engine";
import { files, type FileRange } from "@/packages/platform/files";
import { newId } from "@/packages/platform/ids";
import { EditorError, toEditorError } from "@/packages/timeline/errors";
import { LIMITS } from "@/packages/timeline/limits";
import type { ProjectDocument } from "@/packages/timeline/schema";
import { removeMedia } from "../library/media";
import { parseProjectText } from "../library/project-records";
import { storeProject } from "../library/session";
import type { AppThunk } from "../store";
import { listArchive } from "./archive";

/** A project file is a tar file: this entry first, then each media file under the name that `localUri` gives. */
export const DOCUMENT_ENTRY = "project.json";
const MAX_DOCUMENT_BYTES = 64 * 2 ** 20;

async function readDocumentAt({ source, startByte, endByte }: FileRange): Promise<ProjectDocument> {
  if (endByte - startByte > MAX_DOCUMENT_BYTES) throw new Error("its document is over the limit of 64 MB");
  const { read } = await files.open(source);
  return parseProjectText(new TextDecoder().decode(await read(startByte, endByte)));
}

/** It becomes a new project with files of its own, so it can neither replace nor read anything that is here. */
export function unpackProject(source: PickedFile, task: Task): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const stored = new Map<string, StoredFile>();
    try {
      const entries = await listArchive(source, LIMITS.assets + 1);
      const document = await readDocumentAt(entries.get(DOCUMENT_ENTRY)!);
      const { sizeBytes } = await files.open(source);
      for (const { localUri } of document.assets) {
        const range = entries.get(localUri);
        if (!range || stored.has(localUri)) continue;
        const file: StoredFile = `media/${newId()}${/\.\w{1,8}$/.exec(localUri)?.[0] ?? ""}`;
        stored.set(localUri, file);
        await files.write(
          file,
          [range],
          subtask(task, range.startByte / sizeBytes, range.endByte / sizeBytes, "copying"),
        );
      }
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
