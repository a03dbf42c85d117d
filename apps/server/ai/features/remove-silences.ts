import { findSpeech } from "../engines/voice-detection";
import type { Feature } from "./feature";

/** Left on each side of speech, so that no breath or soft ending is cut. */
const MARGIN_MS = 90;

export const removeSilences: Feature<"removeSilences"> = {
  needs: ["findSpeech"],
  async run(job, { shortestPauseMs }) {
    const speech = await findSpeech(job, shortestPauseMs);
    const startsMs = [0, ...speech.map(({ endMs }) => endMs + MARGIN_MS)];
    const endsMs = [...speech.map(({ startMs }) => startMs - MARGIN_MS), Math.round(job.media.durationMs)];
    const silences = startsMs.map((startMs, index) => ({ startMs, endMs: endsMs[index] }));
    return {
      silences: silences.filter(({ startMs, endMs }) => endMs - startMs >= shortestPauseMs - 2 * MARGIN_MS),
    };
  },
};
