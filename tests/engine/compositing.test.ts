import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { PLATFORMS, projectOf, startEngine, type ClipSketch, type TestEngine } from "../support/engine";
import { colourAt, largestDifference, readFrames, type RgbFrame } from "../support/judge";
import { colourCard, madeFile, numberedClip, numberOn, TO_BT709, X264 } from "../support/made-clips";

const [RED, GREEN, BLUE, WHITE, BLACK, GREY] = [
  [200, 40, 40],
  [40, 180, 60],
  [40, 60, 200],
  [255, 255, 255],
  [0, 0, 0],
  [100, 100, 100],
];
const mixed = (from: number[], to: number[], share: number) =>
  from.map((level, at) => level + (to[at] - level) * share);

const madeOf = (expression: (channel: number) => string, small: string) =>
  madeFile("mp4", [
    ...["-f", "lavfi", "-i"],
    `color=s=${small}:r=30:d=1,format=gbrp,geq=${["r", "g", "b"].map((name, at) => `${name}='${expression(at)}'`).join(":")}:i=n,scale=640:360:flags=neighbor,setsar=1`,
    ...["-vf", TO_BT709, ...X264],
  ]);
/** Red and green above blue and white. */
const quarters = madeOf((at) => `if(Y,if(X,${WHITE[at]},${BLUE[at]}),if(X,${GREEN[at]},${RED[at]}))`, "2x2");
const checks = madeOf(() => "255*mod(X+Y,2)", "80x45");
const grey = colourCard("#646464");
const [red, blue] = [colourCard("#c82828"), colourCard("#283cc8")];

type Spot = [x: number, y: number, colour: number[]];
const effect = (type: string, params = {}) => ({ type, params });
const keyframes = (from: number, to: number) => ({
  keyframes: [
    { atMs: 0, value: from },
    { atMs: 133.3, value: to },
  ],
});

/** Each is shown for three frames over grey, and the third is judged. */
const CASES: [name: string, effects: object[], spots: Spot[], path?: string][] = [
  [
    "transform places and fades",
    [effect("transform", { scale: 0.5, x: 0.25, y: -0.25, opacity: 0.5 })],
    [
      [0.6, 0.1, mixed(GREY, RED, 0.5)],
      [0.98, 0.48, mixed(GREY, WHITE, 0.5)],
      [0.48, 0.1, GREY],
      [0.9, 0.52, GREY],
    ],
  ],
  [
    "transform turns clockwise",
    [effect("transform", { scale: 0.4, rotation: 45 })],
    [
      [0.5, 0.4, RED],
      [0.56, 0.5, GREEN],
      [0.5, 0.6, WHITE],
      [0.65, 0.3, GREY],
    ],
  ],
  [
    "keyframes move a layer",
    [effect("transform", { x: keyframes(0, 0.8) })],
    [
      [0.38, 0.2, GREY],
      [0.42, 0.2, RED],
    ],
  ],
  [
    "crop keeps a part",
    [effect("crop", { left: 50, bottom: 50 })],
    [
      [0.05, 0.05, GREEN],
      [0.95, 0.95, GREEN],
    ],
  ],
  [
    "crop fits an aspect",
    [effect("crop", { aspect: "1:1" })],
    [
      [0.2, 0.2, GREY],
      [0.24, 0.2, RED],
      [0.76, 0.8, WHITE],
      [0.8, 0.8, GREY],
    ],
  ],
  [
    "crop fills",
    [effect("crop", { right: 50, fit: "fill" })],
    [
      [0.98, 0.2, RED],
      [0.02, 0.8, BLUE],
    ],
  ],
  [
    "rotate turns, and a crop's aspect is as seen",
    [effect("crop", { aspect: "16:9" }), effect("rotate", { quarterTurns: 1 })],
    [
      [0.02, 0.2, BLUE],
      [0.98, 0.2, RED],
      [0.98, 0.8, GREEN],
    ],
  ],
  [
    "rotate mirrors",
    [effect("rotate", { flipX: true })],
    [
      [0.2, 0.2, GREEN],
      [0.8, 0.8, BLUE],
    ],
  ],
  [
    "rotate straightens with no bare corner",
    [effect("rotate", { straighten: 10 })],
    [
      [0.01, 0.01, RED],
      [0.99, 0.99, WHITE],
      [0.95, 0.58, GREEN],
      [0.05, 0.42, BLUE],
    ],
  ],
  [
    "blendMode multiplies",
    [effect("blendMode", { mode: "multiply" })],
    [
      [0.8, 0.8, GREY],
      [0.2, 0.2, RED.map((level) => (level * 100) / 255)],
    ],
  ],
  [
    "shapeMask keeps an oval",
    [effect("shapeMask")],
    [
      [0.2, 0.45, RED],
      [0.2, 0.2, GREY],
      [0.55, 0.8, WHITE],
    ],
  ],
  [
    "shapeMask inverts",
    [effect("shapeMask", { form: "rectangle", invert: true })],
    [
      [0.2, 0.22, GREY],
      [0.1, 0.1, RED],
    ],
  ],
  [
    "lumaKey clears what is bright",
    [effect("lumaKey", { remove: "bright" })],
    [
      [0.8, 0.8, GREY],
      [0.8, 0.2, GREEN],
    ],
  ],
  [
    "splitScreen fills its cell alone",
    [effect("splitScreen", { cell: "right" })],
    [
      [0.48, 0.2, GREY],
      [0.52, 0.02, RED],
      [0.98, 0.98, WHITE],
    ],
  ],
  [
    "panAndZoom pans",
    [effect("panAndZoom", { move: "right", amount: 100 })],
    [
      [0.31, 0.2, RED],
      [0.36, 0.2, GREEN],
    ],
  ],
  [
    "blurredBackdrop fills the bars",
    [effect("crop", { aspect: "9:16" }), effect("blurredBackdrop")],
    [
      [0.05, 0.1, mixed(RED, BLACK, 0.2)],
      [0.1, 0.5, mixed(mixed(RED, BLUE, 0.5), BLACK, 0.2)],
      [0.4, 0.47, RED],
    ],
  ],
  [
    "regionBlur hides only its area",
    [effect("regionBlur")],
    [
      [0.506, 0.5, [128, 128, 128]],
      [0.106, 0.1, BLACK],
      [0.119, 0.1, WHITE],
    ],
    checks,
  ],
];

