import { percentParam } from "../colour/grade";
import { defineTool } from "../tool";
import { LOOK } from "./look";

const FULL_CELL_SIZE = 0.1;

export const pixelate = defineTool({
  ...LOOK,
  key: "pixelate",
  icon: "grid-on",
  params: { amount: percentParam(30, { animatable: true }) },
  picture(layer, { amount }) {
    if (amount > 0) layer.passes.push({ kind: "pixelate", cellSize: (FULL_CELL_SIZE * amount) / 100 });
  },
});
