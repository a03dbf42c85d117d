import { createHash, randomInt } from "node:crypto";
import { CODE_ALPHABET } from "@/packages/api/codes";

/** Five random bits a character. */
export function randomCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}

export function sha256(text: string): string {
  return createHash("sha256").update(text).digest("hex");
}
