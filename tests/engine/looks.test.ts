import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { chromaOf, hueOf, hueStep } from "@/packages/tools/colour/hue";
import { PLATFORMS, projectOf, startEngine } from "../support/engine";
import { HAND_HELD, shakyClip, stabiliseWithVidStab, steadinessOf } from "../support/shaky-clips";
import { colourAt, ffmpeg, largestDifference, meanDifference, readFrames } from "../support/judge";
import { madeFile, TO_BT709, X264 } from "../support/made-clips";
import { hasRealMedia, realMedia } from "../support/real-media";
import { cutIndices } from "@/packages/tools/smart/cuts";
import { footageRequest, sampleIndexAt } from "@/packages/tools/smart/footage";
import { trackAnalysis } from "@/packages/tools/smart/motion-tracking";

const [WIDTH, HEIGHT] = [1280, 720];
const GROUND = 90;
const [DARK, LIGHT, SKIN, WHITE] = [0.3, 0.4, 0.5, 0.8];
const FRAMES_EACH = 3;

/** A grey ground, a ramp along the top, and four squares across the middle. */
function chart() {
  const squares = [
    [DARK, "303030"],
    [LIGHT, "c8c8c8"],
    [SKIN, "e0ac8c"],
    [WHITE, "ffffff"],
  ].map(([x, colour]) => `drawbox=${x * WIDTH - 40}:320:80:80:0x${colour}:t=fill`);
  const ramp = `'if(lt(Y,200),40+160*X/W,${GROUND})'`;
  const picture = `color=s=${WIDTH}x${HEIGHT}:r=30:d=0.03,format=gbrp,geq=r=${ramp}:g=${ramp}:b=${ramp},format=rgb24,${squares},loop=5:1`;
  return madeFile("mp4", ["-f", "lavfi", "-i", picture, "-vf", TO_BT709, ...X264, "-crf", "8"]);
}

const LOOKS = {
  plain: [],
  nothing: ["chromaticAberration", "cinematicPolish", "lightLeak"].map((type) => ({
    type,
    params: { amount: 0 },
  })),
  radial: [{ type: "chromaticAberration" }],
  faint: [{ type: "chromaticAberration", params: { amount: 4, mode: "directional" } }],
  polish: [{ type: "cinematicPolish" }],
  bars: [{ type: "cinematicPolish", params: { bars: true, grain: 0 } }],
  leak: [{ type: "lightLeak" }],
  wheels: [
    {
      type: "colourWheels",
      params: { shadows: { hue: 240, amount: 60 }, highlights: { hue: 30, amount: 60 } },
    },
  ],
  mono: [{ type: "filters", params: { filter: "mono" } }],
  ...Object.fromEntries(
    ["vignette", "grain", "glow", "blur", "sharpen", "pixelate", "letterbox", "cameraShake"].map((type) => [
      type,
      [{ type }],
    ]),
  ),
};
const chartProject = (looks) =>
  projectOf(looks.map((effects, index) => ({ path: chart(), outMs: 100, startMs: 100 * index, effects })));

/** One channel along a row, averaged over a few rows. */
const rowOf = ({ rgb }, y, channel = 1, rows = 16) =>
  Array.from({ length: WIDTH }, (_, x) => {
    let sum = 0;
    for (let row = 0; row < rows; row++)
      sum += rgb[((y * HEIGHT - rows / 2 + row) * WIDTH + x) * 3 + channel];
    return sum / rows;
  });
const stepsOf = (levels) => levels.slice(1).map((level, x) => Math.abs(level - levels[x]));
const patch = (frame, x) => colourAt(frame, x, 0.5).map((level) => level / 255);

/** Along the ramp, in levels of RGB. It reads luma itself: rounding to RGB can turn one level of that into two. */
function steepestStep(luma) {
  const rows = Array.from({ length: 48 }, (_, row) => (0.2 * HEIGHT - 24 + row) * WIDTH);
  const columnMean = (x) => rows.reduce((sum, start) => sum + luma[start + x], 0) / rows.length;
  return (255 / 219) * Math.max(...stepsOf(Array.from({ length: WIDTH }, (_, x) => columnMean(x))));
}

function whiteCentrePx(frame, channel) {
  const weights = rowOf(frame, 0.5, channel).map((level, x) =>
    Math.abs(x - WHITE * WIDTH) < 80 ? level - GROUND : 0,
  );
  return (
    weights.reduce((sum, weight, x) => sum + weight * x, 0) / weights.reduce((sum, weight) => sum + weight)
  );
}

const SHOOT = { ...HAND_HELD, width: WIDTH, height: HEIGHT, frames: 54, passerFrom: -0.7, passerSpeed: 0.8 };
let vidStabJitterPx;

