import type { MediaSource, StoredFile } from "@/packages/engine/files";
import { EditorError } from "@/packages/timeline/errors";
import { findFile } from "../host/browser/opfs";
import type { FilePart } from "./types";

const MIME_TYPES: Record<string, string> = {
  mp4: "video/mp4",
  m4a: "audio/mp4",
  wav: "audio/wav",
  gif: "image/gif",
  png: "image/png",
  jpg: "image/jpeg",
};

/** The stored file under the name that a user sees. Nothing is copied. */
export async function namedFile(file: StoredFile, name: string = file): Promise<File> {
  const found = await findFile(file);
  if (!found) throw new EditorError("mediaMissing", { name });
  return new File([found], name, { type: MIME_TYPES[file.split(".").pop()!] ?? "application/octet-stream" });
}

export async function blobOf(source: MediaSource): Promise<Blob> {
  return typeof source === "string" ? namedFile(source) : (source.handle as Blob);
}

/** A range stays on the disk: the browser reads it when it is needed. */
export async function blobPartOf(part: FilePart): Promise<Blob | Uint8Array<ArrayBuffer>> {
  if (!("source" in part)) return part as Uint8Array<ArrayBuffer>;
  return (await blobOf(part.source)).slice(part.startByte, part.endByte);
}
