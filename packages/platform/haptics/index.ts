export { haptics } from "./haptics";
