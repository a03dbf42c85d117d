import { chromaOf, hueOf, rgbOfHue } from "@/packages/tools/colour/hue";
import type { Rgb } from "@/packages/tools/plan/layer";
import { hexOfRgb, rgbOfHex } from "@/packages/tools/plan/rgb";

/** Hue in degrees; the others from 0 to 100. */
export interface Hsv {
  hue: number;
  saturation: number;
  brightness: number;
}

export function hsvOfHex(hex: string): Hsv {
  const colour = rgbOfHex(hex);
  const most = Math.max(...colour);
  return { hue: hueOf(colour), saturation: (100 * chromaOf(colour)) / most || 0, brightness: 100 * most };
}

export function hexOfHsv({ hue, saturation, brightness }: Hsv): string {
  return hexOfRgb(
    rgbOfHue(hue).map((pure) => (brightness / 100) * (1 - (saturation / 100) * (1 - pure))) as Rgb,
  );
}
