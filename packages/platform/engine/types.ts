import type { ReactNode } from "react";

export interface PreviewSurfaceProps {
  /** In points. The picture fills it, so give it the project's shape. */
  width: number;
  height: number;
  /** False while another screen covers the editor. */
  visible: boolean;
  /** Drawn over the picture. On a phone they are rendered at the app's root, outside the screen's contexts. */
  children?: ReactNode;
}
