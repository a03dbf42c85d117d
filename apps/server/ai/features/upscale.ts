import { UPSCALE_FACTOR, UPSCALE_LONG_EDGE_PX } from "@/packages/api/ai/requests";
import { rawInput, readStill, sizeWithin, writeStill } from "../engines/frames";
import { requireEngine } from "../engines/installed";
import { cutOut, grownBox } from "../engines/patch";
import { modelUrl, predict, startTensorflow, withTensor, type Model } from "../engines/tensorflow";
import type { Feature } from "./feature";

const TILE_PX = 96;
/** Each tile is given this much of its neighbours, so that no seam shows. */
const OVERLAP_PX = 8;

export const upscale: Feature<"upscale"> = {
  needs: ["upscale"],
  async run(job) {
    const core = await startTensorflow();
    const { loadLayersModel } = requireEngine<{
      loadLayersModel(url: string, options: object): Promise<Model>;
    }>("@tensorflow/tfjs-layers");
    const esrgan = await loadLayersModel(modelUrl("@upscalerjs/esrgan-medium/models/x4/model.json"), {
      fetchFunc: fetch,
    });
    const still = await readStill(job, sizeWithin(job, UPSCALE_LONG_EDGE_PX / UPSCALE_FACTOR));
    const size = { widthPx: still.widthPx * UPSCALE_FACTOR, heightPx: still.heightPx * UPSCALE_FACTOR };
    async function* bands(): AsyncGenerator<Uint8Array> {
      for (let top = 0; top < still.heightPx; top += TILE_PX) {
        const rows = Math.min(TILE_PX, still.heightPx - top) * UPSCALE_FACTOR;
        const band = new Uint8ClampedArray(rows * size.widthPx * 3);
        for (let left = 0; left < still.widthPx; left += TILE_PX) {
          const side = TILE_PX + 2 * OVERLAP_PX;
          const box = grownBox(
            { left: left - OVERLAP_PX, top: top - OVERLAP_PX, width: side, height: side },
            1,
            still,
          );
          const tile = { widthPx: box.width, heightPx: box.height, pixels: cutOut(still, box) };
          const enlarged = await withTensor(core, tile, 1, (tensor) => predict(esrgan, tensor));
          const rowLength = Math.min(TILE_PX, still.widthPx - left) * UPSCALE_FACTOR * 3;
          for (let row = 0; row < rows; row++) {
            const from =
              (((top - box.top) * UPSCALE_FACTOR + row) * box.width + left - box.left) * UPSCALE_FACTOR * 3;
            band.set(
              enlarged.subarray(from, from + rowLength),
              (row * size.widthPx + left * UPSCALE_FACTOR) * 3,
            );
          }
        }
        job.report(top / still.heightPx);
        yield new Uint8Array(band.buffer);
      }
    }
    const [small, large] = [still, size].map(({ widthPx, heightPx }) => `scale=${widthPx}:${heightPx}`);
    // The model drifts a little in tone, so whatever differs once it is made small again is added back.
    const filter = [
      `[1:v]format=rgba,split[original][clear];[clear]alphaextract,${large}[alpha];[original]${small},format=gbrp[source]`,
      `[0:v]format=gbrp,split[made][copy];[copy]${small}[shrunk]`,
      `[source][shrunk]blend=all_mode=grainextract,${large}[drift];[made][drift]blend=all_mode=grainmerge[true]`,
      "[true][alpha]alphamerge",
    ].join(";");
    return writeStill(job, rawInput(size, "rgb24"), filter, bands());
  },
};
