import type { Tool } from "../tool";

export const timingTools: Tool[] = [];
