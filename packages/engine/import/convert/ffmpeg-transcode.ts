import type { StoredFile } from "../../files";
import type { EngineHost } from "../../host";
import { writeWhole } from "../../storage";
import type { Probe, ProbedPicture } from "../inspect/probe";
import type { ImportJob } from "../job";
import { bitsPerFrame, encodedSize, FRAMES_PER_KEY_FRAME, type WideColour } from "../picture-rules";
import { MP4_OUTPUT, runOnOriginal } from "./ffmpeg";
import { plainFilters, toneMappingFilters } from "./picture-filters";
import { toneMapCube } from "./tone-map";

const ASSUMED_FPS = 30;
const MAX_FPS = 120;

async function toneMapTable(host: EngineHost, colour: WideColour): Promise<StoredFile> {
  const file: StoredFile = `cache/tone-map-${colour}.cube`;
  if (!(await host.exists(file))) await writeWhole(host, file, new TextEncoder().encode(toneMapCube(colour)));
  return file;
}

function encoderArguments(host: EngineHost, encoder: string, bitrate: number): string[] {
  // The browser's own build is the only one whose options are known beyond the common ones.
  const speed = host.ffmpegBuild === "wasm" ? ["-preset", "ultrafast"] : [];
  const pixelFormat = encoder === "h264_mediacodec" ? "nv12" : "yuv420p";
  return [
    ...["-c:v", encoder, ...speed, "-pix_fmt", pixelFormat],
    ...["-b:v", String(Math.round(bitrate)), "-g", String(FRAMES_PER_KEY_FRAME), "-bf", "0"],
  ];
}

/** Has FFmpeg do it all, with one of its own encoders. */
export async function transcodeInFfmpeg(
  job: ImportJob,
  probe: Probe,
  picture: ProbedPicture,
  { encoder, soundArgs, output }: { encoder: string; soundArgs: string[]; output: StoredFile },
): Promise<void> {
  const size = encodedSize(picture.uprightSize);
  const { wideColour, shownSize } = picture;
  const inputs = wideColour && { table: await toneMapTable(job.host, wideColour) };
  const { filters, colour } = (wideColour ? toneMappingFilters : plainFilters)(picture, size);
  const fps = Math.min(MAX_FPS, (picture.fps ?? ASSUMED_FPS) * (picture.interlaced ? 2 : 1));
  const graph = [...filters, `setdar=${shownSize.widthPx}/${shownSize.heightPx}:max=10000`, "setfield=prog"];
  const args = [
    ...["-map", `0:${picture.index}`, "-vf", graph.join(), "-fps_mode", "vfr", "-enc_time_base:v", "1:90000"],
    ...encoderArguments(job.host, encoder, bitsPerFrame(size) * fps),
    ...[
      "-color_primaries",
      "bt709",
      "-color_trc",
      "bt709",
      "-colorspace",
      colour.matrix!,
      "-color_range",
      "tv",
    ],
    ...soundArgs,
    ...MP4_OUTPUT,
  ];
  await runOnOriginal(job, probe, { args, inputs, outputs: { output } });
}
