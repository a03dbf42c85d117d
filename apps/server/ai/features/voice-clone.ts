import { stage } from "../engines/job";
import { createVoiceProfile, removeVoiceProfiles, speakRemotely } from "../engines/model-server";
import { asSoundResult, speechWav } from "../engines/sound";
import { transcribe } from "../engines/transcribe";
import type { Feature } from "./feature";

/** The profile lives only while the job runs. */
export const voiceClone: Feature<"voiceClone"> = {
  needs: ["cloneVoice", "transcribe"],
  async run(job, { text, language }) {
    const { words } = await transcribe(stage(job, 0, 0.4));
    try {
      const voice = await createVoiceProfile(
        job,
        await speechWav(job),
        words.map((word) => word.text).join(" "),
      );
      await speakRemotely(job, text, language, job.file("voice.wav"), voice);
    } finally {
      await removeVoiceProfiles(job.settings, [job.id]);
    }
    return asSoundResult(job, job.file("voice.wav"));
  },
};
