import { percentParam } from "../colour/grade";
import { defineTool } from "../tool";
import { LOOK, vignettePasses } from "./look";

export const vignette = defineTool({
  ...LOOK,
  key: "vignette",
  icon: "vignette",
  params: {
    amount: percentParam(60, { animatable: true }),
    size: percentParam(50),
    softness: percentParam(70),
  },
  picture(layer, { amount, size, softness }) {
    layer.passes.push(...vignettePasses(amount / 100, size / 100, softness / 100));
  },
});
