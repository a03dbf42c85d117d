// The pictures that both compositors are tested on.
import { afterAll, beforeAll } from "vitest";
import { rawFrame, startCompositor, type LayerSketch } from "./compositor";
import type { Request } from "./compositor-page";
import { colourAt } from "./judge";
import { PATCHES } from "./made-clips";

export const size = { widthPx: 320, heightPx: 180 };
export const large = { widthPx: 640, heightPx: 360 };
export const CORNERS = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
  [255, 255, 0],
  [0, 255, 255],
  [255, 0, 255],
  [0, 0, 0],
  [255, 255, 255],
];
export const COLOURS = [...PATCHES, ...CORNERS];

/** A row of equal patches. */
export function patches(width: number, height: number) {
  const level = (channel: number) =>
    COLOURS.map((colour, index) => `${colour[channel]}*eq(X,${index})`).join("+");
  return `color=s=${COLOURS.length}x2,format=gbrp,geq=r='${level(0)}':g='${level(1)}':b='${level(2)}':i=n,scale=${width}:${height}:flags=neighbor`;
}
export const BUSY = "testsrc2=s=640x360,format=gbrp,gblur=0.7";
export const SMOOTH = "mandelbrot=s=640x360:maxiter=40,format=gbrp,gblur=1.5";

export let page: Awaited<ReturnType<typeof startCompositor>>;
export const request = (layers: LayerSketch[], rest: Partial<Request> = {}): Request => ({
  document: page.documentOf(layers),
  size,
  ...rest,
});
export const effect = (type: string, params = {}) => ({ effects: [{ type, params }] });

export async function frameOf(layers: LayerSketch[], rest?: Partial<Request>) {
  const rgba = await page.rgba(request(layers, rest));
  return { width: size.widthPx, height: size.heightPx, rgb: rgba.filter((_, index) => index % 4 < 3) };
}

export async function patchColours(layers: LayerSketch[], rest?: Partial<Request>) {
  const frame = await frameOf(layers, rest);
  return COLOURS.flatMap((_, index) => colourAt(frame, (index + 0.5) / COLOURS.length, 0.5, 0.006));
}

/** Opens `page` with the pictures, for the tests of one file. */
export function withPictures() {
  beforeAll(async () => {
    page = await startCompositor();
    await page.addPicture("patches", rawFrame(patches(320, 180)), size);
    await page.addPicture("busy", rawFrame(BUSY), large);
    await page.addPicture("smooth", rawFrame(SMOOTH), large);
    await page.addPicture("next", rawFrame("color=white:s=320x180"), size);
    await page.addPicture("grey", rawFrame("color=0x6080b0:s=320x180,format=gbrp"), size);
    await page.addPicture(
      "ramp",
      rawFrame("color=s=64x36,format=gbrp,geq=r=X*255/63:g=X*255/63:b=X*255/63"),
      {
        widthPx: 64,
        heightPx: 36,
      },
    );
    const disc =
      "color=s=181x181,format=gbrap,geq=r=250:g=40:b=20:a='255*clip((80-hypot(X-90,Y-90))/30,0,1)'";
    await page.addPicture(
      "sticker",
      rawFrame(disc, { format: "I420A" }),
      { widthPx: 181, heightPx: 181 },
      { format: "I420A" },
    );
    await page.addPicture(
      "disc",
      rawFrame(disc, { format: "RGBA" }),
      { widthPx: 181, heightPx: 181 },
      { format: "RGBA" },
    );
  });
  afterAll(() => page.close());
}
