import { EditorError } from "@/packages/timeline/errors";
import type { Size } from "@/packages/timeline/queries";
import { newFile } from "../../files";
import { readWhole, writeWhole } from "../../storage";
import { probeOriginal, runOnOriginal } from "../convert/ffmpeg";
import { keepOriginal, stageOf, type ImportJob, type StoredMedia } from "../job";
import { convertHeic } from "./heic";

/** Upright. Undefined if this device cannot open the picture. */
async function sizeOf(picture: Uint8Array): Promise<Size | undefined> {
  const bitmap = await createImageBitmap(new Blob([picture as BlobPart])).catch(() => undefined);
  if (!bitmap) return undefined;
  const size = { widthPx: bitmap.width, heightPx: bitmap.height };
  bitmap.close();
  return size;
}

async function convertInFfmpeg(job: ImportJob): Promise<Uint8Array> {
  const probe = await probeOriginal(job);
  if (!probe?.picture) throw new EditorError("convertDamaged");
  const output = newFile("scratch", "png");
  const args = [
    "-frames:v",
    "1",
    "-pix_fmt",
    "rgba",
    "-c:v",
    "png",
    "-compression_level",
    "1",
    "-f",
    "image2pipe",
  ];
  await runOnOriginal(job, probe, { args: [...args, "{output}"], outputs: { output } });
  return readWhole(job.host, output).finally(() => job.host.remove(output));
}

/** Stores a picture in a form that `createImageBitmap` opens upright. */
export async function importStill(
  job: ImportJob,
  container: string,
  bytes: Uint8Array,
): Promise<StoredMedia> {
  const ownSize = await sizeOf(bytes);
  if (ownSize) {
    const localUri = newFile("media", container);
    await keepOriginal(job, localUri);
    return { localUri, kind: "image", size: ownSize };
  }

  const converting = stageOf(job, 0, 1, "converting");
  converting.report({ fraction: 0 });
  const heic = container === "heic" ? await convertHeic(bytes) : undefined;
  const converted = heic ? new Uint8Array(await heic.arrayBuffer()) : await convertInFfmpeg(converting);
  const size = await sizeOf(converted);
  if (!size) throw new EditorError("convertDamaged");
  const localUri = newFile("media", heic?.type === "image/jpeg" ? "jpeg" : "png");
  await writeWhole(job.host, localUri, converted);
  return { localUri, kind: "image", size, transcoded: true };
}
