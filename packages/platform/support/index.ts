export { missingAbilities } from "./support";
