import { isStoredFile, type PickedFile } from "@/packages/platform/engine";
import { fileNameFor, files } from "@/packages/platform/files";
import { runJob, runJobOn } from "../importing/queue";
import { readProject } from "../library/session";
import type { AppThunk } from "../store";
import { saveArchive } from "./archive";
import { DOCUMENT_ENTRY, unpackProject } from "./unpack";

/** By its content: a tar file begins with the name of its first entry. */
export async function isProjectFile(file: PickedFile): Promise<boolean> {
  const start = `${DOCUMENT_ENTRY}\0`;
  try {
    const { sizeBytes, read } = await files.open(file);
    return String.fromCharCode(...(await read(0, Math.min(sizeBytes, start.length)))) === start;
  } catch {
    // Importing it as media names the cause.
    return false;
  }
}

/** One file with the project and its media, which Import opens on any device. */
export function saveProjectFile(id: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const document = await dispatch(readProject(id));
    const { name } = document.project;
    const media = new Set(document.assets.map(({ localUri }) => localUri).filter(isStoredFile));
    const entries = [{ name: DOCUMENT_ENTRY, text: JSON.stringify(document) }, ...media];
    await dispatch(
      runJob({ name, direction: "out" }, (task) =>
        saveArchive(fileNameFor(name, "videoproject.tar"), entries, task),
      ),
    );
  };
}

export function importProjectFile(
  file: PickedFile,
  onReady?: (projectId: string) => void,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const projectId = await dispatch(runJobOn(file, (task) => dispatch(unpackProject(file, task))));
    if (projectId) onReady?.(projectId);
  };
}
