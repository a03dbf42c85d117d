import { EditorError } from "@/packages/timeline/errors";

/** Names what is stored for the length of a wipe. */
export const WIPE_MARK = "wiping";

let blocked = false;

/** While the device is being wiped, nothing may be written back. */
export function setWritesBlocked(value: boolean): void {
  blocked = value;
}

export function assertWritable(): void {
  if (blocked) throw new EditorError("cancelled");
}
