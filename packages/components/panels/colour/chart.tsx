import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

/** Red, green and blue, light enough to read on the dark ground. */
export const CHANNEL_COLOURS = ["#ff5c5c", "#4ade80", "#5c9dff"];

export function linePath(points: readonly (readonly number[])[]): string {
  return points.map(([x, y], index) => `${index ? "L" : "M"}${x.toFixed(1)} ${y.toFixed(1)}`).join("");
}

interface ChartProps {
  label: string;
  height: number;
  /** Drawn in points. */
  children(width: number): ReactNode;
}

/** A drawing as wide as its panel, on the neutral ground that colour is judged against. */
export function Chart({ label, height, children }: ChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="overflow-hidden rounded-lg bg-stage"
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}
