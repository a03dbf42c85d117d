import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormat, useTranslation } from "@/packages/i18n";
import type { ExportJob } from "@/packages/store/exporting";
import { ProgressBar, Text } from "../ui";

export function ExportProgress({ job }: { job: ExportJob }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, progress, remainingMs } = job;
  const label = t("export.running", { name });
  return (
    <View className="gap-3">
      <Text variant="time" className="text-center" style={{ fontSize: 48, lineHeight: 56 }}>
        {format.percent(progress.fraction)}
      </Text>
      <ProgressBar fraction={progress.fraction} label={label} />
      <View className="flex-row justify-between gap-3">
        <Text variant="small" tone="muted" numberOfLines={1} className="shrink">
          {progress.stage ? t(`stages.${progress.stage}`) : label}
        </Text>
        {remainingMs !== undefined && (
          <Text variant="time" tone="muted">
            {t("export.timeLeft", { time: format.duration(Math.max(remainingMs, 1000)) })}
          </Text>
        )}
      </View>
      <Text variant="small" tone="muted" className="pt-3 text-center">
        {t("export.keepOpen")}
      </Text>
    </View>
  );
}
