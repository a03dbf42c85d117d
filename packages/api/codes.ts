/** Crockford's base 32, which leaves out the letters that are misread. */
export const CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

/** An invite or receipt code as it is stored, from one as it was typed or from a link that ends in it. */
export function tidyCode(typed: string): string {
  return (typed.split(/[?#]/)[0].split("/").filter(Boolean).at(-1) ?? "")
    .toUpperCase()
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1")
    .replace(/[^0-9A-Z]/g, "");
}

/** In groups of four, for reading out. */
export function groupedCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, "$1-");
}
