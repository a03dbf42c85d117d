import type { CustomPanels } from "../panel";

export const graphicsPanels: CustomPanels = {};
