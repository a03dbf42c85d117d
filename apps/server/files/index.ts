import { existsSync } from "node:fs";
import { readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { count, eq, lte, sql } from "drizzle-orm";
import { z } from "zod";
import { isDeleted } from "../accounts/sessions";
import { eqUuid, HOUR_S, NOW } from "../database/columns";
import { rowsRule, type PersonalRule } from "../deletion/rule";
import type { Services } from "../services";
import type { Subject } from "../subject";
import { FILES_FOLDER, removeFile, userFolder } from "./store";
import { storedFiles } from "./tables";

const fileRows = rowsRule("files", storedFiles.userId);

const filesRule: PersonalRule = {
  ...fileRows,
  stores: [storedFiles, `${FILES_FOLDER}/`],
  async measure({ db }, userId) {
    const [held] = await db
      .select({ count: count(), bytes: sql`coalesce(sum(${storedFiles.bytes}), 0)`.mapWith(Number) })
      .from(storedFiles)
      .where(eq(storedFiles.userId, userId));
    return held;
  },
  async purge(services, userId) {
    await rm(userFolder(services, userId), { recursive: true, force: true });
    return fileRows.purge(services, userId);
  },
};

/** Removes what a process left when it was killed in the middle of a write. */
async function dropStrays(services: Services): Promise<void> {
  const root = join(services.settings.dataDir, FILES_FOLDER);
  if (!existsSync(root)) return;
  for (const userId of await readdir(root)) {
    if (!z.uuid().safeParse(userId).success) continue;
    const folder = userFolder(services, userId);
    if (await isDeleted(services.db, userId)) {
      await rm(folder, { recursive: true, force: true });
      continue;
    }
    for (const id of await readdir(folder)) {
      const isBeingWritten = Date.now() - (await stat(join(folder, id))).mtimeMs < HOUR_S * 1000;
      if (isBeingWritten || (await services.db.$count(storedFiles, eqUuid(storedFiles.id, id))) > 0) continue;
      await rm(join(folder, id), { recursive: true, force: true });
    }
  }
}

export const files: Subject = {
  deletionRules: [filesRule],
  async upkeep(services) {
    const expired = await services.db.select().from(storedFiles).where(lte(storedFiles.expiresAt, NOW));
    for (const file of expired) await removeFile(services, file);
    await dropStrays(services);
  },
};
