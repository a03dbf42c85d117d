import type { CustomPanels } from "../panel";

export const editingPanels: CustomPanels = {};
