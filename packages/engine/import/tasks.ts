import type { TaskContext } from "../context";
import type { Handlers } from "../peer";
import type { ImportTasks } from "./contract";

export const importTasks: Partial<Handlers<ImportTasks, TaskContext>> = {};
