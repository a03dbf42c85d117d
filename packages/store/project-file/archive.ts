import { createTarDecoder, createTarPacker } from "modern-tar";
import type { MediaSource, StoredFile } from "@/packages/platform/engine";
import { files, type Append, type ByteReader } from "@/packages/platform/files";
import { EditorError } from "@/packages/timeline/errors";
import type { JobTask } from "../importing/queue";

const CHUNK_BYTES = 4 * 2 ** 20;

export type ArchiveEntry = { name: string } & ({ text: string } | { file: StoredFile });

async function openEntry(entry: ArchiveEntry): Promise<ByteReader> {
  if ("file" in entry) return files.open(entry.file);
  const bytes = new TextEncoder().encode(entry.text);
  return { sizeBytes: bytes.length, read: async (startByte, endByte) => bytes.subarray(startByte, endByte) };
}

function streamOf(
  { sizeBytes, read }: ByteReader,
  signal: AbortSignal,
  onRead: (lengthBytes: number) => void,
): ReadableStream<Uint8Array> {
  let positionByte = 0;
  return new ReadableStream({
    async pull(controller) {
      if (signal.aborted) throw new EditorError("cancelled");
      if (positionByte === sizeBytes) return controller.close();
      const endByte = Math.min(sizeBytes, positionByte + CHUNK_BYTES);
      controller.enqueue(await read(positionByte, endByte));
      onRead(endByte - positionByte);
      positionByte = endByte;
    },
  });
}

function progressOver(totalBytes: number, { report }: JobTask): (lengthBytes: number) => void {
  let doneBytes = 0;
  return (lengthBytes) => report({ fraction: (doneBytes += lengthBytes) / totalBytes, stage: "copying" });
}

const sinkFor = (append: Append): WritableStream<Uint8Array> => new WritableStream({ write: append });

/** A tar file, which any system can unpack. It is streamed, so memory does not grow with the media. */
export async function writeArchive(
  target: StoredFile,
  entries: readonly ArchiveEntry[],
  task: JobTask,
): Promise<void> {
  const readers = await Promise.all(entries.map(openEntry));
  const onRead = progressOver(
    readers.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    task,
  );
  const { readable, controller } = createTarPacker();
  async function pack(): Promise<void> {
    for (const [index, reader] of readers.entries()) {
      const body = controller.add({ name: entries[index].name, size: reader.sizeBytes, type: "file" });
      await streamOf(reader, task.signal, onRead).pipeTo(body);
    }
    controller.finalize();
  }
  await files.write(target, async (append) => {
    // A failure on either side ends the stream with that error.
    await Promise.all([
      readable.pipeTo(sinkFor(append)),
      pack().catch((error: unknown) => controller.error(error)),
    ]);
  });
}

export interface UnpackedEntry {
  name: string;
  sizeBytes: number;
  /** An entry that is not copied is skipped. */
  copyTo(append: Append): Promise<void>;
}

export async function readArchive(
  source: MediaSource,
  task: JobTask,
  onEntry: (entry: UnpackedEntry) => Promise<void>,
): Promise<void> {
  const reader = await files.open(source);
  const entries = streamOf(reader, task.signal, progressOver(reader.sizeBytes, task))
    .pipeThrough(createTarDecoder({ strict: true }))
    .getReader();
  for (let next = await entries.read(); !next.done; next = await entries.read()) {
    const { header, body } = next.value;
    let copied = false;
    await onEntry({
      name: header.name,
      sizeBytes: header.size,
      copyTo(append) {
        copied = true;
        return body.pipeTo(sinkFor(append));
      },
    });
    if (!copied) await body.cancel();
  }
}
