import type { ReactElement } from "react";
import { describeError, useTranslation } from "@/packages/i18n";
import { selectSyncState, type SyncState } from "@/packages/store/cloud";
import { useAppSelector } from "@/packages/store/store";
import { Badge, type IconName } from "../ui";

interface SyncLook {
  label: string;
  icon: IconName;
  tone: "muted" | "primary" | "success" | "warning" | "error";
}

const LOOKS: Record<SyncState, Omit<SyncLook, "label">> = {
  localOnly: { icon: "save", tone: "muted" },
  syncing: { icon: "sync", tone: "primary" },
  synced: { icon: "cloud-done", tone: "success" },
  conflict: { icon: "sync-problem", tone: "warning" },
};

/** A project that should be syncing and cannot says why. */
export function useSyncLook(projectId: string): SyncLook {
  const { t } = useTranslation();
  const syncState = useAppSelector((state) => selectSyncState(state, projectId));
  const isReachable = useAppSelector((state) => state.account.isReachable);
  const problem = useAppSelector((state) => state.account.problems[projectId]);
  if (syncState === "syncing" && !isReachable)
    return { icon: "cloud-off", tone: "warning", label: t("errors.cloud.unreachable") };
  if (syncState === "syncing" && problem)
    return { icon: "cloud-off", tone: "error", label: describeError(t, problem) };
  return { ...LOOKS[syncState], label: t(`cloud.states.${syncState}`) };
}

export function SyncBadge({ projectId }: { projectId: string }): ReactElement {
  return <Badge {...useSyncLook(projectId)} />;
}
