import { z } from "zod";

const optional = z.preprocess((value) => value || undefined, z.string().optional());

/** docs/ai.md describes each. */
export const aiSettingsSchema = z.object({
  AI_SERVER_URL: z.preprocess((value) => value || undefined, z.url({ protocol: /^https?$/ }).optional()),
  AI_SERVER_KEY: optional,
  AI_TRANSCRIPTION_MODEL: optional,
  AI_SPEECH_MODEL: optional,
  AI_CLONING_MODEL: optional,
  AI_SOUND_MODEL: optional,
  AI_VIDEO_MODEL: optional,
  AI_LIP_SYNC_MODEL: optional,
  AI_CHAT_MODEL: optional,
  WHISPER_MODEL_FILE: optional,
});

export type AiSettings = z.infer<typeof aiSettingsSchema>;
export type ModelSetting = Extract<keyof AiSettings, `AI_${string}_MODEL`>;
