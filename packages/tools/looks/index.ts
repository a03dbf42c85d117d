import type { Tool } from "../tool";
import { blur } from "./blur";
import { cameraShake } from "./camera-shake";
import { chromaticAberration } from "./chromatic-aberration";
import { cinematicPolish } from "./cinematic-polish";
import { glow } from "./glow";
import { grain } from "./grain";
import { letterbox } from "./letterbox";
import { lightLeak } from "./light-leak";
import { pixelate } from "./pixelate";
import { sharpen } from "./sharpen";
import { vignette } from "./vignette";

export const looksTools: Tool[] = [
  cinematicPolish,
  lightLeak,
  chromaticAberration,
  vignette,
  grain,
  glow,
  blur,
  sharpen,
  pixelate,
  letterbox,
  cameraShake,
];
