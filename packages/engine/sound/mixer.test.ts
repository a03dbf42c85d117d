import { effect, heardWith, joined, mixDown, mixerOf, soundProject } from "@/tests/support/sound-desk";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { splitItems } from "@/packages/timeline/edits";
import { EditorError } from "@/packages/timeline/errors";
import { projectDurationMs } from "@/packages/timeline/queries";
import { applyEdit } from "@/packages/tools/edits";
import { compilePlan } from "@/packages/tools/plan/render-plan";
import {
  between,
  chord,
  clickSize,
  decibels,
  difference,
  noise,
  peak,
  rms,
  sampled,
  sizeAt,
  tone,
} from "@/tests/support/signals";
import { createMixer } from "./mixer";

const hiss = sampled(noise(0.3), 2);
const low = sampled(tone(223), 2);
const triad = sampled(chord(), 2);
/** A hard cut in these tones measures about 1. */
const NO_CLICK = 0.003;
const boost = (gainDb, frequency = 223) => effect("eq", { bands: [{ frequency, gainDb }] });
const ramp = [
  { atMs: 200, speed: 0.6, ease: "inOut" },
  { atMs: 900, speed: 2.5 },
];

describe("the plain path", () => {
  test("plays the chosen samples at the chosen place, untouched by a flat EQ, zero pitch and normal speed", async () => {
    const effects = [effect("eq"), effect("pitch"), effect("volume")];
    const speedKeyframes = [{ atMs: 0, speed: 1 }];
    const [left] = await mixDown([
      { sound: hiss, inMs: 500, outMs: 1500, startMs: 250, effects, speedKeyframes },
    ]);
    expect(peak(between(left, 0, 0.25))).toBe(0);
    expect(peak(difference(between(left, 0.253, 1.247), between(hiss, 0.503, 1.497)))).toBe(0);
  });

  test("sums tracks, and limits only what would clip", async () => {
    const loud = sampled((timeS) => (timeS > 1 ? tone(223, 0.9)(timeS) : tone(223, 0.49)(timeS)), 2);
    const [left] = await mixDown([{ sound: low }, { sound: loud, slot: "A1" }]);
    expect(
      peak(difference(between(left, 0.01, 0.99), between(sampled(tone(223, 0.99), 1), 0.01, 0.99))),
    ).toBeLessThan(1e-6);
    expect(peak(left)).toBeLessThanOrEqual(1);
    const limited = between(left, 1.2, 1.9);
    expect(decibels(sizeAt(limited, 3 * 223) / sizeAt(limited, 223))).toBeLessThan(-70);
  });

  test("never passes full scale, however hard it is driven", async () => {
    const property = fc.asyncProperty(fc.nat(), fc.integer({ min: 6, max: 24 }), async (seed, gainDb) => {
      const sound = sampled((timeS) => noise(1, seed)(timeS) ** 9 * Math.sin(20 * timeS), 0.5);
      expect(peak(await heardWith(sound, effect("volume", { gainDb })))).toBeLessThanOrEqual(1);
    });
    await fc.assert(property, { seed: 1, numRuns: 10 });
  });

  test("a missing file fails an export, and is silent in the preview", async () => {
    const plan = compilePlan(soundProject([{ sound: low }]));
    const openSource = () => Promise.reject(new EditorError("mediaMissing"));
    const engine = { analysis: {} };
    await expect(createMixer(engine, plan, { openSource }).read(0, 4800)).rejects.toThrow("mediaMissing");
    const codes = [];
    const preview = createMixer(engine, plan, {
      openSource,
      onUnreadable: (_, { code }) => codes.push(code),
    });
    expect(peak((await preview.read(0, 4800))[0])).toBe(0);
    expect(codes).toEqual(["mediaMissing"]);
  });
});

