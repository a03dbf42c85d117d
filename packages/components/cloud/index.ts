export { AccountRow, ContentPolicy } from "./account-row";
export { personColour } from "./avatar";
export { Collaboration } from "./collaboration";
export { CloudDataSummary } from "./data-summary";
export { CloudDialogs } from "./dialogs";
export { SyncBadge } from "./sync-badge";
export { useCloudActions } from "./use-cloud-actions";
