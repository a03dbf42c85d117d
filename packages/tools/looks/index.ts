import type { Tool } from "../tool";

export const looksTools: Tool[] = [];
