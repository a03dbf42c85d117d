import type { Tool } from "../tool";

export const graphicsTools: Tool[] = [];
