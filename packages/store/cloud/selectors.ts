import { createSelector } from "@reduxjs/toolkit";
import type { Presence } from "@/packages/api/live-messages";
import type { CloudProject, User } from "@/packages/api/shapes";
import { ownOrigin } from "@/packages/platform/origin";
import type { RootState } from "../store";

export type SyncState = "localOnly" | "syncing" | "synced" | "conflict";

const NOBODY: Presence[] = [];

export const selectUser = (state: RootState): User | null => state.account.credentials?.user ?? null;
export const selectIsModerator = (state: RootState): boolean => selectUser(state)?.role === "moderator";
export const selectServerAddress = (state: RootState): string => ownOrigin ?? state.cloud.serverAddress;

export function selectCloudProject(state: RootState, projectId: string): CloudProject | undefined {
  return selectUser(state) ? state.cloud.projects.find(({ id }) => id === projectId) : undefined;
}

export const selectCloudOnlyProjects = createSelector(
  [selectUser, (state: RootState) => state.cloud.projects, (state: RootState) => state.library.projects],
  (user, inCloud, onDevice) => (user ? inCloud.filter(({ id }) => !onDevice[id]) : []),
);

/** The other people who have the open project open. */
export const selectPeopleHere = (state: RootState): Presence[] => state.account.live?.people ?? NOBODY;

export function selectSyncState(state: RootState, projectId: string): SyncState {
  const { live, uploadingIds } = state.account;
  const link = state.cloud.links[projectId];
  if (uploadingIds.includes(projectId)) return "syncing";
  if (!link || !selectUser(state)) return "localOnly";
  if (link.isConflict) return "conflict";
  if (live?.projectId === projectId) return live.isSynced ? "synced" : "syncing";
  return link.matchedAtMs === state.library.projects[projectId]?.updatedAtMs ? "synced" : "syncing";
}
