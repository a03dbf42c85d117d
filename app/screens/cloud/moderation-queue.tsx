import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Loaded } from "@/packages/components/cloud/loaded";
import { useApi } from "@/packages/components/cloud/queries";
import { EmptyState, IconButton, ListRow, Screen, Section } from "@/packages/components/ui";
import { useFormat, useTranslation } from "@/packages/i18n";

const POLL_MS = 15_000;

export function ModerationQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  // It is read again each time that it comes into view.
  const query = useApi("openReports", {}, { enabled: useIsFocused(), refetchInterval: POLL_MS });
  const refresh = (
    <IconButton icon="refresh" label={t("cloud.refresh")} onPress={() => void query.refetch()} />
  );
  return (
    <Screen title={t("app.moderation")} actions={refresh}>
      <Loaded query={query}>
        {(reports) =>
          reports.length === 0 ? (
            <EmptyState icon="task-alt" title={t("cloud.moderation.empty")} />
          ) : (
            <Section>
              {reports.map(({ id, reason, targetName, createdAt }) => (
                <ListRow
                  key={id}
                  icon={reason === "child_safety" ? "priority-high" : "flag"}
                  destructive={reason === "child_safety"}
                  title={t(`cloud.report.reasons.${reason}`)}
                  detail={targetName ?? t("cloud.moderation.deletedAccount")}
                  value={format.date(Date.parse(createdAt))}
                  onPress={() => navigation.navigate("ReportDetail", { reportId: id })}
                />
              ))}
            </Section>
          )
        }
      </Loaded>
    </Screen>
  );
}
