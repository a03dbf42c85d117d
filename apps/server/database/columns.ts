import { sql, type SQL } from "drizzle-orm";
import { customType, type AnyPgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";

/** JSON kept as text, since jsonb refuses the NUL that a pasted title may hold. */
export const jsonText = customType<{ data: unknown; driverData: string }>({
  dataType: () => "text",
  toDriver: (value) => JSON.stringify(value),
  fromDriver: (text) => JSON.parse(text),
});

/** A moment, in the ISO form that the API sends. */
export const moment = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp with time zone",
  fromDriver: (text) => new Date(text).toISOString(),
});

export const NOW = sql`now()`;

export function fromNow(seconds: number): SQL {
  return sql`now() + make_interval(secs => ${seconds})`;
}

export const HOUR_S = 3600;
export const DAY_S = 24 * HOUR_S;

/** Compares a uuid column with a caller's text, which matches nothing if it is no uuid. */
export function eqUuid(column: AnyPgColumn, text: string): SQL {
  return z.uuid().safeParse(text).success ? sql`${column} = ${text}` : sql`false`;
}
