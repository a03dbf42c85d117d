import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { lazy, Suspense, useEffect, type ReactElement } from "react";
import { ProjectGate } from "@/packages/components/navigation/project-gate";
import { ProjectStatus } from "@/packages/components/navigation/project-status";
import type { ScreenProps } from "@/packages/components/navigation/routes";
import { Spinner, ThemeScope } from "@/packages/components/ui";

const loadEditor = (): Promise<typeof import("../screens/editor")> => import("../screens/editor");
const EditorScreen = lazy(loadEditor);

export function EditorRoute({ route }: ScreenProps<"Editor">): ReactElement {
  // Beside the reading of the project, not after it. A failure shows when the screen asks again.
  useEffect(() => void loadEditor().catch(() => {}), []);
  return (
    <ThemeScope scheme="dark" className="flex-1 bg-background">
      {useIsFocused() && <StatusBar style="light" />}
      <ProjectGate projectId={route.params.projectId}>
        <ProjectStatus projectId={route.params.projectId}>
          <Suspense fallback={<Spinner />}>
            <EditorScreen />
          </Suspense>
        </ProjectStatus>
      </ProjectGate>
    </ThemeScope>
  );
}
