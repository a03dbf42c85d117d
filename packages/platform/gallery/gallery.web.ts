import type { StoredFile } from "@/packages/engine/files";
import type { Task } from "@/packages/engine/task";
import type { FilePart } from "../files";
import { blobPartOf, namedFile } from "../files/browser-files";

/** Long enough for the browser to take hold of the file. */
const ADDRESS_LIFETIME_MS = 60_000;

function download(content: Blob, name: string): void {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFETIME_MS);
}

/** For what is neither a video nor a picture. In a browser, a download. */
export async function saveToFiles(file: StoredFile, name: string): Promise<void> {
  download(await namedFile(file, name), name);
}

/** Saves the parts as one file. A browser needs no room of the site's for it. */
export async function saveJoined(parts: readonly FilePart[], name: string, _task: Task): Promise<void> {
  download(new Blob(await Promise.all(parts.map(blobPartOf)), { type: "application/octet-stream" }), name);
}

/** For videos and pictures. Throws `gallerySaveRefused` without permission. */
export const saveToGallery = saveToFiles;

export const SAVES_AS_DOWNLOAD: boolean = true;
