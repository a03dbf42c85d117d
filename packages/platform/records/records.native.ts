import { Directory, File, Paths } from "expo-file-system";
import { removeIfThere, toFileError } from "../files/phone-files";
import { assertWritable } from "../write-guard";
import type { Records, RecordTable, StoredRecord } from "./types";

/**
 * A move that overwrites first deletes, so it is not atomic. A record is therefore written as `.part`, renamed
 * to `.next` once whole, and only then moved over `.json`. Readers prefer `.next`.
 */
const WHOLE_SUFFIXES = ["next", "json"] as const;
const WHOLE_NAME = /^(.+)\.(next|json)$/;

const folderOf = (table: RecordTable): Directory => new Directory(Paths.document, "records", table);
const fileOf = (table: RecordTable, key: string, suffix: string): File =>
  new File(folderOf(table), `${key}.${suffix}`);

function read(table: RecordTable, key: string): string | undefined {
  return WHOLE_SUFFIXES.map((suffix) => fileOf(table, key, suffix))
    .find((file) => file.exists)
    ?.textSync();
}

function keys(table: RecordTable): string[] {
  const folder = folderOf(table);
  const entries = folder.exists ? folder.list() : [];
  return [...new Set(entries.flatMap(({ name }) => WHOLE_NAME.exec(name)?.[1] ?? []))];
}

function write({ table, key, text }: StoredRecord): void {
  const [part, next, current] = ["part", ...WHOLE_SUFFIXES].map((suffix) => () => fileOf(table, key, suffix));
  if (text === null) return [part(), current(), next()].forEach(removeIfThere);
  if (next().exists) next().moveSync(current(), { overwrite: true });
  try {
    part().create({ intermediates: true, overwrite: true });
    part().write(text);
    part().moveSync(next());
    next().moveSync(current(), { overwrite: true });
  } catch (error) {
    removeIfThere(part());
    throw toFileError(error);
  }
}

export const records: Records = {
  read: async (table, key) => read(table, key),
  readAll: async (table) => keys(table).map((key) => [key, read(table, key) ?? ""]),
  keys: async (table) => keys(table),
  async write(changed) {
    assertWritable();
    changed.forEach(write);
  },
  eraseAll: async () => removeIfThere(new Directory(Paths.document, "records")),
};
