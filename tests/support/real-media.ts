import { readFileSync } from "node:fs";
import { join } from "node:path";

/** Real files from phones and cameras, with a manifest.json. They are not part of the project. */
const folder = process.env.MEDIA_DIR;

/** Use as `describe.skipIf(!hasRealMedia)`. */
export const hasRealMedia = Boolean(folder);

export const realMedia = (name: string) => join(folder ?? "", name);

export const realMediaManifest: {
  file: string;
  traits: string;
  durationS: number | null;
  displayWidth: number | null;
  displayHeight: number | null;
  hasAudio: boolean;
}[] = folder ? JSON.parse(readFileSync(realMedia("manifest.json"), "utf8")) : [];
