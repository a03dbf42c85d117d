/** Recent web views have these, and they are several times as fast. */
type CodingBytes = Uint8Array & { toBase64?(): string; setFromBase64?(base64: string): unknown };

/** As many arguments as any engine takes in one call. */
const CALL_BYTES = 8192;

export function toBase64(bytes: CodingBytes): string {
  if (bytes.toBase64) return bytes.toBase64();
  let text = "";
  for (let at = 0; at < bytes.length; at += CALL_BYTES) {
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + CALL_BYTES));
  }
  return btoa(text);
}

export function decodeInto(bytes: CodingBytes, base64: string): void {
  if (bytes.setFromBase64) return void bytes.setFromBase64(base64);
  const text = atob(base64);
  for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at);
}
