import { fromByteArray, toByteArray } from "base64-js";
import type { Message } from "@/packages/engine/peer";

/** What the page answers itself, without its worker. */
export interface PageTasks {
  stop(input: null): void;
  ping(input: null): void;
}

const BYTES_KEY = "$bytes";
/** A string under this key is bulk bytes. It follows the JSON as it is, so that nothing scans or escapes it. */
const BULK_KEY = "base64";
const BULK_LENGTH_KEY = "$bulk";

/** A web view's bridge carries only strings: a line of JSON, then any bulk. */
export function toWire(message: Message): string {
  let bulk = "";
  const json = JSON.stringify(message, (key, value: unknown) => {
    if (value instanceof Uint8Array) return { [BYTES_KEY]: fromByteArray(value) };
    if (key !== BULK_KEY || typeof value !== "string") return value;
    bulk += value;
    return { [BULK_LENGTH_KEY]: value.length };
  });
  return `${json}\n${bulk}`;
}

export function fromWire(text: string): Message {
  const jsonEnd = text.indexOf("\n");
  let bulkAt = jsonEnd + 1;
  return JSON.parse(text.slice(0, jsonEnd), (key, value: Record<string, unknown> | null) => {
    const bulkLength = key === BULK_KEY && value?.[BULK_LENGTH_KEY];
    if (typeof bulkLength === "number") return text.slice(bulkAt, (bulkAt += bulkLength));
    return typeof value?.[BYTES_KEY] === "string" ? toByteArray(value[BYTES_KEY]) : value;
  });
}
