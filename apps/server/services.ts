import { mkdir } from "node:fs/promises";
import { createProvider, type Provider } from "./accounts/provider";
import { loadSigner, type Signer } from "./accounts/signer";
import { migrationsFolder, openDatabase, type Database, type Db } from "./database/database";
import { openJobQueue, type JobQueue } from "./jobs/queue";
import { createLog, type Logger } from "./log";
import type { Settings } from "./settings";

export interface Services {
  settings: Settings;
  log: Logger;
  database: Database;
  db: Db;
  queue: JobQueue;
  signer: Signer;
  provider: Provider | undefined;
}

/** What the server and the operator's commands both stand on. */
export async function openServices(settings: Settings): Promise<Services> {
  const log = createLog(settings);
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const database = await openDatabase(settings, log);
  const { db } = database;
  try {
    return await database.exclusively(async () => {
      await database.migrate({ migrationsFolder: migrationsFolder() });
      const signer = await loadSigner(db, settings);
      const queue = await openJobQueue(database, log);
      return { settings, log, database, db, queue, signer, provider: createProvider(settings, log) };
    });
  } catch (error) {
    await database.close();
    throw error;
  }
}

export async function closeServices({ queue, database }: Services): Promise<void> {
  await queue.stop();
  await database.close();
}
