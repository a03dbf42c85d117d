import { addTrack, inSequence, removeRanges, requireTier, type Edit } from "@/packages/timeline/edits";
import { EditorError } from "@/packages/timeline/errors";
import type { Caption, Word } from "@/packages/timeline/schema";
import type { TimeRange } from "@/packages/timeline/time";
import { cuesOf, wordsOfCue, type Cue } from "./cues";

/** Changes the caption that the panels work on, the first, making it and its track if need be. */
function updateCaption(update: (caption: Caption) => Caption): Edit {
  return inSequence([
    addTrack("CAP"),
    (document, { newId }) => {
      const [first = { id: newId(), language: "en", style: "plain", words: [] }, ...rest] = document.captions;
      return { ...document, captions: [update(first), ...rest] };
    },
  ]);
}

export function setCaptionStyle(style: string): Edit {
  return updateCaption((caption) => ({ ...caption, style }));
}

export function setCaptionWords(words: Word[], language?: string): Edit {
  return updateCaption((caption) => ({ ...caption, words, language: language ?? caption.language }));
}

/** Where a correction keeps the number of words, each keeps its place in the cue's time. */
function retimedWords(text: string, range: TimeRange, old?: Cue): Word[] {
  const words = wordsOfCue(text, range);
  if (old?.words.length !== words.length || old.endMs === old.startMs) return words;
  const moved = (timeMs: number): number =>
    Math.round(
      range.startMs + ((timeMs - old.startMs) * (range.endMs - range.startMs)) / (old.endMs - old.startMs),
    );
  return words.map((word, index) => ({
    ...word,
    startMs: moved(old.words[index].startMs),
    endMs: moved(old.words[index].endMs),
  }));
}

/** Adds a cue, or replaces the one whose first word is at `firstIndex`. No text removes it. */
export function setCue(text: string, range: TimeRange, firstIndex?: number): Edit {
  return updateCaption((caption) => {
    if (range.startMs < 0 || range.endMs <= range.startMs) throw new EditorError("cueTimes");
    const cues = cuesOf(caption);
    const old = cues.find((cue) => cue.firstIndex === firstIndex);
    const others = cues
      .filter((cue) => cue !== old)
      .map((cue) => caption.words.slice(cue.firstIndex, cue.firstIndex + cue.words.length));
    const later = others.findIndex(([first]) => first.startMs > range.startMs);
    const place = later < 0 ? others.length : later;
    // Otherwise the words before would run on into this cue.
    const before = others[place - 1];
    if (before && before.at(-1)!.breakAfter !== "cue") before.push({ ...before.pop()!, breakAfter: "group" });
    others.splice(place, 0, retimedWords(text, range, old));
    return { ...caption, words: others.flat() };
  });
}

export function importSubtitles(words: Word[]): Edit {
  return (document, context) => {
    requireTier("pro", context);
    return setCaptionWords(words)(document, context);
  };
}

/** Cuts the words out of every track. The pauses between neighbouring chosen words go too. */
export function deleteWords(indexes: ReadonlySet<number>): Edit {
  return (document, context) => {
    requireTier("pro", context);
    const words = document.captions[0]?.words ?? [];
    const ranges = words.flatMap(({ startMs, endMs }, index) =>
      indexes.has(index)
        ? { startMs, endMs: Math.max(endMs, indexes.has(index + 1) ? (words[index + 1]?.startMs ?? 0) : 0) }
        : [],
    );
    return removeRanges(ranges)(document, context);
  };
}
