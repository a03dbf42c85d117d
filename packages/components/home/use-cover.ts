import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { drawCover, readCover } from "@/packages/store/library";
import { useAppDispatch, useAppSelector } from "@/packages/store/store";

/** The stored cover at once, and a new one if the project has changed since. */
export function useCover(projectId: string): string | null {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  // A screen that is covered does not follow every edit.
  const updatedAtMs = useAppSelector((state) => isFocused && state.library.projects[projectId]?.updatedAtMs);
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    if (typeof updatedAtMs !== "number") return;
    const controller = new AbortController();
    async function show(): Promise<void> {
      const stored = await readCover(projectId);
      if (controller.signal.aborted) return;
      if (stored) setUri(stored.uri);
      if (stored?.updatedAtMs === updatedAtMs) return;
      const drawn = await dispatch(drawCover(projectId, controller.signal));
      if (drawn && !controller.signal.aborted) setUri(drawn.uri);
    }
    void show();
    return () => controller.abort();
  }, [dispatch, projectId, updatedAtMs]);

  return uri;
}
