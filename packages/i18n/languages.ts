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
  { code: "uk", name: "Українська", load: () => import("./locales/uk.json") },
  { code: "ar", name: "العربية", load: () => import("./locales/ar.json") },
  { code: "hi", name: "हिन्दी", load: () => import("./locales/hi.json") },
  { code: "id", name: "Bahasa Indonesia", load: () => import("./locales/id.json") },
  { code: "vi", name: "Tiếng Việt", load: () => import("./locales/vi.json") },
  { code: "th", name: "ไทย", load: () => import("./locales/th.json") },
  { code: "ja", name: "日本語", load: () => import("./locales/ja.json") },
  { code: "ko", name: "한국어", load: () => import("./locales/ko.json") },
  { code: "zh-Hans", name: "简体中文", load: () => import("./locales/zh-Hans.json") },
  { code: "zh-Hant", name: "繁體中文", load: () => import("./locales/zh-Hant.json") },
];
