import { sql } from "drizzle-orm";
import type { Presence } from "@/packages/api/live-messages";
import type { Database, Db } from "./database/database";

const CHANNEL = "events";

/** What one process tells all of them, itself included. Each fits NOTIFY's 8,000 bytes. */
export type ServerEvent =
  | { type: "userAccessChanged"; userId: string }
  | { type: "projectRemoved"; projectId: string }
  | { type: "revised"; projectId: string; revision: number }
  | { type: "present"; projectId: string; person: Presence }
  | { type: "left"; projectId: string; connectionId: string }
  | { type: "rollCall"; projectId: string };

export type HeardEvent = ServerEvent | { type: "missedSome" };

/** Inside a transaction, it is heard when and only if that commits. */
export async function publish(db: Db, event: ServerEvent): Promise<void> {
  await db.execute(sql`select pg_notify(${CHANNEL}, ${JSON.stringify(event)})`);
}

export function subscribe(database: Database, hear: (event: HeardEvent) => void): Promise<void> {
  return database.listen(CHANNEL, {
    onPayload: (payload) => hear(JSON.parse(payload)),
    onGap: () => hear({ type: "missedSome" }),
  });
}
