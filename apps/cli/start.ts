import { spawn } from "node:child_process";
import { once } from "node:events";
import { homedir } from "node:os";
import { join, resolve } from "node:path";
import { z } from "zod";
import { startServer } from "@/apps/server/start";
import { WEB_ROOT } from "./paths";

/** Fixed, because a browser keeps its projects per address. */
const DEFAULT_PORT = 8470;

const OPENERS: Partial<Record<NodeJS.Platform, string>> = { darwin: "open", win32: "explorer" };

export function dataFolder(): string {
  return resolve(process.env.DATA_DIR || join(homedir(), ".browser-video-editor"));
}

function openWindow(url: string): void {
  const opener = process.env.BROWSER || (OPENERS[process.platform] ?? "xdg-open");
  if (opener === "none") return;
  // Without a desktop there is no window to open, and the address has been printed.
  spawn(opener, [url], { stdio: "ignore", detached: true })
    .on("error", () => {})
    .unref();
}

export async function start(_args: string[], signal: AbortSignal): Promise<void> {
  const port = z.coerce
    .number()
    .int()
    .min(0)
    .max(65_535)
    .safeParse(process.env.PORT || DEFAULT_PORT).data;
  if (port === undefined)
    throw new Error(`PORT must be a number from 0 to 65535, not "${process.env.PORT}".`);
  const host = process.env.HOST || "127.0.0.1";
  const server = await startServer({ port, host, dataDir: dataFolder(), webRoot: WEB_ROOT }).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code !== "EADDRINUSE") throw error;
      throw new Error(
        `Port ${port} is in use. Stop what uses it, or set PORT; your browser keeps projects per address.`,
      );
    },
  );
  console.log(`Browser Video Editor is running at ${server.url}`);
  openWindow(server.url);
  if (!signal.aborted) await once(signal, "abort");
  await server.close();
}
