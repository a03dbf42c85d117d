export { tabs } from "./tabs";
export type { TabMessage } from "./types";
