import { EditorError } from "@/packages/timeline/errors";

let blocked = false;

/** While the device is being wiped, nothing may be written back. */
export function setWritesBlocked(value: boolean): void {
  blocked = value;
}

export function assertWritable(): void {
  if (blocked) throw new EditorError("cancelled");
}
