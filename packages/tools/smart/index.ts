import type { Tool } from "../tool";

export const smartTools: Tool[] = [];
