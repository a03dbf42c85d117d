import { shareAsync } from "expo-sharing";
import type { StoredFile } from "@/packages/engine/files";
import { namedCopy } from "../files/phone-files";

/** The sheet carries no text beside a file, so a caption goes by the clipboard. */
export async function shareFile(file: StoredFile, name: string, _text?: string): Promise<void> {
  const { uri } = await namedCopy(file, name);
  await shareAsync(uri, { dialogTitle: name });
}
