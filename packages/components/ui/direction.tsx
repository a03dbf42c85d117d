import { createContext, use, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useIsRightToLeft } from "@/packages/i18n";

const Mirrored = createContext(false);

/** Whether the layout here runs right to left. */
export function useIsMirrored(): boolean {
  return use(Mirrored);
}

interface DirectionProps {
  /** `ltr` for what stands for time or a picture, and so never flips. Left out, the language decides. */
  fixed?: "ltr";
  className?: string;
  children: ReactNode;
}

export function Direction({ fixed, className = "flex-1", children }: DirectionProps): ReactElement {
  const direction = useIsRightToLeft() && !fixed ? "rtl" : "ltr";
  // The browser reads `dir`, a phone the style.
  return (
    <View {...{ dir: direction }} style={{ direction }} className={className} pointerEvents="box-none">
      <Mirrored value={direction === "rtl"}>{children}</Mirrored>
    </View>
  );
}
