import { count, eq, getTableColumns, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Services } from "../services";

/** A table, another library's table as "schema.name", or a file or "folder/" in DATA_DIR. */
export type Store = PgTable | string;

/** How one kind of a user's data is shown, handed over and removed. */
export interface PersonalRule {
  /** Names it in Your data, the download and the receipt. Its words are `cloud.kinds.<kind>`. */
  kind: string;
  stores: Store[];
  measure?(services: Services, userId: string): Promise<{ count: number; bytes: number }>;
  download?(services: Services, userId: string): AsyncIterable<unknown>;
  /** Safe to stop and to repeat. Returns how many it removed. */
  purge(services: Services, userId: string): Promise<number>;
}

/** A store that deletion leaves alone. */
export interface KeptRule {
  stores: Store[];
  because: string;
}

export type DeletionRule = PersonalRule | KeptRule;

export function isPersonal(rule: DeletionRule): rule is PersonalRule {
  return "purge" in rule;
}

export function keptRule(store: Store, because: string): KeptRule {
  return { stores: [store], because };
}

/** For the rows that a column ties to the user. `shown` limits what the download holds. */
export function rowsRule(kind: string, userColumn: PgColumn, shown?: Record<string, PgColumn>): PersonalRule {
  const table = userColumn.table as PgTable;
  return {
    kind,
    stores: [table],
    async measure({ db }, userId) {
      const [held] = await db
        .select({ count: count(), bytes: sql`coalesce(sum(pg_column_size(${table}.*)), 0)`.mapWith(Number) })
        .from(table)
        .where(eq(userColumn, userId));
      return held;
    },
    async *download({ db }, userId) {
      yield* await db
        .select(shown ?? getTableColumns(table))
        .from(table)
        .where(eq(userColumn, userId));
    },
    async purge({ db }, userId) {
      return (await db.delete(table).where(eq(userColumn, userId)).returning({ userColumn })).length;
    },
  };
}
