export { GestureRoot } from "./gestures";
