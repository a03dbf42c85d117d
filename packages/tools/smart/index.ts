import type { Tool } from "../tool";
import { autoEdit } from "./auto-edit";
import { motionTracking } from "./motion-tracking";
import { reframe } from "./reframe";
import { sceneDetection } from "./scene-detection";
import { socialPresets } from "./social-presets";
import { stabilise } from "./stabilise";

export const smartTools: Tool[] = [
  stabilise,
  autoEdit,
  sceneDetection,
  reframe,
  socialPresets,
  motionTracking,
];
