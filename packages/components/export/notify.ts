import { describeError, formatFor, i18n } from "@/packages/i18n";
import { notifications } from "@/packages/platform/notifications";
import type { ExportJob } from "@/packages/store/exporting";
import { startAppListening } from "@/packages/store/listeners";

/** Systems drop a notification that is replaced too often. */
const PROGRESS_STEPS = 20;

const milestoneOf = (job: ExportJob | null): string =>
  job ? `${job.status} ${Math.floor(job.progress.fraction * PROGRESS_STEPS)}` : "";

async function notify(job: ExportJob | null): Promise<void> {
  if (!job) return notifications.clear();
  const { status, name, progress, failure } = job;
  const ongoing = status === "running";
  const body = ongoing
    ? formatFor(i18n.language).percent(progress.fraction)
    : failure
      ? describeError(i18n.t, failure)
      : "";
  const title = status === "failed" ? name : i18n.t(ongoing ? "export.running" : "export.finished", { name });
  await notifications.show({ title, body, ongoing });
}

export function notifyAboutExports(): void {
  // A run that was killed during an export may have left its notification behind.
  let lastShown = notifications.clear().catch(() => {});
  startAppListening({
    predicate: (_action, now, before) => milestoneOf(now.exporting.job) !== milestoneOf(before.exporting.job),
    effect(_action, { getState, getOriginalState }) {
      if (
        getState().exporting.job?.status === "running" &&
        getOriginalState().exporting.job?.status !== "running"
      ) {
        notifications.prepare(i18n.t("export.title")).catch(() => {});
      }
      // In order, and never a reason for the export to fail.
      lastShown = lastShown.then(() => notify(getState().exporting.job)).catch(() => {});
    },
  });
}
