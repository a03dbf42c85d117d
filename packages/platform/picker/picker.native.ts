import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import { EditorError } from "@/packages/timeline/errors";
import { removeIfThere, systemCacheFolders } from "../files/phone-files";
import type { Picker } from "./types";

export const picker: Picker = {
  async pickFiles(kinds, multiple) {
    // Systems do not know MKV, MTS and others as video, so a video may be any file; its content decides.
    const type = kinds.length === 0 || kinds.includes("video") ? "*/*" : kinds.map((kind) => `${kind}/*`);
    // iOS hands over a copy in any case. Android's content address is no path that FFmpeg could open.
    const copyToCacheDirectory = Platform.OS !== "ios";
    const { assets } = await getDocumentAsync({ type, multiple, copyToCacheDirectory });
    return (assets ?? []).map(({ name, uri }) => ({ name, handle: uri }));
  },
  async pickFromGallery() {
    if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) {
      throw new EditorError("galleryRefused");
    }
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ["videos", "images"],
      allowsMultipleSelection: true,
      orderedSelection: true,
      // The file as it was shot: the system would otherwise compress it again.
      quality: 1,
      preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
      // Without this, one video that iOS has moved to iCloud fails the whole choice.
      shouldDownloadFromNetwork: true,
    });
    return (assets ?? []).map(({ fileName, uri }) => ({
      name: fileName ?? Paths.basename(uri),
      handle: uri,
    }));
  },
  async isGalleryRefused() {
    return (
      (await ImagePicker.getMediaLibraryPermissionsAsync()).status === ImagePicker.PermissionStatus.DENIED
    );
  },
  openSettings: () => openSettings().then(() => true),
  release({ handle }) {
    const uri = handle as string;
    // iOS names one folder both with and without a leading /private.
    const isCopy = systemCacheFolders().some((folder) =>
      uri.includes(folder.uri.replace(/^file:\/\/(\/private)?/, "")),
    );
    if (isCopy) removeIfThere(new File(uri));
  },
  takesDrops: false,
  onDrop: () => () => {},
};
