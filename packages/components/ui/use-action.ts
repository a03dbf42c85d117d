import { useState } from "react";

export interface Action {
  /** Which of the screen's actions is running. */
  busy: string | undefined;
  /** Of the last one, until the next begins. */
  error: unknown;
  run(name: string, work: () => Promise<unknown>): void;
}

/** For buttons that start something slow, and a screen that shows why it failed. */
export function useAction(): Action {
  const [state, setState] = useState<{ busy?: string; error?: unknown }>({});
  return {
    busy: state.busy,
    error: state.error,
    run(name, work) {
      setState({ busy: name });
      work().then(
        () => setState({}),
        (error: unknown) => setState({ error }),
      );
    },
  };
}
