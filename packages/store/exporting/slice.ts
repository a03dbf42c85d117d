import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ExportedFile, ExportSettings, Progress } from "@/packages/platform/engine";
import type { Aspect } from "@/packages/timeline/schema";
import type { Failure } from "../notices";

export interface ExportJob {
  projectId: string;
  name: string;
  aspect: Aspect;
  settings: ExportSettings;
  status: "running" | "done" | "failed";
  progress: Progress;
  /** Unknown until the pace has settled. */
  remainingMs?: number;
  result?: ExportedFile;
  /** Of the export, or where there is a result, of saving it to the gallery. */
  failure?: Failure;
}

const slice = createSlice({
  name: "exporting",
  initialState: { job: null as ExportJob | null },
  reducers: {
    exportStarted(
      state,
      { payload }: PayloadAction<Pick<ExportJob, "projectId" | "name" | "aspect" | "settings">>,
    ) {
      state.job = { ...payload, status: "running", progress: { fraction: 0 } };
    },
    exportChanged(state, { payload }: PayloadAction<Partial<ExportJob>>) {
      if (state.job) Object.assign(state.job, payload);
    },
    exportDismissed(state) {
      state.job = null;
    },
  },
});

export const exportingReducer = slice.reducer;
export const { exportStarted, exportChanged, exportDismissed } = slice.actions;
