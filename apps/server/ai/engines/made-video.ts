import type { MediaResult } from "@/packages/api/ai/results";
import type { Size } from "@/packages/timeline/queries";
import { H264, TO_BT709, videoResult } from "./frames";
import type { Job } from "./job";
import { ffmpeg, input } from "./media";
import { makeVideo, type VideoRequest } from "./model-server";
import type { ModelSetting } from "./settings";

const SHORT_SIDE_PX = 480;

/** Video models want sides that are multiples of 16. */
export function madeSize(ratio: number): Size {
  const side = (share: number): number => 16 * Math.round((SHORT_SIDE_PX * Math.max(1, share)) / 16);
  return { widthPx: side(ratio), heightPx: side(1 / ratio) };
}

/** Asks for a shot that starts on the upload's first frame, with its shape and length. */
export async function likeUpload(job: Job): Promise<Omit<VideoRequest, "prompt">> {
  const { path, picture, durationMs } = job.media;
  const startImagePath = job.file("start.png");
  await ffmpeg(...input(path), "-frames:v", "1", "-f", "image2pipe", "-c:v", "png", startImagePath);
  return { startImagePath, seconds: durationMs / 1000, ...madeSize(picture!.widthPx / picture!.heightPx) };
}

/** The model's video, cut or held to the length that was asked for, with the sound of `soundFrom`. */
export async function makeShot(
  job: Job,
  model: ModelSetting,
  request: VideoRequest,
  soundFrom = job.file("made"),
): Promise<MediaResult> {
  await makeVideo(job, model, request, job.file("made"));
  const filter = `tpad=stop=-1:stop_mode=clone,scale=${request.widthPx}:${request.heightPx},${TO_BT709}`;
  const inputs = [...input(job.file("made")), ...input(soundFrom), "-map", "0:V:0", "-map", "1:a:0?"];
  await ffmpeg(...inputs, "-vf", filter, "-t", String(request.seconds), ...H264, videoResult(job).path);
  return videoResult(job);
}
