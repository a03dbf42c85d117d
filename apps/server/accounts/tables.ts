import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { USER_ROLES, USER_STATUSES } from "@/packages/api/shapes";
import { moment, NOW } from "../database/columns";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  /** The provider's issuer and subject. Null from the moment that deletion is asked for. */
  authId: text().unique(),
  displayName: text().notNull(),
  locale: text().notNull().default("en"),
  role: text({ enum: USER_ROLES }).notNull().default("user"),
  status: text({ enum: USER_STATUSES }).notNull().default("active"),
  createdAt: moment().notNull().default(NOW),
});

/**
 * For the column that ties a row to its user. Besides the table's deletion rule, this takes any row that a
 * request slips in while the purge runs.
 */
export const OF_USER = [() => users.id, { onDelete: "cascade" }] as const;

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(...OF_USER),
    refreshHash: text().notNull(),
    previousRefreshHash: text(),
    refreshedAt: moment().notNull().default(NOW),
    createdAt: moment().notNull().default(NOW),
  },
  (table) => [index().on(table.userId), index().on(table.refreshedAt)],
);

export const secrets = pgTable("secrets", { name: text().primaryKey(), value: text().notNull() });
