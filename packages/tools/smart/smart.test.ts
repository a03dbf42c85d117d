import { describe, expect, it } from "vitest";
import { updateProject } from "@/packages/timeline/edits";
import { LIMITS } from "@/packages/timeline/limits";
import { clipEndMs, clipsOnTrack, frameSize, projectDurationMs } from "@/packages/timeline/queries";
import { activityAt, footageSamples } from "@/tests/support/footage-samples";
import { documentWith, layersAt, VIDEO } from "@/tests/support/planned-layer";
import { jitterOf } from "@/tests/support/shaky-clips";
import { bindTool } from "../bind";
import { applyEdit } from "../edits";
import { randomAt } from "../hash";
import { mapPoint } from "../plan/affine";
import { sourceToFrame } from "../plan/placement";
import { trackAndPin } from "./pin";
import { socialFormatOf } from "./social-formats";
import { setSocialFormat, trimToSocialFormat } from "./social-presets";

let lastId = 0;
const edited = (document, edit, tier = "free") =>
  applyEdit(document, edit, { newId: () => `new${lastId++}`, tier }).document;

async function run(type, params, document, analyse, selectedIds = ["clip0"]) {
  const { tool, valuesAt } = bindTool({ type, params });
  return edited(document, await tool.action(valuesAt(0), { document, selectedIds, playheadMs: 0, analyse }));
}

/** Where a point of a layer's source is in the frame. */
function shownAt(document, timelineMs, point, measured, layer = 0) {
  return mapPoint(
    sourceToFrame(layersAt(document, timelineMs, measured)[layer], frameSize(document.project.aspect, 1080)),
    point,
  );
}

describe("scene detection", () => {
  // Cuts at 2 s and 6 s, with fast action between them.
  const samples = footageSamples(300, (n) => ({
    change: n === 60 || n === 180 ? 0.9 : n > 90 && n < 150 ? 0.45 : 0.02,
  }));
  const clip = { inMs: 1000, startMs: 500, speedKeyframes: [{ atMs: 0, speed: 2 }] };

  it("splits or marks each cut where the timeline shows it, and takes no action for one", async () => {
    const split = await run("sceneDetection", {}, documentWith([clip]), async () => samples);
    expect(clipsOnTrack(split, "V1").map(({ inMs }) => inMs)).toEqual([1000, 2000, 6000]);
    const marked = await run(
      "sceneDetection",
      { result: "markers" },
      documentWith([clip]),
      async () => samples,
    );
    expect(marked.markers.map(({ atMs }) => atMs)).toEqual([1000, 3000]);
  });

  it("says so where there is none", async () => {
    await expect(
      run("sceneDetection", {}, documentWith([{}]), async () => footageSamples(300)),
    ).rejects.toThrow("noCuts");
  });
});

describe("reframe", () => {
  const vertical = (params = {}) =>
    documentWith([{ effects: [{ type: "reframe", params }] }], { project: { aspect: "9:16" } });
  const subjectAt = (frame) => 0.2 + (0.6 * frame) / 300;
  // Something else flutters at the far edge for a moment.
  const samples = footageSamples(330, (n) => ({
    activity: activityAt(n > 60 && n < 70 ? 0.95 : subjectAt(n) + 0.06 * (randomAt(1, n) - 0.5)),
  }));

  it("fills the frame, keeps the subject near its middle and moves smoothly", () => {
    const document = vertical();
    const frames = Array.from({ length: 300 }, (_, n) => n);
    const subjects = frames.map((n) => shownAt(document, (n * 1000) / 30, [subjectAt(n), 0], samples));
    expect(Math.max(...subjects.map(([x]) => Math.abs(x - 0.5)))).toBeLessThan(0.2);
    expect(subjects.every(([, y]) => Math.abs(y) < 1e-6)).toBe(true);
    expect(1080 * jitterOf(subjects.map((point) => [point]))).toBeLessThan(0.5);
  });

  it("can be corrected, and stays in the middle where nothing moves", () => {
    expect(shownAt(vertical(), 1000, [0.5, 0.5], footageSamples(330))[0]).toBeCloseTo(0.5);
    expect(shownAt(vertical({ follow: false, offset: -50 }), 1000, [0, 0])[0]).toBeCloseTo(0);
    expect(shownAt(vertical({ offset: 100 }), 5000, [1, 0], samples)[0]).toBeCloseTo(1);
  });
});

