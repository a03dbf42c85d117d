export { desktop } from "./desktop";
export type { Wheel } from "./types";
