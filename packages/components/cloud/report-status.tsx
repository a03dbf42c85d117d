import type { ReactElement } from "react";
import type { Report } from "@/packages/api/shapes";
import { useTranslation } from "@/packages/i18n";
import { Badge } from "../ui";

const TONES = { open: "warning", dismissed: "muted", actioned: "success" } as const;

export function ReportStatus({ status }: Pick<Report, "status">): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`cloud.report.statuses.${status}`)} />;
}
