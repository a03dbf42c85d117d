import type { CustomPanels } from "../panel";

export const compositingPanels: CustomPanels = {};
