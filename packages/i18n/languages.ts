export type Messages = Record<string, string>;

export interface Language {
  code: string;
  /** In the language itself. */
  name: string;
  load(): Promise<{ default: Messages }>;
}

/** Besides English, which is always loaded. To add one, add `locales/<code>.json` and its line here. */
export const TRANSLATIONS: readonly Language[] = [
  { code: "es", name: "Español", load: () => import("./locales/es.json") },
  { code: "pt", name: "Português", load: () => import("./locales/pt.json") },
  { code: "fr", name: "Français", load: () => import("./locales/fr.json") },
  { code: "de", name: "Deutsch", load: () => import("./locales/de.json") },
  { code: "it", name: "Italiano", load: () => import("./locales/it.json") },
  { code: "nl", name: "Nederlands", load: () => import("./locales/nl.json") },
  { code: "pl", name: "Polski", load: () => import("./locales/pl.json") },
  { code: "tr", name: "Türkçe", load: () => import("./locales/tr.json") },
  { code: "ru", name: "Русский", load: () => import("./locales/ru.json") },
  { code: "ar", name: "العربية", load: () => import("./locales/ar.json") },
  { code: "ja", name: "日本語", load: () => import("./locales/ja.json") },
];
