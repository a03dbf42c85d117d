// What the tests of exporting share.
import { randomUUID } from "node:crypto";
import { join } from "node:path";
import type { ExportedFile } from "@/packages/engine/export/contract";
import type { TestEngine } from "./engine";
import { madeFile, numberedClip } from "./made-clips";

export const SMALL = { width: 320, height: 180 };
export const SETTINGS = { resolution: "720p", fps: 30, quality: "standard", compositor: "auto" } as const;
export const SOURCE = { quality: "source" } as const;
export const plain = () => numberedClip(SMALL);
export const remade = (path: string, ...args: string[]) => madeFile("mp4", ["-i", path, ...args]);
export const recoded = (path: string, filter: string, ...tags: string[]) =>
  remade(path, "-vf", filter, "-c:v", "libx264", "-crf", "12", "-c:a", "copy", ...tags);

/** The path of a copy on this machine. */
export async function saved(session: TestEngine, { file }: ExportedFile): Promise<string> {
  const path = join(session.workFolder, `${randomUUID()}.${file.split(".").pop()}`);
  await session.save(file, path);
  return path;
}
