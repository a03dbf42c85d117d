import { createInstance, type TFunction } from "i18next";
import { initReactI18next, useTranslation } from "react-i18next";
import { applyLanguage, deviceLanguageTags } from "@/packages/platform/locale";
import { toEditorError } from "@/packages/timeline/errors";
import english from "./locales/en.json";
import { createFormat, type Format } from "./format";
import { TRANSLATIONS } from "./languages";
import { matchLanguage } from "./match-language";

export { parseNumber, type Format } from "./format";
export { useTranslation, type TFunction };

export const LANGUAGES = [{ code: "en", name: "English" }, ...TRANSLATIONS];

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  load: "currentOnly",
  resources: { en: { translation: english } },
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // React shows every string as text.
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

const directionOf = (code: string): "ltr" | "rtl" => (code === "ar" ? "rtl" : "ltr");
let wanted = "en";

/** Null follows the device. Only the language in use is loaded. */
export async function setLanguage(choice: string | null): Promise<void> {
  const codes = LANGUAGES.map(({ code }) => code);
  const code = (wanted = matchLanguage(choice ? [choice] : deviceLanguageTags(), codes));
  const messages = await TRANSLATIONS.find((language) => language.code === code)?.load();
  if (wanted !== code) return;
  if (messages) i18n.addResourceBundle(code, "translation", messages.default);
  applyLanguage(code, directionOf(code));
  await i18n.changeLanguage(code);
}

export function useIsRightToLeft(): boolean {
  return directionOf(useTranslation().i18n.language) === "rtl";
}

const formats = new Map<string, Format>();

/** In the device's region where it speaks the language: en-GB writes dates its own way. */
export function formatFor(code: string): Format {
  if (!formats.has(code)) {
    const regional = deviceLanguageTags().find((tag) => new RegExp(`^${code}-[A-Z]{2}$`).test(tag));
    formats.set(code, createFormat(regional ?? code));
  }
  return formats.get(code)!;
}

export function useFormat(): Format {
  return formatFor(useTranslation().i18n.language);
}

/** Also takes the `{ code, details }` that the store and the engine's events hold. */
export function describeError(t: TFunction, error: unknown): string {
  const { code, details } = isStoredError(error) ? error : toEditorError(error);
  const defaultValue = t("errors.unexpected", { cause: code });
  return t(`errors.${code}`, { ...details, defaultValue });
}

function isStoredError(error: unknown): error is { code: string; details: object } {
  return typeof error === "object" && error !== null && "code" in error && "details" in error;
}
