import { useEffect, useState } from "react";
import { useAppStore, type RootState } from "@/packages/store/store";

/**
 * A selector that follows the store one frame behind. For tools and their buttons, which are slow to
 * render and must not hold up the timeline's answer to an edit. Both functions have to be stable.
 */
export function useAfterPaint<Value>(
  select: (state: RootState) => Value,
  isSame: (shown: Value, next: Value) => boolean = Object.is,
): Value {
  const store = useAppStore();
  const [value, setValue] = useState(() => select(store.getState()));
  useEffect(() => {
    let frameRequest: number | undefined;
    const isStale = (): boolean => !isSame(value, select(store.getState()));
    function follow(): void {
      if (!isStale()) return;
      frameRequest ??= requestAnimationFrame(() => {
        frameRequest = undefined;
        if (isStale()) setValue(select(store.getState()));
      });
    }
    follow();
    const stop = store.subscribe(follow);
    return () => {
      stop();
      if (frameRequest !== undefined) cancelAnimationFrame(frameRequest);
    };
  }, [store, select, isSame, value]);
  return value;
}