describe.each(PLATFORMS)("on the %s", (platform) => {
  let session;
  let shown;
  let barsLuma;
  beforeAll(async () => {
    session = await startEngine(platform);
    const path = await session.render(chartProject(Object.values(LOOKS)), { quality: "high" });
    const names = Object.keys(LOOKS);
    const frames = readFrames(
      path,
      WIDTH,
      HEIGHT,
      names.map((_, index) => FRAMES_EACH * index + 2),
    );
    const barsFrame = FRAMES_EACH * names.indexOf("bars") + 2;
    barsLuma = ffmpeg(
      "-i",
      path,
      "-vf",
      `select=eq(n\\,${barsFrame})`,
      "-frames:v",
      "1",
      "-f",
      "rawvideo",
      "-",
    );
    shown = Object.fromEntries(names.map((name, index) => [name, frames[index]]));
  });
  afterAll(() => session?.close());

  it("stabilising leaves at most half of vid.stab's jitter, keeps the pan and bares no corner", async () => {
    const path = shakyClip(SHOOT);
    if (!vidStabJitterPx) {
      stabiliseWithVidStab(path, `${session.workFolder}/vidstab.mp4`);
      vidStabJitterPx = steadinessOf(`${session.workFolder}/vidstab.mp4`, SHOOT).jitterPx;
    }
    const ours = steadinessOf(
      await session.render(projectOf([{ path, effects: [{ type: "stabilise" }] }])),
      SHOOT,
    );
    expect(ours.frames).toBe(SHOOT.frames);
    expect(ours.jitterPx).toBeLessThan(Math.min(0.35, vidStabJitterPx / 2));
    expect(ours.zoom).toBeLessThanOrEqual(1.08);
    expect(ours.barePx).toBeLessThan(0.5);
    expect(ours.pannedPx / ((SHOOT.pan * HEIGHT * SHOOT.frames) / SHOOT.fps)).toBeCloseTo(1, 0.7);
  });

  it("an amount of 0 changes nothing", () => {
    expect(meanDifference(shown.nothing.rgb, shown.plain.rgb)).toBeLessThan(0.3);
  });

  it("chromatic aberration parts red from blue, by under a pixel too, with no line at the edge", () => {
    const partedPx = (frame) => whiteCentrePx(frame, 0) - whiteCentrePx(frame, 2);
    expect(partedPx(shown.radial) / (2 * 0.006 * 0.3 * WIDTH)).toBeCloseTo(1, 0.3);
    expect(partedPx(shown.faint) / (2 * 0.00048 * HEIGHT)).toBeCloseTo(1, 0);
    for (const channel of [0, 2])
      expect(
        largestDifference(rowOf(shown.radial, 0.8, channel), rowOf(shown.plain, 0.8, channel)),
      ).toBeLessThanOrEqual(2);
  });

  it("the cinematic look splits teal from orange, spares skin, blooms, vignettes and does not band", () => {
    const { polish, bars, plain } = shown;
    expect(Math.abs(hueOf(patch(polish, DARK)) - 195)).toBeLessThan(20);
    expect(Math.abs(hueOf(patch(polish, LIGHT)) - 30)).toBeLessThan(20);
    expect(Math.abs(hueStep(hueOf(patch(polish, SKIN)), hueOf(patch(plain, SKIN))))).toBeLessThan(4);
    expect(colourAt(polish, WHITE - 0.04, 0.5, 0.003)[0]).toBeGreaterThan(
      colourAt(polish, WHITE - 0.14, 0.5)[0] + 5,
    );
    expect(colourAt(polish, 0.02, 0.97)[1]).toBeLessThan(colourAt(polish, 0.5, 0.7)[1] - 10);
    expect(steepestStep(barsLuma)).toBeLessThan(1.5);
    expect([0.11, 0.15].map((y) => colourAt(bars, 0.5, y)[1] < 2)).toEqual([true, false]);
  });

  it("a light leak adds smooth light of its colour at its side", () => {
    const [red, green, blue] = colourAt(shown.leak, 0.05, 0.35).map((level) => level - GROUND);
    expect([red > 80, red > green, green > blue, blue > -3]).toEqual([true, true, true, true]);
    expect(largestDifference(colourAt(shown.leak, 0.95, 0.9), [GROUND, GROUND, GROUND])).toBeLessThan(4);
    expect(Math.max(...stepsOf(rowOf(shown.leak, 0.65)))).toBeLessThan(2.5);
  });

  it("wheels and filters grade the export", () => {
    expect(Math.abs(hueOf(patch(shown.wheels, DARK)) - 240)).toBeLessThan(10);
    expect(Math.abs(hueOf(patch(shown.wheels, LIGHT)) - 30)).toBeLessThan(10);
    expect(chromaOf(patch(shown.mono, SKIN))).toBeLessThan(0.01);
  });

  it("the plain looks each do their job", () => {
    const levelAt = (frame, x, y) => colourAt(frame, x, y, 0.004)[1];
    const edge = (frame) => rowOf(frame, 0.5).slice(LIGHT * WIDTH - 70, LIGHT * WIDTH);
    const roughness = (frame) => meanDifference(rowOf(frame, 0.8, 1, 2), Array(WIDTH).fill(GROUND));
    expect(levelAt(shown.vignette, 0.01, 0.98)).toBeLessThan(0.65 * GROUND);
    expect(levelAt(shown.vignette, 0.5, 0.6)).toBeCloseTo(GROUND, -0.6);
    expect(roughness(shown.grain)).toBeGreaterThan(roughness(shown.plain) + 1);
    expect(colourAt(shown.grain, 0.5, 0.8, 0.1)[1]).toBeCloseTo(GROUND, -0.6);
    expect(levelAt(shown.glow, WHITE + 0.04, 0.5)).toBeGreaterThan(GROUND + 20);
    expect(levelAt(shown.glow, 0.1, 0.9)).toBeCloseTo(GROUND, -0.6);
    expect(Math.max(...stepsOf(edge(shown.blur)))).toBeLessThan(Math.max(...stepsOf(edge(shown.plain))) / 8);
    expect(Math.max(...edge(shown.sharpen))).toBeGreaterThan(Math.max(...edge(shown.plain)) + 10);
    const cellOnEdge = edge(shown.pixelate).filter((level) => level > GROUND + 8 && level < 192);
    expect(Math.abs(cellOnEdge.length - 0.03 * HEIGHT)).toBeLessThan(2);
    expect(Math.max(...stepsOf(cellOnEdge.slice(2, -2)))).toBeLessThan(3);
    expect([0.12, 0.14, 0.86, 0.88].map((y) => levelAt(shown.letterbox, 0.5, y) < 2)).toEqual([
      true,
      false,
      false,
      true,
    ]);
    expect(Math.abs(whiteCentrePx(shown.cameraShake, 1) - whiteCentrePx(shown.plain, 1))).toBeGreaterThan(3);
    expect(levelAt(shown.cameraShake, 0.001, 0.999)).toBeCloseTo(GROUND, -0.6);
  });

  if (platform === "phone") return;

  it("the three looks are the same at 720p and 4K", async () => {
    const project = chartProject([[...LOOKS.polish, ...LOOKS.leak, ...LOOKS.radial]]);
    const [small, large] = [
      await session.render(project, { quality: "high" }),
      await session.render(project, { quality: "high", resolution: "4k" }),
    ].map((path) => readFrames(path, 320, 180, [2])[0].rgb);
    expect(meanDifference(small, large)).toBeLessThan(1.2);
  });

  describe.skipIf(!hasRealMedia)("with real footage", () => {
    const measure = async (asset, startMs = 0, endMs = Infinity) =>
      session.engine.call("analyse", footageRequest(asset, { startMs, endMs }));

    it("finds every cut and no other, also when measured in pieces", async () => {
      const asset = await session.importFile(realMedia("street-scene-cuts.mp4"));
      await measure(asset, 3000, 5500);
      const samples = await measure(asset);
      expect(samples).toHaveLength(250);
      expect(cutIndices(samples)).toEqual([30, 76, 137, 187, 242]);
    });

    it("steadies a clip that is stored on its side", async () => {
      const shakeOf = async (path) => {
        const samples = await measure(await session.importFile(path), 0, 2000);
        return samples
          .slice(2)
          .reduce((sum, { x, y }, n) => sum + Math.hypot(x - samples[n + 1].x, y - samples[n + 1].y), 0);
      };
      const path = realMedia("iphone6-rot90.mov");
      const project = projectOf([{ path, outMs: 2000, effects: [{ type: "stabilise" }] }], {
        project: { aspect: "9:16" },
      });
      expect(await shakeOf(await session.render(project))).toBeLessThan((await shakeOf(path)) / 4);
    });

    it("tracks a running dog both ways from where it was picked", async () => {
      const asset = await session.importFile(realMedia("bench-720p-dog.mp4"));
      const options = { atMs: 5000, region: { left: 0.3, top: 0.52, width: 0.22, height: 0.24 } };
      const track = await session.engine.call(
        "analyse",
        trackAnalysis.request(asset, { startMs: 4000, endMs: 8100 }, options),
      );
      // Model-labelled from the frames.
      for (const [atMs, x, y] of [
        [4000, 0.82, 0.64],
        [4500, 0.58, 0.64],
        [6000, 0.44, 0.64],
        [7000, 0.68, 0.6],
        [8000, 0.6, 0.73],
      ]) {
        const place = track[sampleIndexAt(track, atMs)];
        expect(Math.hypot(place.x - x, place.y - y)).toBeLessThan(0.09);
      }
    });
  });
});
