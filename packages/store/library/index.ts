export { drawCover, readCover, snapshotOf } from "./covers";
export { deleteProject, duplicateProject, renameProject } from "./manage";
export { flushSaves } from "./saving";
export { closeProject, editProject, openProject, readProject, storeProject } from "./session";
export { projectRemoved, projectSaved, type ProjectSummary } from "./slice";
