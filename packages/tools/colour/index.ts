import type { Tool } from "../tool";

export const colourTools: Tool[] = [];
