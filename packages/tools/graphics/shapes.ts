import { choiceParam, colourParam, numberParam, switchParam } from "../params";
import type { Point } from "../plan/layer";
import { defineTool } from "../tool";
import { shortSidePx } from "./text-block";

/** Corners in a box from -1 to 1. */
const POLYGONS = {
  triangle: [
    [0, -1],
    [1, 1],
    [-1, 1],
  ],
  arrow: [
    [-1, -0.35],
    [0.2, -0.35],
    [0.2, -1],
    [1, 0],
    [0.2, 1],
    [0.2, 0.35],
    [-1, 0.35],
  ],
  star: Array.from({ length: 10 }, (_, corner): Point => {
    const radius = corner % 2 === 0 ? 1 : 0.42;
    return [radius * Math.sin((corner * Math.PI) / 5), -radius * Math.cos((corner * Math.PI) / 5)];
  }),
} satisfies Record<string, Point[]>;

export const shapes = defineTool({
  key: "shapes",
  tier: "pro",
  group: "graphics",
  icon: "category",
  appliesTo: ["project"],
  use: "graphic",
  params: {
    shape: choiceParam(["rectangle", "ellipse", "triangle", "arrow", "star"]),
    colour: colourParam("#ffd60a"),
    /** Both of the frame's short side, so equal values make a square. */
    width: numberParam({ min: 1, max: 200, initial: 40, unit: "percent" }),
    height: numberParam({ min: 1, max: 200, initial: 40, unit: "percent" }),
    filled: switchParam(true),
    lineWidth: numberParam({ min: 0.2, max: 10, initial: 1.5, step: 0.1, unit: "percent", advanced: true }),
  },
  graphic(values, { output }) {
    const percentPx = shortSidePx(output) / 100;
    const [radiusX, radiusY] = [values.width, values.height].map((size) => (size * percentPx) / 2);
    const linePx = values.filled ? 0 : values.lineWidth * percentPx;
    const [widthPx, heightPx] = [radiusX, radiusY].map((radius) => 2 * Math.ceil(radius + linePx / 2));
    function draw(canvas: OffscreenCanvasRenderingContext2D): void {
      canvas.translate(widthPx / 2, heightPx / 2);
      canvas.beginPath();
      if (values.shape === "rectangle") canvas.rect(-radiusX, -radiusY, 2 * radiusX, 2 * radiusY);
      else if (values.shape === "ellipse") canvas.ellipse(0, 0, radiusX, radiusY, 0, 0, 2 * Math.PI);
      else for (const [x, y] of POLYGONS[values.shape]) canvas.lineTo(x * radiusX, y * radiusY);
      canvas.closePath();
      Object.assign(canvas, {
        fillStyle: values.colour,
        strokeStyle: values.colour,
        lineWidth: linePx,
        lineJoin: "round",
      });
      if (values.filled) canvas.fill();
      else canvas.stroke();
    }
    return {
      kind: "raster",
      raster: { key: JSON.stringify(["shape", values, percentPx]), widthPx, heightPx, draw },
    };
  },
});
