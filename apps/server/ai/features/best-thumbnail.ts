import { measureFootage, type Moment } from "../engines/footage";
import type { Feature } from "./feature";

function appeal({ sharpness, exposure, motion, face }: Moment): number {
  return exposure * (sharpness + face - 0.2 * motion);
}

export const bestThumbnail: Feature<"bestThumbnail"> = {
  needs: ["see"],
  async run(job) {
    const { atMs } = (await measureFootage(job)).reduce((best, moment) =>
      appeal(moment) > appeal(best) ? moment : best,
    );
    return { atMs };
  },
};
