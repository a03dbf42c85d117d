import type { CustomPanels } from "../panel";
import { AreaPanel } from "./area-panel";
import { ChromaKeyPanel } from "./chroma-key-panel";
import { CropPanel } from "./crop-panel";
import { KeyframesPanel } from "./keyframes-panel";
import { RotatePanel } from "./rotate-panel";
import { TransformPanel } from "./transform-panel";
import { TransitionsPanel } from "./transitions-panel";

export const compositingPanels: CustomPanels = {
  chromaKey: ChromaKeyPanel,
  crop: CropPanel,
  keyframes: KeyframesPanel,
  regionBlur: AreaPanel,
  rotate: RotatePanel,
  shapeMask: AreaPanel,
  transform: TransformPanel,
  transitions: TransitionsPanel,
};
