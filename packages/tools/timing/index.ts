import type { Tool } from "../tool";
import { freezeFrame } from "./freeze-frame";
import { loop } from "./loop";
import { reverse } from "./reverse";
import { speed } from "./speed";
import { syncBySound } from "./sync-by-sound";

export const timingTools: Tool[] = [speed, loop, reverse, freezeFrame, syncBySound];
