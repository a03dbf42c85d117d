import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../ui";

/** Each carries white text at a contrast of 4.5 or more, and shows on a dark ground. */
const COLOURS = ["#DB2777", "#C2410C", "#15803D", "#0E7490", "#2563EB", "#9333EA", "#A16207", "#DC2626"];

export function personColour(userId: string): string {
  return COLOURS[parseInt(userId.slice(0, 4), 16) % COLOURS.length];
}

export function Avatar({
  userId,
  name,
  size = 36,
}: {
  userId: string;
  name: string;
  size?: number;
}): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: personColour(userId) }}
    >
      <Text
        allowFontScaling={false}
        className="font-semibold"
        style={{ color: "white", fontSize: size * 0.45, lineHeight: size }}
      >
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}
