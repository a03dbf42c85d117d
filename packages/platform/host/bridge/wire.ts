import { fromByteArray, toByteArray } from "base64-js";
import type { Message } from "@/packages/engine/peer";

const BYTES_KEY = "$bytes";

/** A web view's bridge carries only strings. */
export function toWire(message: Message): string {
  return JSON.stringify(message, (_key, value: unknown) =>
    value instanceof Uint8Array ? { [BYTES_KEY]: fromByteArray(value) } : value,
  );
}

export function fromWire(text: string): Message {
  return JSON.parse(text, (_key, value: Record<string, string> | null) =>
    typeof value?.[BYTES_KEY] === "string" ? toByteArray(value[BYTES_KEY]) : value,
  );
}
