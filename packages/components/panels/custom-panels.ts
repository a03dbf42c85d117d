import { aiPanels } from "./ai";
import { colourPanels } from "./colour";
import { compositingPanels } from "./compositing";
import { deliveryPanels } from "./delivery";
import { editingPanels } from "./editing";
import { graphicsPanels } from "./graphics";
import { smartPanels } from "./smart";
import { soundPanels } from "./sound";
import type { CustomPanels } from "./panel";

export const customPanels: CustomPanels = {
  ...editingPanels,
  ...soundPanels,
  ...colourPanels,
  ...compositingPanels,
  ...graphicsPanels,
  ...smartPanels,
  ...aiPanels,
  ...deliveryPanels,
};
