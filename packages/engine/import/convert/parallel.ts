import { EncodedPacketSink, type EncodedPacket } from "mediabunny";
import type { Size } from "@/packages/timeline/queries";
import { INDEX_ONLY, SAME_FRAME_S } from "../../decode/video-file";
import type { ProbedPicture } from "../inspect/probe";
import type { SurveyedPicture } from "../inspect/survey";
import type { PictureFeed } from "./mux";

/** Frames from one key frame up to another, in the asset's time. */
export interface Stretch {
  startS: number;
  /** Exclusive. The last stretch has none. */
  endS?: number;
  frameCount: number;
}

/** Enough pixels to decode that starting FFmpeg is a small part of the work: a second of 1080p. */
const MIN_STRETCH_PIXELS = 1920 * 1080 * 28;
/** A long file gets longer stretches, since each one reads the file's index again. */
const STRETCHES_AIMED_AT = 100;
const MAX_STRETCH_FRAMES = 300;
/** Hardware encoders have few sessions. */
const MAX_LANES = 4;
/** Each lane holds some twenty frames, so their memory is bounded through their size. */
const MAX_PIXELS_IN_LANES = 2 * 4096 * 2304;

/** How many stretches are converted at once. */
export function laneCount({ storedSize, wideColour }: ProbedPicture): number {
  // Encoding keeps a core busy, unless the footage is HDR, which is far slower to decode than to encode.
  const cores = navigator.hardwareConcurrency - (wideColour ? 0 : 1);
  return Math.min(
    MAX_LANES,
    cores,
    Math.floor(MAX_PIXELS_IN_LANES / (storedSize.widthPx * storedSize.heightPx)),
  );
}

/** Divides a picture at its key frames, by its index alone. */
export async function stretchesOf(
  { track, leadS, endS }: SurveyedPicture,
  originS: number,
  size: Size,
): Promise<Stretch[]> {
  const frames: { timeS: number; isKey: boolean }[] = [];
  for await (const { timestamp, type } of new EncodedPacketSink(track).packets(
    undefined,
    undefined,
    INDEX_ONLY,
  )) {
    const isShown = timestamp - leadS > -SAME_FRAME_S && timestamp - leadS < endS;
    if (isShown) frames.push({ timeS: timestamp - leadS - originS, isKey: type === "key" });
  }
  const minFrames = Math.max(
    Math.min(MAX_STRETCH_FRAMES, frames.length / STRETCHES_AIMED_AT),
    Math.min(MAX_STRETCH_FRAMES, MIN_STRETCH_PIXELS / (size.widthPx * size.heightPx)),
  );
  const stretches: Stretch[] = [{ startS: 0, frameCount: 0 }];
  for (const { timeS, isKey } of frames.sort((a, b) => a.timeS - b.timeS)) {
    const last = stretches.at(-1)!;
    if (isKey && last.frameCount >= minFrames) {
      last.endS = timeS;
      stretches.push({ startS: timeS, frameCount: 1 });
    } else last.frameCount++;
  }
  return stretches;
}

type Encoded = [packet: EncodedPacket, config: VideoDecoderConfig];

function parametersOf({ description }: VideoDecoderConfig): string {
  return String(description as Uint8Array);
}

/**
 * One FFmpeg has one thread, so several work on consecutive stretches, each with an encoder of its own. It
 * fails if they do not add up to exactly the frames of the index, in one format.
 */
export function inParallel(
  stretches: Stretch[],
  lanes: number,
  signal: AbortSignal,
  convert: (stretch: Stretch, signal: AbortSignal) => PictureFeed,
): PictureFeed {
  return {
    codec: "avc",
    rotationDegrees: 0,
    async run(add) {
      const stopping = new AbortController();
      const stop = (): void => stopping.abort();
      const running: Promise<void>[] = [];
      const start = (stretch: Stretch): ReadableStreamDefaultReader<Encoded> =>
        new ReadableStream<Encoded>({
          start(queue) {
            const run = convert(stretch, stopping.signal).run(async (...encoded) => queue.enqueue(encoded));
            running.push(
              run.then(
                () => queue.close(),
                (error: unknown) => queue.error(error),
              ),
            );
          },
        }).getReader();

      signal.throwIfAborted();
      signal.addEventListener("abort", stop);
      try {
        const started = stretches.slice(0, lanes).map(start);
        let parameters: string | undefined;
        for (const [index, { frameCount, endS }] of stretches.entries()) {
          const packets = started.shift()!;
          let count = 0;
          for (let next = await packets.read(); !next.done; next = await packets.read(), count++) {
            const own = parametersOf(next.value[1]);
            if (own !== (parameters ??= own)) throw new Error("the encoders differ");
            await add(...next.value);
          }
          // Readers differ over a frame that an edit list ends on.
          if (Math.abs(count - frameCount) > (endS === undefined ? 1 : 0))
            throw new Error("frames were lost");
          if (index + lanes < stretches.length) started.push(start(stretches[index + lanes]));
        }
      } finally {
        stop();
        signal.removeEventListener("abort", stop);
        await Promise.all(running);
      }
    },
  };
}
