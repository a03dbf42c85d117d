import { hexOfRgb, rgbOfHex } from "@/packages/tools/plan/rgb";

/** Hue in degrees; the others from 0 to 100. */
export interface Hsv {
  hue: number;
  saturation: number;
  brightness: number;
}

export function hsvOfHex(hex: string): Hsv {
  const [red, green, blue] = rgbOfHex(hex);
  const most = Math.max(red, green, blue);
  const spread = most - Math.min(red, green, blue);
  const sector = [(green - blue) / spread + 6, (blue - red) / spread + 2, (red - green) / spread + 4][
    [red, green, blue].indexOf(most)
  ];
  return { hue: (sector * 60) % 360 || 0, saturation: (100 * spread) / most || 0, brightness: 100 * most };
}

export function hexOfHsv({ hue, saturation, brightness }: Hsv): string {
  const channel = (offset: number): number => {
    const sector = (offset + hue / 60) % 6;
    return (brightness / 100) * (1 - (saturation / 100) * Math.max(0, Math.min(sector, 4 - sector, 1)));
  };
  return hexOfRgb([channel(5), channel(3), channel(1)]);
}
