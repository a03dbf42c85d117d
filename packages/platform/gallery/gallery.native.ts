import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import type { StoredFile } from "@/packages/engine/files";
import type { Task } from "@/packages/engine/task";
import { EditorError } from "@/packages/timeline/errors";
import { files, type FilePart } from "../files";
import { outgoingFile, phoneFile } from "../files/phone-files";
import { newId } from "../ids";

/** The share sheet has "Save to Files" on both systems. */
export { shareFile as saveToFiles } from "../share";

export async function saveJoined(parts: readonly FilePart[], name: string, task: Task): Promise<void> {
  const outgoing = outgoingFile(name);
  const joined: StoredFile = `scratch/${newId()}`;
  await files.write(joined, parts, task);
  await phoneFile(joined).move(outgoing);
  await shareAsync(outgoing.uri, { dialogTitle: name });
}

export async function saveToGallery(file: StoredFile, name: string): Promise<void> {
  const { granted } = await requestPermissionsAsync(true, []);
  if (!granted) throw new EditorError("gallerySaveRefused");
  // The gallery takes the file's own name. A copy could need gigabytes, so the file is lent out under that name.
  const lent = phoneFile(file);
  await lent.move(outgoingFile(name));
  try {
    await Asset.create(lent.uri);
  } finally {
    await lent.move(phoneFile(file));
  }
}

export const SAVES_AS_DOWNLOAD: boolean = false;
