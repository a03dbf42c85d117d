// The timeline draws these by the hundred. React Native for Web's own cost several times as much to render,
// for responders, measuring and image loading that nothing there uses.
import type { HTMLAttributes, ReactElement } from "react";
import type { BoxProps, ShapeProps, TileProps } from "./types";

export function Box({
  className = "",
  accessible,
  accessibilityActions,
  accessibilityState,
  onAccessibilityAction,
  ...rest
}: BoxProps): ReactElement {
  return <div className={`plain-box ${className}`} {...(rest as HTMLAttributes<HTMLDivElement>)} />;
}

export function Tile({ uri, left, width, height }: TileProps): ReactElement {
  return <img alt="" className="plain-tile" decoding="async" src={uri} style={{ left, width, height }} />;
}

export function Shape({ width, height, path, fill = "none", ...paint }: ShapeProps): ReactElement {
  return (
    <svg width={width} height={height}>
      <path d={path} fill={fill} {...paint} />
    </svg>
  );
}
