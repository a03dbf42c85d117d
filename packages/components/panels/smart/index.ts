import type { CustomPanels } from "../panel";
import { ReframePanel } from "./reframe-panel";
import { SocialPanel } from "./social-panel";
import { StabilisePanel } from "./stabilise-panel";
import { TrackingPanel } from "./tracking-panel";

export const smartPanels: CustomPanels = {
  motionTracking: TrackingPanel,
  reframe: ReframePanel,
  socialPresets: SocialPanel,
  stabilise: StabilisePanel,
};
