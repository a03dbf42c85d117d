import { engine } from "@/packages/platform/engine";
import { tabs } from "@/packages/platform/tabs";
import { setWritesBlocked } from "@/packages/platform/write-guard";
import { EditorError } from "@/packages/timeline/errors";
import { requestCloudDeletion, stopCloud } from "../cloud";
import { projectClosed } from "../editor/slice";
import { cancelExport } from "../exporting";
import { cancelImport } from "../importing";
import { abandonSession } from "../library/session";
import type { AppThunk } from "../store";
import { DEVICE_STORES } from "./device-stores";
import { deviceWiped } from "./forget";

/** Once it settles, nothing in this tab writes until `deviceWiped`. */
export function stopAllWork(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    setWritesBlocked(true);
    dispatch(stopCloud());
    cancelImport();
    cancelExport();
    abandonSession();
    dispatch(projectClosed());
    await engine.stop();
  };
}

/**
 * A store that fails does not spare the rest, and the user is told. The mark goes even then: it would otherwise
 * erase their new work at every start.
 */
export async function eraseStores(): Promise<void> {
  await tabs.whileOthersPause(async () => {
    const failed: string[] = [];
    for (const { name, erase } of DEVICE_STORES) await erase().catch(() => failed.push(name));
    tabs.markWipe(false);
    if (failed.length > 0) throw new EditorError("wipeIncomplete", { stores: failed.join(", ") });
  });
}

/** Clears this device, in every tab. */
export function wipeDevice(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      tabs.markWipe(true);
    } catch {
      // A disk too full for the mark must not stand in the way of emptying it.
    }
    await dispatch(stopAllWork());
    await eraseStores().finally(() => dispatch(deviceWiped()));
  };
}

export function deleteEverything(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const isRequested = await dispatch(requestCloudDeletion()).then(
      () => true,
      () => false,
    );
    await dispatch(wipeDevice());
    if (!isRequested) throw new EditorError("accountNotDeleted");
  };
}
