import type { Ref } from "react";
import type { View } from "react-native";

export function useTooltip(_text: string): Ref<View> {
  return null;
}
