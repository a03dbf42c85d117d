import { whileAwake } from "@/packages/platform/awake";
import type { PickedFile, Progress, Task } from "@/packages/platform/engine";
import { files } from "@/packages/platform/files";
import { newId } from "@/packages/platform/ids";
import { picker } from "@/packages/platform/picker";
import { toFailure } from "../notices";
import type { AppThunk } from "../store";
import { jobChanged, jobRemoved, jobsQueued, type ImportJob } from "./slice";

/** One file at a time, but a slow conversion lets the next file past it. */
const MAX_RUNNING = 2;

interface Entry {
  controller: AbortController;
  state: "waiting" | "quick" | "slow";
  start(): void;
}

const entries = new Map<string, Entry>();

function startWhatFits(): void {
  const running = [...entries.values()].filter(({ state }) => state !== "waiting");
  if (running.length >= MAX_RUNNING || running.some(({ state }) => state === "quick")) return;
  const next = [...entries.values()].find(({ state }) => state === "waiting");
  if (!next) return;
  next.state = "quick";
  next.start();
}

/** One job, or all of them. */
export function cancelImport(id?: string): void {
  for (const [key, { controller, start }] of entries) {
    if (id !== undefined && id !== key) continue;
    controller.abort();
    start();
  }
}

/** Runs work in its turn, shown as a job. Undefined where it failed or was cancelled. */
export function runJob<Result>(
  subject: Pick<ImportJob, "name" | "direction">,
  work: (task: Task) => Promise<Result>,
  id = newId(),
): AppThunk<Promise<Result | undefined>> {
  return async (dispatch) => {
    const controller = new AbortController();
    const { signal } = controller;
    dispatch(jobsQueued([{ id, ...subject }]));
    await new Promise<void>((start) => {
      entries.set(id, { controller, state: "waiting", start });
      startWhatFits();
    });
    function report(progress: Progress): void {
      const entry = entries.get(id);
      if (entry && progress.stage === "converting") entry.state = "slow";
      dispatch(jobChanged({ id, progress }));
      startWhatFits();
    }
    try {
      if (signal.aborted) return void dispatch(jobRemoved(id));
      files.keepFromEviction();
      dispatch(jobChanged({ id, status: "running" }));
      const result = await whileAwake(() => work({ signal, report }));
      dispatch(jobChanged({ id, status: "done", progress: { fraction: 1 } }));
      return result;
    } catch (error) {
      const failure = toFailure(error);
      dispatch(failure.code === "cancelled" ? jobRemoved(id) : jobChanged({ id, status: "failed", failure }));
      return undefined;
    } finally {
      entries.delete(id);
      startWhatFits();
    }
  };
}

export function runJobOn<Result>(
  file: PickedFile,
  work: (task: Task) => Promise<Result>,
  id = newId(),
): AppThunk<Promise<Result | undefined>> {
  return (dispatch) =>
    dispatch(runJob({ name: file.name, direction: "in" }, work, id)).finally(() => picker.release(file));
}
