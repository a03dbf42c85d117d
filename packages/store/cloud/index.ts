export { signIn, signOut } from "./account";
export { fetchCloudData, keepDeletion, requestCloudDeletion } from "./deletion";
export { restoreCloudPurchase } from "./entitlement";
export { downloadCloudFile, filesListedIn } from "./files";
export { downloadCloudProject, joinProject, removeCloudCopy, resolveConflict, saveToCloud } from "./projects";
export { callApi, callServer } from "./requests";
export * from "./selectors";
export { cloudReducers, newsRead, prompted, serverAddressSet, type DeletionRecord } from "./slices";
export { startCloud, stopCloud } from "./start";
