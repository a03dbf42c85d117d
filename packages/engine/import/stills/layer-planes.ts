import { BT709_LUMA } from "../../decode/colour-space";
import type { Layer } from "../inspect/probe";

const [RED_SHARE, GREEN_SHARE, BLUE_SHARE] = BT709_LUMA;

/** One layer of a picture with straight alpha and even sides, as BT.709 planes in I420. */
export function layerPlanes(
  { data, width, height }: Pick<ImageData, "data" | "width" | "height">,
  layer: Layer,
  fullRange: boolean,
): Uint8ClampedArray<ArrayBuffer> {
  const [black, lumaScale, chromaScale] = fullRange ? [0, 1, 1] : [16, 219 / 255, 224 / 255];
  const lumaCount = width * height;
  const planes = new Uint8ClampedArray(1.5 * lumaCount).fill(128, lumaCount);
  const square = [0, 1, width, width + 1];
  for (let index = 0; index < lumaCount / 4; index++) {
    const corner = 2 * index + width * Math.floor((2 * index) / width);
    let [blue, red, weight] = [0, 0, 0];
    for (const offset of square) {
      const at = 4 * (corner + offset);
      const alpha = data[at + 3];
      const luma = RED_SHARE * data[at] + GREEN_SHARE * data[at + 1] + BLUE_SHARE * data[at + 2];
      planes[corner + offset] = black + lumaScale * (layer === "alpha" ? alpha : luma);
      // By alpha, so that hidden pixels do not grey an edge.
      blue += alpha * (data[at + 2] - luma);
      red += alpha * (data[at] - luma);
      weight += alpha;
    }
    if (layer === "alpha" || weight === 0) continue;
    planes[lumaCount + index] = 128 + (chromaScale * blue) / (2 * (1 - BLUE_SHARE) * weight);
    planes[1.25 * lumaCount + index] = 128 + (chromaScale * red) / (2 * (1 - RED_SHARE) * weight);
  }
  return planes;
}
