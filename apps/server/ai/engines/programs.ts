import { execFile, spawn, type ChildProcessWithoutNullStreams } from "node:child_process";
import { once } from "node:events";
import { pipeline } from "node:stream/promises";
import { promisify } from "node:util";

const KEPT_LOG_LENGTH = 2000;

/** Users' text goes in by `input` or in a file, never as an argument. */
export async function runProgram(
  program: string,
  args: string[],
  input = "",
): Promise<{ stdout: string; stderr: string }> {
  const running = promisify(execFile)(program, args, { maxBuffer: 2 ** 28 });
  // A program that never reads its input closes the pipe.
  running.child.stdin?.on("error", () => {}).end(input);
  return running;
}

async function succeeded(child: ChildProcessWithoutNullStreams): Promise<void> {
  let log = "";
  child.stderr.setEncoding("utf8").on("data", (text: string) => (log = (log + text).slice(-KEPT_LOG_LENGTH)));
  const [code] = await once(child, "close");
  if (code !== 0) throw new Error(`${child.spawnfile} failed: ${log.trim()}`);
}

/** A program's output in pieces of one size, the last padded with zeros. */
export async function* readPieces(
  program: string,
  args: string[],
  pieceBytes: number,
): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  const child = spawn(program, args);
  const ended = succeeded(child);
  ended.catch(() => {});
  try {
    let piece = new Uint8Array(pieceBytes);
    let filled = 0;
    for await (const chunk of child.stdout as AsyncIterable<Buffer>) {
      for (let used = 0; used < chunk.length;) {
        const copied = chunk.copy(piece, filled, used);
        used += copied;
        filled += copied;
        if (filled < pieceBytes) continue;
        yield piece;
        piece = new Uint8Array(pieceBytes);
        filled = 0;
      }
    }
    await ended;
    if (filled > 0) yield piece;
  } finally {
    child.kill("SIGKILL");
  }
}

export async function writePieces(
  program: string,
  args: string[],
  pieces: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<void> {
  const child = spawn(program, args);
  await Promise.all([pipeline(pieces, child.stdin), succeeded(child)]);
}
