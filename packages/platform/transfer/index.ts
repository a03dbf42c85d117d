export { transfer } from "./transfer";
