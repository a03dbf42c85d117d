import { effect, heardWith, mixDown } from "@/tests/support/sound-desk";
import fc from "fast-check";
import { expect, test } from "vitest";
import { designFilter, responseDb } from "@/packages/tools/sound/filter-design";
import { cookbookDb } from "@/tests/support/cookbook";
import {
  between,
  bursts,
  chord,
  decibels,
  mixOf,
  noise,
  peak,
  rms,
  sampled,
  sizeAt,
  tone,
} from "@/tests/support/signals";

const levelDb = (samples, fromS, toS) => decibels(peak(between(samples, fromS, toS)));
const stepped = (firstSize, secondSize) =>
  sampled((timeS) => tone(440, timeS < 1 ? firstSize : secondSize)(timeS), 2);

test("the EQ, and the curve that its panel draws, are the cookbook's", async () => {
  const frequency = fc.integer({ min: 0, max: 100 }).map((step) => Math.round(20 * 1000 ** (step / 100)));
  const band = fc.record({
    shape: fc.constantFrom("peaking", "lowShelf", "highShelf"),
    frequency,
    gainDb: fc.integer({ min: -12, max: 12 }),
    q: fc.constantFrom(0.1, 0.71, 2, 6),
  });
  const property = fc.asyncProperty(fc.tuple(band, band, band), frequency, async (bands, toneHz) => {
    const left = await heardWith(sampled(tone(toneHz, 0.002), 1.5), effect("eq", { bands }));
    const expectedDb = cookbookDb(bands, toneHz);
    expect(decibels(sizeAt(between(left, 0.9, 1.4), toneHz) / 0.002)).toBeCloseTo(expectedDb, 1);
    expect(responseDb(bands.map(designFilter), toneHz)).toBeCloseTo(expectedDb, 4);
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test("a bypassed band does nothing", async () => {
  const left = await heardWith(
    stepped(0.1, 0.1),
    effect("eq", { bands: [{ frequency: 440, gainDb: 12, bypass: true }] }),
  );
  expect(levelDb(left, 0.5, 1)).toBeCloseTo(-20, 3);
});

test("volume, its curve and fades set the level", async () => {
  const sound = stepped(0.1, 0.1);
  expect(levelDb(await heardWith(sound, effect("volume", { gainDb: -7.5 })), 0.5, 1)).toBeCloseTo(-27.5, 2);
  expect(peak(await heardWith(sound, effect("volume", { mute: true })))).toBe(0);
  const keyframes = [
    { atMs: 500, value: 0 },
    { atMs: 1500, value: -20 },
  ];
  const curved = await heardWith(sound, effect("volumeCurve", { gainDb: { keyframes } }));
  expect([0.2, 1, 1.8].map((atS) => Math.round(levelDb(curved, atS, atS + 0.003)))).toEqual([-20, -30, -40]);
  const faded = await heardWith(sound, effect("fade", { inMs: 1000, outMs: 500 }));
  expect([0.5, 1.2, 1.875].map((atS) => Math.round(levelDb(faded, atS, atS + 0.003)))).toEqual([
    -26, -20, -32,
  ]);
});

test.each([-100, -40, 100])("panning to %i moves the sound and keeps its power", async (position) => {
  const [left, right] = (
    await mixDown([{ sound: stepped(0.1, 0.1), effects: [effect("pan", { position })] }])
  ).map(peak);
  expect(Math.hypot(left, right)).toBeCloseTo(Math.hypot(0.1, 0.1), 3);
  expect(Math.atan2(right, left) / (Math.PI / 4) - 1).toBeCloseTo(position / 100, 2);
});

test("the compressor lowers loud parts by its ratio and leaves quiet ones", async () => {
  const left = await heardWith(stepped(0.01, 1), effect("compressor", { thresholdDb: -24, ratio: 3 }));
  expect(levelDb(left, 0.5, 0.9)).toBeCloseTo(-40, 1);
  expect(levelDb(left, 1.5, 1.9)).toBeCloseTo(-16, 1);
});

test("the limiter holds its ceiling from the first peak, with no delay", async () => {
  const sound = stepped(0.1, 1);
  const left = await heardWith(sound, effect("limiter", { ceilingDb: -9 }));
  expect(levelDb(left, 0, 2)).toBeCloseTo(-9, 2);
  expect(left[24_007]).toBe(sound[24_007]);
});

test("the gate silences noise, and keeps the start of what follows", async () => {
  const left = await heardWith(
    sampled(mixOf(noise(0.003), bursts(tone(1000), 1, 0.2)), 2),
    effect("noiseGate"),
  );
  expect(levelDb(left, 1.6, 1.9)).toBeLessThan(-100);
  expect(levelDb(left, 1, 1.001)).toBeCloseTo(-6, 0);
});

test.each([50, 60])("hum at %i Hz goes, and the music stays", async (mainsHz) => {
  const hum = [1, 2, 3, 5].map((harmonic) => harmonic * (mainsHz + 0.02));
  const left = between(
    await heardWith(sampled(mixOf(chord(hum, 0.1), tone(220, 0.1)), 2), effect("humRemoval")),
    1,
    1.9,
  );
  for (const frequencyHz of hum) expect(decibels(sizeAt(left, frequencyHz) / 0.1)).toBeLessThan(-22);
  expect(decibels(sizeAt(left, 220) / 0.1)).toBeGreaterThan(-0.2);
});

test("reverb dies away by 60 dB in its decay time", async () => {
  const burst = (timeS) => (timeS < 0.05 ? chord([200, 273, 355, 431, 520, 611, 790], 0.1)(timeS) : 0);
  const left = await heardWith(sampled(burst, 2), effect("reverb", { decayMs: 2000 }));
  const fallDb = decibels(rms(between(left, 0.3, 0.7)) / rms(between(left, 1.3, 1.7)));
  expect(Math.abs(fallDb - 30)).toBeLessThan(3);
});

test("echo repeats after its delay, weaker by its feedback", async () => {
  const sound = sampled(bursts(tone(1000), 1, 0.01), 2);
  const left = await heardWith(sound, effect("echo", { delayMs: 250, amount: 50, feedback: 40 }));
  const peaks = [1, 1.125, 1.25, 1.5].map((atS) => Number(peak(between(left, atS, atS + 0.01)).toFixed(3)));
  expect(peaks).toEqual([0.5, 0, 0.25, 0.1]);
});
