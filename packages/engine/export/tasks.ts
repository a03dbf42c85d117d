import type { TaskContext } from "../context";
import type { Handlers } from "../peer";
import { urgentWork } from "./activity";
import type { ExportTasks } from "./contract";
import { estimateExport, exportVideo, supportedResolutions } from "./export-video";
import { snapshots } from "./pictures";

export const exportTasks: Handlers<ExportTasks, TaskContext> = {
  supportedResolutions,
  estimateExport,
  snapshots,
  exportVideo: (input, context) => urgentWork.during(exportVideo(input, context)),
};
