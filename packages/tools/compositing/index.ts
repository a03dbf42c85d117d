import type { Tool } from "../tool";

export const compositingTools: Tool[] = [];
