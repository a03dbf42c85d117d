import { useEffect, useState, type ReactElement } from "react";
import { ExportForm } from "@/packages/components/export/export-form";
import { ExportProgress } from "@/packages/components/export/export-progress";
import { ExportResult } from "@/packages/components/export/export-result";
import { Poster } from "@/packages/components/export/picture-frame";
import { ProjectGate } from "@/packages/components/navigation/project-gate";
import type { ScreenProps } from "@/packages/components/navigation/routes";
import { Button, Screen } from "@/packages/components/ui";
import { useTranslation } from "@/packages/i18n";
import { cancelExport, exportDismissed } from "@/packages/store/exporting";
import { useAppSelector, useAppStore } from "@/packages/store/store";

function ExportSteps({ showResult }: { showResult?: boolean }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const document = useAppSelector((state) => state.editor.document!);
  const latest = useAppSelector((state) => state.exporting.job);
  // The project may have been edited since an earlier export finished.
  const [earlier] = useState(showResult || latest?.status === "running" ? null : latest);
  const projectId = document.project.id;
  const job = latest !== earlier && latest?.projectId === projectId ? latest : undefined;

  // An outcome that was seen here needs no bar elsewhere.
  useEffect(
    () => () => {
      const seen = store.getState().exporting.job;
      if (seen?.projectId === projectId && seen.status !== "running") store.dispatch(exportDismissed());
    },
    [projectId, store],
  );

  if (job?.status === "done") return <ExportResult job={job} />;
  if (job?.status !== "running") return <ExportForm document={document} failed={job} />;
  return (
    <Screen
      title={t("export.title")}
      footer={<Button variant="secondary" label={t("common.cancel")} onPress={cancelExport} />}
    >
      <Poster document={document} />
      <ExportProgress job={job} />
    </Screen>
  );
}

export default function ExportScreen({ route: { params } }: ScreenProps<"Export">): ReactElement {
  return (
    <ProjectGate projectId={params.projectId}>
      <ExportSteps showResult={params.showResult} />
    </ProjectGate>
  );
}
