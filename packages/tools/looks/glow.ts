import { percentParam } from "../colour/grade";
import { defineTool } from "../tool";
import { bloomPasses, LOOK } from "./look";

export const glow = defineTool({
  ...LOOK,
  key: "glow",
  icon: "blur-circular",
  params: {
    amount: percentParam(45, { animatable: true }),
    threshold: percentParam(55, { max: 95 }),
    size: percentParam(40),
  },
  picture(layer, { amount, threshold, size }) {
    layer.passes.push(...bloomPasses(amount / 100, threshold / 100, 0.008 + (0.06 * size) / 100));
  },
});
