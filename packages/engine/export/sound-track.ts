import { AudioSample, AudioSampleSource, type EncodedPacket } from "mediabunny";
import type { RenderPlan } from "@/packages/tools/plan/render-plan";
import type { Engine } from "../context";
import { SAMPLE_RATE_HZ, type Mixer } from "../sound/contract";
import { createMixer } from "../sound/mixer";
import { SOUND_BITS_PER_SECOND } from "./format";

const BLOCK_SAMPLES = SAMPLE_RATE_HZ / 2;
/** Encoded sound is small, so it may run well ahead of the picture and use cores that would wait. */
const BLOCKS_AHEAD = 60;

export type SoundCodec = "aac" | "pcm-s16";

/** The timeline's mix, encoded in the background as far as it is asked for. */
export class SoundTrack {
  readonly source: AudioSampleSource;
  private readonly mixer: Mixer;
  private readonly sampleCount: number;
  /** Those that have been started, each after the one before. */
  private readonly blocks: Promise<void>[] = [];
  private closed = false;

  private constructor(engine: Engine, plan: RenderPlan, codec: SoundCodec, durationS: number) {
    this.sampleCount = Math.round(durationS * SAMPLE_RATE_HZ);
    this.mixer = createMixer(engine, plan);
    // AAC comes in whole frames. A shorter last one makes the sound end with the picture.
    const onEncodedPacket = (packet: EncodedPacket): unknown =>
      Object.assign(packet, {
        duration: Math.max(0, Math.min(packet.duration, durationS - packet.timestamp)),
      });
    this.source = new AudioSampleSource(
      codec === "aac" ? { codec, bitrate: SOUND_BITS_PER_SECOND, onEncodedPacket } : { codec },
    );
  }

  static async open(
    engine: Engine,
    plan: RenderPlan,
    codec: SoundCodec,
    durationS: number,
  ): Promise<SoundTrack> {
    // Systems' own AAC encoders start late by amounts that they do not report. This one says how much.
    if (codec === "aac") (await import("@mediabunny/aac-encoder")).registerAacEncoder();
    return new SoundTrack(engine, plan, codec, durationS);
  }

  /** Resolves once the sound at this time has gone to the encoder. */
  reach(timeS: number): Promise<void> {
    const lastBlock = Math.ceil(this.sampleCount / BLOCK_SAMPLES) - 1;
    const block = Math.min(lastBlock, Math.floor((timeS * SAMPLE_RATE_HZ) / BLOCK_SAMPLES));
    for (let index = this.blocks.length; index <= Math.min(lastBlock, block + BLOCKS_AHEAD); index++) {
      const written = (this.blocks.at(-1) ?? Promise.resolve()).then(() => this.write(index * BLOCK_SAMPLES));
      // A failure is met by whoever reaches this block, which may be much later.
      written.catch(() => {});
      this.blocks.push(written);
    }
    return this.blocks[block];
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.blocks.at(-1)?.catch(() => {});
    this.mixer.close();
  }

  private async write(startSample: number): Promise<void> {
    if (this.closed) return;
    const count = Math.min(BLOCK_SAMPLES, this.sampleCount - startSample);
    const [left, right] = await this.mixer.read(startSample, count);
    const data = new Float32Array(2 * count);
    data.set(left);
    data.set(right, count);
    const timestamp = startSample / SAMPLE_RATE_HZ;
    const sample = new AudioSample({
      data,
      format: "f32-planar",
      numberOfChannels: 2,
      sampleRate: SAMPLE_RATE_HZ,
      timestamp,
    });
    await this.source.add(sample).finally(() => sample.close());
    if (startSample + count === this.sampleCount) this.source.close();
  }
}
