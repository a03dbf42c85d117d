import { expect, test } from "vitest";
import { createTimeLeft } from "./time-left";

test("the time left is unknown at first, and then follows the recent pace", () => {
  const timeLeft = createTimeLeft();
  expect(timeLeft(0, 0)).toBeUndefined();
  expect(timeLeft(0.005, 500)).toBeUndefined();
  let leftMs;
  for (let second = 1; second <= 50; second++) leftMs = timeLeft(second / 100, second * 1000);
  expect(leftMs).toBeCloseTo(50_000);
  for (let second = 1; second <= 20; second++) leftMs = timeLeft(0.5 + second / 200, (50 + second) * 1000);
  expect(leftMs).toBeCloseTo(80_000);
});

test.each([
  ["a pause", 0.2, 600_000],
  ["starting over", 0, 3000],
])("after %s, the time left follows only the pace since", (_, fraction, atMs) => {
  const timeLeft = createTimeLeft();
  timeLeft(0, 0);
  timeLeft(0.2, 2000);
  expect(timeLeft(fraction, atMs)).toBeUndefined();
  expect(timeLeft(fraction + 0.1, atMs + 1000)).toBeCloseTo(10_000 * (0.9 - fraction));
});
