import type { AiFeature } from "@/packages/api/ai-features";
import type { AiData } from "@/packages/api/ai/results";
import {
  addAssets,
  addSound,
  inSequence,
  insertAssets,
  updateClip,
  type Edit,
} from "@/packages/timeline/edits";
import { MIN_SPEED } from "@/packages/timeline/limits";
import type { Clip, Effect, MediaAsset } from "@/packages/timeline/schema";
import { timeMapOf } from "@/packages/timeline/time-map";
import { setEffect } from "@/packages/tools/edits";
import type { AiJob } from "../slice";
import { placed } from "./placement";

type Insert = (job: AiJob, result: MediaAsset) => Edit;

/** The names under which keyframes, repeats and masks keep source times. */
const SOURCE_TIMES = ["atMs", "aMs", "bMs", "fromMs"];

/** A repeat keeps what is left of its range, if anything is. */
function fromZero(effect: Effect): Effect[] {
  if (effect.type !== "loop") return [effect];
  const { aMs = 0, bMs = Infinity } = effect.params as { aMs?: number; bMs?: number };
  return bMs > 0 ? [{ ...effect, params: { ...effect.params, aMs: Math.max(0, aMs) } }] : [];
}

function earlierBy(clip: Clip, byMs: number): Clip {
  const { effects, speedKeyframes }: Clip = JSON.parse(JSON.stringify(clip), (name, value: unknown) =>
    typeof value === "number" && SOURCE_TIMES.includes(name) ? value - byMs : value,
  );
  // Those before the new start cannot be stored, so the speed at the start stands for them.
  const kept = speedKeyframes.filter(({ atMs }) => atMs >= 0);
  const atStart =
    kept.length < speedKeyframes.length && kept[0]?.atMs !== 0
      ? [{ atMs: 0, speed: speedOfSource(clip, byMs) }]
      : [];
  return {
    ...clip,
    inMs: Math.max(0, clip.inMs - byMs),
    outMs: clip.outMs - byMs,
    speedKeyframes: [...atStart, ...kept],
    effects: effects.flatMap(fromZero),
  };
}

function speedOfSource(clip: Clip, sourceMs: number): number {
  const plain = timeMapOf({ ...clip, inMs: sourceMs, effects: [] });
  return plain.speedAt(0);
}

/** The result takes the original's place in every clip of the excerpt, which keep their cuts and effects. */
const replace = (job: AiJob, result: MediaAsset, adjust = (clip: Clip): Clip => clip): Edit =>
  placed(job, ({ clips, fromMs }) =>
    inSequence([
      addAssets([result]),
      ...clips.map(({ id }) =>
        updateClip(id, (clip) => adjust({ ...earlierBy(clip, fromMs), assetId: result.id })),
      ),
    ]),
  );

const slowDown: Insert = (job, result) =>
  replace(job, result, (clip) => ({
    ...clip,
    speedKeyframes: [{ atMs: clip.inMs, speed: Math.max(MIN_SPEED, 1 / Number(job.params.factor)) }],
  }));

const mask: Insert = (job, result) =>
  placed(job, ({ clips, fromMs }) =>
    inSequence([
      addAssets([result]),
      ...clips.map(({ id }) => setEffect(id, job.feature, { assetId: result.id, fromMs })),
    ]),
  );

const addVoice: Insert = ({ atMs }, result) => addSound(result, atMs, ["A4", "A3", "A2", "A1"]);
const addShot: Insert = ({ atMs }, result) => insertAssets([result], atMs);

export const MEDIA_INSERTS: Record<Exclude<AiFeature, keyof AiData>, Insert> = {
  voiceEnhance: replace,
  studioSound: replace,
  bleepWords: replace,
  dubbing: replace,
  faceBlur: replace,
  skinSmooth: replace,
  eyeContact: replace,
  objectRemoval: replace,
  portraitCutout: replace,
  upscale: replace,
  regenerateShot: replace,
  lipSync: replace,
  smoothSlowMotion: slowDown,
  magicMask: mask,
  backgroundBlur: mask,
  textBehindPerson: mask,
  voiceover: addVoice,
  voiceClone: addVoice,
  soundEffects: ({ atMs }, result) => addSound(result, atMs, ["A2", "A3", "A1"]),
  bRoll: addShot,
  textToDraft: addShot,
};
