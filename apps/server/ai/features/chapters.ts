import type { AiData } from "@/packages/api/ai/results";
import type { Word } from "@/packages/timeline/schema";
import { bareWord } from "../engines/language";
import { transcribe } from "../engines/transcribe";
import type { Feature } from "./feature";

const COMPARED_WORDS = 60;
const SHORTEST_MS = 10_000;
const MOST_CHAPTERS = 12;
/** Short words are mostly grammar, in any alphabet. */
const KEYWORD = /^(.{5,}|[^\p{sc=Latin}\p{sc=Cyrillic}]{2,})$/u;

function keywordCounts(words: Word[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const word of words.map(({ text }) => bareWord(text))) {
    if (KEYWORD.test(word)) counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return counts;
}

/** A chapter starts where the speaker pauses and then uses other words than before. */
export function findChapters(words: Word[]): AiData["chapters"] {
  const endMs = words[words.length - 1].endMs;
  const breaks = words.flatMap((word, index) => {
    const pauseMs = word.startMs - (words[index - 1]?.endMs ?? Infinity);
    if (pauseMs < 300) return [];
    const before = keywordCounts(words.slice(Math.max(0, index - COMPARED_WORDS), index));
    const after = [...keywordCounts(words.slice(index, index + COMPARED_WORDS)).keys()];
    const carriedOver =
      after.filter((keyword) => before.has(keyword)).length / (Math.min(after.length, before.size) || 1);
    return { index, atMs: word.startMs, strength: (1 - carriedOver) * (1 + Math.min(pauseMs, 3000) / 1500) };
  });
  const spacingMs = Math.max(SHORTEST_MS, endMs / MOST_CHAPTERS);
  const starts = [{ index: 0, atMs: 0 }];
  for (const candidate of breaks
    .filter(({ strength }) => strength > 1.2)
    .sort((a, b) => b.strength - a.strength)) {
    if ([...starts, { atMs: endMs }].every(({ atMs }) => Math.abs(atMs - candidate.atMs) >= spacingMs))
      starts.push(candidate);
  }
  starts.sort((a, b) => a.index - b.index);
  const everywhere = keywordCounts(words);
  const chapterAt = (
    { index, atMs }: (typeof starts)[number],
    place: number,
  ): { atMs: number; title: string } => {
    const own = words.slice(index, starts[place + 1]?.index);
    const weighed = [...keywordCounts(own)].map(([word, count]) => ({
      word,
      weight: count ** 2 / everywhere.get(word)!,
    }));
    const title =
      weighed
        .sort((a, b) => b.weight - a.weight)
        .slice(0, 3)
        .map(({ word }) => word)
        .join(", ") || own[0].text;
    return { atMs, title: title.charAt(0).toUpperCase() + title.slice(1) };
  };
  return { chapters: starts.map(chapterAt) };
}

export const chapters: Feature<"chapters"> = {
  needs: ["transcribe"],
  run: async (job, { language }) => findChapters((await transcribe(job, language)).words),
};
