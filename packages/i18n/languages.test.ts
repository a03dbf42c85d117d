import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import english from "./locales/en.json";
import { TRANSLATIONS, type Messages } from "./languages";
import { matchLanguage } from "./match-language";

const PLURAL = /_(zero|one|two|few|many|other)$/;
const placeholders = (text: string) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();

/** What keeps a language from saying all that English says. */
function faultsOf(code: string, messages: Messages, source: Messages): string[] {
  const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
  const wanted = new Map(
    Object.entries(source).flatMap(([key, text]) => {
      if (!PLURAL.test(key)) return [[key, text] as const];
      return key.endsWith("_other")
        ? pluralCategories.map((form) => [key.replace(PLURAL, `_${form}`), text] as const)
        : [];
    }),
  );
  const faults = Object.keys(messages).flatMap((key) => (wanted.has(key) ? [] : `${key} is not in English`));
  for (const [key, text] of wanted) {
    // "One clip" needs no figure.
    const compared = (words: string) =>
      placeholders(words)
        .filter((name) => name !== "{{count}}" || !/_(zero|one|two)$/.test(key))
        .join();
    if (!messages[key]?.trim()) faults.push(`${key} is missing`);
    else if (compared(messages[key]) !== compared(text)) faults.push(`${key} has other placeholders`);
  }
  return faults;
}

test("the check finds a missing message, plural form or placeholder", () => {
  const source = { a: "A {{name}}", b: "B", n_one: "{{count}} clip", n_other: "{{count}} clips" };
  const polish = { a: "A {{nazwa}}", c: "C", n_one: "Klip", n_few: "{{count}} klipy", n_other: "klipu" };
  expect(faultsOf("pl", polish, source).sort()).toEqual([
    "a has other placeholders",
    "b is missing",
    "c is not in English",
    "n_many is missing",
    "n_other has other placeholders",
  ]);
});

test("every language file is listed, and lacks no message or placeholder", async () => {
  const files = readdirSync(join(import.meta.dirname, "locales")).map((name) => name.replace(".json", ""));
  expect(files.sort()).toEqual(["en", ...TRANSLATIONS.map(({ code }) => code)].sort());
  expect(faultsOf("en", english, english)).toEqual([]);
  for (const { code, load } of TRANSLATIONS) {
    expect([code, ...faultsOf(code, (await load()).default, english)]).toEqual([code]);
  }
});

test("every message and error that the app names has its words", () => {
  const root = join(import.meta.dirname, "../..");
  const sources = ["app", "packages"].flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true, encoding: "utf8" })
      .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
      .map((name) => readFileSync(join(root, folder, name), "utf8")),
  );
  const named = sources.flatMap((source) => [
    ...Array.from(source.matchAll(/\b(?:t|toast)\(\s*"([\w.]+)"/g), ([, key]) => key),
    ...Array.from(source.matchAll(/new EditorError\(\s*"([\w.]+)"/g), ([, code]) => `errors.${code}`),
  ]);
  expect(named.length).toBeGreaterThan(200);
  expect([...new Set(named)].filter((key) => !(key in english || `${key}_other` in english))).toEqual([]);
});

test.each([
  [["de-AT", "en"], "de"],
  [["sw-KE", "pt_BR"], "pt"],
  [["zh-CN"], "zh-Hans"],
  [["zh-TW"], "zh-Hant"],
  [["zh-Hans-HK"], "zh-Hans"],
  [["in-ID"], "id"],
  [["sw"], "en"],
])("a device set to %j gets %s", (tags, code) => {
  expect(matchLanguage(tags, ["en", "de", "pt", "id", "zh-Hans", "zh-Hant"])).toBe(code);
});
