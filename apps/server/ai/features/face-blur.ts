import { changeFrames, readFrames, sizeWithin } from "../engines/frames";
import { Refusal, stage } from "../engines/job";
import { blurred, grownBox, inEllipse, mixIn, type Box } from "../engines/patch";
import { startLooking } from "../engines/vision";
import type { Feature } from "./feature";

/** A face stays hidden this long before and after it is seen, which covers frames in which it is missed. */
const HOLD_MS = 250;
const LOOKING_SIZE_PX = 640;

export const faceBlur: Feature<"faceBlur"> = {
  needs: ["see"],
  async run(job) {
    const look = await startLooking();
    const small = sizeWithin(job, LOOKING_SIZE_PX);
    const scale = sizeWithin(job).widthPx / small.widthPx;
    const boxesByFrame: Box[][] = [];
    for await (const frame of readFrames(stage(job, 0, 0.6), small)) {
      const { faces } = await look(frame);
      boxesByFrame.push(
        faces.map(({ box }) => ({
          left: box.left * scale,
          top: box.top * scale,
          width: box.width * scale,
          height: box.height * scale,
        })),
      );
    }
    if (boxesByFrame.every((boxes) => boxes.length === 0)) throw new Refusal("noFace");
    const holdFrames = Math.ceil((HOLD_MS * job.media.picture!.fps) / 1000);
    return changeFrames(stage(job, 0.6, 1), (frame, index) => {
      const hidden = [...(boxesByFrame[index] ?? [])];
      for (const held of boxesByFrame.slice(Math.max(0, index - holdFrames), index + holdFrames + 1).flat()) {
        if (
          !hidden.some(
            (box) => inEllipse(box, held.left + held.width / 2, held.top + held.height / 2, 1) > 0.6,
          )
        )
          hidden.push(held);
      }
      for (const face of hidden) {
        const box = grownBox(face, 1.3, frame);
        const outline = {
          left: face.left - face.width * 0.15,
          top: face.top - face.height * 0.15,
          width: face.width * 1.3,
          height: face.height * 1.3,
        };
        mixIn(frame, box, blurred(frame, box, face.height / 7), (x, y) => inEllipse(outline, x, y, 0.2));
      }
    });
  },
};