describe("auto-edit", () => {
  const assets = [
    { ...VIDEO, id: "other" },
    { id: "song", kind: "audio", durationMs: 60_000, hasAudio: true },
  ];
  const clips = [{ outMs: 20_000 }, { assetId: "other", outMs: 20_000, startMs: 20_000 }];
  // The first is blurred, then dark, then good from 12 s. The second is lively only from 4 s to 10 s, with a cut at 7 s.
  const footage = {
    video: footageSamples(600, (n) =>
      n < 180 ? { sharpness: 0.4 } : n < 360 ? { brightness: 0.01 } : { activity: activityAt(0.5) },
    ),
    other: footageSamples(600, (n) => ({
      change: n === 210 ? 1 : 0,
      ...(n >= 120 && n < 300 && { activity: activityAt(0.5) }),
    })),
  };
  const beatsMs = Array.from({ length: 120 }, (_, beat) => 130 + 470 * beat);
  const analyse = async ({ asset }) => footage[asset.id] ?? { beatsMs, onsets: [] };

  it("makes an ordinary timeline of the asked length, in order, from the best parts of every clip", async () => {
    const reel = await run("autoEdit", { seconds: 8 }, documentWith(clips, { assets }), analyse);
    const shots = clipsOnTrack(reel, "V1");
    expect(shots.map(({ assetId, startMs }) => `${assetId} ${startMs}`)).toEqual([
      "video 0",
      "video 2000",
      "other 4000",
      "other 6000",
    ]);
    expect(projectDurationMs(reel)).toBe(8000);
    const good = {
      video: [[12_000, 20_000]],
      other: [
        [4000, 7000],
        [7000, 10_000],
      ],
    };
    for (const { assetId, inMs, outMs } of shots)
      expect(good[assetId].some(([from, to]) => inMs >= from && outMs <= to)).toBe(true);
  });

  it("cuts on the music's beats, and ends the music with the picture", async () => {
    const music = { assetId: "song", trackId: "A1", inMs: 1000, outMs: 60_000 };
    const reel = await run("autoEdit", { seconds: 10 }, documentWith([...clips, music], { assets }), analyse);
    const cutsMs = clipsOnTrack(reel, "V1").map(clipEndMs);
    expect(cutsMs.length).toBeGreaterThanOrEqual(5);
    for (const cutMs of cutsMs)
      expect(Math.min(...beatsMs.map((atMs) => Math.abs(atMs - 1000 - cutMs)))).toBeLessThanOrEqual(17.5);
    expect(projectDurationMs(reel)).toBe(cutsMs.at(-1));
  });

  it("works only on the chosen clips, and says so where there are none", async () => {
    const three = documentWith([...clips, { startMs: 40_000, outMs: 3000 }], { assets });
    const reel = await run("autoEdit", { seconds: 6 }, three, analyse, ["clip0", "clip1"]);
    expect(clipsOnTrack(reel, "V1").at(-1)).toMatchObject({ id: "clip2", startMs: 6000, outMs: 3000 });
    await expect(run("autoEdit", {}, documentWith([]), analyse, [])).rejects.toThrow("nothingToEdit");
  });
});

describe("social presets", () => {
  it("set the aspect and the safe area, and trim to the network's length", () => {
    const long = documentWith([0, 1, 2, 3].map((minute) => ({ startMs: minute * 60_000, outMs: 60_000 })));
    const reel = edited(long, setSocialFormat("reels"));
    expect([reel.project.aspect, socialFormatOf(reel.project).safe.top]).toEqual(["9:16", 0.14]);
    expect(projectDurationMs(edited(reel, trimToSocialFormat("reels")))).toBe(180_000);
    expect(edited(reel, trimToSocialFormat("tiktok"))).toBe(reel);
    expect(socialFormatOf(edited(reel, updateProject({ aspect: "1:1" })).project)).toBeUndefined();
  });
});

describe("pinning to a track", () => {
  const placeAt = (atMs) => ({
    atMs,
    x: 0.5 + 0.3 * Math.sin(atMs / 900),
    y: 0.5 + 0.2 * Math.cos(atMs / 700),
    scale: 1,
  });
  const track = footageSamples(300).map(({ atMs }) => placeAt(atMs));
  const box = { left: 0.4, top: 0.4, width: 0.1, height: 0.1 };
  const transform = (params) => [{ type: "transform", params }];

  it("keeps an overlay beside its target through the clip's own speed, scale and turn", async () => {
    const base = {
      startMs: 1000,
      speedKeyframes: [{ atMs: 0, speed: 2 }],
      effects: transform({ scale: 0.8, rotation: 20 }),
    };
    const overlay = {
      trackId: "V2",
      startMs: 2000,
      inMs: 5000,
      outMs: 8000,
      effects: transform({ scale: 0.2, x: 0.1 }),
    };
    const document = documentWith([base, overlay]);
    const target = { clip: document.clips[0], box, timelineMs: 3000, followerId: "clip1" };
    const pinned = edited(document, await trackAndPin(document, target, async () => track), "pro");
    const apartAt = (timelineMs) => {
      const { x, y } = placeAt(2 * (timelineMs - 1000));
      return shownAt(pinned, timelineMs, [0.5, 0.5], null, 1).map(
        (share, axis) => share - shownAt(pinned, timelineMs, [x, y])[axis],
      );
    };
    expect(shownAt(pinned, 3000, [0.5, 0.5], null, 1)[0]).toBeCloseTo(0.6, 2);
    for (const timelineMs of [2000, 2500, 4100, 4900])
      expect(apartAt(timelineMs)).toEqual(apartAt(3000).map((share) => expect.closeTo(share, 2.6)));
  });

  it("keeps a blur over its target, within the keyframe limit on a long track, and needs Pro", async () => {
    const document = documentWith([{}]);
    const target = { clip: document.clips[0], box, timelineMs: 0 };
    const edit = await trackAndPin(document, target, async () => track);
    const { left, width } = layersAt(edited(document, edit, "pro"), 4000)[0].passes[0].within.region;
    expect([left + width / 2, width]).toEqual([expect.closeTo(placeAt(4000).x, 2), expect.closeTo(0.135)]);
    expect(() => edited(document, edit)).toThrow("proRequired");
    const long = footageSamples(30_000).map(({ atMs }) => placeAt(atMs));
    const { x } = edited(document, await trackAndPin(document, target, async () => long), "pro").clips[0]
      .effects[0].params;
    expect(x.keyframes.length).toBeLessThanOrEqual(LIMITS.keyframes);
  });
});
