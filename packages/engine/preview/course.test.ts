import fc from "fast-check";
import { expect, it } from "vitest";
import { Course } from "./course";

const framesOf = (course: Course, count: number) =>
  Array.from({ length: count }, (_, tick) => course.frameAt(tick));
const loop = (startFrame: number, endFrame: number) => ({ frameCount: 10, loop: { startFrame, endFrame } });

it("ends at either end of the project", () => {
  expect(framesOf(new Course(7, 2, { frameCount: 10, loop: null }), 3)).toEqual([7, 9, undefined]);
  expect(framesOf(new Course(1, -1, { frameCount: 10, loop: null }), 3)).toEqual([1, 0, undefined]);
});

it("plays into a loop that lies ahead, and jumps to one that it has passed", () => {
  expect(framesOf(new Course(1, 1, loop(3, 5)), 6)).toEqual([1, 2, 3, 4, 3, 4]);
  expect(framesOf(new Course(8, 1, loop(3, 5)), 3)).toEqual([3, 4, 3]);
  expect(framesOf(new Course(0, -1, loop(3, 6)), 4)).toEqual([5, 4, 3, 5]);
  expect(framesOf(new Course(8, 1, loop(8, 40)), 3)).toEqual([8, 9, 8]);
});

it("carries on where B is moved later just as it would have wrapped", () => {
  const course = new Course(3, 1, loop(3, 5));
  course.reroute(2, loop(3, 6));
  expect(framesOf(course, 5)).toEqual([3, 4, 5, 3, 4]);
});

it("keeps the past and stays in the loop, however it is rerouted", () => {
  const range = fc
    .tuple(fc.nat(8), fc.integer({ min: 1, max: 6 }))
    .map(([start, length]) => loop(start, start + length));
  fc.assert(
    fc.property(
      fc.nat(9),
      fc.constantFrom(-4, -1, 0.5, 1, 2, 8),
      range,
      range,
      fc.integer({ min: 25, max: 60 }),
      (start, rate, first, second, tick) => {
        const course = new Course(start, rate, first);
        const past = framesOf(course, tick);
        course.reroute(tick, second);
        expect(framesOf(course, tick)).toEqual(past);
        const later = course.frameAt(tick + 1_000_000)!;
        expect(later >= second.loop.startFrame && later < Math.min(10, second.loop.endFrame)).toBe(true);
      },
    ),
    { seed: 4 },
  );
});
