import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { PLATFORMS, projectOf, startEngine, type TestEngine } from "../support/engine";
import { colourAt, largestDifference, readFrames } from "../support/judge";
import { madeFile, numberedClip, PATCHES, TO_BT709, X264 } from "../support/made-clips";

/** The "person" is the left half of the picture. */
const mask = () =>
  madeFile("mp4", ["-f", "lavfi", "-i", "color=white:s=160x180:d=1,pad=320:180", "-vf", TO_BT709, ...X264]);
const EFFECTS = ["magicMask", "backgroundBlur", "textBehindPerson"];

describe.each(PLATFORMS)("a person's mask on the %s", (platform) => {
  let engine: TestEngine;
  beforeAll(async () => void (engine = await startEngine(platform)));
  afterAll(() => engine.close());

  it("cuts the background out, blurs it, or puts a graphic over it alone", async () => {
    const clips = EFFECTS.map((type, index) => ({
      ...{ path: numberedClip(), inMs: 2000, outMs: 2100, startMs: index * 100 },
      effects: [{ type, params: { assetId: "mask", fromMs: 2000 } }],
    }));
    const graphics = [
      {
        id: "card",
        type: "shapes",
        startMs: 200,
        durationMs: 100,
        params: { colour: "#0000ff", width: 200, height: 100 },
      },
    ];
    const path = await engine.render(
      projectOf(clips, { graphics, assets: [{ id: "mask", localUri: mask() }] }),
    );
    const [cut, blurred, behind] = readFrames(path, 640, 360, [1, 4, 7]);
    // Both points lie just inside a patch's edge, where a blur would show.
    const [onPerson, beside] = [0.255, 0.755];
    for (const frame of [cut, blurred, behind])
      expect(largestDifference(colourAt(frame, onPerson, 0.75, 0), PATCHES[2])).toBeLessThan(6);
    expect(largestDifference(colourAt(cut, 0.95, 0.75), [0, 0, 0])).toBeLessThan(4);
    expect(colourAt(blurred, beside, 0.75, 0)[0]).toBeGreaterThan(PATCHES[6][0] + 30);
    expect(largestDifference(colourAt(behind, beside, 0.75), [0, 0, 255])).toBeLessThan(6);
  });
});
