import { rawInput, readStill, sizeWithin, writeStill } from "../engines/frames";
import { Refusal } from "../engines/job";
import { MASK_SIZE, maskBytes, showsPerson, startFindingPeople } from "../engines/vision";
import type { Feature } from "./feature";

export const portraitCutout: Feature<"portraitCutout"> = {
  needs: ["see"],
  async run(job) {
    const findPeople = await startFindingPeople();
    const shares = await findPeople(await readStill(job, MASK_SIZE));
    if (!showsPerson(shares)) throw new Refusal("noPerson");
    const { widthPx, heightPx } = sizeWithin(job);
    const filter = `[0:v]scale=${widthPx}:${heightPx}[mask];[1:v]format=rgb24[picture];[picture][mask]alphamerge`;
    return writeStill(job, rawInput(MASK_SIZE, "gray"), filter, [maskBytes(shares)]);
  },
};
