import { newId } from "@/packages/platform/ids";
import { records } from "@/packages/platform/records";
import { updateProject } from "@/packages/timeline/edits/project";
import { toast, TOAST_DURATION_MS } from "../notices";
import type { AppThunk } from "../store";
import { mediaNamedIn, removeMedia, unusedAmong } from "./media";
import { readSummaries, readSummary, writeSummary } from "./project-records";
import { forgetUnsaved } from "./saving";
import { editProject, followOtherTab, inTurn, readProject, storeProject, withProjectLock } from "./session";
import { libraryLoaded, projectRemoved, projectSaved, restoreRequested } from "./slice";

const UNDO_WINDOW_MS = TOAST_DURATION_MS + 1000;

/** Removes a deleted project for good, with the media that no other project uses. */
function purge(id: string): Promise<void> {
  return inTurn(async () => {
    const deletedAtMs = (await readSummary(id))?.deletedAtMs;
    if (deletedAtMs === undefined || Math.abs(Date.now() - deletedAtMs) < TOAST_DURATION_MS) return;
    await removeMedia(await unusedAmong(mediaNamedIn((await records.read("projects", id)) ?? ""), id));
    const tables = ["covers", "projects", "summaries"] as const;
    await records.write(tables.map((table) => ({ table, key: id, text: null })));
  });
}

function purgeLater(id: string): void {
  // A purge that fails is tried again at the next start.
  setTimeout(() => void purge(id).catch(() => {}), UNDO_WINDOW_MS);
}

export function loadLibrary(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const summaries = await readSummaries();
    dispatch(libraryLoaded(summaries.filter(({ deletedAtMs }) => deletedAtMs === undefined)));
    for (const { id, deletedAtMs } of summaries) if (deletedAtMs !== undefined) purgeLater(id);
  };
}

export function noteChangeElsewhere(id: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const summary = await readSummary(id);
    if (!summary || summary.deletedAtMs !== undefined) return void dispatch(projectRemoved(id));
    dispatch(projectSaved(summary));
    await dispatch(followOtherTab(id));
  };
}

export function renameProject(id: string, name: string): AppThunk<Promise<void>> {
  return editProject(id, updateProject({ name }));
}

/** The copy shares the original's media files. */
export function duplicateProject(id: string, name: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const copy = updateProject({ name })(await dispatch(readProject(id)), { newId, tier: "free" });
    await dispatch(storeProject({ ...copy, project: { ...copy.project, id: newId() } }));
  };
}

export function deleteProject(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const summary = getState().library.projects[id];
    await inTurn(() => withProjectLock(id, () => writeSummary({ ...summary, deletedAtMs: Date.now() })));
    forgetUnsaved(id);
    dispatch(projectRemoved(id));
    dispatch(
      toast(
        "home.deleted",
        { name: summary.name },
        { labelKey: "common.undo", action: restoreRequested(id) },
      ),
    );
    purgeLater(id);
  };
}

export function restoreProject(id: string): AppThunk<Promise<void>> {
  return (dispatch) =>
    inTurn(async () => {
      const deleted = await readSummary(id);
      if (!deleted) return;
      const summary = { ...deleted, deletedAtMs: undefined };
      await writeSummary(summary);
      dispatch(projectSaved(summary));
    });
}
