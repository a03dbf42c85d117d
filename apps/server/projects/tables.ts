import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import type { ProjectSummary } from "@/packages/api/shapes";
import type { Change } from "@/packages/timeline/changes";
import type { ProjectDocument } from "@/packages/timeline/schema";
import { OF_USER } from "../accounts/tables";
import { jsonText, moment, NOW } from "../database/columns";

export const projects = pgTable(
  "projects",
  {
    id: text().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(...OF_USER),
    revision: integer().notNull(),
    summary: jsonText().$type<ProjectSummary>().notNull(),
    /** The document as it was before the rows in `project_edits`. */
    snapshot: jsonText().$type<ProjectDocument>().notNull(),
    updatedAt: moment().notNull().default(NOW),
  },
  (table) => [index().on(table.ownerId)],
);

export const OF_PROJECT = [() => projects.id, { onDelete: "cascade" }] as const;

/** Live edits since the snapshot, so that a move writes one small row. They name no author. */
export const projectEdits = pgTable(
  "project_edits",
  {
    projectId: text()
      .notNull()
      .references(...OF_PROJECT),
    revision: integer().notNull(),
    changes: jsonText().$type<Change[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.revision] })],
);
