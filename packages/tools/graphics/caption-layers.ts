import type { FrameContext } from "../plan/frame-plan";
import type { Layer } from "../plan/layer";

export function captionLayers(_frame: FrameContext): Layer[] {
  return [];
}
