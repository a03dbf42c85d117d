import { EncodedPacket } from "mediabunny";
import type { Size } from "@/packages/timeline/queries";
import { patiently } from "../../decode/patience";
import { bitsPerFrame, FRAMES_PER_KEY_FRAME } from "../picture-rules";
import type { AddPicture } from "./mux";

/** Takes the frame over and closes it. Its timestamp is its time in the asset. */
export type AddFrame = (frame: VideoFrame) => Promise<void>;

export interface FrameFeed {
  size: Size;
  colour: VideoColorSpaceInit;
  /** As shown, which gives the pixels' shape. */
  shownSize: Size;
  run(add: AddFrame): Promise<void>;
}

/** The encoder is told a steady rate, so each frame gets its share of bits however the real times fall. */
const NOMINAL_FPS = 30;
const NOMINAL_FRAME_US = 1e6 / NOMINAL_FPS;
const MAX_QUEUED_FRAMES = 3;
/** High, Main and Baseline, at level 5.2. */
const CODECS = ["avc1.640034", "avc1.4d0034", "avc1.420034"];

export async function encoderConfigFor(size: Size): Promise<VideoEncoderConfig | undefined> {
  if (typeof VideoEncoder === "undefined") return undefined;
  for (const codec of CODECS) {
    const config = {
      codec,
      width: size.widthPx,
      height: size.heightPx,
      framerate: NOMINAL_FPS,
      bitrate: bitsPerFrame(size) * NOMINAL_FPS,
    };
    const support = await VideoEncoder.isConfigSupported(config).catch(() => undefined);
    if (support?.supported) return config;
  }
}

/** Encodes a feed as H.264 with WebCodecs, while the feed makes the next frames. */
export async function encodeFrames(feed: FrameFeed, add: AddPicture, signal: AbortSignal): Promise<void> {
  const config = await encoderConfigFor(feed.size);
  if (!config) throw new Error("this device has no H.264 encoder");
  const timesS: number[] = [];
  const encoded: EncodedVideoChunk[] = [];
  let decoderConfig: VideoDecoderConfig;
  let failure: unknown;
  let wake = (): void => {};
  const encoder = new VideoEncoder({
    output(chunk, metadata) {
      decoderConfig ??= {
        ...metadata!.decoderConfig!,
        colorSpace: feed.colour,
        displayAspectWidth: feed.shownSize.widthPx,
        displayAspectHeight: feed.shownSize.heightPx,
      };
      encoded.push(chunk);
    },
    error(error) {
      failure = error;
      wake();
    },
  });
  encoder.ondequeue = () => wake();

  async function passOn(): Promise<void> {
    for (const chunk of encoded.splice(0)) {
      const index = Math.round(chunk.timestamp / NOMINAL_FRAME_US);
      const gapS = timesS[index] - timesS[index - 1] || 1 / NOMINAL_FPS;
      const packet = EncodedPacket.fromEncodedChunk(chunk).clone({
        timestamp: timesS[index],
        duration: gapS,
      });
      await add(packet, decoderConfig);
    }
  }

  async function encode(frame: VideoFrame): Promise<void> {
    const timeS = frame.timestamp / 1e6;
    // A damaged file's clock can stand still or run backwards.
    if (timeS <= (timesS.at(-1) ?? -Infinity)) return;
    while (!failure && encoder.encodeQueueSize >= MAX_QUEUED_FRAMES) {
      await patiently(new Promise<void>((resolve) => (wake = resolve)), signal);
    }
    if (failure) throw failure;
    const index = timesS.push(timeS) - 1;
    const paced = new VideoFrame(frame, { timestamp: index * NOMINAL_FRAME_US, duration: NOMINAL_FRAME_US });
    try {
      encoder.encode(paced, { keyFrame: index % FRAMES_PER_KEY_FRAME === 0 });
    } finally {
      paced.close();
    }
    await passOn();
  }

  try {
    encoder.configure(config);
    await feed.run((frame) => encode(frame).finally(() => frame.close()));
    await patiently(encoder.flush(), signal);
    await passOn();
  } finally {
    if (encoder.state !== "closed") encoder.close();
  }
}
