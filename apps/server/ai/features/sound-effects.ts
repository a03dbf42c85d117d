import { makeSound } from "../engines/model-server";
import { asSoundResult } from "../engines/sound";
import type { Feature } from "./feature";

export const soundEffects: Feature<"soundEffects"> = {
  needs: ["makeSound"],
  async run(job, { prompt, seconds }) {
    await makeSound(job, prompt, seconds, job.file("made"));
    return asSoundResult(job, job.file("made"));
  },
};
