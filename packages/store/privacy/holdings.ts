import { engine, MEDIA_FOLDERS } from "@/packages/platform/engine";
import { files } from "@/packages/platform/files";
import { RECORD_TABLES, records } from "@/packages/platform/records";
import { EditorError } from "@/packages/timeline/errors";
import { fetchCloudData } from "../cloud";
import { exportDismissed } from "../exporting";
import { isActive, runJob } from "../importing";
import { flushSaves } from "../library/saving";
import { toast } from "../notices";
import { saveArchive, type ArchiveEntry } from "../project-file/archive";
import type { AppThunk } from "../store";
import { DATA_KINDS, FOLDER_KINDS, TABLE_KINDS, type DataKind } from "./device-stores";

export type Holdings = Record<DataKind, number>;

/** Bytes on this device, by kind. */
export async function measureHoldings(): Promise<Holdings> {
  const holdings = Object.fromEntries(DATA_KINDS.map((kind) => [kind, 0])) as Holdings;
  for (const folder of MEDIA_FOLDERS) {
    for (const facts of await Promise.all((await files.list(folder)).map(files.describe))) {
      holdings[FOLDER_KINDS[folder]] += facts?.sizeBytes ?? 0;
    }
  }
  for (const table of RECORD_TABLES) {
    for (const key of await records.keys(table)) {
      const text = await records.read(table, key);
      holdings[TABLE_KINDS[table]] += new TextEncoder().encode(text).length;
    }
  }
  return holdings;
}

/** Removes all that can be made again, and the app's copies of exports. */
export function clearCaches(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { imports, exporting } = getState();
    if (imports.some(isActive) || exporting.job?.status === "running") throw new EditorError("workRunning");
    await engine.stop();
    dispatch(exportDismissed());
    // One by one, since another tab may be using some of them.
    await Promise.allSettled(
      [...(await files.list("cache")), ...(await files.list("exports"))].map(files.remove),
    );
    await files.eraseSystemCaches();
    await records.write((await records.keys("covers")).map((key) => ({ table: "covers", key, text: null })));
  };
}

/** Every document as it is stored, a damaged one too, with the media that `localUri` names beside them. */
export function downloadMyData(title: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(flushSaves());
    const asJson = (name: string, value: unknown): ArchiveEntry => ({
      name,
      text: JSON.stringify(value, null, 2),
    });
    const entries = Object.entries(getState())
      .filter(([, slice]) => "_persist" in slice)
      .map(([key, slice]) => asJson(`device/${key}.json`, { ...slice, _persist: undefined }));
    // Without the cloud, the user still gets what the device holds, and is told what is missing.
    const cloud = await dispatch(fetchCloudData()).catch(() => void dispatch(toast("privacy.cloudLeftOut")));
    if (cloud) entries.push(asJson("cloud.json", cloud));
    for (const id of await records.keys("projects")) {
      entries.push({ name: `project-${id}.json`, text: (await records.read("projects", id)) ?? "" });
    }
    entries.push(...(await files.list("media")), ...(await files.list("exports")));
    await dispatch(
      runJob({ name: title, direction: "out" }, (task) => saveArchive("my-data.tar", entries, task)),
    );
  };
}
