import type { CustomPanels } from "../panel";

export const soundPanels: CustomPanels = {};
