import type { CustomPanels } from "../panel";

export const colourPanels: CustomPanels = {};
