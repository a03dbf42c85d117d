import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { StoredFile } from "@/packages/engine/files";
import { outgoingFolder, phoneFile, toFileError } from "../files/phone-files";

/** The sheet carries no text beside a file, so a caption goes by the clipboard. */
export async function shareFile(file: StoredFile, name: string, _text?: string): Promise<void> {
  // A copy, because the other app may read it long after the sheet has closed.
  const copy = new File(outgoingFolder(), name);
  await phoneFile(file)
    .copy(copy)
    .catch((error: unknown) => Promise.reject(toFileError(error)));
  await shareAsync(copy.uri, { dialogTitle: name });
}
