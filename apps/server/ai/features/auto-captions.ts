import { transcribe } from "../engines/transcribe";
import type { Feature } from "./feature";

export const autoCaptions: Feature<"autoCaptions"> = {
  needs: ["transcribe"],
  run: (job, { language }) => transcribe(job, language),
};
