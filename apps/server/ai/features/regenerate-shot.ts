import { likeUpload, makeShot } from "../engines/made-video";
import type { Feature } from "./feature";

export const regenerateShot: Feature<"regenerateShot"> = {
  needs: ["makeVideo"],
  run: async (job, { prompt }) =>
    makeShot(job, "AI_VIDEO_MODEL", { prompt, ...(await likeUpload(job)) }, job.media.path),
};
