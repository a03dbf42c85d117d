import { useCallback, type Ref } from "react";
import type { View } from "react-native";

/** A ref for a control that shows only an icon: its name appears under a resting pointer. */
export function useTooltip(text: string): Ref<View> {
  return useCallback(
    (view: View | null) => (view as HTMLElement | null)?.setAttribute("title", text),
    [text],
  );
}
