import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { describeError, useFormat, useTranslation } from "@/packages/i18n";
import { cancelImport, isActive, jobRemoved, type ImportJob } from "@/packages/store/importing";
import { useAppDispatch, useAppSelector } from "@/packages/store/store";
import { Icon, IconButton, ProgressBar, Text } from "../ui";

const LOOKS = {
  waiting: { icon: "schedule", tone: "muted" },
  running: { icon: "sync", tone: "primary" },
  done: { icon: "check-circle", tone: "success" },
  failed: { icon: "error-outline", tone: "error" },
} as const;

const JobRow = memo(function JobRow({ job }: { job: ImportJob }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { id, name, status, progress, failure } = job;
  const stage = t(progress.stage ? `stages.${progress.stage}` : "common.loading");
  return (
    <View className="min-h-14 flex-row items-center gap-3 py-2">
      <Icon name={LOOKS[status].icon} tone={LOOKS[status].tone} />
      <View className="flex-1 gap-1">
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        {status === "running" && <ProgressBar fraction={progress.fraction} label={name} />}
        {isActive(job) && (
          <Text variant="caption" tone="muted">
            {status === "waiting" ? t("import.waiting") : `${stage} · ${format.percent(progress.fraction)}`}
          </Text>
        )}
        {failure && (
          <Text variant="small" tone="error" role="alert">
            {describeError(t, failure)}
          </Text>
        )}
      </View>
      {status !== "done" && (
        <IconButton
          icon="close"
          tone="muted"
          label={`${t(failure ? "common.dismiss" : "common.cancel")}: ${name}`}
          onPress={() => (failure ? dispatch(jobRemoved(id)) : cancelImport(id))}
        />
      )}
    </View>
  );
});

export function ImportJobs(): ReactElement {
  const jobs = useAppSelector((state) => state.imports);
  return (
    <View>
      {jobs.map((job) => (
        <JobRow key={job.id} job={job} />
      ))}
    </View>
  );
}
