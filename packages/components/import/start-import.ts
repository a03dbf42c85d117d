import { StackActions, type NavigationContainerRef } from "@react-navigation/native";
import type { PickedFile } from "@/packages/platform/engine";
import { importFiles } from "@/packages/store/importing";
import { importProjectFile, isProjectFile } from "@/packages/store/project-file";
import type { AppThunk } from "@/packages/store/store";
import type { ParamsOf, RootRoutes } from "../navigation/routes";

export type RootNavigation = NavigationContainerRef<ParamsOf<RootRoutes>>;

/** Imports media and project files. The Import screen, if it is still showing, gives way to the first that is ready. */
export function startImport(
  files: readonly PickedFile[],
  target: RootRoutes["Import"],
  navigation: RootNavigation,
): AppThunk<Promise<void>> {
  function onReady(projectId: string): void {
    const route = navigation.getCurrentRoute();
    const waitingFor = (route?.params as RootRoutes["Import"])?.projectId;
    if (route?.name !== "Import" || waitingFor !== target?.projectId) return;
    navigation.dispatch(StackActions.popTo("Editor", { projectId }));
  }
  return async (dispatch) => {
    const areProjects = await Promise.all(files.map(isProjectFile));
    const [projects, media] = [true, false].map((wanted) =>
      files.filter((_, index) => areProjects[index] === wanted),
    );
    await Promise.all([
      dispatch(importFiles({ ...target, files: media, onReady })),
      ...projects.map((file) => dispatch(importProjectFile(file, target?.projectId ? undefined : onReady))),
    ]);
  };
}
