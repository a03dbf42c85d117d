import type { Stereo } from "../sound/contract";

/** Samples are counted from the start of one run of playback. */
export type ToSpeaker =
  | { type: "prepare"; run: number }
  /** Writing over what is already queued fades across to the new samples, and drops whatever followed. */
  | { type: "write"; atSample: number; samples: Stereo }
  /** Played in place of what is queued. Where these run out or come late, it fades back to that. */
  | { type: "overlay"; atSample: number; samples: Stereo }
  | { type: "play" }
  | { type: "stop" };

export interface SpeakerReport {
  run: number;
  playedSamples: number;
  /** By `Date.now`, the one clock that an audio thread shares with a worker. */
  atMs: number;
  /** How much silence it has had to play for lack of samples. */
  starvedSamples: number;
}

export const SPEAKER_PROCESSOR = "speaker";

/**
 * The audio thread's code. It is text because a phone's web view loads a worklet only from a data: URL, and
 * because a bundler would make a function of ours depend on helpers that the audio thread does not have.
 */
export const SPEAKER_CODE = `
const RING = 65536;
const FADE = 240;
const REPORT_EVERY = 512;

class Voice {
  constructor(run) {
    Object.assign(this, { run, played: 0, written: 0, starved: 0, gain: 0, playing: false, stopped: false });
    this.channels = [new Float32Array(RING), new Float32Array(RING)];
    Object.assign(this, { overlaidFrom: 0, overlaidTo: 0, overlayShare: 0 });
    this.overlays = [new Float32Array(RING), new Float32Array(RING)];
  }

  overlay(atSample, samples) {
    if (atSample !== this.overlaidTo) this.overlaidFrom = atSample;
    this.overlaidTo = atSample + samples[0].length;
    this.overlays.forEach((ring, channel) => {
      for (let at = atSample; at < this.overlaidTo; at++) ring[at % RING] = samples[channel][at - atSample];
    });
  }

  write(atSample, samples) {
    const from = Math.max(atSample, this.played);
    const to = atSample + samples[0].length;
    if (to <= from) return;
    const overlap = Math.min(FADE, this.written - from, to - from);
    this.channels.forEach((ring, channel) => {
      for (let at = from; at < to; at++) {
        const share = at - from < overlap ? (at - from + 1) / overlap : 1;
        ring[at % RING] += share * (samples[channel][at - atSample] - ring[at % RING]);
      }
    });
    this.written = to;
  }

  addTo([left, right]) {
    for (let index = 0; index < left.length; index++) {
      const queued = this.written - this.played;
      if (queued === 0) return void (this.starved += left.length - index);
      this.gain = Math.max(0, Math.min(1, (queued - 1) / FADE, this.gain + (this.stopped ? -1 : 1) / FADE));
      const overlaid = this.played < this.overlaidFrom ? 0 : this.overlaidTo - this.played;
      const share = (this.overlayShare = Math.max(0, Math.min(1, (overlaid - 1) / FADE, this.overlayShare + 1 / FADE)));
      const at = this.played++ % RING;
      left[index] += this.gain * ((1 - share) * this.channels[0][at] + share * this.overlays[0][at]);
      right[index] += this.gain * ((1 - share) * this.channels[1][at] + share * this.overlays[1][at]);
    }
  }
}

registerProcessor("${SPEAKER_PROCESSOR}", class extends AudioWorkletProcessor {
  constructor() {
    super();
    this.voices = [];
    this.port.onmessage = ({ data: engine }) => {
      this.engine = engine;
      engine.onmessage = ({ data }) => this.obey(data);
    };
  }

  obey(message) {
    if (message.type === "prepare") this.voices.unshift(new Voice(message.run));
    const [voice] = this.voices;
    if (message.type === "write") voice.write(message.atSample, message.samples);
    if (message.type === "overlay") voice.overlay(message.atSample, message.samples);
    if (message.type === "play") voice.playing = true;
    if (message.type === "stop") voice.stopped = true;
  }

  process(_, [output]) {
    output.forEach((channel) => channel.fill(0));
    this.voices = this.voices.filter((voice) => !voice.stopped || voice.gain > 0);
    for (const voice of this.voices) {
      if (!voice.playing) continue;
      if (!voice.stopped && (voice.played + voice.starved) % REPORT_EVERY === 0) {
        const { run, played, starved } = voice;
        this.engine.postMessage({ run, playedSamples: played, starvedSamples: starved, atMs: Date.now() });
      }
      voice.addTo(output);
    }
    return true;
  }
});
`;
