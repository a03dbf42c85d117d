import {
  CustomSource,
  FLAC,
  Input,
  MATROSKA,
  MP4,
  QTFF,
  StreamTarget,
  WAVE,
  WEBM,
  type StreamTargetChunk,
} from "mediabunny";
import { EditorError } from "@/packages/timeline/errors";
import type { MediaAsset } from "@/packages/timeline/schema";
import { isStoredFile, type MediaSource, type StoredFile } from "./files";
import type { ByteWriter, EngineHost } from "./host";

const WRITE_CHUNK_BYTES = 2 ** 20;

export function fileOf({ localUri, name }: MediaAsset): StoredFile {
  if (!isStoredFile(localUri)) throw new EditorError("mediaMissing", { name });
  return localUri;
}

/** Reads in ranges; `network` reads far ahead, which suits one pass over the file. The caller disposes of it. */
export async function openInput(
  host: EngineHost,
  source: MediaSource,
  prefetchProfile: "fileSystem" | "network" = "fileSystem",
): Promise<Input> {
  const { sizeBytes, read } = await host.open(source);
  return new Input({
    formats: [MP4, QTFF, MATROSKA, WEBM, WAVE, FLAC],
    source: new CustomSource({ getSize: () => sizeBytes, read, prefetchProfile }),
  });
}

/** Where a mediabunny Output writes, with back-pressure. */
export function targetFor(writer: ByteWriter): StreamTarget {
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ data, position }) => writer.write(data, position),
  });
  return new StreamTarget(stream, { chunked: true, chunkSize: WRITE_CHUNK_BYTES });
}

/** Commits the file if `fill` succeeds, and leaves nothing if it throws. */
export async function writeFile<Result>(
  host: EngineHost,
  file: StoredFile,
  fill: (writer: ByteWriter) => Promise<Result>,
): Promise<Result> {
  const writer = await host.create(file);
  try {
    const result = await fill(writer);
    await writer.commit();
    return result;
  } catch (error) {
    await writer.discard();
    throw error;
  }
}

/** For small files only: stills, tables and cached results. */
export async function readWhole(host: EngineHost, source: MediaSource): Promise<Uint8Array> {
  const { sizeBytes, read } = await host.open(source);
  return read(0, sizeBytes);
}

export function writeWhole(host: EngineHost, file: StoredFile, bytes: Uint8Array): Promise<void> {
  return writeFile(host, file, (writer) => writer.write(bytes, 0));
}
