export { microphone } from "./microphone";
export type { Recording } from "./types";
