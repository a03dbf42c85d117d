// A figure with hair and a veil before an unevenly lit screen, drawn here so that its true composite is known.
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { createHash } from "node:crypto";
import { join } from "node:path";
import { PACKAGE_ROOT } from "@/apps/cli/paths";
import { randomAt } from "@/packages/tools/hash";
import { ffmpeg } from "./judge";
import { madeFile, TO_BT709, X264 } from "./made-clips";

const SCENE = {
  width: 1280,
  height: 720,
  frames: 3,
  screen: [0, 177, 64],
  hair: [92, 62, 36],
  veil: [236, 232, 236],
  shirt: [40, 70, 160],
  /** The standard deviation of the camera's noise, in levels. */
  noise: 2,
  veilOpacity: 0.42,
  /** The light on the screen, in each of red, green and blue. */
  lightAt: (x: number, y: number, _channel: number) =>
    1.08 - 0.22 * y - 0.5 * (x - 0.35) ** 2 + 0.03 * Math.sin(7 * x + 3 * y),
  /** How much brighter the screen is in each frame than the last. */
  exposureDrift: 0,
  /** The camera's compression, as x264's rate factor. */
  crf: 16,
  /** Of the figure. At 2.5 it fills most of the frame. */
  zoom: 1,
  /** How far the figure moves in a frame, in frame widths. At 0 its veil is still too. */
  step: 0.004,
  /** How far the shutter smears it across. */
  blurPx: 0,
  /** Whether a tinted pane with highlights stands at the left. */
  hasGlass: false,
  strandPx: 1,
  seed: 0,
};
export type Scene = typeof SCENE;

export const TO_RGB = "scale=in_color_matrix=bt709:flags=bicubic+accurate_rnd+full_chroma_int,format=rgb24";

const SKIN = [224, 172, 140];
const unit = (value: number) => Math.min(1, Math.max(0, value));

const GLASS = { colour: [205, 215, 230], rightEdge: 0.16 };

function smeared(pixels: Float32Array, width: number, blurPx: number): Float32Array {
  const result = new Float32Array(pixels.length);
  for (let at = 0; at < pixels.length; at++) {
    const column = (at >> 2) % width;
    for (let back = 0; back <= blurPx; back++)
      result[at] += pixels[at - 4 * Math.min(back, column)] / (blurPx + 1);
  }
  return result;
}

/** Premultiplied RGBA, with alpha from 0 to 1, and how much of each pixel is veil. */
function drawSubject(scene: Scene, frame: number): { pixels: Float32Array; veiled: Float32Array } {
  const { width, height, hair, veil, shirt, veilOpacity, zoom, step } = scene;
  const pixels = new Float32Array(width * height * 4);
  const veiled = new Float32Array(width * height);
  const lay = (x: number, y: number, colour: number[], alpha: number, shade = 1) => {
    const at = (y * width + x) * 4;
    if (alpha <= 0 || x < 0 || x >= width || y < 0 || y >= height) return;
    for (let c = 0; c < 4; c++) pixels[at + c] += ((c < 3 ? colour[c] * shade : 1) - pixels[at + c]) * alpha;
  };
  const centreX = width * (0.42 + step * frame);
  const unitPx = zoom * height;
  const [headY, headRadius] = [0.4 * height, 0.15 * unitPx];
  for (let strand = 0; strand < 150 * zoom; strand++) {
    const random = (part: number) => randomAt(strand + 1000 * scene.seed, part);
    const [angle, curl, thickness] = [
      Math.PI * (0.85 + 1.3 * random(1)),
      random(2) - 0.5,
      scene.strandPx * (0.4 + 1.1 * random(3)),
    ];
    const covered = new Map<number, number>();
    for (let along = 0; along < headRadius * (0.4 + 0.7 * random(4)); along += 0.5) {
      const turn = angle + (curl * along) / headRadius / 2;
      const [x, y] = [
        centreX + (headRadius + along) * Math.cos(turn),
        headY + (headRadius + along) * Math.sin(turn),
      ];
      for (let row = Math.floor(y - 2); row <= y + 2; row++) {
        for (let column = Math.floor(x - 2); column <= x + 2; column++) {
          const share = unit(thickness + 0.5 - Math.hypot(column - x, row - y));
          covered.set(row * width + column, Math.max(share, covered.get(row * width + column) ?? 0));
        }
      }
    }
    for (const [at, share] of covered)
      lay(at % width, Math.floor(at / width), hair, 0.85 * share, 0.8 + 0.4 * random(5));
  }
  const sway = (frame * step) / 0.012;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const [across, down] = [(x - centreX) / unitPx, 0.4 + (y - headY) / unitPx];
      const hem = Math.min(across - 0.15, 0.72 - across, down - 0.5 + 0.25 * across, 0.95 - down);
      if (hem > 0) {
        const folds = 1 + 0.38 * Math.sin(34 * across + 9 * down + sway);
        veiled[y * width + x] = unit(hem * 120) * veilOpacity * folds;
        lay(x, y, veil, veiled[y * width + x]);
      }
      lay(
        x,
        y,
        shirt,
        unit((1 - Math.hypot(across / 0.3, (down - 1) / 0.47)) * 0.3 * unitPx),
        1 - 0.5 * Math.abs(across),
      );
      const fromHead = Math.hypot(x - centreX, y - headY) - headRadius;
      lay(x, y, hair, unit(3 - fromHead) * unit((headY + 0.4 * headRadius - y) / 2));
      lay(
        x,
        y,
        SKIN,
        unit((1 - Math.hypot(across / 0.13, (down - 0.44) / 0.14)) * 0.13 * unitPx),
        1 - 0.8 * Math.abs(across),
      );
      const acrossGlass = (x / width - 0.1) / (GLASS.rightEdge - 0.1);
      if (scene.hasGlass && Math.abs(acrossGlass) < 1 && Math.abs(y / height - 0.7) < 0.2) {
        lay(x, y, GLASS.colour, 0.12 + 0.5 * acrossGlass ** 6);
        lay(x, y, [255, 255, 255], 0.8 * Math.exp(-(((acrossGlass + 0.4) / 0.08) ** 2)));
      }
    }
  }
  return { pixels: scene.blurPx ? smeared(pixels, width, scene.blurPx) : pixels, veiled };
}

