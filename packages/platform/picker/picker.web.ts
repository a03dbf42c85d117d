import type { PickedFile } from "@/packages/engine/files";
import { EditorError } from "@/packages/timeline/errors";
import type { Picker, PickKind } from "./types";

/** Systems do not know all of these as media. */
const ACCEPTED: Record<PickKind, string> = {
  video: "video/*,.mkv,.avi,.wmv,.mpg,.mpeg,.mts,.m2ts,.ts,.flv,.mov,.vob,.mxf,.3gp,.gif",
  audio: "audio/*,.m4a,.flac,.opus,.wma,.ac3,.aiff",
  image: "image/*,.heic,.heif",
};

const toPicked = (file: File): PickedFile => ({ name: file.name, handle: file });

function pickFiles(kinds: readonly PickKind[], multiple: boolean): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", multiple, hidden: true });
  input.accept = kinds.map((kind) => ACCEPTED[kind]).join(",");
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], toPicked));
      input.remove();
    };
    input.click();
  });
}

/** A browser has no gallery permission. What it can refuse is the site's storage, which media is kept in. */
function isGalleryRefused(): Promise<boolean> {
  return navigator.storage.getDirectory().then(
    () => false,
    () => true,
  );
}

export const picker: Picker = {
  pickFiles,
  async pickFromGallery() {
    if (await isGalleryRefused()) throw new EditorError("galleryRefused");
    return pickFiles(["video", "image"], true);
  },
  isGalleryRefused,
  openSettings: async () => false,
  release: () => {},
  takesDrops: matchMedia("(pointer: fine)").matches,
  onDrop({ hover, drop }) {
    const controller = new AbortController();
    const listen = (name: "dragover" | "dragleave" | "drop", act: (event: DragEvent) => void): void =>
      addEventListener(
        name,
        (event) => {
          if (!event.dataTransfer?.types.includes("Files")) return;
          event.preventDefault();
          act(event);
        },
        { signal: controller.signal },
      );
    listen("dragover", () => hover(true));
    listen("dragleave", (event) => hover(event.relatedTarget !== null));
    listen("drop", (event) => {
      hover(false);
      drop(Array.from(event.dataTransfer!.files, toPicked));
    });
    return () => controller.abort();
  },
};
