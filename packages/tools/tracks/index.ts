import type { Tool } from "../tool";

export const tracksTools: Tool[] = [];
