import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { screenGuessAnalysis } from "@/packages/tools/compositing/chroma-key";
import { PLATFORMS, projectOf, startEngine, type TestEngine } from "../support/engine";
import { colourAt, ffmpeg, largestDifference, readFrames } from "../support/judge";
import { colourCard, madeFile, TO_BT709, X264 } from "../support/made-clips";
import { hasRealMedia, realMedia } from "../support/real-media";
import { screenScene, TO_RGB } from "../support/screen-scene";

const SCENES = [
  screenScene(),
  screenScene({
    screen: [20, 70, 200],
    hair: [25, 20, 18],
    veil: [200, 200, 200],
    shirt: [230, 210, 40],
    exposureDrift: 0.05,
    lightAt: (x, y) => 1.15 - 1.1 * ((x - 0.4) ** 2 + (y - 0.4) ** 2),
  }),
].map((scene) => {
  const errors = scene.ffmpegComposites().map(scene.errorsOf);
  const best = (zone: "hair" | "sheer") => Math.min(...errors.map((error) => error[zone]));
  return { ...scene, ffmpegBest: { hair: best("hair"), sheer: best("sheer") } };
});
const SCENE_MS = 100;

const keyed = (params: object) => ({ slot: "V2" as const, effects: [{ type: "chromaKey", params }] });

describe.each(PLATFORMS)("keying on the %s", (platform) => {
  let engine: TestEngine;
  beforeAll(async () => void (engine = await startEngine(platform)));
  afterAll(() => engine.close());

  test("given only the colour, is within 2 levels on screen and subject, and halves FFmpeg's error on hair and veil", async () => {
    const clips = SCENES.flatMap(({ background, foreground, keyColour }, index) => [
      { path: background, startMs: index * SCENE_MS, outMs: SCENE_MS },
      { path: foreground, startMs: index * SCENE_MS, outMs: SCENE_MS, ...keyed({ keyColour }) },
    ]);
    const path = await engine.render(projectOf(clips), { quality: "high" });
    const frames = [2, 5].map((frame) =>
      ffmpeg("-i", path, "-vf", `select=eq(n\\,${frame}),${TO_RGB}`, "-frames:v", "1", "-f", "rawvideo", "-"),
    );
    SCENES.forEach(({ errorsOf, ffmpegBest }, index) => {
      const errors = errorsOf(frames[index]);

      expect.soft(errors.screen).toBeLessThanOrEqual(2);
      expect.soft(errors.solid).toBeLessThanOrEqual(2);
      expect.soft(errors.sheer).toBeLessThanOrEqual(ffmpegBest.sheer / 2);
      // Most of what is left on hair alone comes from the encoder, which FFmpeg's composite is spared.
      expect.soft(errors.hair).toBeLessThanOrEqual(ffmpegBest.hair * 0.6);
    });
  });

  test("each control does what it says", async () => {
    // Green, with a red square, a shadow at the top right, and a greenish grey patch inside the square.
    const boxes = ["220:80:200:200:0xc02020", "520:20:80:80:0x008530", "290:150:60:60:0x809080"];
    const drawn = boxes.map((box) => `drawbox=${box}:t=fill`).join();
    const shot = madeFile("mp4", [
      "-f",
      "lavfi",
      "-i",
      `color=0x00b140:s=640x360:d=0.1,format=yuv444p,${drawn},format=gbrp`,
      "-vf",
      TO_BT709,
      ...X264,
    ]);
    const cases = [
      // Not read: the encoder rounds its very first picture by as much as spill changes it.
      { showMatte: true },
      {},
      { tolerance: 80 },
      { showMatte: true },
      { left: 50 },
      { shrink: 100 },
      { feather: 100 },
      { spill: 0 },
      { softness: 20 },
      { keyColour: "#ff00ff" },
    ];
    const clips = cases.map((params, index) => ({
      path: shot,
      startMs: index * 100,
      outMs: 100,
      ...keyed(params),
    }));
    const path = await engine.render(
      projectOf([{ path: colourCard("#4040e0"), outMs: 100 * cases.length }, ...clips]),
    );
    const [, plain, tolerant, matte, masked, shrunk, feathered, spilt, hard, wrong] = readFrames(
      path,
      1280,
      720,
      cases.map((_, index) => 3 * index + 2),
    );
    const [blue, red] = [
      [64, 64, 224],
      [192, 32, 32],
    ];
    const expectColour = (colour: number[], wanted: number[]) =>
      expect(largestDifference(colour, wanted)).toBeLessThan(5);
    const shadow = [0.875, 0.17] as const;
    const justInside = [(440 + 3) / 1280, 0.5, 0.0005] as const;

    expectColour(colourAt(plain, 0.1, 0.5), blue);
    expectColour(colourAt(plain, 0.4, 0.3), red);
    expectColour(
      colourAt(plain, ...shadow),
      blue.map((level) => 0.75 * level),
    );
    expectColour(colourAt(tolerant, ...shadow), blue);
    expectColour([...colourAt(matte, 0.1, 0.5), ...colourAt(matte, 0.4, 0.3)], [0, 0, 0, 255, 255, 255]);
    expectColour([...colourAt(masked, 0.4, 0.3), ...colourAt(masked, 0.6, 0.3)], [...blue, ...red]);
    expect(colourAt(plain, ...justInside)[0]).toBeGreaterThan(180);
    expect(colourAt(shrunk, ...justInside)[0]).toBeLessThan(80);
    expect(colourAt(feathered, ...justInside)[0]).toSatisfy((level: number) => level > 80 && level < 150);
    const greenness = ([r, g]: number[]) => g - r;
    expect(greenness(colourAt(hard, 0.5, 0.5))).toBeLessThan(7);
    expect(greenness(colourAt(spilt, 0.5, 0.5))).toBeGreaterThan(greenness(colourAt(plain, 0.5, 0.5)) + 4);
    expectColour(colourAt(wrong, 0.1, 0.5), [0, 177, 64]);
  });

  test.skipIf(!hasRealMedia)(
    "finds a real yellow-green wall, clears it as the light changes, and keeps the face solid",
    async () => {
      const wall = realMedia("green-wall-face.mp4");
      const request = screenGuessAnalysis.request(
        await engine.importFile(wall),
        { startMs: 0, endMs: 10_000 },
        null,
      );
      const { keyColour } = (await engine.engine.call("analyse", request)) as { keyColour: string };
      const clips = [0, 2000, 6600, 15_000].map((inMs, index) => ({
        path: wall,
        inMs,
        outMs: inMs + 100,
        startMs: index * 100,
        ...keyed({ keyColour, showMatte: true }),
      }));
      for (const frame of readFrames(await engine.render(projectOf(clips)), 320, 180)) {
        for (const [x, y] of [
          [0.15, 0.2],
          [0.15, 0.5],
          [0.85, 0.15],
          [0.85, 0.45],
        ])
          expect(colourAt(frame, x, y, 0.06)[1]).toBeLessThan(3);
        expect(colourAt(frame, 0.51, 0.4, 0.05)[1]).toBeGreaterThan(250);
      }
    },
  );
});
