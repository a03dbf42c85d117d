import { changeFrames, sizeWithin } from "../engines/frames";
import { requireEngine } from "../engines/installed";
import { cutOut, grownBox, mixIn } from "../engines/patch";
import type { Feature } from "./feature";

interface Mat {
  data: Uint8Array;
  delete(): void;
}
interface OpenCv {
  onRuntimeInitialized(): void;
  Mat: new (rows: number, columns: number, type: number) => Mat;
  CV_8UC1: number;
  CV_8UC3: number;
  INPAINT_TELEA: number;
  inpaint(source: Mat, mask: Mat, result: Mat, radiusPx: number, method: number): void;
}

const REACH_PX = 5;

export const objectRemoval: Feature<"objectRemoval"> = {
  needs: ["inpaint"],
  async run(job, { region }) {
    const cv = requireEngine<OpenCv>("@techstark/opencv-js");
    await new Promise<void>((resolve) => (cv.onRuntimeInitialized = () => resolve()));
    const size = sizeWithin(job);
    const { widthPx, heightPx } = size;
    const hole = grownBox(
      {
        left: region.left * widthPx,
        top: region.top * heightPx,
        width: region.width * widthPx,
        height: region.height * heightPx,
      },
      1,
      size,
    );
    const margin = 2 * REACH_PX;
    const box = grownBox(
      {
        left: hole.left - margin,
        top: hole.top - margin,
        width: hole.width + 2 * margin,
        height: hole.height + 2 * margin,
      },
      1,
      size,
    );
    const [source, mask, filled] = [cv.CV_8UC3, cv.CV_8UC1, cv.CV_8UC3].map(
      (type) => new cv.Mat(box.height, box.width, type),
    );
    mask.data.fill(0);
    for (let row = hole.top - box.top; row < hole.top - box.top + hole.height; row++) {
      const start = row * box.width + hole.left - box.left;
      mask.data.fill(255, start, start + hole.width);
    }
    return changeFrames(job, (frame) => {
      source.data.set(cutOut(frame, box));
      cv.inpaint(source, mask, filled, REACH_PX, cv.INPAINT_TELEA);
      mixIn(frame, box, filled.data, () => 1);
    });
  },
};
