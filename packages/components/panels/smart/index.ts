import type { CustomPanels } from "../panel";

export const smartPanels: CustomPanels = {};
