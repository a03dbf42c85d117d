import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { parseDocument } from "@/packages/timeline/parse";
import { packLut } from "@/packages/tools/colour/lut";
import { keyPlateAnalysis } from "@/packages/tools/compositing/chroma-key";
import { TRANSITION_STYLES } from "@/packages/tools/compositing/transitions";
import { planFrame } from "@/packages/tools/plan/frame-plan";
import { BLEND_MODES, type Rgb } from "@/packages/tools/plan/layer";
import { compilePlan } from "@/packages/tools/plan/render-plan";
import { inForm, rawFrame, startCompositor, type LayerSketch, type PictureForm } from "../support/compositor";
import type { Request } from "../support/compositor-page";
import { activityAt, footageSamples } from "../support/footage-samples";
import { colourAt, ffmpeg, largestDifference, meanDifference } from "../support/judge";
import { PATCHES } from "../support/made-clips";
import { PICTURE_EFFECTS, PICTURE_TOOLS } from "../support/picture-tools";
import { screenScene } from "../support/screen-scene";

const size = { widthPx: 320, heightPx: 180 };
const large = { widthPx: 640, heightPx: 360 };
const CORNERS = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
  [255, 255, 0],
  [0, 255, 255],
  [255, 0, 255],
  [0, 0, 0],
  [255, 255, 255],
];
const COLOURS = [...PATCHES, ...CORNERS];

/** A row of equal patches. */
function patches(width: number, height: number) {
  const level = (channel: number) =>
    COLOURS.map((colour, index) => `${colour[channel]}*eq(X,${index})`).join("+");
  return `color=s=${COLOURS.length}x2,format=gbrp,geq=r='${level(0)}':g='${level(1)}':b='${level(2)}':i=n,scale=${width}:${height}:flags=neighbor`;
}
const BUSY = "testsrc2=s=640x360,format=gbrp,gblur=0.7";
const SMOOTH = "mandelbrot=s=640x360:maxiter=40,format=gbrp,gblur=1.5";

let page: Awaited<ReturnType<typeof startCompositor>>;
const request = (layers: LayerSketch[], rest: Partial<Request> = {}): Request => ({
  document: page.documentOf(layers),
  size,
  ...rest,
});
const effect = (type: string, params = {}) => ({ effects: [{ type, params }] });

async function frameOf(layers: LayerSketch[], rest?: Partial<Request>) {
  const rgba = await page.rgba(request(layers, rest));
  return { width: size.widthPx, height: size.heightPx, rgb: rgba.filter((_, index) => index % 4 < 3) };
}

async function patchColours(layers: LayerSketch[], rest?: Partial<Request>) {
  const frame = await frameOf(layers, rest);
  return COLOURS.flatMap((_, index) => colourAt(frame, (index + 0.5) / COLOURS.length, 0.5, 0.006));
}

