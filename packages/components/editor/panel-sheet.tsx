import BottomSheet from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useColours } from "../ui";

const FULL_HEIGHT = ["100%"];

function Grip(): ReactElement {
  return (
    <View className="h-4 items-center justify-end">
      <View className="mb-1 h-1 w-9 rounded-full bg-border" />
    </View>
  );
}

/** Rises over the timeline and the drawer, and no further, so the picture is never covered. */
export function PanelSheet({ onClose, children }: { onClose(): void; children: ReactNode }): ReactElement {
  const colours = useColours();
  return (
    <BottomSheet
      snapPoints={FULL_HEIGHT}
      enableDynamicSizing={false}
      enablePanDownToClose
      // The panel's own drags and scrolling come first; the grip closes it.
      enableContentPanningGesture={false}
      enableOverDrag={false}
      animationConfigs={{ duration: 200 }}
      handleComponent={Grip}
      backgroundComponent={null}
      style={{ backgroundColor: colours.surface, borderTopLeftRadius: 16, borderTopRightRadius: 16 }}
      // Attached, it lies in a box that hides its overflow, which a field focused while it rises would scroll.
      detached
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onClose={onClose}
    >
      {children}
    </BottomSheet>
  );
}
