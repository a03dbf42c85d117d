export { desktop } from "./desktop";
export type { KeyPress, Wheel } from "./types";
