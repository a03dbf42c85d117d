// A stand-in for LocalAI. Its routes, fields and errors follow that project's core/http and core/schema.
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import express from "express";
import { colourCard, madeSound } from "./made-clips";

export async function startModelServer() {
  const requests: { path: string; body: Record<string, unknown> }[] = [];
  const profiles = new Map<string, object>();
  const state = { failing: "" };
  const tone = readFileSync(madeSound("0.3*sin(2*PI*440*t)", { durationS: 1 }));
  const video = readFileSync(colourCard("#2040c0", { durationS: 0.5 }), "base64");
  const refuse = (response, code: number, message: string) =>
    response.status(code).json({ error: { code, message, type: "" } });

  const app = express().use(
    express.json({ limit: "50mb" }),
    express.raw({ type: "multipart/form-data", limit: "50mb" }),
  );
  app.use(async (request, response, next) => {
    if (request.headers.authorization !== "Bearer key")
      return refuse(response, 401, "An authentication key is required");
    if (Buffer.isBuffer(request.body)) {
      const form = await new Response(request.body, {
        headers: { "content-type": request.headers["content-type"] },
      }).formData();
      request.body = Object.fromEntries(form);
    }
    requests.push({ path: request.path, body: request.body });
    return request.path === state.failing ? refuse(response, 500, "could not load model") : next();
  });
  const models = ["ears", "voice", "clone", "foley", "film", "lips", "chat"];
  app.get("/v1/models", (_, response) =>
    response.json({ object: "list", data: models.map((id) => ({ id, object: "model" })) }),
  );
  app.post("/v1/audio/transcriptions", (_, response) => {
    const words = [
      { start: 0.1, end: 0.4, text: " Guten" },
      { start: 0.4, end: 0.9, text: " Tag." },
    ];
    response.json({
      text: "Guten Tag.",
      language: "de",
      segments: [{ id: 0, start: 0, end: 1, text: "Guten Tag.", tokens: [], words }],
    });
  });
  app.post(["/v1/audio/speech", "/v1/sound-generation"], ({ body }, response) => {
    const unknownVoice = body.voice && !profiles.has(body.voice.split("/").pop());
    return unknownVoice
      ? refuse(response, 404, "voice profile not found")
      : response.type("audio/wav").send(tone);
  });
  app.post("/video", (_, response) =>
    response.json({ id: randomUUID(), created: 1, data: [{ index: 0, b64_json: video }] }),
  );
  app.post("/v1/chat/completions", ({ body }, response) => {
    const reply = body.response_format.json_schema.schema.properties.lines
      ? { lines: JSON.parse(body.messages[1].content).map((line) => line.toUpperCase()) }
      : { shots: [{ description: "A wide shot", seconds: 4 }] };
    response.json({
      object: "chat.completion",
      choices: [{ index: 0, message: { role: "assistant", content: JSON.stringify(reply) } }],
    });
  });
  app.get("/api/voice-profiles", (_, response) => response.json({ data: [...profiles.values()] }));
  app.post("/api/voice-profiles", ({ body }, response) => {
    if (!body.consent_confirmed) return refuse(response, 400, "voice cloning consent must be confirmed");
    if (!body.transcript || !atob(body.audio_base64).startsWith("RIFF"))
      return refuse(response, 400, "invalid voice profile");
    const id = randomUUID();
    profiles.set(id, {
      id,
      name: body.name,
      transcript: body.transcript,
      voice: `localai://voice-profiles/${id}`,
    });
    response.status(201).json(profiles.get(id));
  });
  app.delete("/api/voice-profiles/:id", ({ params }, response) =>
    profiles.delete(params.id) ? response.sendStatus(204) : refuse(response, 404, "voice profile not found"),
  );

  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    /** The backend's settings that name this server. */
    environment: {
      AI_SERVER_URL: `http://127.0.0.1:${server.address().port}`,
      AI_SERVER_KEY: "key",
      AI_TRANSCRIPTION_MODEL: "ears",
      AI_SPEECH_MODEL: "voice",
      AI_CLONING_MODEL: "clone",
      AI_SOUND_MODEL: "foley",
      AI_VIDEO_MODEL: "film",
      AI_LIP_SYNC_MODEL: "lips",
      AI_CHAT_MODEL: "chat",
    },
    profiles,
    /** Set `failing` to a path to make it answer 500. */
    state,
    lastBody: (path: string) => requests.findLast((request) => request.path === path)?.body,
    close: () => void server.close(),
  };
}
