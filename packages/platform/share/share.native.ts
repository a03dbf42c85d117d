import { shareAsync } from "expo-sharing";
import type { StoredFile } from "@/packages/engine/files";
import { outgoingFile, phoneFile, toFileError } from "../files/phone-files";

/** The sheet carries no text beside a file, so a caption goes by the clipboard. */
export async function shareFile(file: StoredFile, name: string, _text?: string): Promise<void> {
  // A copy, because the other app may read it long after the sheet has closed.
  const copy = outgoingFile(name);
  await phoneFile(file)
    .copy(copy)
    .catch((error: unknown) => Promise.reject(toFileError(error)));
  await shareAsync(copy.uri, { dialogTitle: name });
}
