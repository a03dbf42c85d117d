import { useEffect, useState, type ReactElement } from "react";
import type { AiData } from "@/packages/api/ai/results";
import { useFormat, useTranslation, type Format, type TFunction } from "@/packages/i18n";
import { readAiData } from "@/packages/store/ai/insert";
import type { AiJob } from "@/packages/store/ai/slice";
import { Text } from "../ui";

const SHOWN_WORDS = 30;

const opening = ({ words }: AiData["autoCaptions"]): string[] => [
  words
    .slice(0, SHOWN_WORDS)
    .map(({ text }) => text)
    .join(" ") + (words.length > SHOWN_WORDS ? "…" : ""),
];

/** The lines of each result that is worth reading as well as inserting. */
const REPORTS: {
  [Feature in keyof AiData]?: (data: AiData[Feature], t: TFunction, format: Format) => string[];
} = {
  autoCaptions: opening,
  translateCaptions: opening,
  voiceCoach: ({ wordsPerMinute, pace, fillers, longPauses, notes }, t, format) => {
    const paces = pace.map((window) => window.wordsPerMinute);
    const figures = {
      mean: wordsPerMinute,
      slowest: Math.min(...paces),
      fastest: Math.max(...paces),
      fillers: fillers.length,
      pauses: longPauses.length,
    };
    const formatted = Object.fromEntries(
      Object.entries(figures).map(([name, value]) => [name, format.number(value)]),
    );
    return [t("ai.coach.figures", formatted), ...notes.map((note) => t(`ai.coach.${note}`))];
  },
  chapters: ({ chapters }, _t, format) =>
    chapters.map(({ atMs, title }) => `${format.duration(atMs)}  ${title}`),
  tagFootage: ({ tags }) => [tags.map(({ label }) => label).join(", ")],
  shotPlan: ({ shots }, _t, format) =>
    shots.map(({ seconds, description }) => `${format.duration(seconds * 1000)}  ${description}`),
};

export function JobReport({ job: { feature, result } }: { job: AiJob }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const linesOf = REPORTS[feature as keyof AiData];
  const [data, setData] = useState<unknown>();
  // A result that cannot be read is reported when it is inserted.
  useEffect(() => void (linesOf && readAiData({ result }).then(setData, () => {})), [linesOf, result]);
  if (!linesOf || !data) return null;
  return (
    <Text variant="small" selectable>
      {linesOf(data as never, t, format).join("\n")}
    </Text>
  );
}
