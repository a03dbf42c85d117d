import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { memo, type ReactElement } from "react";
import { Platform, View } from "react-native";
import { useIsMirrored } from "./direction";
import { useColours, type Tone } from "./theme";

export type IconName = keyof typeof MaterialIcons.glyphMap;

// Left to the first icon, a font that took over 12 s would leave that icon blank for good and throw.
// A browser draws with the font whenever it arrives.
if (Platform.OS === "web") MaterialIcons.loadFont().catch(() => {});

/** These point along the line of text. */
const MIRRORED = new Set<string>(["arrow-back", "arrow-forward", "navigate-next"]);

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** In place of a tone. */
  colour?: string;
}

/** Decoration: the control around it carries the name. */
export const Icon = memo(function Icon({ name, size = 22, tone = "text", colour }: IconProps): ReactElement {
  const colours = useColours();
  const mirrored = useIsMirrored() && MIRRORED.has(name);
  return (
    <View aria-hidden style={[{ width: size, height: size }, mirrored && { transform: [{ scaleX: -1 }] }]}>
      <MaterialIcons name={name} size={size} color={colour ?? colours[tone]} />
    </View>
  );
});