describe("splits and joins", () => {
  const anyClip = fc.record({
    speedKeyframes: fc.constantFrom([], ramp),
    effects: fc.subarray([
      effect("loop", { aMs: 300, bMs: 600, count: 3, direction: "backAndForth" }),
      effect("reverse"),
      effect("speed", { keepPitch: false }),
      effect("pitch", { semitones: 3 }),
      boost(6),
      effect("limiter"),
      effect("reverb"),
      effect("fade", { inMs: 600, outMs: 600 }),
    ]),
  });

  test("neither a split nor the size of the reads changes a sample", async () => {
    const property = fc.asyncProperty(anyClip, fc.integer({ min: 5, max: 95 }), async (clip, percent) => {
      const whole = soundProject([{ sound: triad, outMs: 1000, ...clip }]);
      const atMs = Math.round((projectDurationMs(whole) * percent) / 100);
      const split = applyEdit(whole, splitItems(["clip0"], [atMs]), {
        tier: "pro",
        newId: () => "right",
      }).document;
      expect(split.clips).toHaveLength(2);
      expect(peak(difference((await mixDown(split, 1013))[0], (await mixDown(whole))[0]))).toBeLessThan(1e-5);
    });
    await fc.assert(property, { seed: 2, numRuns: 25 });
  });

  test.each([
    ["a cut", [{ outMs: 501 }, { startMs: 501, inMs: 1203 }]],
    [
      "a change of volume at a split",
      [{ outMs: 501 }, { startMs: 501, inMs: 501, effects: [effect("volume", { gainDb: 3 })] }],
    ],
    ["a loop", [{ effects: [effect("loop", { aMs: 301, bMs: 453, count: 20 })] }]],
    [
      "a loop back and forth",
      [{ effects: [effect("loop", { aMs: 301, bMs: 453, count: 9, direction: "backAndForth" })] }],
    ],
    [
      "a loop on a ramp",
      [{ speedKeyframes: ramp, effects: [effect("loop", { aMs: 301, bMs: 653, count: 4 })] }],
    ],
  ])("%s makes no click and no gap", async (_name, clips) => {
    const [left] = await mixDown(clips.map((clip) => ({ sound: low, ...clip })));
    expect(clickSize(left)).toBeLessThan(NO_CLICK);
    for (let atS = 0.01; atS < left.length / 48_000 - 0.02; atS += 0.001)
      expect(peak(between(left, atS, atS + 0.004))).toBeGreaterThan(0.1);
  });

  test("a loop of whole cycles is seamless", async () => {
    const left = await heardWith(sampled(tone(200), 1), effect("loop", { aMs: 200, bMs: 700, count: 3 }));
    expect(peak(between(difference(left, sampled(tone(200), 2)), 0.01, 1.99))).toBeLessThan(0.005);
  });

  test.each([
    ["with", { outMs: 1000 }, { startMs: 1000, inMs: 1000 }],
    ["without", { inMs: 1000 }, { startMs: 1000, outMs: 1000 }],
  ])("a transition %s spare sound crossfades at even power", async (_name, first, second) => {
    const effects = [effect("transitions", { durationMs: 800 })];
    const [left] = await mixDown([
      { sound: low, ...first },
      { sound: sampled(tone(700), 2), ...second, effects },
    ]);
    const shareAt = (atS, frequencyHz) => sizeAt(between(left, atS - 0.04, atS + 0.04), frequencyHz) / 0.5;
    expect(shareAt(0.8, 700)).toBeCloseTo(Math.sin(Math.PI / 8), 1);
    expect(shareAt(1.2, 223)).toBeCloseTo(Math.sin(Math.PI / 8), 1);
    for (const atS of [0.5, 0.7, 0.9, 1.1, 1.3])
      expect(rms(between(left, atS, atS + 0.05))).toBeCloseTo(0.354, 1);
    expect(clickSize(left)).toBeLessThan(NO_CLICK);
  });
});

