export { shareFile } from "./share";
