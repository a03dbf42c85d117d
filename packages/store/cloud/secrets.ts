import { secureStorage, type SecretKey } from "@/packages/platform/secure-storage";

/** A damaged value counts as none, so that it can stand in the way of neither signing in nor deletion. */
export async function readSecret<Value>(key: SecretKey): Promise<Value | null> {
  const text = await secureStorage.get(key);
  try {
    return JSON.parse(text ?? "null");
  } catch {
    return null;
  }
}

export function writeSecret(key: SecretKey, value: object | null): Promise<void> {
  return value ? secureStorage.set(key, JSON.stringify(value)) : secureStorage.remove(key);
}
