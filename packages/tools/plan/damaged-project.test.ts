import fc from "fast-check";
import { expect, it } from "vitest";
import { EditorError } from "@/packages/timeline/errors";
import { parseDocument } from "@/packages/timeline/parse";
import { planFrame } from "./frame-plan";
import { compilePlan } from "./render-plan";

const clip = { trackId: "v", assetId: "a", inMs: 0, outMs: 2000 };
const written = {
  formatVersion: 1,
  project: { id: "p", name: "Beach", aspect: "16:9", fps: 30 },
  assets: [
    { id: "a", localUri: "media/a.mp4", kind: "video", durationMs: 4000, width: 64, height: 36, fps: 30 },
  ],
  tracks: [{ id: "v", slot: "V1" }],
  clips: [
    {
      ...clip,
      id: "first",
      startMs: 0,
      speedKeyframes: [
        { atMs: 0, speed: 1 },
        { atMs: 1000, speed: 2 },
      ],
      effects: [
        {
          type: "transform",
          params: {
            scale: {
              keyframes: [
                { atMs: 0, value: 1 },
                { atMs: 900, value: 2 },
              ],
            },
          },
        },
        { type: "loop", params: { aMs: 100, bMs: 400, count: 2 } },
        { type: "chromaKey", params: { keyColour: "#00ff00", tolerance: 30 } },
      ],
    },
    { ...clip, id: "second", startMs: 5000 },
  ],
  graphics: [{ id: "g", type: "shapes", startMs: 0, durationMs: 900, params: {} }],
  markers: [{ id: "m", atMs: 5, label: "Here" }],
};

function pathsIn(value: unknown): string[][] {
  if (typeof value !== "object" || !value) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);
}

function firstPicture(value: unknown) {
  return planFrame(compilePlan(parseDocument(value)), 200, { widthPx: 64, heightPx: 36 }, () => undefined);
}

it("plans a picture or names a cause, whichever of a project file's values are wrong or missing", () => {
  expect(firstPicture(written).layers).toHaveLength(2);
  const awkward = fc.constantFrom(undefined, 0, -1, 1e-9, 1e15, "", "constructor", "__proto__", [], {});
  const change = fc.tuple(fc.noBias(fc.constantFrom(...pathsIn(written))), fc.oneof(awkward, fc.jsonValue()));
  fc.assert(
    fc.property(change, ([path, value]) => {
      const broken = structuredClone(written);
      path.slice(0, -1).reduce((holder, key) => holder[key], broken)[path.at(-1)] = value;
      try {
        firstPicture(JSON.parse(JSON.stringify(broken)));
      } catch (error) {
        if (!(error instanceof EditorError)) throw error;
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
