import type { AiData } from "@/packages/api/ai/results";
import { spreadOf } from "../engines/colour-statistics";
import { readFrames, sizeWithin } from "../engines/frames";
import { Refusal } from "../engines/job";
import { startLooking } from "../engines/vision";
import type { Feature } from "./feature";

const LOOKS_PER_SECOND = 2;
/** Looks on each side that are averaged, so that the camera glides. */
const SMOOTHING = 2;

export const faceZoom: Feature<"faceZoom"> = {
  needs: ["see"],
  async run(job) {
    const look = await startLooking();
    const seen: AiData["faceZoom"]["path"] = [];
    for await (const frame of readFrames(job, sizeWithin(job, 640), LOOKS_PER_SECOND)) {
      const box = (await look(frame)).faces[0]?.box;
      if (!box) continue;
      const [x, y] = [
        (box.left + box.width / 2) / frame.widthPx,
        (box.top + box.height / 2) / frame.heightPx,
      ];
      seen.push({ atMs: frame.atMs, x, y, size: box.height / frame.heightPx });
    }
    if (seen.length === 0) throw new Refusal("noFace");
    const path = seen.map(({ atMs }, index) => {
      const reach = Math.min(SMOOTHING, index, seen.length - 1 - index);
      const mean = (name: "x" | "y" | "size"): number =>
        spreadOf(seen.slice(index - reach, index + reach + 1).map((point) => point[name])).mean;
      return { atMs, x: mean("x"), y: mean("y"), size: mean("size") };
    });
    return { path };
  },
};
