import { SAMPLE_RATE_HZ, type Mixer, type Stereo } from "../sound/contract";
import type { Course } from "./course";
import type { SpeakerReport, ToSpeaker } from "./speaker-processor";

const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
/** A tick is a whole number of these at every frame rate. */
const STEP_SAMPLES = 400;
/** Enough to ride out a slow frame, or the opening of the next clip's file. */
const QUEUED_MS = 400;
/** While the sound is being edited, so that each change is heard at once. */
const QUEUED_WHILE_EDITING_MS = 48;
const EDITING_LASTS_MS = 1500;
/** After a seek the mixer fades in, so it is started this early and that part is not used. */
const RUN_UP_SAMPLES = 2 * STEP_SAMPLES;
/** An audio device that has said nothing for this long is taken to be absent or blocked. */
const WAKE_LIMIT_MS = 1500;
/** Reports come in bursts, as the device takes its buffers, so the clock is moved only a little by each. */
const SLEW = 0.05;
const JUMP_MS = 40;

export interface SoundFeedSetup {
  port: MessagePort;
  mixer: Mixer;
  /** Resolves when the run before has let go of the mixer. */
  mixerFree?: Promise<void>;
  course: Course;
  fps: number;
  latencyMs(): number;
  /** Each stretch of the mix, when it is heard. */
  onHeard(samples: Stereo): void;
  onFailure(error: unknown): void;
}

/** Faster or slower like a tape. It is only for finding one's place, so the nearest sample will do. */
function stretched([left, right]: Stereo, count: number): Stereo {
  if (left.length === count) return [left, right];
  const pick = (channel: Float32Array): Float32Array =>
    Float32Array.from({ length: count }, (_, index) => channel[Math.floor((index * channel.length) / count)]);
  return [pick(left), pick(right)];
}

let lastRun = 0;

/** Keeps the speaker supplied along a course, and tells the time by what it has played. */
export class SoundFeed {
  private readonly run = ++lastRun;
  private readonly tickSamples: number;
  private written = 0;
  private rewindTo?: number;
  private nextTimelineSample?: number;
  private unheard: { endSample: number; samples: Stereo }[] = [];
  private filling?: Promise<void>;
  private report?: SpeakerReport;
  /** The `Date.now` at which the speaker played, or would have played, sample 0. */
  private originMs = 0;
  private editedAtMs = -Infinity;
  private editingQueueMs = QUEUED_WHILE_EDITING_MS;
  private stopped = false;

  constructor(private readonly setup: SoundFeedSetup) {
    this.tickSamples = SAMPLE_RATE_HZ / setup.fps;
    setup.port.onmessage = ({ data }: MessageEvent<SpeakerReport>) => this.onReport(data);
    this.send({ type: "prepare", run: this.run });
  }

  /** Resolves when enough is queued to begin. */
  prime(): Promise<void> {
    return this.fill();
  }

  start(): void {
    this.originMs = Date.now();
    this.send({ type: "play" });
  }

  /** What is coming out of the speaker now. With no speaker, the time that has passed. */
  elapsedMs(): number {
    const sinceOriginMs = Date.now() - this.originMs;
    if (this.report) return Math.min(sinceOriginMs - this.setup.latencyMs(), this.written / SAMPLES_PER_MS);
    if (sinceOriginMs > WAKE_LIMIT_MS) void this.stop();
    return Math.max(0, sinceOriginMs - WAKE_LIMIT_MS);
  }

  /** For when the mixer has a plan that sounds different. */
  edited(): void {
    // The first edit replaces the long queue. The mixer glides through the rest, with little queued.
    if (!this.isEditing()) this.replaceFrom(this.played() + (QUEUED_WHILE_EDITING_MS - 8) * SAMPLES_PER_MS);
    this.editedAtMs = Date.now();
  }