beforeAll(async () => {
  page = await startCompositor();
  await page.addPicture("patches", rawFrame(patches(320, 180)), size);
  await page.addPicture("busy", rawFrame(BUSY), large);
  await page.addPicture("smooth", rawFrame(SMOOTH), large);
  await page.addPicture("next", rawFrame("color=white:s=320x180"), size);
  await page.addPicture("grey", rawFrame("color=0x6080b0:s=320x180,format=gbrp"), size);
  await page.addPicture("ramp", rawFrame("color=s=64x36,format=gbrp,geq=r=X*255/63:g=X*255/63:b=X*255/63"), {
    widthPx: 64,
    heightPx: 36,
  });
  const disc = "color=s=181x181,format=gbrap,geq=r=250:g=40:b=20:a='255*clip((80-hypot(X-90,Y-90))/30,0,1)'";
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

describe("the GPU compositor", () => {
  async function expectAgreement(name: string, cpuRequest: Request) {
    const [cpu, gpu] = [await page.planes(cpuRequest), await page.planes({ ...cpuRequest, choice: "gpu" })];
    expect(await page.call("kindOf", "gpu"), name).toBe("gpu");
    expect(meanDifference(cpu, gpu), name).toBeLessThan(0.5);
    expect(
      cpu.filter((level, index) => Math.abs(level - gpu[index]) > 2).length / cpu.length,
      name,
    ).toBeLessThan(0.01);
    return cpu;
  }

  test("agrees with the CPU for every picture tool", async () => {
    const pair = (effects: unknown[]) =>
      request(
        [
          { asset: "smooth" },
          { asset: "busy", effects: [{ type: "transform", params: { scale: 0.9 } }, ...effects] },
        ],
        { timelineMs: 500 },
      );
    const plain = await page.planes(pair([]));
    const idle: string[] = [];
    for (const one of PICTURE_EFFECTS) {
      if ((await expectAgreement(one.type, pair([one]))).equals(plain)) idle.push(one.type);
    }
    expect(idle).toEqual([]);
  });

  test("agrees for the tools that need an analysis, a file or a mask", async () => {
    const footage = footageSamples(60, (frame) => ({
      x: 0.01 * Math.sin(2 * frame),
      y: 0.008 * Math.cos(3 * frame),
      turn: 0.01 * Math.sin(frame),
      activity: activityAt(0.8),
    }));
    const mask = { assetId: "ramp" };
    const needy: Record<string, object> = {
      stabilise: {},
      reframe: {},
      lutImport: { lut: packLut(9, (colour) => void colour.reverse()) },
      speed: { blendFrames: true },
      magicMask: mask,
      backgroundBlur: mask,
      textBehindPerson: mask,
    };
    const graphics = [{ id: "card", type: "shapes", durationMs: 2000 }];
    const speedKeyframes = [{ atMs: 0, speed: 0.5 }];
    const clipWith = (effects: object): Request => ({
      document: page.documentOf([{ asset: "busy", speedKeyframes, ...effects }], { graphics }),
      size: { widthPx: 240, heightPx: 180 },
      timelineMs: 500,
      analysis: { footage },
    });
    const plain = await page.planes(clipWith({}));
    for (const [type, params] of Object.entries(needy))
      expect((await expectAgreement(type, clipWith(effect(type, params)))).equals(plain), type).toBe(false);

    const covered = [...PICTURE_EFFECTS.map(({ type }) => type), ...Object.keys(needy)];
    expect(PICTURE_TOOLS.map(({ key }) => key).filter((key) => !covered.includes(key))).toEqual([]);
  });

  test("agrees for every preset of the looks", async () => {
    const small = { size: { widthPx: 160, heightPx: 90 }, timelineMs: 500 };
    for (const { key, presets = {} } of PICTURE_TOOLS.filter(({ group }) => group === "looks")) {
      for (const [name, params] of Object.entries(presets))
        await expectAgreement(
          `${key} ${name}`,
          request([{ asset: "smooth", ...effect(key, params) }], small),
        );
    }
  });

  test("agrees for a blur and an overlay that follow a track", async () => {
    const along = (from: number, to: number) => ({
      keyframes: [
        { atMs: 0, value: from },
        { atMs: 1000, value: to },
      ],
    });
    const layers = [
      { asset: "busy", ...effect("regionBlur", { x: along(30, 70), y: along(60, 40), style: "pixelate" }) },
      { asset: "sticker", ...effect("transform", { x: along(-0.3, 0.2), scale: along(0.3, 0.5) }) },
    ];
    const early = await expectAgreement("early", request(layers, { timelineMs: 133 }));
    expect((await expectAgreement("late", request(layers, { timelineMs: 767 }))).equals(early)).toBe(false);
  });

  test("agrees for hair, glass and a coloured veil keyed with a plate, and for their matte", async () => {
    const scene = screenScene({ width: 320, height: 180, frames: 1, veil: [230, 60, 60], hasGlass: true });
    await page.addPicture("filmed", ffmpeg("-i", scene.foreground, "-f", "rawvideo", "-"), size);
    const study = keyPlateAnalysis.request(
      await page.engine.importFile(scene.foreground),
      { startMs: 0, endMs: 1 },
      { keyColour: scene.keyColour },
    );
    const analysis = { keyPlate: await page.engine.engine.call("analyse", study) };
    for (const showMatte of [false, true]) {
      const layers = [{ asset: "smooth" }, { asset: "filmed", ...effect("chromaKey", { showMatte }) }];
      await expectAgreement(`matte ${showMatte}`, request(layers, { analysis }));
    }
  });

  test("agrees for transitions, blends, mattes, titles and odd sources", async () => {
    for (const style of TRANSITION_STYLES) {
      const clips = [
        { asset: "smooth", outMs: 1000 },
        { asset: "busy", slot: "V1", startMs: 1000, ...effect("transitions", { style }) },
      ];
      await expectAgreement(style, request(clips, { timelineMs: 900 }));
    }
    for (const mode of BLEND_MODES)
      await expectAgreement(
        mode,
        request([{ asset: "busy" }, { asset: "disc", ...effect("blendMode", { mode }) }]),
      );
    for (const matte of [
      { kind: "raster", raster: true, space: "picture" },
      { kind: "media", mask: "ramp" },
    ]) {
      await expectAgreement(
        matte.kind,
        request([{ asset: "busy" }, { asset: "smooth" }], { top: { mattes: [matte] }, blendFrames: true }),
      );
    }
    const key = { keyColour: "#ffffff", shrink: 30, feather: 30, left: 10 };
    await expectAgreement(
      "grey key",
      request([{ asset: "smooth" }, { asset: "patches", ...effect("chromaKey", key) }]),
    );
    const form = { format: "NV12", matrix: "smpte170m", fullRange: true, rotationDegrees: 90 } as const;
    await page.addPicture(
      "odd",
      rawFrame(`${BUSY},scale=333:201`, form),
      { widthPx: 333, heightPx: 201 },
      form,
      { widthPx: 201, heightPx: 333 },
    );
    const graphics = [{ id: "bar", type: "shapes", durationMs: 2000, ...effect("blur") }];
    await expectAgreement("odd", {
      document: page.documentOf([{ asset: "odd" }], { graphics }),
      size,
      timelineMs: 1000,
    });
  });

  test("hands the very frame that it fails on to the CPU when its context is lost", async () => {
    const graded = request([{ asset: "busy", ...effect("filters") }]);
    await page.call("loseGpu");
    expect((await page.planes({ ...graded, choice: "gpu" })).equals(await page.planes(graded))).toBe(true);
    expect(await page.call("kindOf", "gpu")).toBe("cpu");
  });
});
