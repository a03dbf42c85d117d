import type { MediaSource, PickedFile, StoredFile } from "@/packages/engine/files";
import type { ByteReader, EngineHost } from "@/packages/engine/host";
import { writeFile } from "@/packages/engine/storage";
import type { Task } from "@/packages/engine/task";
import { EditorError } from "@/packages/timeline/errors";
import { runFfmpeg } from "./ffmpeg";
import { clearScratch, createFile, findFile, removeFile } from "./opfs";

const COPY_CHUNK_BYTES = 8 * 2 ** 20;

export function createBrowserHost(): EngineHost {
  const cleared = clearScratch().catch(() => {});

  const links = new Map<MediaSource, PickedFile>();

  async function blobOf(named: MediaSource): Promise<Blob> {
    const source = links.get(named) ?? named;
    const blob = typeof source === "string" ? await findFile(source) : source.handle;
    if (!(blob instanceof Blob)) throw missing(source);
    return blob;
  }

  async function open(source: MediaSource): Promise<ByteReader> {
    const blob = await blobOf(source);
    return {
      sizeBytes: blob.size,
      async read(startByte, endByte) {
        const buffer = await blob
          .slice(startByte, endByte)
          .arrayBuffer()
          .catch(() => Promise.reject(missing(source)));
        return new Uint8Array(buffer);
      },
    };
  }

  async function copy(source: MediaSource, file: StoredFile, task: Task): Promise<void> {
    const { sizeBytes, read } = await open(source);
    const readChunk = (startByte: number): Promise<Uint8Array> => {
      const reading = read(startByte, startByte + COPY_CHUNK_BYTES);
      // It is read ahead, and so may fail after the copy has ended for another reason.
      reading.catch(() => {});
      return reading;
    };
    await writeFile(host, file, async (writer) => {
      let next = readChunk(0);
      for (let startByte = 0; startByte < sizeBytes; startByte += COPY_CHUNK_BYTES) {
        const bytes = await next;
        task.signal.throwIfAborted();
        next = readChunk(startByte + COPY_CHUNK_BYTES);
        await writer.write(bytes, startByte);
        task.report({ fraction: (startByte + bytes.length) / sizeBytes });
      }
    });
  }

  const host: EngineHost = {
    ffmpegBuild: "wasm",
    ffmpegH264Encoders: ["libx264"],
    open,
    copy,
    // Leftovers go first, in case their room is needed.
    create: (file) => cleared.then(() => createFile(file)),
    link: (source, file) => void links.set(file, source),
    exists: async (file) => links.has(file) || (await findFile(file)) !== undefined,
    remove: async (file) => void (links.delete(file) || (await removeFile(file))),
    ffmpeg: (job, task) => runFfmpeg(job, { blobOf, create: host.create }, task),
  };
  return host;
}

function missing(source: MediaSource): EditorError {
  return new EditorError("mediaMissing", { name: typeof source === "string" ? source : source.name });
}
