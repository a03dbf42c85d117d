export { secureStorage } from "./secure-storage";
export { DELETION_KEY, SECRET_KEYS, type SecretKey } from "./types";
