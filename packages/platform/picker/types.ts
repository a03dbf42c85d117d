import type { PickedFile } from "@/packages/engine/files";

export type PickKind = "video" | "audio" | "image";

export interface Picker {
  /** Any file where `kinds` is empty. Nothing where the user backs out. */
  pickFiles(kinds: readonly PickKind[], multiple: boolean): Promise<PickedFile[]>;
  /** Throws `galleryRefused` without permission. */
  pickFromGallery(): Promise<PickedFile[]>;
  isGalleryRefused(): Promise<boolean>;
  /** False where the app cannot, and must say where the setting is. */
  openSettings(): Promise<boolean>;
  /** Lets go of the copy that the system made for the app. The user's original is never touched. */
  release(file: PickedFile): void;
  takesDrops: boolean;
  /** Files dragged onto the app. Returns the function that stops listening. */
  onDrop(listener: { hover(over: boolean): void; drop(files: PickedFile[]): void }): () => void;
}
