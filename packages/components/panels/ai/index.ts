import { aiTools } from "@/packages/tools/ai";
import { AiPanel } from "../../ai/confirm-panel";
import type { CustomPanels } from "../panel";

export const aiPanels: CustomPanels = Object.fromEntries(aiTools.map(({ key }) => [key, AiPanel]));