const backgroundAt = (x: number, y: number) => [
  60 + 170 * x,
  70 + 90 * y + 20 * Math.sin(9 * x),
  200 - 130 * y,
];

function encode(frames: Uint8ClampedArray[], { width, height, crf }: Scene): string {
  const bytes = Buffer.concat(frames.map((frame) => new Uint8Array(frame.buffer)));
  const raw = join(PACKAGE_ROOT, ".cache", `${createHash("sha1").update(bytes).digest("hex")}.rgb`);
  mkdirSync(join(raw, ".."), { recursive: true });
  writeFileSync(raw, bytes);
  const input = ["-f", "rawvideo", "-pix_fmt", "rgb24", "-s", `${width}x${height}`, "-r", "30", "-i", raw];
  const path = madeFile("mp4", [...input, "-vf", TO_BT709, ...X264, "-crf", String(crf)]);
  rmSync(raw);
  return path;
}

/** `hair` is all that is partly clear but neither veil nor glass, so it has the figure's outline too. */
export type Errors = Record<"screen" | "solid" | "hair" | "veil" | "glass", number>;

export function screenScene(changes: Partial<Scene> = {}) {
  const scene = { ...SCENE, ...changes };
  const { width, height, screen, noise, exposureDrift } = scene;
  const drawn = Array.from({ length: scene.frames }, (_, frame) => drawSubject(scene, frame));
  const subjects = drawn.map(({ pixels }) => pixels);
  const painted = (colourAt: (x: number, y: number) => number[]) => {
    const rgb = new Float32Array(width * height * 3);
    for (let at = 0; at < width * height; at++)
      rgb.set(colourAt((at % width) / width, Math.floor(at / width) / height), at * 3);
    return rgb;
  };
  const litScreen = painted((x, y) => screen.map((level, channel) => level * scene.lightAt(x, y, channel)));
  const backdrop = painted(backgroundAt);
  const over = (subject: Float32Array, behind: Float32Array, gain = 1, seed?: number) => {
    const rgb = new Uint8ClampedArray(behind.length);
    for (let at = 0; at < width * height; at++) {
      for (let c = 0; c < 3; c++) {
        const speck = seed === undefined ? 0 : noise * Math.sqrt(12) * (randomAt(seed, at * 3 + c) - 0.5);
        rgb[at * 3 + c] = subject[at * 4 + c] + gain * behind[at * 3 + c] * (1 - subject[at * 4 + 3]) + speck;
      }
    }
    return rgb;
  };
  const filmed = subjects.map((subject, frame) => over(subject, litScreen, 1 + exposureDrift * frame, frame));
  const judged = scene.frames - 1;
  const truth = over(subjects[judged], backdrop);
  const alphaAt = (at: number) => subjects[judged][at * 4 + 3];
  const around = [-6, 0, 6].flatMap((down) => [-6, 0, 6].map((across) => down * width + across));
  const zones: Record<keyof Errors, number[]> = { screen: [], solid: [], hair: [], veil: [], glass: [] };
  const sheerZoneAt = (at: number) => {
    if (drawn[judged].veiled[at] > 0) return zones.veil;
    return scene.hasGlass && at % width <= GLASS.rightEdge * width + scene.blurPx ? zones.glass : zones.hair;
  };
  for (let at = 0; at < width * height; at++) {
    if (alphaAt(at) > 0.02 && alphaAt(at) < 0.98) sheerZoneAt(at).push(at);
    else if (around.every((step) => !(alphaAt(at + step) > 0))) zones.screen.push(at);
    else if (around.every((step) => alphaAt(at + step) > 0.999)) zones.solid.push(at);
  }

  /** The mean error, in levels of RGB, of the last frame of a composite. */
  function errorsOf(rgb: Uint8Array): Errors {
    const meanError = (pixels: number[]) => {
      let sum = 0;
      for (const at of pixels) for (let c = at * 3; c < at * 3 + 3; c++) sum += Math.abs(rgb[c] - truth[c]);
      return sum / pixels.length / 3;
    };
    return Object.fromEntries(
      Object.entries(zones).map(([zone, pixels]) => [zone, meanError(pixels)]),
    ) as Errors;
  }

  const keyColour = `#${Buffer.from(screen).toString("hex")}`;
  const foreground = encode(filmed, scene);
  const background = encode(Array(scene.frames).fill(Uint8ClampedArray.from(backdrop)), scene);

  /** FFmpeg's `chromakey` at each of 36 settings, in one run, with no encoder after it. */
  function ffmpegComposites(): Uint8Array[] {
    const settings = [0.03, 0.06, 0.09, 0.12, 0.16, 0.2].flatMap((similarity) =>
      [0, 0.04, 0.08, 0.12, 0.18, 0.26].map((blend) => `${similarity}:${blend}`),
    );
    const yuv = ffmpeg(
      "-f",
      "lavfi",
      "-i",
      `color=${keyColour}:s=2x2,format=gbrp,${TO_BT709}`,
      "-frames:v",
      "1",
      "-f",
      "rawvideo",
      "-",
    );
    const colour = `0x${Buffer.from([yuv[0], yuv[4], yuv[5]]).toString("hex")}`;
    const labels = (name: string) => settings.map((_, index) => `[${name}${index}]`).join("");
    const graph = [
      ...["b", "f"].map(
        (name, input) =>
          `[${input}]select=eq(n\\,${judged}),setpts=0,split=${settings.length}${labels(name)}`,
      ),
      ...settings.map(
        (setting, i) => `[f${i}]chromakey=${colour}:${setting}:yuv=1[k${i}];[b${i}][k${i}]overlay[o${i}]`,
      ),
      `${labels("o")}vstack=${settings.length},${TO_RGB}`,
    ];
    const all = ffmpeg(
      "-i",
      background,
      "-i",
      foreground,
      "-filter_complex",
      graph.join(";"),
      "-frames:v",
      "1",
      "-f",
      "rawvideo",
      "-",
    );
    return settings.map((_, index) => all.subarray(index * truth.length, (index + 1) * truth.length));
  }

  /** In each zone, at whichever setting suits that best. */
  function ffmpegBest(): Errors {
    const all = ffmpegComposites().map(errorsOf);
    const names = Object.keys(zones) as (keyof Errors)[];
    return Object.fromEntries(
      names.map((zone) => [zone, Math.min(...all.map((errors) => errors[zone]))]),
    ) as Errors;
  }

  /** The errors of an export whose frame number `first` shows the scene's first. */
  const errorsOfExport = (path: string, first = 0) =>
    errorsOf(
      ffmpeg(
        "-i",
        path,
        "-vf",
        `select=eq(n\\,${first + judged}),${TO_RGB}`,
        "-frames:v",
        "1",
        "-f",
        "rawvideo",
        "-",
      ),
    );

  return {
    ...scene,
    keyColour,
    foreground,
    background,
    truth,
    zones,
    subjects,
    errorsOf,
    errorsOfExport,
    ffmpegBest,
  };
}
