import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "@/packages/components/ui";
import { useAppSelector } from "@/packages/store/store";

export default function EditorScreen(): ReactElement {
  const navigation = useNavigation();
  const projectId = useAppSelector((state) => state.editor.document!.project.id);
  return <Button label="Export" onPress={() => navigation.navigate("Export", { projectId })} />;
}
