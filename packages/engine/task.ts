export interface Progress {
  /** 0 to 1, of the whole task. */
  fraction: number;
  /** Names the message `stages.<stage>`. */
  stage?: string;
}

/** How running work reports and learns that it should stop. */
export interface Task {
  signal: AbortSignal;
  report(progress: Progress): void;
}

/** A part of a task, whose 0 to 1 fills `from` to `to` of the whole. */
export function subtask(task: Task, from: number, to: number, stage?: string): Task {
  return {
    signal: task.signal,
    report: (progress) =>
      task.report({ fraction: from + (to - from) * progress.fraction, stage: stage ?? progress.stage }),
  };
}
