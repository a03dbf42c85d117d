import { readFile } from "node:fs/promises";
import { stage } from "../engines/job";
import { phrasesOf, speak, translate } from "../engines/language";
import { ffmpeg, input } from "../engines/media";
import { RATE_HZ, soundResult, writeSound } from "../engines/sound";
import { transcribe } from "../engines/transcribe";
import type { Feature } from "./feature";

const SENTENCE_PAUSE_MS = 400;
/** Any faster is hard to follow, so a longer phrase delays the next instead. */
const FASTEST = 1.8;

export const dubbing: Feature<"dubbing"> = {
  needs: ["transcribe", "translate", "speak"],
  async run(job, { language, toLanguage }) {
    const transcript = await transcribe(stage(job, 0, 0.4), language);
    const phrases = await translate(
      stage(job, 0.4, 0.5),
      phrasesOf(transcript.words, SENTENCE_PAUSE_MS),
      transcript.language,
      toLanguage,
    );
    const path = job.file("phrase.wav");
    async function samplesAt(tempo: number): Promise<Float32Array> {
      await ffmpeg(
        ...input(path),
        "-af",
        `atempo=${tempo}`,
        "-ar",
        String(RATE_HZ),
        "-ac",
        "1",
        "-f",
        "f32le",
        job.file("phrase.raw"),
      );
      return new Float32Array(new Uint8Array(await readFile(job.file("phrase.raw"))).buffer);
    }
    async function* track(): AsyncGenerator<Float32Array> {
      const sampleAt = (timeMs: number): number => Math.round((timeMs * RATE_HZ) / 1000);
      let written = 0;
      for (const [index, { text, startMs }] of phrases.entries()) {
        while (written < sampleAt(startMs)) {
          const silence = new Float32Array(Math.min(RATE_HZ, sampleAt(startMs) - written));
          written += silence.length;
          yield silence;
        }
        await speak(job, text, toLanguage, path);
        const room = Math.max(1, sampleAt(phrases[index + 1]?.startMs ?? job.media.durationMs) - written);
        const natural = await samplesAt(1);
        const fitted =
          natural.length > room ? await samplesAt(Math.min(FASTEST, natural.length / room)) : natural;
        written += fitted.length;
        yield fitted;
        job.report(0.5 + (0.5 * index) / phrases.length);
      }
    }
    await writeSound(job, soundResult(job).path, track());
    return soundResult(job);
  },
};
