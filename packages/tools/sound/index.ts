import type { Tool } from "../tool";

export const soundTools: Tool[] = [];
