import { isFirefox } from "../../browser";
import { framesFromDevice, type DevicePicture } from "../convert/device-frames";
import { encodedPicture } from "../convert/encode";
import { muxPackets } from "../convert/mux";
import { storeConverted } from "../footage";
import { stageOf, type ImportJob, type StoredMedia } from "../job";
import { encodedSize } from "../picture-rules";

/** Browsers show a frame that asks for less than this for a tenth of a second. */
const SHORTEST_FRAME_S = 0.011;
const DEFAULT_FRAME_S = 0.1;

/** Firefox's decoded images are premultiplied, which is how they look on black. */
function withoutAlpha(frame: VideoFrame): VideoFrame {
  const opaque = new VideoFrame(frame, { alpha: "discard" });
  frame.close();
  return opaque;
}

/** Animated WebP and AVIF, which FFmpeg cannot read. Undefined where this device cannot either. */
export async function importAnimation(
  job: ImportJob,
  container: string,
  bytes: Uint8Array,
): Promise<StoredMedia | undefined> {
  const type = `image/${container}`;
  if (typeof ImageDecoder === "undefined" || !(await ImageDecoder.isTypeSupported(type))) return undefined;
  const converting = stageOf(job, 0, 1, "converting");
  const decoder = new ImageDecoder({ type, data: bytes, preferAnimation: true });
  let endS = 0;
  let first: VideoFrame | undefined;

  async function* pictures(frameCount: number): AsyncGenerator<DevicePicture> {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      const { image: frame } = await decoder.decode({ frameIndex });
      const timeS = endS;
      const lengthS = (frame.duration ?? 0) / 1e6;
      endS += lengthS < SHORTEST_FRAME_S ? DEFAULT_FRAME_S : lengthS;
      converting.report({ fraction: frameIndex / frameCount });
      yield { frame: isFirefox() ? withoutAlpha(frame) : frame, timeS };
    }
  }

  try {
    // It stays open, since Firefox gives this same object when the frame is asked for again.
    first = (await decoder.decode()).image;
    const shownSize = { widthPx: first.displayWidth, heightPx: first.displayHeight };
    await decoder.completed;
    const feed = framesFromDevice(
      pictures(decoder.tracks.selectedTrack!.frameCount),
      encodedSize(shownSize),
      shownSize,
    );
    const media = await storeConverted(job, {
      shownSize,
      write: (file) => muxPackets(converting, file, { picture: encodedPicture(feed, job) }),
    });
    return { ...media, durationMs: Math.round(1000 * endS) };
  } finally {
    first?.close();
    decoder.close();
  }
}
