import { z } from "zod";
import { LIMITS, MAX_SPEED, MIN_SPEED } from "./limits";

export const FORMAT_VERSION = 1;
export const ASPECTS = ["16:9", "9:16", "1:1", "4:5"] as const;
export const FRAME_RATES = [24, 30, 60] as const;
export const VIDEO_SLOTS = ["V1", "V2", "V3", "V4"] as const;
export const AUDIO_SLOTS = ["A1", "A2", "A3", "A4"] as const;
export const SLOTS = [...VIDEO_SLOTS, ...AUDIO_SLOTS, "CAP"] as const;
export const EASES = ["linear", "in", "out", "inOut", "hold"] as const;

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, "expected an id of letters, digits and hyphens");
/** Usually whole, but a cut in mid-ramp falls between milliseconds. */
const timeMs = z.number().min(0).max(LIMITS.durationMs);

const effectSchema = z.object({
  type: z.string().max(64),
  params: z.record(z.string(), z.unknown()).default({}),
  enabled: z.boolean().default(true),
});
const effectsSchema = z.array(effectSchema).max(LIMITS.effectsPerClip).default([]);

export const projectSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(LIMITS.nameLength).default("Untitled"),
  aspect: z.enum(ASPECTS).default("16:9"),
  fps: z.literal(FRAME_RATES).default(30),
  /** Timeline time of the frame that stands for the project. */
  coverMs: timeMs.default(0),
  /** The social format whose safe areas and limits apply. */
  socialPreset: z.string().max(32).optional(),
  /** Silences the clips of the video tracks, leaving the audio tracks. */
  originalSoundMuted: z.boolean().default(false),
});

export const assetSchema = z.object({
  id: idSchema,
  /** A file in the device's media store; for `render`, a path. Empty in the cloud. */
  localUri: z.string().max(4096).default(""),
  kind: z.enum(["video", "audio", "image", "data"]).default("video"),
  name: z.string().max(255).default(""),
  durationMs: timeMs.default(0),
  /** As shown: after rotation and pixel shape. */
  width: z.number().int().min(0).default(0),
  height: z.number().int().min(0).default(0),
  /** The mean rate; 0 for stills and sound. */
  fps: z.number().min(0).default(0),
  hasAudio: z.boolean().default(false),
  /** A video with alpha. */
  transparent: z.boolean().optional(),
  originalContainer: z.string().max(32).default(""),
  transcoded: z.boolean().default(false),
});

export const trackSchema = z.object({
  id: idSchema,
  slot: z.enum(SLOTS),
  muted: z.boolean().default(false),
  locked: z.boolean().default(false),
});

export const speedKeyframeSchema = z.object({
  atMs: timeMs,
  speed: z.number().min(MIN_SPEED).max(MAX_SPEED),
  /** Shapes the stretch from this keyframe to the next. */
  ease: z.enum(EASES).optional(),
});

export const clipSchema = z.object({
  id: idSchema,
  trackId: idSchema,
  assetId: idSchema,
  inMs: timeMs.default(0),
  /** Exclusive. */
  outMs: timeMs,
  startMs: timeMs.default(0),
  speedKeyframes: z.array(speedKeyframeSchema).max(LIMITS.keyframes).default([]),
  effects: effectsSchema,
});

export const graphicSchema = z.object({
  id: idSchema,
  type: z.string().max(64),
  startMs: timeMs.default(0),
  durationMs: timeMs.positive(),
  params: z.record(z.string(), z.unknown()).default({}),
  effects: effectsSchema,
});

/** Times are on the timeline. */
export const wordSchema = z.object({
  text: z.string().max(1000),
  startMs: timeMs,
  endMs: timeMs,
  /** Words that no `cue` ends are grouped by their pauses and length, and never across a `group`. */
  breakAfter: z.enum(["line", "cue", "group"]).optional(),
});

export const captionSchema = z.object({
  id: idSchema,
  language: z.string().max(35).default("en"),
  words: z.array(wordSchema).max(LIMITS.captionWords).default([]),
  style: z.string().max(64).default("plain"),
});

export const markerSchema = z.object({
  id: idSchema,
  atMs: timeMs,
  label: z.string().max(LIMITS.markerLabelLength).default(""),
});

export const documentSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  project: projectSchema,
  assets: z.array(assetSchema).max(LIMITS.assets).default([]),
  tracks: z.array(trackSchema).max(SLOTS.length).default([]),
  clips: z.array(clipSchema).max(LIMITS.clips).default([]),
  graphics: z.array(graphicSchema).max(LIMITS.graphics).default([]),
  captions: z.array(captionSchema).max(LIMITS.graphics).default([]),
  markers: z.array(markerSchema).max(LIMITS.markers).default([]),
});

export type Aspect = (typeof ASPECTS)[number];
export type FrameRate = (typeof FRAME_RATES)[number];
export type Slot = (typeof SLOTS)[number];
export type Ease = (typeof EASES)[number];
export type Effect = z.infer<typeof effectSchema>;
export type Project = z.infer<typeof projectSchema>;
export type MediaAsset = z.infer<typeof assetSchema>;
export type Track = z.infer<typeof trackSchema>;
export type SpeedKeyframe = z.infer<typeof speedKeyframeSchema>;
export type Clip = z.infer<typeof clipSchema>;
export type Graphic = z.infer<typeof graphicSchema>;
export type Word = z.infer<typeof wordSchema>;
export type Caption = z.infer<typeof captionSchema>;
export type ProjectDocument = z.infer<typeof documentSchema>;
