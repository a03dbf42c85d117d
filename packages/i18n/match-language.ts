const TRADITIONAL_CHINESE = /-(hant|tw|hk|mo)\b/i;

function codeOf(tag: string): string {
  const base = tag.split(/[-_]/)[0].toLowerCase();
  if (base === "zh") return TRADITIONAL_CHINESE.test(tag) && !/-hans\b/i.test(tag) ? "zh-Hant" : "zh-Hans";
  // Android still reports Indonesian by its old code.
  return base === "in" ? "id" : base;
}

/** The first of a device's languages that the app has, or English. */
export function matchLanguage(deviceTags: readonly string[], codes: readonly string[]): string {
  return deviceTags.map(codeOf).find((code) => codes.includes(code)) ?? "en";
}
