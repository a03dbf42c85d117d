import { SAMPLE_RATE_HZ, type Mixer, type Stereo } from "../sound/contract";
import { copyInto, SAMPLES_PER_MS } from "../sound/samples";
import type { Course } from "./course";
import { CourseSound, STEP_SAMPLES } from "./course-sound";
import type { SpeakerReport, ToSpeaker } from "./speaker-processor";

/** Enough to ride out a slow frame, or the opening of the next clip's file. */
const QUEUED_MS = 400;
/** While the sound is being edited it is mixed a second time, only this far ahead, and played over the queue. */
const OVERLAY_LEAD_MS = 40;
/** The lead grows a step each time that the overlay comes late, as far as this. */
const LONGEST_OVERLAY_LEAD_MS = 56;
/** By then the queue has the last edit too. */
const OVERLAY_LASTS_MS = 1500;
/** Edits closer together than this are one drag. */
const DRAG_GAP_MS = 200;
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

function wholeSteps(samples: number): number {
  return Math.max(0, STEP_SAMPLES * Math.floor(samples / STEP_SAMPLES));
}

let lastRun = 0;

/** Keeps the speaker supplied along a course, and tells the time by what it has played. */
export class SoundFeed {
  private readonly run = ++lastRun;
  private readonly tickSamples: number;
  private written = 0;
  private rewindTo?: number;
  private readonly queueSound: CourseSound;
  private readonly overlaySound: CourseSound;
  private unheard: { endSample: number; samples: Stereo }[] = [];
  private filling?: Promise<void>;
  private report?: SpeakerReport;
  /** The `Date.now` at which the speaker played, or would have played, sample 0. */
  private originMs = 0;
  private readonly overlay = { written: 0, endSample: 0, leadSamples: OVERLAY_LEAD_MS * SAMPLES_PER_MS };
  private editedAtMs = -Infinity;
  private overlaying?: Promise<void>;
  private stopped = false;

  constructor(private readonly setup: SoundFeedSetup) {
    this.tickSamples = SAMPLE_RATE_HZ / setup.fps;
    this.queueSound = new CourseSound(setup.mixer, setup.course, this.tickSamples);
    this.overlaySound = new CourseSound(setup.mixer.twin(), setup.course, this.tickSamples);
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
    const { overlay } = this;
    const played = this.played();
    if (!this.overlaying && overlay.written < played)
      overlay.written = wholeSteps(played + overlay.leadSamples);
    overlay.endSample = played + OVERLAY_LASTS_MS * SAMPLES_PER_MS;
    this.fillOverlay();
    // A switch or a preset is a big step, which a late overlay must not undo for a moment.
    if (Date.now() - this.editedAtMs > DRAG_GAP_MS) this.replaceFrom(played + overlay.leadSamples);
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
    await Promise.all([this.filling, this.overlaying]);
  }

  private played(): number {
    return this.report ? Math.min(this.written, (Date.now() - this.originMs) * SAMPLES_PER_MS) : 0;
  }

  private replaceFrom(sample: number): void {
    const from = wholeSteps(sample);
    if (from < this.written) this.rewindTo = Math.min(from, this.rewindTo ?? from);
    void this.fill();
  }

  private onReport(report: SpeakerReport): void {
    if (report.run !== this.run || this.stopped) return;
    const errorMs = report.atMs - report.playedSamples / SAMPLES_PER_MS - this.originMs;
    const starved = report.starvedSamples > (this.report?.starvedSamples ?? 0);
    this.originMs += !this.report || starved || Math.abs(errorMs) > JUMP_MS ? errorMs : SLEW * errorMs;
    this.report = report;
    while (this.unheard[0]?.endSample <= report.playedSamples)
      this.setup.onHeard(this.unheard.shift()!.samples);
    this.fillOverlay();
    void this.fill();
  }

  private fill(): Promise<void> {
    return (this.filling ??= this.guarded(this.writeWanted()).finally(() => (this.filling = undefined)));
  }

  private fillOverlay(): void {
    if (this.overlay.written >= this.overlay.endSample) return;
    this.overlaying ??= this.guarded(this.writeOverlay()).finally(() => (this.overlaying = undefined));
  }

  private guarded(work: Promise<void>): Promise<void> {
    return work.catch((error: unknown) => void (this.stopped || this.setup.onFailure(error)));
  }

  private async writeWanted(): Promise<void> {
    await this.setup.mixerFree;
    while (!this.stopped) {
      const queuedMs = this.report ? QUEUED_MS : QUEUED_MS / 2;
      const { rewindTo } = this;
      const atSample = rewindTo ?? this.written;
      const lacking = this.played() + queuedMs * SAMPLES_PER_MS - atSample;
      if (lacking <= 0 && rewindTo === undefined) return;
      this.rewindTo = undefined;
      const samples = await this.queueSound.read(atSample, lacking);
      if (this.stopped) return;
      this.send({ type: "write", atSample, samples });
      this.written = atSample + samples[0].length;
      if (rewindTo !== undefined)
        this.unheard = this.unheard.filter(({ endSample }) => endSample <= atSample);
      this.unheard.push({ endSample: this.written, samples });
    }
  }

  private async writeOverlay(): Promise<void> {
    const { overlay } = this;
    await this.setup.mixerFree;
    if (this.report && overlay.written < this.played() + STEP_SAMPLES)
      overlay.leadSamples = Math.min(
        LONGEST_OVERLAY_LEAD_MS * SAMPLES_PER_MS,
        overlay.leadSamples + STEP_SAMPLES,
      );
    while (!this.stopped && overlay.written < overlay.endSample) {
      const lacking = this.played() + overlay.leadSamples - overlay.written;
      if (lacking <= 0) return;
      const atSample = overlay.written;
      const samples = await this.overlaySound.read(atSample, lacking);
      if (this.stopped) return;
      this.send({ type: "overlay", atSample, samples });
      overlay.written += samples[0].length;
      // The meter shows what is heard.
      for (const queued of this.unheard)
        copyInto(queued.samples, samples, atSample - queued.endSample + queued.samples[0].length);
    }
  }

  private send(message: ToSpeaker): void {
    this.setup.port.postMessage(message);
  }
}
