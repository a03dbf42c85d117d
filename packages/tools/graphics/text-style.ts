export const FONTS = ["sans", "condensed", "serif", "rounded", "handwritten", "mono"] as const;
export type Font = (typeof FONTS)[number];

/** Tried in turn for letters that the chosen font lacks. Chinese, Japanese, Korean and emoji come from the device. */
export const FALLBACK_FONTS = ["sans", "scripts"] as const;

export const ALIGNMENTS = ["left", "centre", "right"] as const;

export interface TextStyle {
  font: Font;
  bold: boolean;
  sizePx: number;
  colour: string;
  align: (typeof ALIGNMENTS)[number];
  maxWidthPx: number;
  /** As a share of the font's size. */
  outline: number;
  outlineColour: string;
  shadow: boolean;
  /** 0 to 1. */
  backgroundOpacity: number;
  backgroundColour: string;
}

/** White, centred and bare. */
export function textStyle(style: Pick<TextStyle, "sizePx" | "maxWidthPx"> & Partial<TextStyle>): TextStyle {
  return {
    font: "sans",
    bold: true,
    colour: "#ffffff",
    align: "centre",
    outline: 0,
    outlineColour: "#000000",
    shadow: false,
    backgroundOpacity: 0,
    backgroundColour: "#000000",
    ...style,
  };
}

export function fontFamily(font: string): string {
  return `bundled-${font}`;
}

export function cssFont({ font, bold }: Pick<TextStyle, "font" | "bold">, sizePx: number): string {
  return `${bold ? 700 : 400} ${sizePx}px ${[font, ...FALLBACK_FONTS].map(fontFamily).join(",")},sans-serif`;
}
