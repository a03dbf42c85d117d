import { H264, rawInput, readFrames, sizeWithin, TO_BT709, videoResult } from "../engines/frames";
import { Refusal } from "../engines/job";
import { QUIET } from "../engines/media";
import { writePieces } from "../engines/programs";
import { MASK_SIZE, maskBytes, showsPerson, startFindingPeople } from "../engines/vision";
import type { Feature } from "./feature";

/** How much of the last frame's answer is kept where the model is unsure, which stops the edge from flickering. */
const STEADYING = 0.6;
const MASK_LONG_SIDE_PX = 960;

/** A video that is white where there is a person. The app makes three effects of it. */
export const personMask: Feature<"magicMask"> = {
  needs: ["see"],
  async run(job) {
    const findPeople = await startFindingPeople();
    let previous: Float32Array | undefined;
    let found = false;
    async function* masks(): AsyncGenerator<Uint8Array> {
      for await (const frame of readFrames(job, MASK_SIZE)) {
        const shares = await findPeople(frame);
        found ||= showsPerson(shares);
        previous = shares.map(
          (share, at) => share + ((previous?.[at] ?? share) - share) * STEADYING * 4 * share * (1 - share),
        );
        yield maskBytes(previous);
      }
    }
    const { widthPx, heightPx } = sizeWithin(job, MASK_LONG_SIDE_PX);
    const filter = `format=rgb24,scale=${widthPx}:${heightPx},${TO_BT709}`;
    await writePieces(
      "ffmpeg",
      [
        ...QUIET,
        ...rawInput(MASK_SIZE, "gray", job.media.picture!.fps),
        "-vf",
        filter,
        ...H264,
        videoResult(job).path,
      ],
      masks(),
    );
    if (!found) throw new Refusal("noPerson");
    return videoResult(job);
  },
};
