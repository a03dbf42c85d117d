import type { ViewProps } from "react-native";

type Lengths = Partial<Record<"left" | "top" | "width" | "height", number>>;

/** A view that takes no touches of its own and is never measured. */
export interface BoxProps extends Pick<
  ViewProps,
  | "children"
  | "className"
  | "role"
  | "tabIndex"
  | "aria-label"
  | "aria-hidden"
  | "accessible"
  | "accessibilityActions"
  | "accessibilityState"
  | "onAccessibilityAction"
> {
  style?: Lengths & { opacity?: number; borderColor?: string };
}

/** A picture that covers its place, at the top of its parent. */
export interface TileProps {
  uri: string;
  left: number;
  width: number;
  height: number;
}

/** One SVG path. */
export interface ShapeProps {
  width: number;
  height: number;
  path: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}
