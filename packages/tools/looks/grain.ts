import { percentParam } from "../colour/grade";
import { defineTool } from "../tool";
import { grainPasses, LOOK, seedParam } from "./look";

export const grain = defineTool({
  ...LOOK,
  key: "grain",
  icon: "grain",
  params: { amount: percentParam(35, { animatable: true }), size: percentParam(20), seed: seedParam },
  picture(layer, { amount, size, seed }, { timelineMs }) {
    layer.passes.push(...grainPasses(amount / 100, size / 100, seed, timelineMs));
  },
});
