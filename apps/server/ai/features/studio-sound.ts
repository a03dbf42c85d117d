import { denoise } from "../engines/denoise";
import { atLoudness } from "../engines/sound";
import type { Feature } from "./feature";

/** Less mud, more presence, and an even level. */
const POLISH = [
  "highpass=f=80",
  "equalizer=f=300:t=q:w=1:g=-3",
  "equalizer=f=4000:t=q:w=1:g=3",
  "deesser",
  "acompressor=threshold=-28dB:ratio=3:attack=8:release=120",
].join();

export const studioSound: Feature<"studioSound"> = {
  needs: ["denoise"],
  run: async (job) => atLoudness(job, await denoise(job), POLISH, -16),
};
