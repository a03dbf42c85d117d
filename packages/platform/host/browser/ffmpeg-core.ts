/** The little of Emscripten's file system that the worker uses. */
export interface FileStream {
  position: number;
}

export interface StreamOperations {
  read?(stream: FileStream, heap: Int8Array, offset: number, length: number, positionByte: number): number;
  write?(stream: FileStream, heap: Int8Array, offset: number, length: number, positionByte: number): number;
  llseek?(stream: FileStream, offset: number, whence: number): number;
}

export interface FfmpegCore {
  FS: {
    filesystems: { WORKERFS: unknown };
    mkdir(path: string): void;
    mount(type: unknown, options: { blobs: { name: string; data: Blob }[] }, path: string): void;
    create(path: string): { stream_ops: StreamOperations };
    lookupPath(path: string): { node: { stream_ops: StreamOperations } };
  };
  /** Blocks until FFmpeg ends, and returns its exit status. */
  exec(...args: string[]): number;
  setLogger(listener: (line: { message: string }) => void): void;
  /** `time` is in microseconds. */
  setProgress(listener: (progress: { time: number | bigint }) => void): void;
}

type CoreFactory = (options: {
  instantiateWasm(imports: WebAssembly.Imports, receive: (instance: WebAssembly.Instance) => void): void;
}) => Promise<FfmpegCore>;

function resource(name: string): string {
  return new URL(name, self.location.href).href;
}

async function compile(): Promise<WebAssembly.Module> {
  const response = await fetch(resource("ffmpeg-core.wasm"));
  if (!response.ok) throw new Error(`FFmpeg could not be loaded (${response.status})`);
  // Not every static host names the type, which compiling while it loads insists on.
  const headers = { "Content-Type": "application/wasm" };
  return WebAssembly.compileStreaming(new Response(response.body, { headers }));
}

let compiled: Promise<WebAssembly.Module> | undefined;

/** A fresh instance each time, because FFmpeg's options and memory outlive a run. */
export async function startCore(): Promise<FfmpegCore> {
  const [program, glue] = await Promise.all([(compiled ??= compile()), import(resource("ffmpeg-core.js"))]);
  return (glue.default as CoreFactory)({
    instantiateWasm: (imports, receive) => receive(new WebAssembly.Instance(program, imports)),
  });
}
