import { newId } from "@/packages/platform/ids";
import { records } from "@/packages/platform/records";
import { updateProject } from "@/packages/timeline/edits/project";
import { toEditorError } from "@/packages/timeline/errors";
import { toast, TOAST_DURATION_MS } from "../notices";
import type { AppThunk } from "../store";
import { mediaNamedIn, removeMedia, unusedAmong } from "./media";
import { readSummaries, readSummary, writeSummary } from "./project-records";
import { forgetUnsaved } from "./saving";
import { editProject, followOtherTab, inTurn, readProject, storeProject, withProjectLock } from "./session";
import { libraryLoaded, projectRemoved, projectSaved, restoreRequested } from "./slice";

const UNDO_WINDOW_MS = TOAST_DURATION_MS + 1000;

/** Removes a project for good, with the media that no other project uses. */
async function purge(id: string): Promise<void> {
  await removeMedia(await unusedAmong(mediaNamedIn((await records.read("projects", id)) ?? ""), id));
  const tables = ["covers", "projects", "summaries"] as const;
  await records.write(tables.map((table) => ({ table, key: id, text: null })));
}

const purgeTimers = new Map<string, ReturnType<typeof setTimeout>>();

/** Unless by then it is back on Home, in this tab or from another. */
function purgeLater(id: string): AppThunk {
  return (_dispatch, getState) => {
    const purgeIfStillGone = async (): Promise<void> =>
      void (getState().library.projects[id] ?? (await purge(id)));
    clearTimeout(purgeTimers.get(id));
    // A purge that fails is tried again at the next start.
    purgeTimers.set(
      id,
      setTimeout(() => void inTurn(purgeIfStillGone).catch(() => {}), UNDO_WINDOW_MS),
    );
  };
}

/** Deleting is how room is made, so it must not need any. */
function unlessDiskFull(error: unknown): void {
  if (toEditorError(error).code !== "diskFull") throw error;
}

export function loadLibrary(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const summaries = await readSummaries();
    dispatch(libraryLoaded(summaries.filter(({ deletedAtMs }) => deletedAtMs === undefined)));
    for (const { id, deletedAtMs } of summaries) if (deletedAtMs !== undefined) dispatch(purgeLater(id));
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
    const mark = (): Promise<void> =>
      writeSummary({ ...summary, deletedAtMs: Date.now() }).catch(unlessDiskFull);
    await inTurn(() => withProjectLock(id, mark));
    forgetUnsaved(id);
    dispatch(projectRemoved(id));
    dispatch(
      toast(
        "home.deleted",
        { name: summary.name },
        { labelKey: "common.undo", action: restoreRequested(id) },
      ),
    );
    dispatch(purgeLater(id));
  };
}

export function restoreProject(id: string): AppThunk<Promise<void>> {
  return (dispatch) =>
    inTurn(async () => {
      const deleted = await readSummary(id);
      if (!deleted) return;
      const summary = { ...deleted, deletedAtMs: undefined };
      dispatch(projectSaved(summary));
      if (deleted.deletedAtMs !== undefined) await writeSummary(summary);
    });
}
