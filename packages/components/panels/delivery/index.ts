import type { CustomPanels } from "../panel";

export const deliveryPanels: CustomPanels = {};
