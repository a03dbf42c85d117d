import type { Size } from "@/packages/timeline/queries";
import type { Request } from "./compositor-page";
import { startEngine } from "./engine";
import { ffmpeg } from "./judge";

const PIXEL_FORMATS = {
  I420: "yuv420p",
  I420A: "yuva420p",
  NV12: "nv12",
  I422: "yuv422p",
  I444: "yuv444p",
  I420P10: "yuv420p10le",
  I444P12: "yuv444p12le",
  RGBA: "rgba",
};

export interface PictureForm {
  format?: keyof typeof PIXEL_FORMATS;
  matrix?: "bt709" | "smpte170m";
  fullRange?: boolean;
  rotationDegrees?: number;
}

/** An FFmpeg filter graph, carried on into a decoder's form. */
export function inForm(
  graph: string,
  { format = "I420", matrix = "bt709", fullRange = false }: PictureForm = {},
) {
  const convert = `scale=out_color_matrix=${matrix}:out_range=${fullRange ? "pc" : "tv"}:out_h_chr_pos=0:flags=bicubic+accurate_rnd+full_chroma_int`;
  return `${graph},${format === "RGBA" ? "" : `${convert},`}format=${PIXEL_FORMATS[format]}`;
}

export const rawFrame = (graph: string, form?: PictureForm) =>
  ffmpeg("-filter_complex", inForm(graph, form), "-frames:v", "1", "-f", "rawvideo", "-");

export type LayerSketch = { asset: string; slot?: string; effects?: unknown[] } & Record<string, unknown>;

/** The compositors in a page, fed with raw frames. Close it in `afterAll`. */
export async function startCompositor() {
  const engine = await startEngine("browser");
  const call = await engine.loadModule("tests/support/compositor-page.ts");
  const assets = new Map<string, Record<string, unknown>>();
  return {
    engine,
    call,
    close: () => engine.close(),
    /** `shown` is the asset's size where that is not the frame's own. */
    async addPicture(id: string, bytes: Uint8Array, size: Size, form: PictureForm = {}, shown = size) {
      const { format = "I420", matrix = "bt709", fullRange = false, rotationDegrees = 0 } = form;
      const colorSpace =
        format === "RGBA" ? undefined : { matrix, fullRange, primaries: "bt709", transfer: "bt709" };
      const init = { format, colorSpace, codedWidth: size.widthPx, codedHeight: size.heightPx, timestamp: 0 };
      await call("addPicture", id, Buffer.from(bytes).toString("base64"), init, rotationDegrees);
      const kind = format === "RGBA" ? "image" : "video";
      assets.set(id, { id, kind, width: shown.widthPx, height: shown.heightPx, durationMs: 4000, fps: 30 });
    },
    /** Clips of two seconds, each on the next track unless it names one. */
    documentOf(layers: LayerSketch[], rest: Record<string, unknown> = {}) {
      return {
        formatVersion: 1,
        project: { id: "project" },
        assets: [...assets.values()],
        tracks: ["V1", "V2", "V3", "V4"].map((slot) => ({ id: slot, slot })),
        clips: layers.map(({ asset, slot, ...clip }, index) => ({
          id: `clip${index}`,
          trackId: slot ?? `V${index + 1}`,
          assetId: asset,
          outMs: 2000,
          ...clip,
        })),
        ...rest,
      };
    },
    planes: async (request: Request) => Buffer.from(await call<string>("compose", request), "base64"),
    rgba: async (request: Request) => Buffer.from(await call<string>("compose", request, true), "base64"),
  };
}
