import type { CustomPanels } from "../panel";
import { EqPanel } from "./eq-panel";
import { LoopPanel } from "./loop-panel";
import { PitchPanel } from "./pitch-panel";
import { SpeedPanel } from "./speed-panel";
import { VoiceoverPanel } from "./voiceover-panel";

export const soundPanels: CustomPanels = {
  eq: EqPanel,
  loop: LoopPanel,
  pitch: PitchPanel,
  speed: SpeedPanel,
  voiceoverRecording: VoiceoverPanel,
};
