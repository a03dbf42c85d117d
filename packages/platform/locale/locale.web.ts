/** Most wanted first. */
export function deviceLanguageTags(): readonly string[] {
  return navigator.languages;
}

/** Tells the system, for screen readers, fonts and scroll bars. */
export function applyLanguage(tag: string, direction: "ltr" | "rtl"): void {
  document.documentElement.lang = tag;
  document.documentElement.dir = direction;
}
