import type { PickedFile } from "@/packages/platform/engine";
import { files } from "@/packages/platform/files";
import { runJob, runJobOn } from "../importing/queue";
import { readProject } from "../library/session";
import type { AppThunk } from "../store";
import { DOCUMENT_ENTRY } from "./layout";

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
    const { packProject } = await import("./pack");
    await dispatch(
      runJob({ name: document.project.name, direction: "out" }, (task) => packProject(document, task)),
    );
  };
}

export function importProjectFile(
  file: PickedFile,
  onReady?: (projectId: string) => void,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { unpackProject } = await import("./unpack");
    const projectId = await dispatch(runJobOn(file, (task) => dispatch(unpackProject(file, task))));
    if (projectId) onReady?.(projectId);
  };
}
