import type { MediaSource, PickedFile } from "@/packages/engine/files";
import type { ByteReader, EngineHost } from "@/packages/engine/host";
import type { Caller } from "@/packages/engine/peer";
import { serveEngine } from "@/packages/engine/serve";
import { EditorError } from "@/packages/timeline/errors";
import type { PhoneHostTasks } from "./contract";

/** Small enough that one message never stalls React Native's thread. */
const PIECE_BYTES = 768 * 1024;

/** As many arguments as any engine takes in one call. */
const CALL_BYTES = 8192;

// Every byte of a video passes through these two, and the web view's own coders are the fastest that all have.
function toBase64(bytes: Uint8Array): string {
  let text = "";
  for (let at = 0; at < bytes.length; at += CALL_BYTES) {
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + CALL_BYTES));
  }
  return btoa(text);
}

function decodeInto(bytes: Uint8Array, offset: number, base64: string): void {
  const text = atob(base64);
  for (let at = 0; at < text.length; at++) bytes[offset + at] = text.charCodeAt(at);
}

function pieceOffsets(lengthBytes: number): number[] {
  return Array.from({ length: Math.ceil(lengthBytes / PIECE_BYTES) }, (_, index) => index * PIECE_BYTES);
}

async function open(call: Caller<PhoneHostTasks>, source: MediaSource): Promise<ByteReader> {
  const sizeBytes = await call("sizeBytes", { source });
  if (sizeBytes === null) {
    throw new EditorError("mediaMissing", { name: typeof source === "string" ? source : source.name });
  }
  async function read(startByte: number, endByte: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(Math.max(0, Math.min(endByte, sizeBytes!) - startByte));
    for (const offset of pieceOffsets(bytes.length)) {
      const lengthBytes = Math.min(PIECE_BYTES, bytes.length - offset);
      decodeInto(bytes, offset, await call("read", { source, startByte: startByte + offset, lengthBytes }));
    }
    return bytes;
  }
  return { sizeBytes, read };
}

/** The web view's half of the phone's host. */
async function createPhoneHost(call: Caller<PhoneHostTasks>): Promise<EngineHost> {
  const links = new Map<MediaSource, PickedFile>();
  const behind = (source: MediaSource): MediaSource => links.get(source) ?? source;
  return {
    ffmpegBuild: "native",
    ffmpegH264Encoders: await call("h264Encoders", null),
    open: (source) => open(call, behind(source)),
    async create(file) {
      const draft = await call("createDraft", { file });
      return {
        async write(bytes, positionByte) {
          for (const offset of pieceOffsets(bytes.length)) {
            const base64 = toBase64(bytes.subarray(offset, offset + PIECE_BYTES));
            await call("write", { draft, positionByte: positionByte + offset, base64 });
          }
        },
        commit: () => call("commit", { draft, file }),
        discard: () => call("remove", { file: draft }),
      };
    },
    copy: (source, file, task) => call("copy", { source: behind(source), file }, task),
    link: (source, file) => void links.set(file, source),
    exists: async (file) => (await call("sizeBytes", { source: behind(file) })) !== null,
    remove: async (file) => void (links.delete(file) || (await call("remove", { file }))),
    ffmpeg(job, task) {
      const inputs = Object.entries(job.inputs).map(([name, source]) => [name, behind(source)]);
      return call("ffmpeg", { ...job, inputs: Object.fromEntries(inputs) }, task);
    },
  };
}

serveEngine(createPhoneHost);
