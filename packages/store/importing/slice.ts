import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Progress } from "@/packages/platform/engine";
import type { Failure } from "../notices";

export interface ImportJob {
  id: string;
  name: string;
  /** `out` packs a project, or all of the user's data, into a file. */
  direction: "in" | "out";
  /** The project that its media goes into, once there is one. */
  projectId?: string;
  status: "waiting" | "running" | "done" | "failed";
  progress: Progress;
  failure?: Failure;
}

export const isActive = ({ status }: ImportJob): boolean => status === "waiting" || status === "running";

/** Finished files count towards "2 of 5" only until the last one ends. Failures stay until dismissed. */
function settled(jobs: ImportJob[]): ImportJob[] {
  return jobs.some(isActive) ? jobs : jobs.filter(({ status }) => status === "failed");
}

const slice = createSlice({
  name: "imports",
  initialState: [] as ImportJob[],
  reducers: {
    jobsQueued: (jobs, { payload }: PayloadAction<Pick<ImportJob, "id" | "name" | "direction">[]>) => [
      ...jobs,
      ...payload.map((job): ImportJob => ({ ...job, status: "waiting", progress: { fraction: 0 } })),
    ],
    jobChanged: (jobs, { payload }: PayloadAction<Pick<ImportJob, "id"> & Partial<ImportJob>>) =>
      settled(jobs.map((job) => (job.id === payload.id ? { ...job, ...payload } : job))),
    jobsBound(jobs, { payload }: PayloadAction<{ ids: string[]; projectId: string }>) {
      const ids = new Set(payload.ids);
      for (const job of jobs) if (ids.has(job.id)) job.projectId = payload.projectId;
    },
    jobRemoved: (jobs, { payload }: PayloadAction<string>) =>
      settled(jobs.filter(({ id }) => id !== payload)),
    failuresDismissed: (jobs) => jobs.filter(({ status }) => status !== "failed"),
  },
});

export const importsReducer = slice.reducer;
export const { jobsQueued, jobsBound, jobChanged, jobRemoved, failuresDismissed } = slice.actions;
