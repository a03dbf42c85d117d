export { secureStorage } from "./secure-storage";
export { DELETION_KEY, type SecretKey } from "./types";
