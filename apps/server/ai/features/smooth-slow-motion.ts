import { H264, sizeWithin, TO_BT709, videoResult } from "../engines/frames";
import { ffmpeg, input } from "../engines/media";
import type { Feature } from "./feature";

/** The same length with `factor` times the frames; the app then slows the clip. */
export const smoothSlowMotion: Feature<"smoothSlowMotion"> = {
  needs: [],
  async run(job, { factor }) {
    const { path, durationMs, picture } = job.media;
    const { widthPx, heightPx } = sizeWithin(job);
    // The filter drops the last frames that it is given, so it is given spare ones.
    const filter = `tpad=stop=3:stop_mode=clone,minterpolate=fps=${picture!.fps * factor}:me_mode=bidir,scale=${widthPx}:${heightPx},${TO_BT709}`;
    await ffmpeg(...input(path), "-vf", filter, "-t", `${durationMs}ms`, ...H264, videoResult(job).path);
    return videoResult(job);
  },
};
