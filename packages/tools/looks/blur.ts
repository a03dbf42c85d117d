import { percentParam } from "../colour/grade";
import { defineTool } from "../tool";
import { LOOK } from "./look";

const FULL_RADIUS = 0.05;

export const blur = defineTool({
  ...LOOK,
  key: "blur",
  icon: "blur-on",
  appliesTo: ["video", "image", "graphic"],
  params: { amount: percentParam(40, { animatable: true }) },
  picture(layer, { amount }) {
    // Squared, so that the slider's first half gives fine control.
    if (amount > 0) layer.passes.push({ kind: "blur", radius: FULL_RADIUS * (amount / 100) ** 2 });
  },
});
