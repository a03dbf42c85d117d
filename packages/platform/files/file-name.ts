/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_CHARACTERS = 56;

/** A user's title as a file name that every system accepts. */
export function fileNameFor(title: string, extension: string): string {
  const plain = title.replace(/[\p{Cc}\\/:*?"<>|%#\u202a-\u202e\u2066-\u2069\s]+/gu, " ");
  const stem = [...plain]
    .slice(0, MAX_CHARACTERS)
    .join("")
    .replace(/^[\s.]+|[\s.]+$/g, "");
  return `${stem || "video"}.${extension}`;
}
