import { aiTools } from "./ai";
import { colourTools } from "./colour";
import { compositingTools } from "./compositing";
import { deliveryTools } from "./delivery";
import { editingTools } from "./editing";
import { graphicsTools } from "./graphics";
import { looksTools } from "./looks";
import { smartTools } from "./smart";
import { soundTools } from "./sound";
import { timingTools } from "./timing";
import { tracksTools } from "./tracks";
import type { Tool } from "./tool";

/** In the order of the drawer. */
export const ALL_TOOLS: readonly Tool[] = [
  ...editingTools,
  ...timingTools,
  ...soundTools,
  ...colourTools,
  ...looksTools,
  ...compositingTools,
  ...graphicsTools,
  ...smartTools,
  ...aiTools,
  ...tracksTools,
  ...deliveryTools,
];

export const CATALOGUE: readonly Tool[] = ALL_TOOLS.filter((tool) => !tool.uncatalogued);

const toolsByKey = new Map(ALL_TOOLS.map((tool) => [tool.key, tool]));

export function findTool(key: string): Tool | undefined {
  return toolsByKey.get(key);
}