  /** Makes a change of course heard from that tick, if what is queued no longer follows it. */
  reroute(tick: number, change: () => void): void {
    const { course } = this.setup;
    const lastTick = Math.floor(this.written / this.tickSamples);
    const before = course.positionAt(lastTick);
    change();
    if (course.positionAt(lastTick) !== before) this.replaceFrom(tick * this.tickSamples - STEP_SAMPLES);
  }

  /** Resolves when it has let go of the mixer. */
  async stop(): Promise<void> {
    if (!this.stopped) this.send({ type: "stop" });
    this.stopped = true;
    await this.filling;
  }

  private isEditing(): boolean {
    return Date.now() - this.editedAtMs < EDITING_LASTS_MS;
  }

  private played(): number {
    return this.report ? Math.min(this.written, (Date.now() - this.originMs) * SAMPLES_PER_MS) : 0;
  }

  private replaceFrom(sample: number): void {
    const from = Math.max(0, STEP_SAMPLES * Math.floor(sample / STEP_SAMPLES));
    if (from < this.written) this.rewindTo = Math.min(from, this.rewindTo ?? from);
    void this.fill();
  }

  private onReport(report: SpeakerReport): void {
    if (report.run !== this.run || this.stopped) return;
    const errorMs = report.atMs - report.playedSamples / SAMPLES_PER_MS - this.originMs;
    const starved = report.starvedSamples > (this.report?.starvedSamples ?? 0);
    this.originMs += !this.report || starved || Math.abs(errorMs) > JUMP_MS ? errorMs : SLEW * errorMs;
    // Where the device cannot keep up, whole sound matters more than prompt sound.
    if (starved && this.isEditing()) this.editingQueueMs = Math.min(QUEUED_MS, this.editingQueueMs + 20);
    this.report = report;
    while (this.unheard[0]?.endSample <= report.playedSamples)
      this.setup.onHeard(this.unheard.shift()!.samples);
    void this.fill();
  }

  private fill(): Promise<void> {
    return (this.filling ??= this.writeWanted()
      .catch((error: unknown) => void (this.stopped || this.setup.onFailure(error)))
      .finally(() => (this.filling = undefined)));
  }

  private async writeWanted(): Promise<void> {
    await this.setup.mixerFree;
    while (!this.stopped) {
      const queuedMs = !this.report ? QUEUED_MS / 2 : this.isEditing() ? this.editingQueueMs : QUEUED_MS;
      const { rewindTo } = this;
      const atSample = rewindTo ?? this.written;
      const lacking = this.played() + queuedMs * SAMPLES_PER_MS - atSample;
      if (lacking <= 0 && rewindTo === undefined) return;
      this.rewindTo = undefined;
      const tickLeft = this.tickSamples - (atSample % this.tickSamples);
      const count = Math.min(tickLeft, STEP_SAMPLES * Math.max(1, Math.ceil(lacking / STEP_SAMPLES)));
      const samples = await this.mix(atSample, count, rewindTo !== undefined);
      if (this.stopped) return;
      this.send({ type: "write", atSample, samples });
      this.written = atSample + count;
      if (rewindTo !== undefined)
        this.unheard = this.unheard.filter(({ endSample }) => endSample <= atSample);
      this.unheard.push({ endSample: this.written, samples });
    }
  }

  /** Samples of the run, all within one tick. */
  private async mix(atSample: number, count: number, rewound: boolean): Promise<Stereo> {
    const { course, mixer } = this.setup;
    const tick = Math.floor(atSample / this.tickSamples);
    const intoTick = atSample - tick * this.tickSamples;
    const start = Math.round(course.positionAt(tick) * this.tickSamples + course.rate * intoTick);
    if (rewound && start >= RUN_UP_SAMPLES) await mixer.read(start - RUN_UP_SAMPLES, RUN_UP_SAMPLES);
    const wrapped = !rewound && this.nextTimelineSample !== undefined && this.nextTimelineSample !== start;
    const length = Math.round(count * course.rate);
    this.nextTimelineSample = start + length;
    return stretched(await mixer.read(start, length, wrapped), count);
  }

  private send(message: ToSpeaker): void {
    this.setup.port.postMessage(message);
  }
}
