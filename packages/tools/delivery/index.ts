import type { Tool } from "../tool";

export const deliveryTools: Tool[] = [];
