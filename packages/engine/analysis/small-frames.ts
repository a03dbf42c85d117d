import { nearestEven } from "@/packages/timeline/numbers";
import type { Size } from "@/packages/timeline/queries";
import type { MediaAsset } from "@/packages/timeline/schema";
import type { TimeRange } from "@/packages/timeline/time";
import { plainLayer } from "@/packages/tools/plan/layer";
import { framesIn } from "../decode";
import type { EngineHost } from "../host";
import { createCompositor } from "../picture/create-compositor";
import type { Task } from "../task";
import { loadKernels } from "./kernels";
import type { SmallFrame } from "./pyramid";

/** Fine enough to place a 1080p frame to a twentieth of a pixel, as hundreds of patches are averaged. */
const LONG_SIDE_PX = 480;
const LEAST_SIDE_PX = 32;

function smallSize({ width, height }: MediaAsset): Size {
  const scale = Math.min(1, LONG_SIDE_PX / Math.max(width, height));
  const even = (lengthPx: number): number => Math.max(LEAST_SIDE_PX, nearestEven(lengthPx * scale));
  return { widthPx: even(width), heightPx: even(height) };
}

/** Every frame of a range, upright and small, whatever its format. It reports its own progress. */
export async function* smallFramesIn(
  host: EngineHost,
  asset: MediaAsset,
  range: TimeRange,
  task: Task,
): AsyncGenerator<SmallFrame & { atMs: number }, void> {
  const size = smallSize(asset);
  const { widthPx: width, heightPx: height } = size;
  const area = width * height;
  // Reading a frame back from the GPU costs more than shrinking it here.
  const [compositor] = await Promise.all([createCompositor("cpu"), loadKernels()]);
  try {
    for await (const picture of framesIn(host, asset, range, task.signal)) {
      const atMs = picture.timestampMs;
      const layer = plainLayer(asset.id, { kind: "media", asset, sourceMs: atMs, blendFrames: false });
      layer.geometry.fit = "fill";
      const frame = await compositor.compose(
        { ...size, timelineMs: atMs, layers: [layer] },
        new Map([[layer, picture]]),
        0,
      );
      const bytes = new Uint8Array(1.5 * area);
      const isInterleaved = frame.format === "NV12";
      await frame.copyTo(bytes).finally(() => frame.close());
      const colour = bytes.subarray(area);
      const [cb, cr] = [0, 1].map((plane) =>
        isInterleaved
          ? colour.filter((_, at) => at % 2 === plane)
          : colour.subarray((plane * area) / 4, ((plane + 1) * area) / 4),
      );
      yield { atMs, width, height, luma: bytes.subarray(0, area), cb, cr };
      task.report({ fraction: Math.max(0, (atMs - range.startMs) / (range.endMs - range.startMs)) });
    }
  } finally {
    compositor.dispose();
  }
}
