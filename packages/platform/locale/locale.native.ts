// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { getLocales } from "expo-localization";

export function deviceLanguageTags(): readonly string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

/** I18nManager would need a restart, so the app's root view carries the direction instead. */
export function applyLanguage(_tag: string, _direction: "ltr" | "rtl"): void {}
