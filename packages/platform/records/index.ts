export { records } from "./records";
export { RECORD_TABLES, type RecordTable, type StoredRecord } from "./types";
