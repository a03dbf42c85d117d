import type { ComponentType, ReactElement } from "react";
import { Image, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { BoxProps, ShapeProps, TileProps } from "./types";

export const Box = View as ComponentType<BoxProps>;

export function Tile({ uri, ...place }: TileProps): ReactElement {
  return <Image source={{ uri }} fadeDuration={0} style={{ position: "absolute", ...place }} />;
}

export function Shape({ width, height, path, fill = "none", ...paint }: ShapeProps): ReactElement {
  return (
    <Svg width={width} height={height}>
      <Path d={path} fill={fill} {...paint} />
    </Svg>
  );
}
