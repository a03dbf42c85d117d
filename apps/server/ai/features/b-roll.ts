import { aspectRatio } from "@/packages/timeline/queries";
import { madeSize, makeShot } from "../engines/made-video";
import type { Feature } from "./feature";

export const bRoll: Feature<"bRoll"> = {
  needs: ["makeVideo"],
  run: (job, { prompt, seconds, aspect }) =>
    makeShot(job, "AI_VIDEO_MODEL", { prompt, seconds, ...madeSize(aspectRatio(aspect)) }),
};
