import { useCallback, useEffect, useState } from "react";
import { engine, type ExportSettings, type Resolution } from "@/packages/platform/engine";
import { checkSpace, type SpaceCheck } from "@/packages/store/exporting";
import type { ProjectDocument } from "@/packages/timeline/schema";

export interface ExportPlan {
  /** Those that this device can encode. */
  resolutions?: Resolution[];
  space?: SpaceCheck;
  error?: unknown;
}

/** What these settings would cost. `check` asks again, for after the user has made room. */
export function useExportPlan(
  document: ProjectDocument,
  settings: ExportSettings,
): ExportPlan & { check(): void } {
  const [plan, setPlan] = useState<ExportPlan>({});
  const [checks, setChecks] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    Promise.all([
      engine.call("supportedResolutions", { document, fps: settings.fps }),
      checkSpace(document, settings),
    ])
      .then(
        ([resolutions, space]) => ({ resolutions, space }),
        (error: unknown) => ({ error }),
      )
      .then((found) => isCurrent && setPlan(found));
    return () => void (isCurrent = false);
  }, [document, settings, checks]);

  return { ...plan, check: useCallback(() => setChecks((count) => count + 1), []) };
}
