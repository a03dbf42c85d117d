import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "@/packages/i18n";
import { picker } from "@/packages/platform/picker";
import { useAppStore } from "@/packages/store/store";
import { EmptyState } from "../ui";
import { startImport, type RootNavigation } from "./start-import";

/** Files dropped anywhere go into the open project, or start a new one. */
export function DropTarget({ navigation }: { navigation: RootNavigation }): ReactElement | null {
  const { t } = useTranslation();
  const store = useAppStore();
  const [isOver, setIsOver] = useState(false);

  useEffect(
    () =>
      picker.onDrop({
        hover: setIsOver,
        drop(files) {
          const projectId = store.getState().editor.document?.project.id;
          if (!projectId) navigation.navigate("Import");
          void store.dispatch(startImport(files, { projectId }, navigation));
        },
      }),
    [navigation, store],
  );

  if (!isOver) return null;
  return (
    <View pointerEvents="none" className="absolute inset-0 bg-background/90 p-4">
      <View className="flex-1 rounded-xl border-2 border-dashed border-primary">
        <EmptyState icon="download" title={t("import.drop")} />
      </View>
    </View>
  );
}
