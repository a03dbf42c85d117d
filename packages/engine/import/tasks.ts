import { assetSchema } from "@/packages/timeline/schema";
import type { TaskContext } from "../context";
import { newFile } from "../files";
import type { Handlers } from "../peer";
import { openInput, readWhole } from "../storage";
import type { ImportTasks } from "./contract";

export const importTasks: Partial<Handlers<ImportTasks, TaskContext>> = {
  async importMedia({ file, assetId }, context) {
    const { host } = context;
    const input = await openInput(host, file);
    try {
      const isStill = !(await input.canRead());
      const localUri = newFile("media", isStill ? "png" : "mp4");
      const asset = assetSchema.parse({ id: assetId, localUri, name: file.name });
      await host.copy(file, localUri, context);
      if (isStill) {
        const { width, height } = await createImageBitmap(
          new Blob([(await readWhole(host, file)) as BlobPart]),
        );
        return { ...asset, kind: "image", width, height };
      }
      const video = await input.getPrimaryVideoTrack();
      return {
        ...asset,
        kind: video ? "video" : "audio",
        durationMs: Math.round((await input.computeDuration()) * 1000),
        width: (await video?.getDisplayWidth()) ?? 0,
        height: (await video?.getDisplayHeight()) ?? 0,
        fps: (await video?.computePacketStats(300))?.averagePacketRate ?? 0,
        hasAudio: (await input.getPrimaryAudioTrack()) !== null,
      };
    } finally {
      input.dispose();
    }
  },
};
