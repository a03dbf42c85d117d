import type { MediaSource, StoredFile } from "@/packages/engine/files";
import type { BytePart, ByteRange, FfmpegJob, FfmpegResult } from "@/packages/engine/host";

/** What the engine in the web view asks of React Native. Bulk bytes stay base64, which Hermes never decodes. */
export interface PhoneHostTasks {
  h264Encoders(input: null): readonly string[];
  sizeBytes(input: { source: MediaSource }): number | null;
  read(input: ByteRange & { source: MediaSource }): { base64: string };
  gather(input: { source: MediaSource; ranges: ByteRange[] }): Uint8Array;
  /** Returns the draft that `write`, `commit` and `remove` then name. */
  createDraft(input: { file: StoredFile }): StoredFile;
  write(input: { draft: StoredFile; positionByte: number; base64: string }): void;
  writeParts(input: { draft: StoredFile; positionByte: number; parts: BytePart[] }): void;
  commit(input: { draft: StoredFile; file: StoredFile }): void;
  copy(input: { source: MediaSource; file: StoredFile }): void;
  remove(input: { file: StoredFile }): void;
  ffmpeg(input: FfmpegJob): FfmpegResult;
}

export interface FfmpegRun {
  args: string[];
  signal: AbortSignal;
  onOutputTime(timeMs: number): void;
}

/** Its calls block, and pass bytes to and from native code as they are. */
export interface OpenFile {
  /** Gives fewer where the file ends. */
  read(range: ByteRange): Uint8Array;
  write(bytes: Uint8Array, positionByte: number): void;
  close(): void;
}

/** The thin calls into native modules: all that `render --platform phone` replaces. Files are `file://` URIs. */
export interface PhoneDevice {
  /** The media store's folder, ending in a slash. */
  storeUri: string;
  h264Encoders: readonly string[];
  /** Null where there is no such file. */
  sizeBytes(uri: string): Promise<number | null>;
  open(uri: string, mode: "read" | "update"): OpenFile;
  readBase64(uri: string, startByte: number, lengthBytes: number): Promise<string>;
  /** Makes an empty file, and its folder. */
  create(uri: string): Promise<void>;
  writeBase64(uri: string, positionByte: number, base64: string): Promise<void>;
  /** These two replace what is there. */
  copy(fromUri: string, toUri: string): Promise<void>;
  move(fromUri: string, toUri: string): Promise<void>;
  remove(uri: string): Promise<void>;
  runFfmpeg(run: FfmpegRun): Promise<FfmpegResult>;
}
