import { eq, sql } from "drizzle-orm";
import type { Request } from "express";
import { API_LIMITS } from "@/packages/api/limits";
import { DAY_S } from "../database/columns";
import { findFile, removeFile, storeFile } from "../files/store";
import { storedFiles } from "../files/tables";
import { found, Refusal } from "../refusal";
import type { Services } from "../services";
import { measureMedia, type Media } from "./engines/media";
import { abilitiesOf } from "./server-abilities";
import { aiUploads } from "./tables";

async function roomLeftBytes({ db }: Services, userId: string): Promise<number> {
  const [{ heldBytes }] = await db
    .select({ heldBytes: sql`coalesce(sum(${storedFiles.bytes}), 0)`.mapWith(Number) })
    .from(storedFiles)
    .where(eq(storedFiles.userId, userId));
  return Math.max(0, Math.min(API_LIMITS.uploadBytes, API_LIMITS.storedBytesPerUser - heldBytes));
}

/** Stores and measures a request's bytes. An upload that no job takes is kept for a day. */
export async function receiveUpload(
  services: Services,
  userId: string,
  request: Request,
): Promise<{ id: string; durationMs: number }> {
  if (typeof (await abilitiesOf(services.settings)).media === "string") throw new Refusal("aiUnavailable");
  const maxBytes = await roomLeftBytes(services, userId);
  if (Number(request.headers["content-length"]) > maxBytes) {
    throw new Refusal("tooLarge", `The file is larger than ${maxBytes} bytes.`);
  }
  // The type that the sender claims is not kept, since the file could be served back under it.
  const newFile = { userId, contentType: "application/octet-stream", maxBytes, lifeS: DAY_S };
  const file = await storeFile(services, newFile, request.iterator({ destroyOnReturn: false })).catch(
    (error: unknown) => {
      throw request.readableAborted ? new Refusal("truncated") : error;
    },
  );
  const measured = await measureMedia(file.path);
  if (typeof measured === "string") {
    await removeFile(services, file);
    throw new Refusal(measured);
  }
  const { path: _path, ...media } = measured;
  await services.db.insert(aiUploads).values({ fileId: file.id, media });
  return { id: file.id, durationMs: media.durationMs };
}

export async function findUpload(services: Services, userId: string, id: string): Promise<Media> {
  const { path } = await findFile(services, userId, id);
  const [upload] = await services.db.select().from(aiUploads).where(eq(aiUploads.fileId, id));
  return { ...found(upload).media, path };
}
