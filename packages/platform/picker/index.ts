export { picker } from "./picker";
export type { PickKind } from "./types";
