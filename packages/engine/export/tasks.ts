import type { TaskContext } from "../context";
import type { Handlers } from "../peer";
import type { ExportTasks } from "./contract";

export const exportTasks: Partial<Handlers<ExportTasks, TaskContext>> = {};
