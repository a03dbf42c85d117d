import { aspectRatio } from "@/packages/timeline/queries";
import { speak } from "../engines/language";
import { madeSize, makeShot } from "../engines/made-video";
import { measureMedia } from "../engines/media";
import type { Feature } from "./feature";

/** Narrates the text over footage made from it. */
export const textToDraft: Feature<"textToDraft"> = {
  needs: ["makeVideo", "speak"],
  async run(job, { text, language, aspect }) {
    const voicePath = job.file("voice.wav");
    await speak(job, text, language, voicePath);
    const voice = await measureMedia(voicePath);
    if (typeof voice === "string") throw new Error("The voice engine gave no sound.");
    job.report(0.2);
    return makeShot(
      job,
      "AI_VIDEO_MODEL",
      { prompt: text, seconds: voice.durationMs / 1000, ...madeSize(aspectRatio(aspect)) },
      voicePath,
    );
  },
};
