export { notifications } from "./notifications";
