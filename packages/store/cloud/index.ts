import type { CloudProject, User } from "@/packages/api/shapes";
import type { Presence } from "@/packages/api/live-messages";

const NONE: never[] = [];
export const DELETION_KEY = "deletion";
export const cloudReducers = { account: (state = {}): object => state, cloud: (state = {}): object => state };
export const startCloud = () => (): void => {};
export const stopCloud = () => (): void => {};
export const selectUser = (_state: unknown): User | null => null;
export const selectIsModerator = (_state: unknown): boolean => false;
export const selectCloudOnlyProjects = (_state: unknown): CloudProject[] => NONE;
export const selectPeopleHere = (_state: unknown): Presence[] => NONE;
export const downloadCloudProject = (_id: string) => async (): Promise<void> => {};
export const restoreCloudPurchase = () => async (): Promise<void> => {};
export const fetchCloudData = () => async (): Promise<Record<string, unknown> | null> => null;
export const requestCloudDeletion = () => async (): Promise<void> => {};
