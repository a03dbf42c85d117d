import { findSpeech } from "../engines/voice-detection";
import type { Feature } from "./feature";

/** Music that came back up in a shorter pause would pump. */
const SHORTEST_PAUSE_MS = 1200;

export const autoDuck: Feature<"autoDuck"> = {
  needs: ["findSpeech"],
  run: async (job) => ({ speech: await findSpeech(job, SHORTEST_PAUSE_MS) }),
};
