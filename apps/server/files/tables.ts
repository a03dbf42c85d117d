import { bigint, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { OF_USER } from "../accounts/tables";
import { moment } from "../database/columns";

export const storedFiles = pgTable(
  "stored_files",
  {
    id: uuid().primaryKey(),
    contentType: text().notNull(),
    bytes: bigint({ mode: "number" }).notNull(),
    expiresAt: moment().notNull(),
    userId: uuid()
      .notNull()
      .references(...OF_USER),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);
