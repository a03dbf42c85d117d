import caveatLatin from "@fontsource-variable/caveat/files/caveat-latin-wght-normal.woff2";
import caveatLatinExt from "@fontsource-variable/caveat/files/caveat-latin-ext-wght-normal.woff2";
import caveatCyrillic from "@fontsource-variable/caveat/files/caveat-cyrillic-wght-normal.woff2";
import interLatin from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";
import interLatinExt from "@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2";
import interCyrillic from "@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2";
import interGreek from "@fontsource-variable/inter/files/inter-greek-wght-normal.woff2";
import interVietnamese from "@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2";
import notoSansArabic from "@fontsource-variable/noto-sans-arabic/files/noto-sans-arabic-arabic-wght-normal.woff2";
import notoSansDevanagari from "@fontsource-variable/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-wght-normal.woff2";
import notoSansHebrew from "@fontsource-variable/noto-sans-hebrew/files/noto-sans-hebrew-hebrew-wght-normal.woff2";
import notoSansThai from "@fontsource-variable/noto-sans-thai/files/noto-sans-thai-thai-wght-normal.woff2";
import nunitoLatin from "@fontsource-variable/nunito/files/nunito-latin-wght-normal.woff2";
import nunitoLatinExt from "@fontsource-variable/nunito/files/nunito-latin-ext-wght-normal.woff2";
import nunitoCyrillic from "@fontsource-variable/nunito/files/nunito-cyrillic-wght-normal.woff2";
import nunitoVietnamese from "@fontsource-variable/nunito/files/nunito-vietnamese-wght-normal.woff2";
import oswaldLatin from "@fontsource-variable/oswald/files/oswald-latin-wght-normal.woff2";
import oswaldLatinExt from "@fontsource-variable/oswald/files/oswald-latin-ext-wght-normal.woff2";
import oswaldCyrillic from "@fontsource-variable/oswald/files/oswald-cyrillic-wght-normal.woff2";
import oswaldVietnamese from "@fontsource-variable/oswald/files/oswald-vietnamese-wght-normal.woff2";
import playfairDisplayLatin from "@fontsource-variable/playfair-display/files/playfair-display-latin-wght-normal.woff2";
import playfairDisplayLatinExt from "@fontsource-variable/playfair-display/files/playfair-display-latin-ext-wght-normal.woff2";
import playfairDisplayCyrillic from "@fontsource-variable/playfair-display/files/playfair-display-cyrillic-wght-normal.woff2";
import playfairDisplayVietnamese from "@fontsource-variable/playfair-display/files/playfair-display-vietnamese-wght-normal.woff2";
import robotoMonoLatin from "@fontsource-variable/roboto-mono/files/roboto-mono-latin-wght-normal.woff2";
import robotoMonoLatinExt from "@fontsource-variable/roboto-mono/files/roboto-mono-latin-ext-wght-normal.woff2";
import robotoMonoCyrillic from "@fontsource-variable/roboto-mono/files/roboto-mono-cyrillic-wght-normal.woff2";
import type { ProjectDocument } from "@/packages/timeline/schema";
import { FALLBACK_FONTS, fontFamily, type Font } from "@/packages/tools/graphics/text-style";

type BundledFont = Font | (typeof FALLBACK_FONTS)[number];

/** A font is several files, one for each group of letters. */
const FONT_FILES: Record<BundledFont, string[]> = {
  sans: [interLatin, interLatinExt, interCyrillic, interGreek, interVietnamese],
  condensed: [oswaldLatin, oswaldLatinExt, oswaldCyrillic, oswaldVietnamese],
  serif: [playfairDisplayLatin, playfairDisplayLatinExt, playfairDisplayCyrillic, playfairDisplayVietnamese],
  rounded: [nunitoLatin, nunitoLatinExt, nunitoCyrillic, nunitoVietnamese],
  handwritten: [caveatLatin, caveatLatinExt, caveatCyrillic],
  mono: [robotoMonoLatin, robotoMonoLatinExt, robotoMonoCyrillic],
  scripts: [notoSansArabic, notoSansDevanagari, notoSansHebrew, notoSansThai],
};

const loading = new Map<BundledFont, Promise<unknown>>();

async function addFace(font: BundledFont, url: string): Promise<void> {
  const face = new FontFace(fontFamily(font), await (await fetch(url)).arrayBuffer(), { weight: "100 900" });
  (self as unknown as { fonts: Set<FontFace> }).fonts.add(await face.load());
}

function load(font: BundledFont): Promise<unknown> {
  const loaded = loading.get(font) ?? Promise.all(FONT_FILES[font].map((url) => addFace(font, url)));
  loading.set(font, loaded);
  loaded.catch(() => loading.delete(font));
  return loaded;
}

/** Text is measured while a frame is planned, so its fonts must be ready before that. */
export async function loadFontsFor({ graphics, captions }: ProjectDocument): Promise<void> {
  if (graphics.length === 0 && captions.length === 0) return;
  const named = new Set([...FALLBACK_FONTS, ...graphics.map(({ params }) => params.font)]);
  await Promise.all((Object.keys(FONT_FILES) as BundledFont[]).filter((font) => named.has(font)).map(load));
}
