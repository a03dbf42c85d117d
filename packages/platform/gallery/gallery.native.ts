import { File } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import type { StoredFile } from "@/packages/engine/files";
import { EditorError } from "@/packages/timeline/errors";
import { outgoingFolder, phoneFile } from "../files/phone-files";

/** The share sheet has "Save to Files" on both systems. */
export { shareFile as saveToFiles } from "../share";

export async function saveToGallery(file: StoredFile, name: string): Promise<void> {
  const { granted } = await requestPermissionsAsync(true, []);
  if (!granted) throw new EditorError("gallerySaveRefused");
  // The gallery takes the file's own name. A copy could need gigabytes, so the file is lent out under that name.
  const lent = phoneFile(file);
  await lent.move(new File(outgoingFolder(), name));
  try {
    await Asset.create(lent.uri);
  } finally {
    await lent.move(phoneFile(file));
  }
}

export const SAVES_AS_DOWNLOAD: boolean = false;
