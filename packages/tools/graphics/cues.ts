import type { Caption, Word } from "@/packages/timeline/schema";
import type { TimeRange } from "@/packages/timeline/time";
import { UNSPACED } from "./wrap-text";

/** Words that are on screen together. */
export interface Cue extends TimeRange {
  text: string;
  /** Each with where it starts in `text`. */
  words: (Word & { offset: number })[];
  /** The first word's place in the caption. */
  firstIndex: number;
}

const LONGEST_PAUSE_MS = 700;
/** One subtitle line, for words that nobody has grouped. */
const GROUPED_LENGTH = 42;
/** Past this, a run that ends in a chosen break is taken to be ungrouped words. */
const CHOSEN_LENGTH = 300;
const ENDS_SENTENCE = /[.!?…。！？؟।]["'”’)]?$/;

function cueOf(words: Word[], firstIndex: number, chosen: boolean): Cue {
  let text = "";
  const placed = words.map((word, index) => {
    if (words[index - 1]?.breakAfter === "line") text += "\n";
    else if (index > 0 && (chosen || !(UNSPACED.test(text.slice(-1)) && UNSPACED.test(word.text.charAt(0)))))
      text += " ";
    const offset = text.length;
    text += word.text;
    return { ...word, offset };
  });
  return {
    text,
    words: placed,
    firstIndex,
    startMs: words[0].startMs,
    endMs: Math.max(...words.map((word) => word.endMs)),
  };
}

/** Cuts a list wherever `endsAt` holds, and after its last item. */
function runsOf(words: Word[], endsAt: (word: Word, next: Word, length: number) => boolean): Word[][] {
  const runs: Word[][] = [];
  let start = 0;
  let length = 0;
  words.forEach((word, index) => {
    length += word.text.length + 1;
    if (index + 1 < words.length && !endsAt(word, words[index + 1], length)) return;
    runs.push(words.slice(start, index + 1));
    start = index + 1;
    length = 0;
  });
  return runs;
}

const known = new WeakMap<Word[], Cue[]>();

/** In time order. */
export function cuesOf({ words }: Caption): Cue[] {
  const cached = known.get(words);
  if (cached) return cached;
  const cues: Cue[] = [];
  let index = 0;
  for (const run of runsOf(
    words,
    (word, next) =>
      word.breakAfter === "cue" ||
      word.breakAfter === "group" ||
      next.startMs - word.endMs > LONGEST_PAUSE_MS,
  )) {
    const length = run.reduce((sum, word) => sum + word.text.length + 1, 0);
    const chosen = run[run.length - 1].breakAfter === "cue" && length <= CHOSEN_LENGTH;
    const parts = chosen
      ? [run]
      : runsOf(
          run,
          (word, next, soFar) => ENDS_SENTENCE.test(word.text) || soFar + next.text.length > GROUPED_LENGTH,
        );
    for (const part of parts) {
      cues.push(cueOf(part, index, chosen));
      index += part.length;
    }
  }
  known.set(
    words,
    cues.sort((a, b) => a.startMs - b.startMs),
  );
  return cues;
}

/** The words of a typed or imported cue, which share its time by their lengths. */
export function wordsOfCue(text: string, { startMs, endMs }: TimeRange): Word[] {
  const parts = [...text.matchAll(/(\S{1,1000})(\s*)/g)];
  const total = parts.reduce((sum, [, word]) => sum + word.length, 0);
  const timeAt = (letters: number): number => Math.round(startMs + ((endMs - startMs) * letters) / total);
  let passed = 0;
  return parts.map(([, word, space], index) => {
    const timed = { text: word, startMs: timeAt(passed), endMs: timeAt((passed += word.length)) };
    if (index === parts.length - 1) return { ...timed, breakAfter: "cue" };
    return space.includes("\n") ? { ...timed, breakAfter: "line" } : timed;
  });
}
