import type { StoredFile } from "@/packages/engine/files";
import { namedFile } from "../files/browser-files";
import { saveToFiles } from "../gallery";

/** The system's share sheet, or a download where the browser has none or refuses the file. */
export async function shareFile(file: StoredFile, name: string, text?: string): Promise<void> {
  const data = { files: [await namedFile(file, name)], text };
  if (!navigator.canShare?.(data)) return saveToFiles(file, name);
  await navigator
    .share(data)
    .catch((error: Error) => (error.name === "AbortError" ? undefined : saveToFiles(file, name)));
}
