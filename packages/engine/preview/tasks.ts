import type { Engine, TaskContext } from "../context";
import type { Handlers } from "../peer";

/** What the preview's page asks of the worker. */
export interface PlayerTasks {
  playerClose(input: null): void;
}

export function createPlayerTasks(_engine: Engine): Partial<Handlers<PlayerTasks, TaskContext>> {
  return {};
}
