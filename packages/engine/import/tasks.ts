import type { TaskContext } from "../context";
import type { Handlers } from "../peer";
import type { ImportTasks } from "./contract";
import { importMedia } from "./import-media";
import { thumbnails } from "./thumbnails";
import { waveform } from "./waveform";

export const importTasks: Handlers<ImportTasks, TaskContext> = {
  importMedia: ({ file, assetId, inPlace = false }, { host, signal, report }) =>
    importMedia({ host, signal, report, original: file, inPlace }, assetId),
  thumbnails,
  waveform,
};
