import { describe, expect, test } from "vitest";
import { parseDocument } from "@/packages/timeline/parse";
import { planFrame } from "@/packages/tools/plan/frame-plan";
import { BLEND_MODES, type Rgb } from "@/packages/tools/plan/layer";
import { compilePlan } from "@/packages/tools/plan/render-plan";
import { inForm, rawFrame, type PictureForm } from "../support/compositor";
import {
  size,
  large,
  COLOURS,
  patches,
  BUSY,
  page,
  request,
  effect,
  frameOf,
  patchColours,
  withPictures,
} from "../support/compositor-pictures";
import { colourAt, ffmpeg, largestDifference, meanDifference } from "../support/judge";

withPictures();

describe("the CPU compositor", () => {
  test.each<[PictureForm, number, number]>([
    [{}, 640, 360],
    [{}, 321, 181],
    [{ format: "NV12", matrix: "smpte170m" }, 480, 270],
    [{ fullRange: true }, 320, 180],
    [{ format: "I422", matrix: "smpte170m", fullRange: true }, 240, 136],
    [{ format: "I444" }, 320, 180],
    [{ format: "I420P10" }, 640, 180],
    [{ format: "I444P12" }, 320, 180],
    [{ format: "RGBA" }, 333, 187],
  ])("keeps colours within 2 levels from %j at %i by %i", async (form, widthPx, heightPx) => {
    await page.addPicture(
      "form",
      rawFrame(patches(widthPx, heightPx), form),
      { widthPx, heightPx },
      form,
      size,
    );
    expect(largestDifference(await patchColours([{ asset: "form" }]), COLOURS.flat())).toBeLessThanOrEqual(2);
  });

  test.each([
    [90, "transpose=cclock", { widthPx: 360, heightPx: 640 }],
    [180, "hflip,vflip", large],
    [270, "transpose=clock", { widthPx: 360, heightPx: 640 }],
  ])("stands a frame turned by %i upright", async (rotationDegrees, stored, storedSize) => {
    await page.addPicture("turned", rawFrame(`${BUSY},${stored}`), storedSize, { rotationDegrees }, large);
    expect(
      meanDifference(await page.planes(request([{ asset: "turned" }])), rawFrame(`${BUSY},scale=320:180`)),
    ).toBeLessThan(0.7);
  });

  test.each([
    [1280, 720],
    [426, 240],
    [320, 180],
    [96, 54],
  ])("scales to %i by %i as FFmpeg's bicubic does, with colour in its place", async (widthPx, heightPx) => {
    const scale = `scale=${widthPx}:${heightPx}:in_h_chr_pos=0:out_h_chr_pos=0:flags=bicubic+accurate_rnd`;
    const ours = await page.planes(request([{ asset: "busy" }], { size: { widthPx, heightPx } }));
    const theirs = ffmpeg(
      "-filter_complex",
      `${inForm(BUSY)},${scale}`,
      "-frames:v",
      "1",
      "-f",
      "rawvideo",
      "-",
    );
    const lumaBytes = widthPx * heightPx;
    expect(meanDifference(ours.subarray(0, lumaBytes), theirs)).toBeLessThan(0.5);
    expect(meanDifference(ours.subarray(lumaBytes), theirs.subarray(lumaBytes))).toBeLessThan(0.7);
  });

  test.each([0, 25])("shrinks stripes of one pixel to an even grey, turned by %i", async (rotation) => {
    await page.addPicture(
      "stripes",
      rawFrame("color=s=640x360,format=gbrp,geq=r='255*mod(X,2)':g='255*mod(X,2)':b='255*mod(X,2)'"),
      large,
    );
    const planes = await page.planes(
      request([{ asset: "stripes", ...effect("transform", { scale: 0.83, rotation }) }]),
    );
    expect(
      largestDifference(planes.subarray(90 * 320 + 110, 90 * 320 + 210), Array(100).fill(125.5)),
    ).toBeLessThan(4);
  });

  test("hands on an untouched frame, and one under a clear or hidden layer, bit for bit", async () => {
    const original = rawFrame(BUSY);
    const stacks = [
      [{ asset: "smooth" }, { asset: "busy" }],
      [{ asset: "busy" }, { asset: "smooth", ...effect("transform", { opacity: 0 }) }],
    ];
    for (const layers of stacks)
      expect((await page.planes(request(layers, { size: large }))).equals(original)).toBe(true);
  });

  test("grades saturated colours within 2 levels of the tools' own arithmetic", async () => {
    for (const filter of ["vivid", "noir", "faded"]) {
      const layers = [{ asset: "patches", ...effect("filters", { filter, strength: 100 }) }];
      const [{ colour: steps }] = planFrame(
        compilePlan(parseDocument(page.documentOf(layers))),
        0,
        size,
        () => undefined,
      ).layers;
      const before = await patchColours([{ asset: "patches" }]);
      const expected = COLOURS.flatMap((_, index) => {
        const colour = before.slice(3 * index, 3 * index + 3).map((level) => level / 255) as Rgb;
        steps.forEach((step) => step.apply(colour));
        return colour.map((share) => 255 * Math.min(1, Math.max(0, share)));
      });
      expect(steps).toHaveLength(1);
      expect(meanDifference(await patchColours(layers), expected)).toBeLessThan(1);
      expect(largestDifference((await patchColours(layers)).slice(0, 24), expected)).toBeLessThanOrEqual(2);
    }
  });

  test.each(["cinematicPolish", "vignette"])(
    "dithers %s with no stripes down a flat colour",
    async (type) => {
      const planes = await page.planes(
        request(
          [
            {
              asset: "grey",
              ...effect(type, type === "vignette" ? { amount: 10 } : { grain: 0, vignette: 10 }),
            },
          ],
          { size: large },
        ),
      );
      const columnMean = (x: number) =>
        Array.from({ length: 48 }, (_, row) => planes[(156 + row) * large.widthPx + x]).reduce(
          (sum, level) => sum + level,
        ) / 48;
      const steps = Array.from({ length: large.widthPx - 1 }, (_, x) =>
        Math.abs(columnMean(x + 1) - columnMean(x)),
      );
      expect(Math.max(...steps)).toBeLessThan(0.3);
    },
  );

  test("blends on the gamma-encoded values in every mode", async () => {
    const formulas: Record<string, (below: number, above: number) => number> = {
      normal: (_, above) => above,
      screen: (below, above) => below + above - below * above,
      add: (below, above) => Math.min(1, below + above),
      multiply: (below, above) => below * above,
      overlay: (below, above) => (below <= 0.5 ? 2 * below * above : 1 - 2 * (1 - below) * (1 - above)),
      darken: Math.min,
      lighten: Math.max,
      difference: (below, above) => Math.abs(below - above),
    };
    for (const mode of BLEND_MODES) {
      const expected = COLOURS.flatMap((colour) =>
        colour.map((level, at) => 255 * formulas[mode](level / 255, [0x60, 0x80, 0xb0][at] / 255)),
      );
      const got = await patchColours([
        { asset: "patches" },
        { asset: "grey", ...effect("blendMode", { mode }) },
      ]);
      expect(largestDifference(got, expected), mode).toBeLessThanOrEqual(3.5);
    }
  });

  test.each(["disc", "sticker"])(
    "lays the soft alpha of a %s over the picture with no dark fringe",
    async (asset) => {
      const frame = await frameOf([{ asset: "next" }, { asset, ...effect("transform", { rotation: 30 }) }]);
      for (const awayPx of [0, 55, 65, 75, 86]) {
        const alpha = Math.min(1, Math.max(0, (80 - (awayPx * 181) / 180) / 30));
        const expected = [250, 40, 20].map((level) => 255 + alpha * (level - 255));
        expect(
          largestDifference(colourAt(frame, 0.5, 0.5 + awayPx / 180 - 1e-3, 0.004), expected),
        ).toBeLessThan(5);
      }
    },
  );

  test("takes a matte from a raster or a mask video, and mixes in the next frame", async () => {
    const under = (matte: object) =>
      frameOf([{ asset: "grey" }, { asset: "next" }], { top: { mattes: [matte] } });
    const redAt = (frame: Awaited<ReturnType<typeof frameOf>>) =>
      [0.25, 0.75].map((x) => colourAt(frame, x, 0.5)[0]);
    expect(
      largestDifference(redAt(await under({ kind: "raster", raster: true, space: "frame" })), [255, 96]),
    ).toBeLessThan(2);
    expect(
      largestDifference(redAt(await under({ kind: "media", mask: "ramp", invert: true })), [216, 135]),
    ).toBeLessThan(3);
    expect(
      largestDifference(redAt(await frameOf([{ asset: "grey" }], { blendFrames: true })), [136, 136]),
    ).toBeLessThan(2);
  });

  test("takes no more memory for the thousandth frame than for the hundredth", async () => {
    const grow = {
      keyframes: [
        { atMs: 0, value: 0.9 },
        { atMs: 1000, value: 0.1 },
      ],
    };
    const moving = [
      { asset: "busy", ...effect("cinematicPolish") },
      { asset: "disc", ...effect("transform", { scale: grow, rotation: 9 }) },
    ];
    const tiny = request(moving, { size: { widthPx: 160, heightPx: 90 } });
    await page.call("millisecondsPerFrame", tiny, 100);
    const bytes = await page.call<number>("heapBytes");
    await page.call("millisecondsPerFrame", { ...tiny, timelineMs: 100 }, 900);
    expect(await page.call<number>("heapBytes")).toBeLessThan(bytes + 2 ** 18);
  });
});
