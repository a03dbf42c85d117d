import type { StoredFile } from "@/packages/engine/files";
import { namedFile } from "../files/browser-files";

/** Long enough for the browser to take hold of the file. */
const ADDRESS_LIFETIME_MS = 60_000;

/** For what is neither a video nor a picture. In a browser, a download. */
export async function saveToFiles(file: StoredFile, name: string): Promise<void> {
  const href = URL.createObjectURL(await namedFile(file, name));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFETIME_MS);
}

/** For videos and pictures. Throws `gallerySaveRefused` without permission. */
export const saveToGallery = saveToFiles;

export const SAVES_AS_DOWNLOAD: boolean = true;
