export type Messages = Record<string, string>;

export interface Language {
  code: string;
  /** In the language itself. */
  name: string;
  load(): Promise<{ default: Messages }>;
}

/** Besides English, which is always loaded. To add one, add `locales/<code>.json` and its line here. */
export const TRANSLATIONS: readonly Language[] = [];
