import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  type EncodedPacket,
  type InputAudioTrack,
  type Rotation,
  type VideoCodec,
} from "mediabunny";
import type { StoredFile } from "../../files";
import { targetFor, writeFile } from "../../storage";
import type { ImportJob } from "../job";

export type AddPicture = (packet: EncodedPacket, config: VideoDecoderConfig) => Promise<void>;

export interface PictureFeed {
  codec: VideoCodec;
  rotationDegrees: Rotation;
  /** Adds every packet, in decoding order. */
  run(add: AddPicture): Promise<void>;
}

export interface SoundFeed {
  track: InputAudioTrack;
  /** The track's time that becomes 0. */
  originS: number;
}

const AAC_FRAME_SAMPLES = 1024;
/** Matroska rounds times to milliseconds. */
const ROUNDING_S = 0.0011;

async function* soundPackets({ track, originS }: SoundFeed): AsyncGenerator<EncodedPacket, void> {
  const isRoundedAac = (await track.getCodec()) === "aac" && (await track.getTimeResolution()) <= 1000;
  const frameS = AAC_FRAME_SAMPLES / (await track.getSampleRate());
  let expectedS = -Infinity;
  for await (const packet of new EncodedPacketSink(track).packets()) {
    let timestamp = packet.timestamp - originS;
    let { duration } = packet;
    if (isRoundedAac) {
      // HE-AAC counts twice the samples in a frame.
      const fits = [expectedS, expectedS + frameS].find((timeS) => Math.abs(timeS - timestamp) < ROUNDING_S);
      timestamp = fits ?? timestamp;
      duration = frameS;
      expectedS = timestamp + frameS;
    }
    yield packet.clone({ timestamp, duration });
  }
}

/** Writes an MP4 of packets that are already encoded, interleaved by time. */
export function writeMp4(
  job: ImportJob,
  file: StoredFile,
  { picture, sound, durationS }: { picture?: PictureFeed; sound?: SoundFeed; durationS?: number },
): Promise<void> {
  return writeFile(job.host, file, async (writer) => {
    const output = new Output({
      format: new Mp4OutputFormat({ fastStart: false }),
      target: targetFor(writer),
    });
    const pictures = picture && new EncodedVideoPacketSource(picture.codec);
    const sounds = sound && new EncodedAudioPacketSource((await sound.track.getCodec())!);
    const soundMeta = { decoderConfig: (await sound?.track.getDecoderConfig()) ?? undefined };
    if (pictures) output.addVideoTrack(pictures, { rotation: picture.rotationDegrees });
    if (sounds) output.addAudioTrack(sounds);

    const reached = (timeS: number): void => {
      job.signal.throwIfAborted();
      if (durationS) job.report({ fraction: Math.min(0.99, Math.max(0, timeS / durationS)) });
    };
    const waiting = sound && soundPackets(sound);
    let soundAtS = -Infinity;
    async function addSoundUpTo(timeS: number): Promise<void> {
      while (waiting && soundAtS < timeS) {
        const { value: packet } = await waiting.next();
        soundAtS = packet?.timestamp ?? Infinity;
        if (!packet) return;
        await sounds!.add(packet, soundMeta);
        reached(soundAtS);
      }
    }

    try {
      await output.start();
      await picture?.run(async (packet, decoderConfig) => {
        await addSoundUpTo(packet.timestamp);
        await pictures!.add(packet, { decoderConfig });
        reached(Math.max(packet.timestamp, Number.isFinite(soundAtS) ? soundAtS : 0));
      });
      await addSoundUpTo(Infinity);
      await output.finalize();
    } catch (error) {
      await output.cancel().catch(() => {});
      throw error;
    } finally {
      await waiting?.return();
    }
  });
}
