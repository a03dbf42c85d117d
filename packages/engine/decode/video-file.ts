import {
  EncodedPacketSink,
  VideoSampleSink,
  type EncodedPacket,
  type InputVideoTrack,
  type Rotation,
} from "mediabunny";
import { EditorError } from "@/packages/timeline/errors";
import { EDGE_TOLERANCE_MS } from "@/packages/timeline/time";
import type { StoredFile } from "../files";
import type { EngineHost } from "../host";
import { openInput } from "../storage";
import { colourSpaceOf } from "./colour-space";

/** Decoders round times to microseconds, so two times this close name one frame. */
export const SAME_FRAME_S = 0.00005;
export const INDEX_ONLY = { metadataOnly: true } as const;

/** A stored video's index. Frames are named by their presentation time in seconds, as the file has it. */
export interface VideoFile {
  file: StoredFile;
  track: InputVideoTrack;
  config: VideoDecoderConfig;
  rotationDegrees: Rotation;
  packets: EncodedPacketSink;
  samples: VideoSampleSink;
  /** The frame on screen 1 ms after a source time. The first is held before it starts, the last after it ends. */
  frameAt(sourceMs: number): Promise<EncodedPacket>;
  /** The next to be shown, unless this one is the last. */
  frameAfter(frame: EncodedPacket): Promise<EncodedPacket | undefined>;
  /** Where decoding must start to reach a frame. */
  keyFrameFor(frameS: number): Promise<EncodedPacket>;
  close(): void;
}

export async function openVideoFile(host: EngineHost, file: StoredFile): Promise<VideoFile> {
  const input = await openInput(host, file);
  try {
    const track = await input.getPrimaryVideoTrack();
    const config = await track?.getDecoderConfig();
    const packets = track && new EncodedPacketSink(track);
    const first = await packets?.getFirstKeyPacket(INDEX_ONLY);
    if (!track || !config || !packets || !first) throw new EditorError("decodeFailed");
    // The track gives this same object to every decoder, and has no other way to be told its colours.
    config.colorSpace = await colourSpaceOf(track);

    const onScreenAt = async (timeS: number): Promise<EncodedPacket> =>
      (await packets.getPacket(Math.max(timeS, first.timestamp), INDEX_ONLY)) ?? first;
    return {
      file,
      track,
      config,
      packets,
      rotationDegrees: await track.getRotation(),
      samples: new VideoSampleSink(track),
      // What an edit list puts before 0 was cut away, so no earlier time may reach it.
      frameAt: (sourceMs) => onScreenAt((Math.max(0, sourceMs) + EDGE_TOLERANCE_MS) / 1000 + 1e-9),
      async frameAfter({ timestamp, duration }) {
        const next = await onScreenAt(timestamp + duration + SAME_FRAME_S);
        return next.timestamp > timestamp ? next : undefined;
      },
      keyFrameFor: async (frameS) =>
        (await packets.getKeyPacket(frameS + SAME_FRAME_S, { verifyKeyPackets: true })) ?? first,
      close: () => input.dispose(),
    };
  } catch (error) {
    input.dispose();
    throw error;
  }
}
