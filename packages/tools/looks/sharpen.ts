import { percentParam } from "../colour/grade";
import { defineTool } from "../tool";
import { LOOK } from "./look";

export const sharpen = defineTool({
  ...LOOK,
  key: "sharpen",
  icon: "details",
  params: { amount: percentParam(40), size: percentParam(20) },
  picture(layer, { amount, size }) {
    const radius = 0.001 + (0.003 * size) / 100;
    if (amount > 0) layer.passes.push({ kind: "sharpen", amount: (2 * amount) / 100, radius });
  },
});
