import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Aspect } from "@/packages/timeline/schema";
import type { Failure } from "../notices";

/** What Home shows of a project. */
export interface ProjectSummary {
  id: string;
  name: string;
  aspect: Aspect;
  durationMs: number;
  updatedAtMs: number;
  /** It has left Home, and can be brought back until it is purged. */
  deletedAtMs?: number;
}

interface LibraryState {
  projects: Record<string, ProjectSummary>;
  /** Why edits are not reaching the disk. Saving is tried again until they do. */
  saveFailure: Failure | null;
  /** Another tab is editing the open project, and this one only follows it. */
  openElsewhere: boolean;
}

const initialState: LibraryState = { projects: {}, saveFailure: null, openElsewhere: false };

const slice = createSlice({
  name: "library",
  initialState,
  reducers: {
    libraryLoaded(state, { payload }: PayloadAction<ProjectSummary[]>) {
      state.projects = Object.fromEntries(payload.map((summary) => [summary.id, summary]));
    },
    projectSaved(state, { payload }: PayloadAction<ProjectSummary>) {
      state.projects[payload.id] = payload;
    },
    projectRemoved(state, { payload }: PayloadAction<string>) {
      delete state.projects[payload];
    },
    saveFailureSet(state, { payload }: PayloadAction<Failure | null>) {
      state.saveFailure = payload;
    },
    openElsewhereSet(state, { payload }: PayloadAction<boolean>) {
      state.openElsewhere = payload;
    },
  },
});

export const libraryReducer = slice.reducer;
export const { libraryLoaded, projectSaved, projectRemoved, saveFailureSet, openElsewhereSet } =
  slice.actions;
/** The Undo button of a deleted project's toast. */
export const restoreRequested = createAction<string>("library/restoreRequested");
