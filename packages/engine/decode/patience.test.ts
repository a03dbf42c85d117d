import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { toEditorError } from "@/packages/timeline/errors";
import { patiently } from "./patience";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it("gives up on a step that says nothing for thirty seconds", async () => {
  const failed = vi.fn();
  patiently(new Promise(() => {})).catch(failed);
  await vi.advanceTimersByTimeAsync(29_000);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1000);
  expect(failed).toHaveBeenCalledOnce();
  expect(vi.getTimerCount()).toBe(0);
});

it("does not count time spent frozen, after which each overdue timer fires once", async () => {
  let answer: (text: string) => void;
  const waiting = patiently(new Promise((resolve) => (answer = resolve)));
  vi.setSystemTime(Date.now() + 3_600_000);
  vi.runOnlyPendingTimers();
  answer("late");
  expect(await waiting).toBe("late");
});

it.each(["QuotaExceededError", "AbortError"])(
  "takes a codec's %s for a failure of the codec",
  async (name) => {
    const error = await patiently(Promise.reject(new DOMException("reclaimed", name))).catch(toEditorError);
    expect(error).toMatchObject({ code: "unexpected", details: { cause: "reclaimed" } });
  },
);
