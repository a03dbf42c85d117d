import type { MediaSource, PickedFile, StoredFile } from "./files";
import type { Task } from "./task";

export interface ByteReader {
  sizeBytes: number;
  /** `endByte` is exclusive. */
  read(startByte: number, endByte: number): Promise<Uint8Array>;
}

export interface ByteRange {
  startByte: number;
  lengthBytes: number;
}

/** Bytes, or where in a file they are to be taken from. */
export type BytePart = Uint8Array | (ByteRange & { source: MediaSource });

export function lengthOfPart(part: BytePart): number {
  return part instanceof Uint8Array ? part.length : part.lengthBytes;
}

/** The file appears, whole, on `commit`. Until then, and after a crash, there is none. */
export interface ByteWriter {
  /** It may settle before the bytes are stored. A failure then comes from a later call. */
  write(bytes: Uint8Array, positionByte: number): Promise<void>;
  /** Writes the parts end to end, without bringing those in files to the engine. A host with `gather` has it. */
  writeParts?(parts: BytePart[], positionByte: number): Promise<void>;
  commit(): Promise<void>;
  discard(): Promise<void>;
}

export interface FfmpegJob {
  /** `{name}` in an argument stands for the path of the input or output of that name. */
  args: string[];
  inputs: Record<string, MediaSource>;
  /** They appear only if FFmpeg succeeds. */
  outputs: Record<string, StoredFile>;
  /** Outputs handed over in order as they are written, with back-pressure. Only the `wasm` build has them. */
  streams?: Record<string, (bytes: Uint8Array) => Promise<void>>;
  /** The output's length, for progress. */
  durationMs?: number;
}

export interface FfmpegResult {
  succeeded: boolean;
  log: string;
}

/** All that the engine needs from a device. A file that is gone throws `mediaMissing`; no room, `diskFull`. */
export interface EngineHost {
  /**
   * `native`: a phone, where FFmpeg is fast, has only LGPL parts, and does all sound decoding, AAC and muxing.
   * `wasm`: a browser, where it is slow and does only what WebCodecs cannot.
   */
  ffmpegBuild: "native" | "wasm";
  /** FFmpeg's H.264 encoders here, best first. */
  ffmpegH264Encoders: readonly string[];
  open(source: MediaSource): Promise<ByteReader>;
  /** Many small ranges in one go, end to end. A host has this where it is slow to bring bytes to the engine. */
  gather?(source: MediaSource, ranges: ByteRange[]): Promise<Uint8Array>;
  create(file: StoredFile): Promise<ByteWriter>;
  copy(source: MediaSource, file: StoredFile, task: Task): Promise<void>;
  /** Makes `file` read from the original, without a copy, until the engine stops. */
  link?(source: PickedFile, file: StoredFile): void;
  exists(file: StoredFile): Promise<boolean>;
  /** A file that is not there is no error. */
  remove(file: StoredFile): Promise<void>;
  ffmpeg(job: FfmpegJob, task: Task): Promise<FfmpegResult>;
}

/** Replaces each `{name}` in a job's arguments with the path that the host gave that file. */
export function ffmpegArguments({ args }: FfmpegJob, paths: Record<string, string>): string[] {
  return args.map((argument) =>
    argument.replace(/\{(\w+)\}/g, (token, name: string) => paths[name] ?? token),
  );
}
