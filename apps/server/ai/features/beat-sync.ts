import { requireEngine } from "../engines/installed";
import { Refusal, stage } from "../engines/job";
import { readSound } from "../engines/sound";
import type { Feature } from "./feature";

/** The rate that music-tempo's own settings assume. */
const TEMPO_RATE_HZ = 44_100;

export const beatSync: Feature<"beatSync"> = {
  needs: ["findBeats"],
  async run(job) {
    const MusicTempo =
      requireEngine<new (samples: Float32Array) => { tempo: string; beats: number[] }>("music-tempo");
    const samples = new Float32Array(Math.ceil(job.media.durationMs / 1000 + 1) * TEMPO_RATE_HZ);
    let filled = 0;
    for await (const second of readSound(stage(job, 0, 0.2), TEMPO_RATE_HZ, TEMPO_RATE_HZ)) {
      if (filled < samples.length) samples.set(second, filled);
      filled += second.length;
    }
    try {
      const { tempo, beats } = new MusicTempo(samples);
      const beatsMs = beats.map((seconds) => Math.round(seconds * 1000));
      return {
        beatsPerMinute: Number(tempo),
        beatsMs: beatsMs.filter((atMs) => atMs < job.media.durationMs),
      };
    } catch {
      // It throws where there is no pulse to follow.
      throw new Refusal("noBeat");
    }
  },
};
