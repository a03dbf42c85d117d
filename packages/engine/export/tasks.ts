import type { TaskContext } from "../context";
import type { Handlers } from "../peer";
import { urgentWork } from "./activity";
import type { ExportTasks } from "./contract";
import { estimateExport, exportVideo, supportedResolutions } from "./export-video";

export const exportTasks: Partial<Handlers<ExportTasks, TaskContext>> = {
  supportedResolutions,
  estimateExport,
  exportVideo: (input, context) => urgentWork.during(exportVideo(input, context)),
};
