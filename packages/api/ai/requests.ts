import { z } from "zod";
import { LIMITS } from "@/packages/timeline/limits";
import { ASPECTS, wordSchema } from "@/packages/timeline/schema";
import { MINUTE_MS } from "@/packages/timeline/time";
import type { AiFeature } from "../ai-features";
import { AI_LANGUAGES } from "./languages";

/** What must be uploaded. `sound` is all that leaves the device for a feature that needs no picture. */
export type AiInput = "sound" | "video" | "still" | "picture" | "none";

export interface AiRequestShape {
  input: AiInput;
  /** A second upload, named by `params.referenceMediaId`. */
  reference?: AiInput;
  params: z.ZodObject;
  /** The longest input, set by how slow the engine is. */
  longestMs: number;
}

const language = z.enum(AI_LANGUAGES);
const prompt = z.string().trim().min(1).max(1000);
const script = z.string().trim().min(1).max(5000);
const seconds = z.number().min(1).max(20).default(5);
const aspect = z.enum(ASPECTS).default("16:9");
const fraction = z.number().min(0).max(1);
const referenceMediaId = z.string().max(64);
/** Left out, the engine works it out. */
const spoken = { language: language.optional() };

function request<Shape extends z.ZodRawShape>(
  input: AiInput,
  longestMinutes: number,
  params: Shape,
  reference?: AiInput,
): AiRequestShape & { params: z.ZodObject<Shape> } {
  return { input, reference, params: z.object(params), longestMs: longestMinutes * MINUTE_MS };
}

export const AI_REQUESTS = {
  autoCaptions: request("sound", 180, spoken),
  voiceEnhance: request("sound", 180, {}),
  studioSound: request("sound", 180, {}),
  voiceCoach: request("sound", 180, spoken),
  chapters: request("sound", 180, spoken),
  /** Without `words`, common English swear words. */
  bleepWords: request("sound", 180, { ...spoken, words: z.array(z.string().max(60)).max(200).default([]) }),
  removeSilences: request("sound", 180, { shortestPauseMs: z.number().min(200).max(5000).default(600) }),
  autoDuck: request("sound", 180, {}),
  voiceover: request("none", 0, { text: script, language: language.default("en") }),
  translateCaptions: request("none", 0, {
    words: z.array(wordSchema).min(1).max(LIMITS.captionWords),
    language: language.default("en"),
    toLanguage: language,
  }),
  dubbing: request("sound", 60, { ...spoken, toLanguage: language }),
  beatSync: request("sound", 20, {}),
  highlightReel: request("video", 180, { seconds: z.number().min(5).max(60).default(60) }),
  bestThumbnail: request("video", 60, {}),
  faceZoom: request("video", 30, {}),
  faceBlur: request("video", 10, {}),
  skinSmooth: request("video", 10, { amount: z.number().min(0).max(100).default(70) }),
  eyeContact: request("video", 10, {}),
  tagFootage: request("picture", 60, {}),
  magicMask: request("video", 10, {}),
  backgroundBlur: request("video", 10, {}),
  textBehindPerson: request("video", 10, {}),
  portraitCutout: request("still", 0, {}),
  /** In fractions of the upright picture. */
  objectRemoval: request("video", 5, {
    region: z.object({
      left: fraction,
      top: fraction,
      width: fraction.positive(),
      height: fraction.positive(),
    }),
  }),
  upscale: request("still", 0, {}),
  referenceGrade: request("picture", 60, { referenceMediaId }, "still"),
  autoColour: request("picture", 60, {}),
  smoothSlowMotion: request("video", 1, { factor: z.literal([2, 4, 8]).default(4) }),
  voiceClone: request("sound", 2, {
    text: script,
    language: language.default("en"),
    consent: z.literal(true, "the speaker must have agreed to have their voice cloned"),
  }),
  soundEffects: request("none", 0, { prompt, seconds }),
  bRoll: request("none", 0, { prompt, seconds, aspect }),
  regenerateShot: request("video", 1 / 3, { prompt }),
  textToDraft: request("none", 0, { text: prompt, language: language.default("en"), aspect }),
  lipSync: request("video", 1, { referenceMediaId }, "sound"),
  shotPlan: request("none", 0, { prompt, language: language.default("en") }),
} satisfies Record<AiFeature, AiRequestShape>;

export type AiParams<Feature extends AiFeature> = z.output<(typeof AI_REQUESTS)[Feature]["params"]>;

/** Of the features that take video, these listen to it or hand its sound back. The rest get the picture alone. */
const VIDEO_WITH_SOUND: AiFeature[] = [
  "highlightReel",
  "faceBlur",
  "skinSmooth",
  "eyeContact",
  "objectRemoval",
  "smoothSlowMotion",
  "regenerateShot",
];

export function sendsSound(feature: AiFeature): boolean {
  return VIDEO_WITH_SOUND.includes(feature);
}

export const UPSCALE_FACTOR = 4;
export const UPSCALE_LONG_EDGE_PX = 8192;