describe("playback", () => {
  test("any timing, seeked into and changed while it plays, gives sound at about its own level", async () => {
    const speed = fc.constantFrom(0.1, 0.3, 1, 2, 16);
    const semitones = fc.constantFrom(-12, -0.01, 0, 12);
    const anyCase = fc.record({
      outMs: fc.constantFrom(3, 40, 2000),
      speeds: fc.tuple(speed, speed),
      shifts: fc.tuple(semitones, semitones),
      keepPitch: fc.boolean(),
      keepFormants: fc.boolean(),
      loopMs: fc.constantFrom(2, 33, 700),
      percent: fc.integer({ min: 0, max: 99 }),
    });
    const property = fc.asyncProperty(
      anyCase,
      async ({ outMs, speeds, shifts, keepPitch, keepFormants, loopMs, percent }) => {
        const [before, after] = shifts.map((semitones) => {
          const effects = [
            effect("loop", { bMs: loopMs, count: 30 }),
            effect("speed", { keepPitch }),
            effect("pitch", { semitones, keepFormants }),
          ];
          const speedKeyframes = speeds.map((speed, index) => ({ atMs: 600 * index, speed }));
          return compilePlan(soundProject([{ sound: low, outMs, speedKeyframes, effects }]));
        });
        const mixer = mixerOf(before.document);
        const startSample = Math.floor(before.durationMs * 0.48 * percent);
        const first = await mixer.read(startSample, 4000);
        mixer.setPlan(after);
        const [left] = joined([first, await mixer.read(startSample + 4000, 12_000)]);
        expect(peak(left)).toBeLessThanOrEqual(1);
        if (loopMs > 2 && outMs > 3 && startSample + 16_000 < before.durationMs * 48)
          expect(peak(left.subarray(12_000))).toBeGreaterThan(0.2);
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 40 });
  });

  test("a seek gives what playing from the start gives", async () => {
    const project = soundProject([{ sound: hiss, effects: [boost(9), effect("limiter", { ceilingDb: 0 })] }]);
    const [whole] = await mixDown(project);
    const [left] = await mixerOf(project).read(48_000, 9600);
    expect(peak(difference(between(left, 0.01, 0.2), between(whole, 1.01, 1.2)))).toBeLessThan(1e-3);
  });

  test("a hundred wraps neither click nor drift", async () => {
    const mixer = mixerOf(soundProject([{ sound: low }]));
    const passes = [];
    for (let pass = 0; pass < 100; pass++) passes.push(await mixer.read(14_448, 4801, pass > 0));
    expect(clickSize(joined(passes)[0])).toBeLessThan(NO_CLICK);
    expect(peak(difference(passes[99][0].subarray(256), low.subarray(14_448 + 256)))).toBe(0);
  });

  test.each([
    ["EQ", (step) => [boost(step % 2 ? 5 : -12, 100 + 40 * step)]],
    ["volume", (step) => [effect("volume", { gainDb: step % 2 ? 0 : -30 })]],
    ["pitch", (step) => [effect("pitch", { semitones: (step - 20) * 0.6 })]],
    ["the list of effects", (step) => (step % 2 ? [boost(5)] : [])],
  ])("changing %s while it plays does not crackle", async (_name, effectsAt) => {
    const mixer = mixerOf(soundProject([{ sound: low }]));
    const blocks = [];
    for (let step = 0; step < 40; step++) {
      mixer.setPlan(compilePlan(soundProject([{ sound: low, effects: effectsAt(step) }])));
      blocks.push(await mixer.read(step * 1500, 1500));
    }
    expect(clickSize(joined(blocks)[0])).toBeLessThan(2 * NO_CLICK);
  });

  test.each([
    [boost(0), boost(-12), 223, 0.126],
    [effect("pitch", { semitones: 1 }), effect("pitch", { semitones: 12 }), 446, 0.5],
  ])("a change has arrived after 40 ms of sound", async (before, after, frequencyHz, size) => {
    const mixer = mixerOf(soundProject([{ sound: low, effects: [before] }]));
    await mixer.read(0, 24_000);
    mixer.setPlan(compilePlan(soundProject([{ sound: low, effects: [after] }])));
    const [left] = await mixer.read(24_000, 4800);
    expect(sizeAt(between(left, 0.04, 0.08), frequencyHz)).toBeCloseTo(size, 1);
  });
});
