import { changeFrames } from "../engines/frames";
import { Refusal } from "../engines/job";
import { blurred, boxAround, grownBox, inEllipse, mixIn, offsetOf } from "../engines/patch";
import { startLooking } from "../engines/vision";
import type { Feature } from "./feature";

/** Points round each eye with its brow, and round the mouth, which all stay sharp. */
const KEPT_SHARP = [
  [70, 107, 133, 145, 33],
  [300, 336, 362, 374, 263],
  [61, 291, 0, 17],
];
/** A difference from the surroundings above this many levels is a feature, not a blemish. */
const EDGE_LEVELS = 40;

export const skinSmooth: Feature<"skinSmooth"> = {
  needs: ["see"],
  async run(job, { amount }) {
    const look = await startLooking({ mesh: true });
    let found = false;
    const result = await changeFrames(job, async (frame) => {
      for (const { points } of (await look(frame)).faces.filter((face) => face.points.length >= 468)) {
        found = true;
        const box = grownBox(boxAround(points), 1.05, frame);
        const kept = KEPT_SHARP.map((part) =>
          grownBox(boxAround(part.map((index) => points[index])), 1.7, frame),
        );
        const smooth = blurred(frame, box, box.height / 70);
        mixIn(frame, box, smooth, (x, y, offset) => {
          const difference = Math.abs(smooth[offset + 1] - frame.pixels[offsetOf(frame, x, y) + 1]);
          const skin = kept.reduce(
            (share, part) => share * (1 - inEllipse(part, x, y, 0.3)),
            inEllipse(box, x, y, 0.15),
          );
          return (amount / 100) * skin * Math.max(0, 1 - (difference / EDGE_LEVELS) ** 2);
        });
      }
    });
    if (!found) throw new Refusal("noFace");
    return result;
  },
};
