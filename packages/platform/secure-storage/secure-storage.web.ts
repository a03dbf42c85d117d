import { assertWritable } from "../write-guard";
import type { SecureStorage } from "./types";

export const secureStorage: SecureStorage = {
  get: async (key) => localStorage.getItem(key),
  async set(key, value) {
    assertWritable();
    localStorage.setItem(key, value);
  },
  remove: async (key) => localStorage.removeItem(key),
};
