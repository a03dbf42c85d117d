import { z } from "zod";
import { choiceParam, dataParam, numberParam } from "../params";
import { scaling, translation } from "../plan/affine";
import { chain } from "../plan/layer";
import { defineTool } from "../tool";
import { shortSidePx } from "./text-block";

const CORNERS = { topRight: [1, -1], topLeft: [-1, -1], bottomRight: [1, 1], bottomLeft: [-1, 1] } as const;

export const branding = defineTool({
  key: "branding",
  tier: "free",
  group: "graphics",
  icon: "branding-watermark",
  appliesTo: ["project"],
  use: "graphic",
  spansProject: true,
  params: {
    assetId: dataParam(z.string().max(64), ""),
    corner: choiceParam(["topRight", "topLeft", "bottomRight", "bottomLeft"]),
    /** The logo's longer side, as a share of the frame's short side. */
    size: numberParam({ min: 4, max: 80, initial: 20, unit: "percent" }),
    margin: numberParam({ min: 0, max: 20, initial: 4, unit: "percent" }),
    opacity: numberParam({ min: 5, max: 100, initial: 90, unit: "percent" }),
  },
  graphic({ assetId }, { document, localMs }) {
    const asset = document.assets.find(({ id }) => id === assetId);
    return asset && { kind: "media", asset, sourceMs: localMs, blendFrames: false };
  },
  picture(layer, { corner, size, margin, opacity }, { output }) {
    if (layer.source.kind !== "media") return;
    const { width, height } = layer.source.asset;
    const percentPx = shortSidePx(output) / 100;
    const scale = (size * percentPx) / Math.max(width, height);
    const fittedScale = Math.min(output.widthPx / width, output.heightPx / height);
    const towardsEdge = (framePx: number, logoPx: number): number =>
      ((framePx - logoPx * scale) / 2 - margin * percentPx) / output.heightPx;
    const [right, down] = CORNERS[corner];
    const move = translation(
      right * towardsEdge(output.widthPx, width),
      down * towardsEdge(output.heightPx, height),
    );
    layer.geometry.place = chain(layer.geometry.place, scaling(scale / fittedScale), move);
    layer.opacity *= opacity / 100;
  },
});
