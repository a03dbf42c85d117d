export { cancelExport, checkSpace, saveExport, startExport, type SpaceCheck } from "./run-export";
export { exportDismissed, type ExportJob } from "./slice";
