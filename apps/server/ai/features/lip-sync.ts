import { likeUpload, makeShot } from "../engines/made-video";
import { speechWav } from "../engines/sound";
import type { Feature } from "./feature";

export const lipSync: Feature<"lipSync"> = {
  needs: ["syncLips"],
  async run(job) {
    const request = {
      prompt: "The person speaks to the camera.",
      soundPath: await speechWav(job, job.reference.path),
      ...(await likeUpload(job)),
    };
    return makeShot(job, "AI_LIP_SYNC_MODEL", request, job.reference.path);
  },
};
