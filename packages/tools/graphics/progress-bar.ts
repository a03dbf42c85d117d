import { choiceParam, colourParam, numberParam } from "../params";
import { translation } from "../plan/affine";
import { chain } from "../plan/layer";
import { defineTool } from "../tool";
import { shortSidePx } from "./text-block";

export const progressBar = defineTool({
  key: "progressBar",
  tier: "pro",
  group: "graphics",
  icon: "linear-scale",
  appliesTo: ["project"],
  use: "graphic",
  spansProject: true,
  params: {
    colour: colourParam("#6366f1"),
    edge: choiceParam(["bottom", "top"]),
    thickness: numberParam({ min: 0.5, max: 8, initial: 1.5, step: 0.1, unit: "percent" }),
    from: numberParam({ min: 0, max: 100, initial: 0, unit: "percent", advanced: true }),
    to: numberParam({ min: 0, max: 100, initial: 100, unit: "percent", advanced: true }),
  },
  split({ from, to }, { atMs, durationMs }) {
    const atCut = from + ((to - from) * atMs) / durationMs;
    return [{ to: atCut }, { from: atCut }];
  },
  graphic({ colour, thickness, from, to }, { output, localMs, durationMs }) {
    const { widthPx } = output;
    const heightPx = 2 * Math.ceil((shortSidePx(output) * thickness) / 200);
    const filledPx = Math.round((widthPx * (from + ((to - from) * localMs) / durationMs)) / 100);
    function draw(canvas: OffscreenCanvasRenderingContext2D): void {
      canvas.fillStyle = "rgba(0,0,0,0.35)";
      canvas.fillRect(0, 0, widthPx, heightPx);
      canvas.fillStyle = colour;
      canvas.fillRect(0, 0, filledPx, heightPx);
    }
    return {
      kind: "raster",
      raster: { key: `bar ${colour} ${filledPx} ${widthPx} ${heightPx}`, widthPx, heightPx, draw },
    };
  },
  picture({ source, geometry }, { edge }, { output }) {
    if (source.kind !== "raster") return;
    const toEdge = (1 - source.raster.heightPx / output.heightPx) / 2;
    geometry.place = chain(geometry.place, translation(0, edge === "top" ? -toEdge : toEdge));
  },
});
