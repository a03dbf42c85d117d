import { afterAll, beforeAll, expect, test } from "vitest";
import { startApp, type TestApp } from "../support/app";
import { ACTIVITIES, MISHAPS, runTrial, type Trial } from "../support/mishaps";

let app: TestApp;
beforeAll(async () => void (app = await startApp()));
afterAll(() => app.close());

const QUICK: Trial[] = [
  { seed: 1, activity: "exporting", mishap: "the engine dies" },
  { seed: 3, activity: "importing", mishap: "the decoders are taken back" },
];

/** `MISHAP_SEEDS=1,2,3` tries every mishap in every activity with each seed, which takes minutes a seed. */
const seeds = process.env.MISHAP_SEEDS?.split(",").map(Number);
const every = seeds?.flatMap((seed) =>
  MISHAPS.flatMap((mishap, row) =>
    ACTIVITIES.map((activity, column) => ({ seed: 100 * seed + 10 * row + column, activity, mishap })),
  ),
);

test.each(every ?? QUICK)("work goes on when $mishap while $activity (seed $seed)", async (trial) => {
  const { struck, told } = await runTrial(app, trial);
  if (every) process.stdout.write(`${JSON.stringify({ ...trial, struck, told })}\n`);
  else expect(struck).toBe(true);
});
