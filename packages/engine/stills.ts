import type { MediaAsset } from "@/packages/timeline/schema";
import type { TaskContext } from "./context";
import { decodeStill } from "./decode/still";
import { newFile, type StoredFile } from "./files";
import type { Handlers } from "./peer";
import { painterOf } from "./picture/sources";
import { fileOf, writeWhole } from "./storage";

export interface StillTasks {
  /** A still's pixels alone, upright, as a PNG: no place, date or camera. */
  bareStill(input: { asset: MediaAsset }): { file: StoredFile };
}

export const stillTasks: Handlers<StillTasks, TaskContext> = {
  async bareStill({ asset }, { host }) {
    const frame = await decodeStill(host, fileOf(asset));
    const canvas = new OffscreenCanvas(frame.displayWidth, frame.displayHeight);
    const paint = await painterOf(frame);
    paint(canvas.getContext("2d")!);
    frame.close();
    const file = newFile("exports", "png");
    await writeWhole(host, file, new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer()));
    return { file };
  },
};
