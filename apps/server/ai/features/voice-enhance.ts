import { denoise } from "../engines/denoise";
import { atLoudness } from "../engines/sound";
import type { Feature } from "./feature";

export const voiceEnhance: Feature<"voiceEnhance"> = {
  needs: ["denoise"],
  run: async (job) => atLoudness(job, await denoise(job), "highpass=f=70", -18),
};
