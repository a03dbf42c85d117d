import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { assetSchema } from "@/packages/timeline/schema";
import { defineAnalysis } from "@/packages/tools/analysis";
import { defineAnalyser, defineSeriesAnalyser } from "./analyser";
import { createAnalysisStore } from "./store";

const asset = assetSchema.parse({ id: "a", localUri: "media/a.mp4", durationMs: 600_000 });
const ticks = defineAnalysis("ticks");
const total = defineAnalysis("total");
const ticksIn = (startMs, endMs) => ticks.request(asset, { startMs, endMs }, null);
const totalOf = (startMs, endMs, options = null) => total.request(asset, { startMs, endMs }, options);

function newTask() {
  const controller = new AbortController();
  const fractions = [];
  const report = ({ fraction }) => fractions.push(fraction);
  return { signal: controller.signal, report, fractions, cancel: () => controller.abort() };
}

function setUp({ files = new Map(), gate = async () => {}, full = false, budgetBytes = undefined } = {}) {
  const host = {
    async open(file) {
      if (!files.has(file)) throw new Error("missing");
      return { sizeBytes: files.get(file).length, read: async () => files.get(file) };
    },
    async create(file) {
      if (full) throw new Error("full");
      return { write: async (bytes) => files.set(file, bytes), commit() {}, discard() {} };
    },
  };
  const measured = [];
  const measuring =
    (resultOf) =>
    async ({ range }, _, task) => {
      measured.push(range);
      await gate(task);
      task.report({ fraction: 0.5 });
      return resultOf(range);
    };
  const everyTenth = ({ startMs, endMs }) => {
    const first = Math.floor((startMs - 1) / 100);
    return Array.from({ length: Math.ceil(endMs / 100) - first }, (_, n) => ({ atMs: (first + n) * 100 }));
  };
  const analysers = [
    defineSeriesAnalyser(ticks, measuring(everyTenth)),
    defineAnalyser(
      total,
      measuring(({ startMs, endMs }) => ({ lengthMs: endMs - startMs })),
    ),
  ];
  return { store: createAnalysisStore(host, analysers, budgetBytes), measured, files };
}

describe("the analysis store", () => {
  it("covers any sequence of ranges without measuring a moment twice, also after a restart", async () => {
    const range = fc.tuple(fc.integer({ min: 0, max: 150_000 }), fc.integer({ min: 1, max: 90_000 }));
    const property = fc.asyncProperty(
      fc.array(fc.tuple(range, fc.boolean()), { maxLength: 8 }),
      async (steps) => {
        let session = setUp();
        const sessions = [session];
        for (const [[startMs, lengthMs], restart] of steps) {
          if (restart) sessions.push((session = setUp({ files: session.files })));
          const request = ticksIn(startMs, startMs + lengthMs);
          const task = newTask();
          const samples = await session.store.ensure(request, task);
          expect(session.store.lookup(request).length).toBeGreaterThanOrEqual(samples.length);
          expect(samples[0].atMs).toBeLessThanOrEqual(startMs + 1);
          expect(samples.at(-1).atMs + 101).toBeGreaterThanOrEqual(startMs + lengthMs);
          expect(samples.every(({ atMs }, n) => atMs === samples[0].atMs + n * 100)).toBe(true);
          expect(task.fractions).toEqual([...task.fractions].sort((a, b) => a - b));
        }
        const measured = sessions.flatMap((each) => each.measured).sort((a, b) => a.startMs - b.startMs);
        expect(measured.every(({ startMs }, n) => n === 0 || startMs >= measured[n - 1].endMs)).toBe(true);
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 40 });
  });

  it("measures only what a short trim of a long source needs", async () => {
    const { store, measured } = setUp();
    await store.ensure(ticksIn(300_100, 302_100), newTask());
    expect(measured).toEqual([{ startMs: 300_000, endMs: 302_250 }]);
    expect(store.lookup(ticksIn(301_000, 302_000))).toBeDefined();
    expect(store.lookup(ticksIn(301_000, 303_000))).toBeUndefined();
  });

  it("reuses a summary only for the same range and options", async () => {
    const { store, files } = setUp();
    await store.ensure(totalOf(0, 4000), newTask());
    expect(store.lookup(totalOf(0, 2000))).toBeUndefined();
    expect(store.lookup(totalOf(0, 4000, { other: true }))).toBeUndefined();
    const later = setUp({ files });
    expect(await later.store.ensure(totalOf(0, 4000), newTask())).toEqual({ lengthMs: 4000 });
    expect(later.measured).toEqual([]);
  });

  it("shares running work, which outlives the task that started it", async () => {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    const { store, measured } = setUp({ gate: () => released });
    const [preview, exporting] = [newTask(), newTask()];
    const results = [preview, exporting].map((task) => store.ensure(ticksIn(0, 1000), task));
    await vi.waitFor(() => expect(measured).toHaveLength(1));
    preview.cancel();
    await expect(results[0]).rejects.toThrow(/abort/);
    release();
    expect(await results[1]).toHaveLength(10);
    expect([measured.length, exporting.fractions]).toEqual([1, [0.5]]);
  });

  it("stops work that nobody waits for, keeps none of it, and can start again", async () => {
    const gate = vi
      .fn()
      .mockImplementationOnce(({ signal }) => new Promise((stop) => (signal.onabort = stop)));
    const { store, files, measured } = setUp({ gate });
    const task = newTask();
    const result = store.ensure(ticksIn(0, 1000), task);
    await vi.waitFor(() => expect(measured).toHaveLength(1));
    task.cancel();
    await expect(result).rejects.toThrow(/abort/);
    expect(files.size).toBe(0);
    expect(await store.ensure(ticksIn(0, 1000), newTask())).toHaveLength(10);
  });

  it("passes a failure on, and measures again where the cache is damaged or the disk is full", async () => {
    const { store, files } = setUp({ gate: vi.fn().mockRejectedValueOnce(new Error("decoder")) });
    await expect(store.ensure(ticksIn(0, 1000), newTask())).rejects.toThrow("decoder");
    await store.ensure(ticksIn(0, 1000), newTask());
    for (const [name, bytes] of files) if (name.includes("-0-1000")) files.set(name, bytes.slice(0, 9));
    expect(await setUp({ files, full: true }).store.ensure(ticksIn(0, 1000), newTask())).toHaveLength(10);
  });

  it("lets go of old results past its budget, but not of those that a living task asked for", async () => {
    const { store } = setUp({ budgetBytes: 40 });
    const exporting = newTask();
    await store.ensure(totalOf(0, 1000), exporting);
    for (let endMs = 1001; endMs <= 1005; endMs++) await store.ensure(totalOf(0, endMs), newTask());
    await new Promise(setImmediate);
    setFlagsFromString("--expose-gc");
    runInNewContext("gc")();
    const kept = [1000, 1001, 1005].map((endMs) => store.lookup(totalOf(0, endMs)) !== undefined);
    expect([kept, exporting.signal.aborted]).toEqual([[true, false, true], false]);
  });
});
