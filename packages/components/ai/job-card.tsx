import type { ReactElement } from "react";
import { View } from "react-native";
import { describeError, useFormat, useTranslation } from "@/packages/i18n";
import { cancelAiJob, removeAiJob, retryAiJob } from "@/packages/store/ai/jobs";
import { isPending, type AiJob } from "@/packages/store/ai/slice";
import { useAppDispatch, useAppSelector } from "@/packages/store/store";
import { Badge, Button, IconButton, ProgressBar, Text } from "../ui";
import { JobReport } from "./job-report";

const TONES = {
  queued: "muted",
  uploading: "ai",
  running: "ai",
  succeeded: "success",
  failed: "error",
  cancelled: "muted",
} as const;

export function JobCard({ job, onInsert }: { job: AiJob; onInsert(job: AiJob): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const projectName = useAppSelector((state) => state.library.projects[job.projectId]?.name);
  const name = t(`tools.${job.feature}.name`);
  const status = t(`ai.status.${job.status}`);
  return (
    <View role="group" aria-label={name} className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text className="font-semibold">{name}</Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {[projectName, format.date(job.createdAtMs)].filter(Boolean).join(" · ")}
          </Text>
        </View>
        <View aria-live="polite">
          <Badge label={status} tone={TONES[job.status]} />
        </View>
      </View>
      {isPending(job) && <ProgressBar fraction={job.progress} label={status} />}
      {job.failure && (
        <Text variant="small" tone="error">
          {describeError(t, job.failure)}
        </Text>
      )}
      {job.result?.kind === "data" && <JobReport job={job} />}
      <View className="flex-row items-center justify-end gap-2">
        {isPending(job) ? (
          <Button variant="ghost" label={t("common.cancel")} onPress={() => dispatch(cancelAiJob(job))} />
        ) : (
          <>
            <IconButton
              icon="delete-outline"
              label={t("common.delete")}
              onPress={() => void dispatch(removeAiJob(job))}
            />
            {job.status === "succeeded" ? (
              <Button
                icon="add"
                label={t("ai.insert")}
                disabled={!projectName}
                onPress={() => onInsert(job)}
              />
            ) : (
              <Button
                variant="secondary"
                icon="refresh"
                label={t("common.retry")}
                onPress={() => dispatch(retryAiJob(job))}
              />
            )}
          </>
        )}
      </View>
    </View>
  );
}
