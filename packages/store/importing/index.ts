export { importAsset, importFiles, importOneAsset, relinkAsset } from "./import-files";
export { cancelImport, runJob } from "./queue";
export { failuresDismissed, isActive, jobRemoved, type ImportJob } from "./slice";
