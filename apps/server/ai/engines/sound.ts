import type { MediaResult } from "@/packages/api/ai/results";
import type { Job } from "./job";
import { ffmpeg, input, QUIET } from "./media";
import { readPieces, runProgram, writePieces } from "./programs";

export const RATE_HZ = 48_000;
export const SPEECH_RATE_HZ = 16_000;
const RAW = ["-f", "f32le"];

/** Sample 0 is the start of the file, also where the sound starts late. */
function resampled(rateHz: number, channels: number): string[] {
  return ["-vn", "-af", `aresample=${rateHz}:async=1:first_pts=0`, "-ac", String(channels)];
}

/** The upload's sound in pieces, channels interleaved, reporting progress. */
export async function* readSound(
  job: Job,
  rateHz: number,
  pieceSamples: number,
  channels = 1,
): AsyncGenerator<Float32Array<ArrayBuffer>> {
  const args = [...QUIET, ...input(job.media.path), ...resampled(rateHz, channels), ...RAW, "-"];
  let doneMs = 0;
  for await (const bytes of readPieces("ffmpeg", args, pieceSamples * channels * 4)) {
    yield new Float32Array(bytes.buffer);
    job.report((doneMs += (pieceSamples * 1000) / rateHz) / job.media.durationMs);
  }
}

export function soundResult(job: Job): MediaResult {
  return { path: job.file("result.flac"), contentType: "audio/flac" };
}

/** Writes 48 kHz pieces, cut or padded to the upload's length. */
export async function writeSound(
  job: Job,
  path: string,
  pieces: AsyncIterable<Float32Array>,
  channels = 1,
): Promise<void> {
  async function* bytes(): AsyncGenerator<Uint8Array> {
    for await (const piece of pieces) yield new Uint8Array(piece.buffer, piece.byteOffset, piece.byteLength);
  }
  const samples = Math.round((job.media.durationMs * RATE_HZ) / 1000);
  const format = [...RAW, "-ar", String(RATE_HZ), "-ac", String(channels)];
  // Trimmed in a second step, because FFmpeg would stop reading once it had enough.
  await writePieces("ffmpeg", [...QUIET, ...format, "-i", "-", job.file("whole.flac")], bytes());
  await ffmpeg(
    ...input(job.file("whole.flac")),
    "-af",
    `apad=whole_len=${samples},atrim=end_sample=${samples}`,
    path,
  );
}

/** 16 kHz mono, as recognisers and voice profiles want it. */
export async function speechWav(job: Job, path = job.media.path): Promise<string> {
  await ffmpeg(
    ...input(path),
    ...resampled(SPEECH_RATE_HZ, 1),
    "-bitexact",
    "-map_metadata",
    "-1",
    job.file("speech.wav"),
  );
  return job.file("speech.wav");
}

/** Whatever an engine made, as the job's result. */
export async function asSoundResult(job: Job, path: string): Promise<MediaResult> {
  await ffmpeg(...input(path), "-vn", "-ar", String(RATE_HZ), "-map_metadata", "-1", soundResult(job).path);
  return soundResult(job);
}

const MOST_GAIN_DB = 24;

/** Applies `filters`, then one gain that brings the whole to a loudness, with its peaks held under full scale. */
export async function atLoudness(
  job: Job,
  path: string,
  filters: string,
  targetLufs: number,
): Promise<MediaResult> {
  const measure = ["-af", `${filters},ebur128=framelog=verbose:dualmono=true`, "-f", "null", "-"];
  const { stderr } = await runProgram("ffmpeg", ["-hide_banner", "-nostats", ...input(path), ...measure]);
  const lufs = Number(/I:\s+(-?[\d.]+) LUFS/.exec(stderr)?.[1] ?? targetLufs);
  const gainDb = Math.min(MOST_GAIN_DB, targetLufs - lufs);
  await ffmpeg(
    ...input(path),
    "-af",
    `${filters},volume=${gainDb}dB,alimiter=limit=0.89:level=false:attack=1`,
    soundResult(job).path,
  );
  return soundResult(job);
}
