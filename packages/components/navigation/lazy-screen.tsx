import { useEffect, useState, type ComponentType, type ReactElement } from "react";
import { Spinner } from "../ui";
import { Failed } from "../ui/failure-boundary";

/**
 * A screen whose code is fetched when it is first shown, or preloaded. React's own `lazy` holds its fallback for
 * 300 ms, and then renders at a priority that any running progress bar can starve.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ((props: Props) => ReactElement) & { preload(): void } {
  let loaded: ComponentType<Props> | undefined;
  const fetchScreen = async (): Promise<ComponentType<Props>> => (loaded ??= (await load()).default);

  function LazyScreen(props: Props): ReactElement {
    const [{ Screen, error }, setState] = useState<{ Screen?: ComponentType<Props>; error?: unknown }>({
      Screen: loaded,
    });
    useEffect(() => {
      if (Screen) return;
      fetchScreen().then(
        (found) => setState({ Screen: found }),
        (failure: unknown) => setState({ error: failure }),
      );
    }, [Screen]);
    if (Screen) return <Screen {...props} />;
    return error === undefined ? <Spinner /> : <Failed error={error} />;
  }
  // A failure shows when the screen itself asks again.
  return Object.assign(LazyScreen, { preload: () => void fetchScreen().catch(() => {}) });
}
