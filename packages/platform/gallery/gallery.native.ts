import { Asset, requestPermissionsAsync } from "expo-media-library";
import type { StoredFile } from "@/packages/engine/files";
import { EditorError } from "@/packages/timeline/errors";
import { phoneFile } from "../files/phone-files";

/** The share sheet has "Save to Files" on both systems. */
export { shareFile as saveToFiles } from "../share";

export async function saveToGallery(file: StoredFile, _name: string): Promise<void> {
  const { granted } = await requestPermissionsAsync(true, []);
  if (!granted) throw new EditorError("gallerySaveRefused");
  await Asset.create(phoneFile(file).uri);
}

export const SAVES_AS_DOWNLOAD: boolean = false;
