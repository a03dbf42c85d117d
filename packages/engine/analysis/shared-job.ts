import type { Task } from "../task";

/** Work that several tasks wait for. It is cancelled when the last of them is. */
export interface SharedJob {
  /** Settles when the work does, even if others cancelled it; rejects if it fails or this task is cancelled. */
  follow(task: Task): Promise<void>;
}

export function shareJob(work: (task: Task) => Promise<void>): SharedJob {
  const controller = new AbortController();
  const followers = new Set<Task>();
  const finished = work({
    signal: controller.signal,
    report: (progress) => followers.forEach((follower) => follower.report(progress)),
  }).catch((error: unknown) => {
    if (!controller.signal.aborted) throw error;
  });
  return {
    async follow(task) {
      let leave = (): void => {};
      const left = new Promise<void>((resolve) => {
        leave = () => {
          followers.delete(task);
          if (followers.size > 0) return resolve();
          // The last to leave waits, so that nothing is still being written once a cancelled task has settled.
          controller.abort();
        };
      });
      followers.add(task);
      task.signal.addEventListener("abort", leave);
      try {
        await Promise.race([finished, left]);
      } finally {
        followers.delete(task);
        task.signal.removeEventListener("abort", leave);
      }
      task.signal.throwIfAborted();
    },
  };
}
