import type { Coaching } from "@/packages/api/ai/results";
import type { Word } from "@/packages/timeline/schema";
import { spreadOf } from "../engines/colour-statistics";
import { bareWord } from "../engines/language";
import { transcribe } from "../engines/transcribe";
import type { Feature } from "./feature";

const WINDOW_MS = 10_000;
const LONG_PAUSE_MS = 2000;
/** A comfortable pace for a listener, in words a minute. */
const COMFORTABLE = { slowest: 120, fastest: 180 };
const FILLER = /^(u+[hm]+|e+r+m*|e+h+|h+m+|a+h+|äh+m?|euh|basically|literally|actually)$/;

export function coach(words: Word[]): Coaching {
  const [startMs, endMs] = [words[0].startMs, words[words.length - 1].endMs];
  const perMinute = (count: number, spanMs: number): number =>
    Math.round((count * 60_000) / Math.max(1, spanMs));
  const windowCount = Math.max(1, Math.round((endMs - startMs) / WINDOW_MS));
  const windowMs = (endMs - startMs) / windowCount;
  const counts = new Array<number>(windowCount).fill(0);
  for (const word of words)
    counts[Math.min(windowCount - 1, Math.floor((word.startMs - startMs) / windowMs) || 0)]++;
  const pace = counts.map((count, index) => ({
    atMs: Math.round(startMs + index * windowMs),
    wordsPerMinute: perMinute(count, windowMs),
  }));
  const pauses = words.slice(1).map((word, index) => ({ startMs: words[index].endMs, endMs: word.startMs }));
  const lasting = (leastMs: number): typeof pauses =>
    pauses.filter((pause) => pause.endMs - pause.startMs >= leastMs);
  const longPauses = lasting(LONG_PAUSE_MS);
  const fillers = words.filter(({ text }) => FILLER.test(bareWord(text)));
  const wordsPerMinute = perMinute(words.length, endMs - startMs);
  const notes: Coaching["notes"] = [
    wordsPerMinute > COMFORTABLE.fastest
      ? "tooFast"
      : wordsPerMinute < COMFORTABLE.slowest
        ? "tooSlow"
        : "goodPace",
  ];
  if (spreadOf(pace.map((window) => window.wordsPerMinute)).deviation > 0.25 * wordsPerMinute)
    notes.push("unevenPace");
  if (fillers.length > 0.03 * words.length) notes.push("manyFillers");
  if (longPauses.length > 0) notes.push("longPauses");
  else if (endMs - startMs > 2 * WINDOW_MS && lasting(400).length === 0) notes.push("noPauses");
  return { wordsPerMinute, pace, longPauses, fillers, notes };
}

export const voiceCoach: Feature<"voiceCoach"> = {
  needs: ["transcribe"],
  run: async (job, { language }) => coach((await transcribe(job, language)).words),
};
