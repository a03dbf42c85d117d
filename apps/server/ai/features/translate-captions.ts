import { wordsOfCue } from "@/packages/tools/graphics/cues";
import { phrasesOf, translate } from "../engines/language";
import type { Feature } from "./feature";

export const translateCaptions: Feature<"translateCaptions"> = {
  needs: ["translate"],
  async run(job, { words, language, toLanguage }) {
    const phrases = await translate(job, phrasesOf(words), language, toLanguage);
    return { language: toLanguage, words: phrases.flatMap((phrase) => wordsOfCue(phrase.text, phrase)) };
  },
};
