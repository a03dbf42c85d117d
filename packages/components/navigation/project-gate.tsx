import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation, describeError } from "@/packages/i18n";
import { closeProject, openProject } from "@/packages/store/library";
import { useAppDispatch, useAppSelector } from "@/packages/store/store";
import { EmptyState, Screen, Spinner } from "../ui";

/** How many screens of the stack show each project. It is closed with the last. */
const holders = new Map<string, number>();

/** Opens a project, and shows its children only while it is the open one. */
export function ProjectGate({
  projectId,
  children,
}: {
  projectId: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isOpen = useAppSelector((state) => state.editor.document?.project.id === projectId);
  const [failed, setFailed] = useState<{ projectId: string; error: unknown }>();

  useEffect(() => {
    holders.set(projectId, (holders.get(projectId) ?? 0) + 1);
    return () => {
      const left = holders.get(projectId)! - 1;
      if (left > 0) return void holders.set(projectId, left);
      holders.delete(projectId);
      void dispatch(closeProject(projectId));
    };
  }, [dispatch, projectId]);

  useEffect(() => {
    if (isFocused)
      dispatch(openProject(projectId)).catch((error: unknown) => setFailed({ projectId, error }));
  }, [dispatch, isFocused, projectId]);

  if (isOpen) return <>{children}</>;
  if (failed?.projectId !== projectId) return <Spinner />;
  return (
    <Screen title={t("app.name")}>
      <EmptyState
        icon="broken-image"
        title={t("project.cannotOpen")}
        message={describeError(t, failed.error)}
      />
    </Screen>
  );
}
