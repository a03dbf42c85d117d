import { sql } from "drizzle-orm";
import { index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { moment, NOW } from "../database/columns";

export const deletions = pgTable(
  "deletions",
  {
    /** The receipt. */
    code: text().primaryKey(),
    /** A hash of the account's random id, by which a repeated request finds its receipt. */
    userHash: text().notNull().unique(),
    /** Null once the purge has removed the user's rows. */
    userId: uuid(),
    removed: jsonb().$type<Record<string, number>>().notNull(),
    requestedAt: moment().notNull().default(NOW),
    completedAt: moment(),
  },
  (table) => [
    index()
      .on(table.requestedAt)
      .where(sql`completed_at is null`),
  ],
);

export type Deletion = typeof deletions.$inferSelect;
