import { tabs } from "@/packages/platform/tabs";
import type { AppThunk } from "../store";
import { isPending } from "./slice";

/** Takes up the jobs that were pending when the app last closed. Another open tab may be uploading its own. */
export function resumeAiJobs(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const pending = getState().ai.jobs.filter(isPending);
    if (pending.length === 0) return;
    const [{ followJob }, isAlone] = await Promise.all([import("./jobs"), tabs.isAlone()]);
    for (const { id, serverId } of pending) if (serverId || isAlone) void dispatch(followJob(id));
  };
}
