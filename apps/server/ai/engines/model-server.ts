import { openAsBlob } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import axios, { isAxiosError, type AxiosRequestConfig } from "axios";
import { z } from "zod";
import type { Transcript } from "@/packages/api/ai/results";
import type { Job } from "./job";
import type { AiSettings, ModelSetting } from "./settings";

const LISTING_TIMEOUT_MS = 3000;
const MAX_REPLY_BYTES = 2 ** 28;
const errorSchema = z.object({ error: z.object({ message: z.string() }) });

/** The operator's own server, which speaks LocalAI's API. Only the job's time limit ends a slow call. */
async function send(settings: AiSettings, request: AxiosRequestConfig): Promise<Buffer> {
  const headers = settings.AI_SERVER_KEY ? { Authorization: `Bearer ${settings.AI_SERVER_KEY}` } : {};
  try {
    const limits = { maxRedirects: 0, maxContentLength: MAX_REPLY_BYTES };
    return (
      await axios({
        baseURL: settings.AI_SERVER_URL,
        responseType: "arraybuffer",
        headers,
        ...limits,
        ...request,
      })
    ).data;
  } catch (error) {
    if (!isAxiosError(error) || !error.response) throw new Error("The model server could not be reached.");
    const isJson = String(error.response.headers["content-type"]).includes("json");
    const cause = isJson
      ? errorSchema.safeParse(JSON.parse(String(error.response.data))).data?.error.message
      : "";
    throw new Error(`The model server answered ${error.response.status}. ${cause ?? ""}`.trim());
  }
}

async function ask<Reply>(
  settings: AiSettings,
  request: AxiosRequestConfig,
  reply: z.ZodType<Reply>,
): Promise<Reply> {
  return reply.parse(JSON.parse(String(await send(settings, request))));
}

const post = (url: string, data: unknown): AxiosRequestConfig => ({ method: "POST", url, data });

/** None where no server is named or it does not answer. */
export async function listModels(settings: AiSettings): Promise<string[]> {
  if (!settings.AI_SERVER_URL) return [];
  const listing = z.object({ data: z.array(z.object({ id: z.string() })).nullable() });
  return ask(settings, { url: "/v1/models", timeout: LISTING_TIMEOUT_MS }, listing).then(
    ({ data }) => (data ?? []).map(({ id }) => id),
    () => [],
  );
}

/** LocalAI calls a word's letters `text`, where OpenAI has `word`. */
const timedSchema = z.object({ text: z.string(), start: z.number(), end: z.number() });
const transcriptionSchema = z.object({
  language: z.string().optional(),
  words: z.array(timedSchema).default([]),
  segments: z.array(timedSchema.extend({ words: z.array(timedSchema).default([]) })).default([]),
});

/** A backend without word times gives whole phrases. */
export async function transcribeRemotely(
  { settings }: Job,
  wavPath: string,
  language?: string,
): Promise<Partial<Transcript>> {
  const form = new FormData();
  form.set("model", settings.AI_TRANSCRIPTION_MODEL!);
  form.set("response_format", "verbose_json");
  form.set("timestamp_granularities[]", "word");
  form.set("diarize", "false");
  if (language) form.set("language", language);
  form.set("file", await openAsBlob(wavPath), "speech.wav");
  const reply = await ask(settings, post("/v1/audio/transcriptions", form), transcriptionSchema);
  const timed =
    reply.words.length > 0
      ? reply.words
      : reply.segments.flatMap((segment) => (segment.words.length > 0 ? segment.words : segment));
  return {
    language: reply.language,
    words: timed.map(({ text, start, end }) => ({ text, startMs: start * 1000, endMs: end * 1000 })),
  };
}

export async function speakRemotely(
  { settings }: Job,
  text: string,
  language: string,
  path: string,
  voice?: string,
): Promise<void> {
  const model = voice ? settings.AI_CLONING_MODEL : settings.AI_SPEECH_MODEL;
  await writeFile(
    path,
    await send(
      settings,
      post("/v1/audio/speech", { model, input: text, language, voice, response_format: "wav" }),
    ),
  );
}

export async function makeSound(
  { settings }: Job,
  text: string,
  seconds: number,
  path: string,
): Promise<void> {
  await writeFile(
    path,
    await send(
      settings,
      post("/v1/sound-generation", { model_id: settings.AI_SOUND_MODEL, text, duration_seconds: seconds }),
    ),
  );
}

export interface VideoRequest {
  prompt: string;
  seconds: number;
  widthPx: number;
  heightPx: number;
  startImagePath?: string;
  soundPath?: string;
}

const MADE_FPS = 24;

export async function makeVideo(
  { settings }: Job,
  model: ModelSetting,
  request: VideoRequest,
  path: string,
): Promise<void> {
  const encoded = async (file?: string): Promise<string | undefined> => file && readFile(file, "base64");
  const body = {
    model: settings[model],
    prompt: request.prompt,
    width: request.widthPx,
    height: request.heightPx,
    fps: MADE_FPS,
    num_frames: Math.ceil(request.seconds * MADE_FPS),
    start_image: await encoded(request.startImagePath),
    audio: await encoded(request.soundPath),
    response_format: "b64_json",
  };
  const { data } = await ask(
    settings,
    post("/video", body),
    z.object({ data: z.array(z.object({ b64_json: z.string() })).min(1) }),
  );
  await writeFile(path, data[0].b64_json, "base64");
}

/** The user's text is a message of its own, and the answer must have the given shape. */
export async function chat<Reply>(
  { settings }: Job,
  instruction: string,
  text: string,
  reply: z.ZodType<Reply>,
): Promise<Reply> {
  const body = {
    model: settings.AI_CHAT_MODEL,
    messages: [
      { role: "system", content: instruction },
      { role: "user", content: text },
    ],
    response_format: {
      type: "json_schema",
      json_schema: { name: "reply", strict: true, schema: z.toJSONSchema(reply) },
    },
  };
  const completion = z.object({
    choices: z.array(z.object({ message: z.object({ content: z.string() }) })).min(1),
  });
  const { choices } = await ask(settings, post("/v1/chat/completions", body), completion);
  return reply.parse(JSON.parse(choices[0].message.content));
}

const profileSchema = z.object({ id: z.string(), name: z.string(), voice: z.string() });
const profileName = (jobId: string): string => `browser-video-editor ${jobId}`;
const MAX_TRANSCRIPT_LENGTH = 4000;

/** Returns the `voice` to speak with. The profile is named after the job, so that it can always be found again. */
export async function createVoiceProfile(job: Job, wavPath: string, transcript: string): Promise<string> {
  const body = {
    name: profileName(job.id),
    transcript: transcript.slice(0, MAX_TRANSCRIPT_LENGTH),
    audio_base64: await readFile(wavPath, "base64"),
    consent_confirmed: true,
  };
  return (await ask(job.settings, post("/api/voice-profiles", body), profileSchema)).voice;
}

export async function removeVoiceProfiles(settings: AiSettings, jobIds: readonly string[]): Promise<void> {
  if (!settings.AI_SERVER_URL || jobIds.length === 0) return;
  const names = new Set(jobIds.map(profileName));
  const listing = z.object({ data: z.array(profileSchema).nullable() });
  const { data } = await ask(settings, { url: "/api/voice-profiles", timeout: LISTING_TIMEOUT_MS }, listing);
  for (const { id } of (data ?? []).filter(({ name }) => names.has(name))) {
    await send(settings, { method: "DELETE", url: `/api/voice-profiles/${encodeURIComponent(id)}` });
  }
}
