import { EditorError } from "@/packages/timeline/errors";
import { LIMITS } from "@/packages/timeline/limits";
import type { StoredFile } from "../../files";
import type { FfmpegJob } from "../../host";
import { parseProbe, type Probe, type ProbedSound } from "../inspect/probe";
import type { ImportJob } from "../job";

/** Only formats that hold their own media. A playlist would have FFmpeg open whatever it names. */
const SELF_CONTAINED_FORMATS = [
  "mov,matroska,avi,asf,mpeg,mpegts,flv,ogg,mxf,dv,rm,nut,wtv,ivf,obu,yuv4mpegpipe",
  "mpegvideo,h264,hevc,m4v,mjpeg,gif,apng",
  "mp3,aac,loas,ac3,eac3,dts,truehd,flac,wav,w64,aiff,caf,amr,au,ape,wv,tta,mpc,mpc8,dsf",
  "png_pipe,jpeg_pipe,bmp_pipe,webp_pipe,tiff_pipe,j2k_pipe,psd_pipe,dpx_pipe,ppm_pipe,pgm_pipe,qoi_pipe",
].join();

const INPUT = [
  "-protocol_whitelist",
  "file",
  "-format_whitelist",
  SELF_CONTAINED_FORMATS,
  "-i",
  "{original}",
];

/** The original's tags, its location among them, are left behind. */
export const MP4_OUTPUT = [
  ...["-map_metadata", "-1", "-map_chapters", "-1", "-max_muxing_queue_size", "100000"],
  // FFmpeg 5 calls FLAC in MP4 experimental, and rounds a late start to its movie's ticks.
  ...["-strict", "experimental", "-movie_timescale", "90000", "-f", "mp4", "{output}"],
];

/** Undefined if FFmpeg cannot open the file. */
export async function probeOriginal(job: ImportJob): Promise<Probe | undefined> {
  // Given no output, it describes the input and stops.
  const { log } = await job.host.ffmpeg(
    { args: INPUT, inputs: { original: job.original }, outputs: {} },
    job,
  );
  const probe = parseProbe(log);
  if (probe?.durationMs) refuseIfTooLong(probe.durationMs);
  return probe;
}

export function refuseIfTooLong(durationMs: number): void {
  if (durationMs > LIMITS.durationMs)
    throw new EditorError("convertTooLong", { hours: LIMITS.durationMs / 3.6e6 });
}

function failureOf(log: string, { picture, sound }: Probe): EditorError {
  // FFmpeg lists a decoder for AV1, which works only with hardware that these builds cannot reach.
  if (/hardware accelerated AV1/.test(log)) return new EditorError("convertCodec", { codec: "av1" });
  const missing = /^Decoder \(codec \w+\) not found for input stream #0:(\d+)/m.exec(log);
  const stream = [picture, sound].find((one) => one?.index === Number(missing?.[1]));
  return stream
    ? new EditorError("convertCodec", { codec: stream.codec })
    : new EditorError("convertDamaged");
}

interface FfmpegRun extends Partial<FfmpegJob> {
  /** What follows the input. */
  args: string[];
  /** Starts reading at the key frame before this time. Times stay as they are. */
  seekS?: number;
}

/** Runs FFmpeg on the original, and returns its log. */
export async function runOnOriginal(
  job: ImportJob,
  probe: Probe,
  { args, inputs, outputs = {}, streams, seekS = 0 }: FfmpegRun,
): Promise<string> {
  const seek = seekS > 0 ? ["-noaccurate_seek", "-ss", seekS.toFixed(6)] : [];
  // A start before 0 is only an encoder's priming. FFmpeg would delay everything to make room for it.
  const offset = ["-itsoffset", (Math.min(0, probe.startS) + seekS).toFixed(6)];
  const decoder = probe.picture?.decoder ? ["-c:v", probe.picture.decoder] : [];
  const { succeeded, log } = await job.host.ffmpeg(
    {
      args: [...seek, ...offset, ...decoder, ...INPUT, ...args],
      inputs: { ...inputs, original: job.original },
      outputs,
      streams,
      durationMs: probe.durationMs,
    },
    job,
  );
  if (!succeeded) throw failureOf(log, probe);
  return log;
}

/**
 * FFmpeg takes a transport stream's start, and mends its jumps, from the streams in use. So a run that wants
 * one stream reads the other too, and the two runs share a clock.
 */
export function alsoReading(stream?: { index: number }): string[] {
  return stream ? ["-map", `0:${stream.index}`, "-c", "copy", "-copyinkf", "-f", "null", "-"] : [];
}

const TIMED_CONTAINERS = ["mov", "matroska", "mpegts", "flv"];

/** AVI and bare streams give no time at which to show each packet, so theirs must be decoded. */
export function hasPacketTimes({ format }: Probe): boolean {
  return TIMED_CONTAINERS.includes(format);
}

export function canCopySound(probe: Probe, { codec, profile, layout }: ProbedSound): boolean {
  const timed = hasPacketTimes(probe) || probe.format === "aac";
  return timed && codec === "aac" && profile === "LC" && /^(mono|stereo|5\.1)$/.test(layout);
}

/** Copied, or else decoded into FLAC, which loses nothing more and has no delay of its own. */
export function soundArguments(sound: ProbedSound | undefined, copy: boolean): string[] {
  if (!sound) return [];
  const map = ["-map", `0:${sound.index}`];
  if (copy) return [...map, "-c:a", "copy"];
  const deep = /^(pcm_[sf](24|32|64)|flac|alac|truehd)/.test(sound.codec);
  const filters = [
    // Fills a late start and any gaps with silence, so that the samples alone keep time.
    `aresample=${Math.min(48_000, sound.sampleRateHz || 48_000)}:async=1:min_hard_comp=0.04:first_pts=0`,
    `aformat=sample_fmts=${deep ? "s16|s32" : "s16"}:channel_layouts=mono|stereo|5.1(side)`,
  ];
  // FFmpeg 6 would write 32 bits, which older decoders refuse.
  const depth = deep ? ["-bits_per_raw_sample:a", "24"] : [];
  return [
    ...map,
    "-af",
    filters.join(),
    "-c:a",
    "flac",
    ...depth,
    "-compression_level",
    "1",
    "-frame_size",
    "4096",
  ];
}

/** Writes the original's sound alone. */
export async function extractSound(
  job: ImportJob,
  probe: Probe,
  copy: boolean,
  output: StoredFile,
): Promise<void> {
  const args = [...soundArguments(probe.sound, copy), ...MP4_OUTPUT, ...alsoReading(probe.picture)];
  await runOnOriginal(job, probe, { args, outputs: { output } });
}
