import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { parseDocument } from "@/packages/timeline/parse";
import { bindTool } from "../bind";
import { draggedRegion } from "../compositing/drag-region";
import { turnedBy } from "../compositing/rotate";
import { inverse, mapPoint } from "./affine";
import { planFrame } from "./frame-plan";
import { layerOutline, sourceToFrame } from "./placement";
import { analysisNeeds, compilePlan } from "./render-plan";
import { layersToDecode, untouchedLayer } from "./visibility";

const size = { widthPx: 1920, heightPx: 1080 };
const seeded = { seed: 5, numRuns: 200 };
const between = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const effect = (type: string, params = {}) => ({ type, params });

function planOf(clips: object[], asset = {}) {
  return compilePlan(
    parseDocument({
      formatVersion: 1,
      project: { id: "project" },
      assets: [{ id: "asset", width: 1280, height: 720, durationMs: 10_000, ...asset }],
      tracks: ["V1", "V2", "A1"].map((slot) => ({ id: slot, slot })),
      clips: clips.map((clip, index) => ({
        id: `clip${index}`,
        trackId: "V1",
        assetId: "asset",
        outMs: 1000,
        ...clip,
      })),
    }),
  );
}
const frameOf = (clips: object[], timelineMs = 0, asset = {}) =>
  planFrame(planOf(clips, asset), timelineMs, size, () => undefined);
const layerWith = (effects: object[], asset = {}) => frameOf([{ effects }], 0, asset).layers[0];

describe("placement", () => {
  test("a picture of any shape is fitted on whole pixels, centred and in shape", () => {
    const side = fc.integer({ min: 100, max: 5000 });
    fc.assert(
      fc.property(side, side, (width, height) => {
        const [[left, top], , [right, bottom]] = layerOutline(layerWith([], { width, height }), size);
        const scale = Math.min(1920 / width, 1080 / height);
        expect(Math.abs((right - left) * 1920 - width * scale)).toBeLessThanOrEqual(1.001);
        expect(Math.abs((bottom - top) * 1080 - height * scale)).toBeLessThanOrEqual(1.001);
        expect([left + right, top + bottom, left * 1920]).toEqual(
          [1, 1, Math.round(left * 1920)].map((value) => expect.closeTo(value, 6)),
        );
      }),
      seeded,
    );
  });

  test("straightening and every pan and zoom leave no corner bare", () => {
    const move = fc.constantFrom("zoomIn", "zoomOut", "left", "right", "up", "down");
    fc.assert(
      fc.property(
        between(-45, 45),
        move,
        between(0, 100),
        between(0, 998),
        fc.boolean(),
        (straighten, move, amount, atMs, pans) => {
          const effects = [pans ? effect("panAndZoom", { move, amount }) : effect("rotate", { straighten })];
          const toSource = inverse(sourceToFrame(frameOf([{ effects }], atMs).layers[0], size));
          for (const corner of [
            [0, 0],
            [1, 0],
            [0, 1],
            [1, 1],
          ] as [number, number][]) {
            for (const share of mapPoint(toSource, corner))
              expect(Math.abs(share - 0.5)).toBeLessThan(0.5 + 1e-9);
          }
        },
      ),
      seeded,
    );
  });

  test("a turn to the right is clockwise on screen, however the picture is flipped", () => {
    fc.assert(
      fc.property(fc.nat(3), fc.boolean(), fc.boolean(), (quarterTurns, flipX, flipY) => {
        const square = { width: 500, height: 500 };
        const cornerOf = (params: object) =>
          mapPoint(sourceToFrame(layerWith([effect("rotate", params)], square), size), [0, 0]).map((share) =>
            Math.sign(share - 0.5),
          );
        const [x, y] = cornerOf({ quarterTurns, flipX, flipY });
        expect(cornerOf(turnedBy({ quarterTurns, flipX, flipY }, 1))).toEqual([-y, x]);
      }),
      seeded,
    );
  });

  test("splitting a pan and zoom changes no frame", () => {
    const whole = effect("panAndZoom", { move: "up" });
    const { tool, stored } = bindTool(whole);
    const [first, second] = tool.split!(stored, { atMs: 400, durationMs: 1000 }).map((part) => [
      { ...whole, params: { ...stored, ...part } },
    ]);
    const halves = [
      { outMs: 400, effects: first },
      { startMs: 400, inMs: 400, effects: second },
    ];
    for (const atMs of [0, 300, 400, 900]) {
      const { steady } = frameOf([{ effects: [whole] }], atMs).layers[0].geometry;
      expect(frameOf(halves, atMs).layers[0].geometry.steady).toEqual(
        steady.map((value) => expect.closeTo(value, 9)),
      );
    }
  });

  test("a dragged crop stays inside the picture and keeps its shape", () => {
    const side = fc.constantFrom(-1, 0, 1);
    fc.assert(
      fc.property(side, side, between(-2, 2), between(-2, 2), (gripX, gripY, x, y) => {
        const start = { left: 0.2, top: 0.3, width: 0.6, height: 0.3 };
        const { left, top, width, height } = draggedRegion(start, [gripX, gripY], [x, y], {
          ratio: 2,
          staysInside: true,
        });
        expect(Math.min(left, top, 1 - left - width, 1 - top - height)).toBeGreaterThan(-1e-9);
        expect(width / height).toBeCloseTo(2);
      }),
      seeded,
    );
  });
});

