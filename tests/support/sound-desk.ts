// The real mixer in Node, playing samples held in memory.
import { vi } from "vitest";
import type { Stereo } from "@/packages/engine/sound/contract";
import { createMixer } from "@/packages/engine/sound/mixer";
import { copyInto, sampleAt, silence } from "@/packages/engine/sound/samples";
import { parseDocument } from "@/packages/timeline/parse";
import type { ProjectDocument, Slot } from "@/packages/timeline/schema";
import { compilePlan } from "@/packages/tools/plan/render-plan";

vi.mock("@/build/sound.wasm", async () => (await import("./kernels")).kernelModule("sound"));

export type Sound = Float32Array | Stereo;
export type SoundSketch = Record<string, unknown> & { sound: Sound; slot?: Slot };

const sounds: Sound[] = [];

const stereoOf = (sound: Sound): Stereo => (Array.isArray(sound) ? sound : [sound, sound]);

export const readerOf = (sound: Sound) => async (startSample: number, sampleCount: number) => {
  const block = silence(sampleCount);
  copyInto(block, stereoOf(sound), -startSample);
  return block;
};

export const effect = (type: string, params: Record<string, unknown> = {}) => ({
  type,
  params,
  enabled: true,
});

/** Clips name their sound and slot (V1 by default), and run to its end unless they have an `outMs`. */
export function soundProject(clips: SoundSketch[]): ProjectDocument {
  const used = [...new Set(clips.map(({ sound }) => sound))];
  sounds.push(...used.filter((sound) => !sounds.includes(sound)));
  const idOf = (sound: Sound) => String(sounds.indexOf(sound));
  const durationOf = (sound: Sound) => stereoOf(sound)[0].length / 48;
  return parseDocument({
    formatVersion: 1,
    project: { id: "project" },
    assets: used.map((sound) => ({
      id: idOf(sound),
      localUri: idOf(sound),
      hasAudio: true,
      durationMs: durationOf(sound),
    })),
    tracks: [...new Set(clips.map(({ slot = "V1" }) => slot))].map((slot) => ({ id: slot, slot })),
    clips: clips.map(({ sound, slot = "V1", ...clip }, index) => ({
      id: `clip${index}`,
      trackId: slot,
      assetId: idOf(sound),
      outMs: durationOf(sound),
      ...clip,
    })),
  });
}

export function mixerOf(document: ProjectDocument) {
  const engine = { analysis: { lookup: () => undefined } } as never;
  return createMixer(engine, compilePlan(document), {
    openSource: async ({ id }) => ({ read: readerOf(sounds[Number(id)]), close() {} }),
  });
}

export function joined(blocks: Stereo[]): Stereo {
  const whole = silence(blocks.reduce((count, [left]) => count + left.length, 0));
  blocks.reduce((offset, block) => (copyInto(whole, block, offset), offset + block[0].length), 0);
  return whole;
}

export async function mixDown(
  project: ProjectDocument | SoundSketch[],
  blockSamples = 4096,
): Promise<Stereo> {
  const document = Array.isArray(project) ? soundProject(project) : project;
  const mixer = mixerOf(document);
  const endSample = sampleAt(compilePlan(document).durationMs);
  const blocks: Stereo[] = [];
  for (let sample = 0; sample < endSample; sample += blockSamples)
    blocks.push(await mixer.read(sample, Math.min(blockSamples, endSample - sample)));
  return joined(blocks);
}

/** The left channel of one sound with these effects. */
export const heardWith = async (sound: Sound, ...effects: object[]) =>
  (await mixDown([{ sound, effects }]))[0];
