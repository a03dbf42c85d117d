import type { Tool } from "../tool";

export const editingTools: Tool[] = [];