describe("visibility", () => {
  test("only a video that fills the frame just as it was shot is untouched", () => {
    const isUntouched = (effects: object[], asset = {}) =>
      untouchedLayer(frameOf([{ effects }], 0, asset)) !== undefined;
    expect(
      [[], [effect("transform")], [effect("crop", { fit: "fill" })], [effect("rotate")]].map((effects) =>
        isUntouched(effects),
      ),
    ).not.toContain(false);
    const touching = [
      effect("transform", { scale: 1.01 }),
      effect("rotate", { flipX: true }),
      effect("chromaKey"),
      effect("regionBlur"),
      effect("transitions"),
    ];
    expect(touching.map((one) => isUntouched([one]))).not.toContain(true);
    expect(isUntouched([], { width: 720 })).toBe(false);
  });

  test("a layer is not decoded while another hides it", () => {
    const decoded = (params: object) =>
      layersToDecode(frameOf([{}, { trackId: "V2", effects: [effect("transform", params)] }])).map(
        ({ id }) => id,
      );
    expect(decoded({ scale: 1.5, rotation: 5 })).toEqual(["clip1"]);
    expect(decoded({ rotation: 5 })).toEqual(["clip0", "clip1"]);
    expect(decoded({ opacity: 0.99 })).toEqual(["clip0", "clip1"]);
  });
});

describe("transitions", () => {
  test("however short the clips, a track shows one or two of them, each within its own lead and tail", () => {
    const clip = fc.record({
      outMs: fc.integer({ min: 40, max: 900 }),
      durationMs: fc.integer({ min: 100, max: 5000 }),
    });
    fc.assert(
      fc.property(fc.array(clip, { minLength: 2, maxLength: 6 }), between(0, 0.99), (sketches, share) => {
        let endMs = 0;
        const plan = planOf(
          sketches.map(({ outMs, durationMs }) => ({
            outMs,
            startMs: (endMs += outMs) - outMs,
            effects: [effect("transitions", { durationMs })],
          })),
        );
        const atMs = share * (endMs - 2);
        const inReach = plan.tracks[0].clips.filter(
          (planned) =>
            planned.startMs - planned.leadMs <= atMs + 1 && atMs + 1 < planned.endMs + planned.tailMs,
        );
        const shown = layersToDecode(planFrame(plan, atMs, size, () => undefined));
        expect(shown.map(({ id }) => id)).toEqual(inReach.map(({ clip }) => clip.id));
        expect([1, 2]).toContain(shown.length);
      }),
      seeded,
    );
  });
});

test("a clip on an audio track has its sound measured, and not its picture", () => {
  const effects = ["chromaKey", "stabilise", "loudness"].map((type) => effect(type));
  const needsOn = (trackId, used = effects) =>
    analysisNeeds(planOf([{ trackId, effects: used }], { hasAudio: true }));
  expect(needsOn("V1")).toHaveLength(3);
  expect(needsOn("A1")).toEqual(needsOn("V1", [effect("loudness")]));
});
