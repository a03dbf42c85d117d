import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { useFormat, useTranslation } from "@/packages/i18n";
import { resolveConflict, selectCloudProject } from "@/packages/store/cloud";
import { readProject } from "@/packages/store/library";
import { reportError } from "@/packages/store/notices";
import { useAppDispatch, useAppSelector } from "@/packages/store/store";
import { projectDurationMs } from "@/packages/timeline/queries";
import type { ProjectDocument } from "@/packages/timeline/schema";
import { Button, Dialog, Text, useAction } from "../ui";
import { Failure, Loaded } from "./loaded";
import { useApi } from "./queries";

export function ConflictDialog({ projectId, onClose }: { projectId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { busy, error, run } = useAction();
  const query = useApi("project", { id: projectId });
  const isViewer = useAppSelector((state) => selectCloudProject(state, projectId)?.role === "viewer");
  const [local, setLocal] = useState<ProjectDocument>();
  useEffect(() => {
    dispatch(readProject(projectId)).then(setLocal, (failure: unknown) => dispatch(reportError(failure)));
  }, [dispatch, projectId]);

  function version(
    side: "device" | "cloud",
    document: ProjectDocument,
    other: ProjectDocument,
  ): ReactElement {
    const copyName = t("cloud.conflict.copyName", { name: other.project.name });
    return (
      <View className="gap-1 rounded-lg bg-background p-3">
        <Text variant="label" tone="muted">
          {t(side === "device" ? "cloud.states.localOnly" : "cloud.conflict.cloud")}
        </Text>
        <Text className="font-semibold">{document.project.name}</Text>
        <Text variant="small" tone="muted">
          {t("cloud.conflict.clips", { count: document.clips.length })} ·{" "}
          {format.duration(projectDurationMs(document))}
        </Text>
        <Button
          variant="secondary"
          className="mt-2"
          label={t(`cloud.conflict.keep.${side}`)}
          loading={busy === side}
          disabled={!!busy || (side === "device" && isViewer)}
          onPress={() => run(side, () => dispatch(resolveConflict(projectId, side, copyName)).then(onClose))}
        />
      </View>
    );
  }

  return (
    <Dialog
      visible
      title={t("cloud.conflict.resolve")}
      onClose={onClose}
      actions={<Button variant="ghost" label={t("cloud.notNow")} onPress={onClose} />}
    >
      <Text tone="muted">{t("cloud.conflict.message")}</Text>
      <Failure error={error} />
      <Loaded query={query}>
        {({ document }) =>
          local && (
            <>
              {version("device", local, document)}
              {version("cloud", document, local)}
            </>
          )
        }
      </Loaded>
    </Dialog>
  );
}