/** Unless it says otherwise, each is judged two frames before the cut, a quarter of the way through. */
const TRANSITIONS: [params: object, spots: Spot[], framesBeforeCut?: number][] = [
  [{ style: "dissolve" }, [[0.5, 0.5, mixed(RED, BLUE, 0.25)]]],
  [{ style: "dipToBlack" }, [[0.5, 0.5, mixed(RED, BLACK, 0.5)]]],
  [{ style: "dipToWhite" }, [[0.5, 0.5, mixed(RED, WHITE, 0.5)]]],
  [
    { style: "wipe", direction: "down" },
    [
      [0.5, 0.12, BLUE],
      [0.5, 0.18, RED],
    ],
  ],
  [
    { style: "slide", direction: "left" },
    [
      [0.83, 0.5, RED],
      [0.86, 0.5, BLUE],
    ],
  ],
  [{ style: "zoom" }, [[0.01, 0.01, mixed(RED, BLUE, 0.5)]], 0],
];

function expectSpots(frame: RgbFrame, spots: Spot[], name: string) {
  for (const [x, y, colour] of spots) {
    expect
      .soft(largestDifference(colourAt(frame, x, y, 0.001), colour), `${name} at ${x}, ${y}`)
      .toBeLessThan(6);
  }
}

describe.each(PLATFORMS)("compositing on the %s", (platform) => {
  let engine: TestEngine;
  beforeAll(async () => void (engine = await startEngine(platform)));
  afterAll(() => engine.close());

  test("each tool puts the right colours in the right places", async () => {
    const clips = CASES.map(([, effects, , path = quarters], index): ClipSketch => ({
      path,
      slot: "V2",
      startMs: index * 100,
      outMs: 100,
      effects,
    }));
    const path = await engine.render(projectOf([{ path: grey, outMs: 100 * CASES.length }, ...clips]));
    const frames = readFrames(
      path,
      640,
      360,
      CASES.map((_, index) => 3 * index + 2),
    );
    CASES.forEach(([name, , spots], index) => expectSpots(frames[index], spots, name));
  });

  test("the GPU compositor runs in the engine's worker", async () => {
    const [name, effects, spots] = CASES[0];
    const clips: ClipSketch[] = [
      { path: grey, outMs: 60 },
      { path: quarters, slot: "V2", outMs: 60, effects },
    ];
    expectSpots(
      readFrames(await engine.render(projectOf(clips), { compositor: "gpu" }), 640, 360)[1],
      spots,
      name,
    );
  });

  test("each transition is centred on its cut and leaves the length alone", async () => {
    const clips = TRANSITIONS.flatMap(([params], index) => [
      { path: red, startMs: index * 600, outMs: 300 },
      {
        path: blue,
        startMs: index * 600 + 300,
        outMs: 300,
        effects: [effect("transitions", { durationMs: 800 / 3, ...params })],
      },
    ]);
    const frames = readFrames(await engine.render(projectOf(clips)), 320, 180);
    expect(frames).toHaveLength(18 * TRANSITIONS.length);
    TRANSITIONS.forEach(([params, spots, framesBeforeCut = 2], index) => {
      const name = JSON.stringify(params);
      expectSpots(
        frames[18 * index + 5],
        [
          [0.5, 0.02, RED],
          [0.98, 0.5, RED],
        ],
        name,
      );
      expectSpots(frames[18 * index + 9 - framesBeforeCut], spots, name);
      expectSpots(
        frames[18 * index + 13],
        [
          [0.5, 0.98, BLUE],
          [0.02, 0.5, BLUE],
        ],
        name,
      );
    });
  });

  test("a transition plays spare frames, and holds the end frame where there are none", async () => {
    const numbered = numberedClip({ durationS: 1 });
    // The wipe reaches a clip's numbers, in the top half, last when it goes up and first when it goes down.
    const wipe = (direction: string) => [
      effect("transitions", { style: "wipe", direction, durationMs: 400 }),
    ];
    const clips = [
      { path: numbered, outMs: 400 },
      { path: numbered, startMs: 400, inMs: 600, outMs: 1000, effects: wipe("up") },
      { path: numbered, startMs: 800, outMs: 400, effects: wipe("up") },
      { path: numbered, startMs: 1200, outMs: 400, effects: wipe("down") },
    ];
    const numbers = readFrames(await engine.render(projectOf(clips)), 64, 36).map(numberOn);
    expect(numbers.slice(11, 14)).toEqual([11, 12, 13]);
    expect(numbers.slice(23, 26)).toEqual([29, 29, 29]);
    expect(numbers.slice(35, 38)).toEqual([0, 0, 1]);
  });
});
