export { ownOrigin } from "./origin";
