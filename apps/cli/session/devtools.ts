import { EventEmitter } from "node:events";
import type { Readable, Writable } from "node:stream";
import type { CDPSession } from "playwright-core";

/** The browser, or one of its pages. Playwright lends only the protocol's types, as loading it takes half a second. */
export type DevToolsTarget = Pick<CDPSession, "send" | "on">;

interface Incoming {
  id?: number;
  result?: unknown;
  error?: { message: string };
  sessionId?: string;
  method?: string;
  params?: unknown;
}

/** Speaks Chromium's DevTools protocol over its pipe. Returns the target of a session id, or without one the browser. */
export function connectDevTools(
  toBrowser: Writable,
  fromBrowser: Readable,
): (sessionId?: string) => DevToolsTarget {
  const events = new EventEmitter();
  const waiting = new Map<number, (reply: Incoming) => void>();
  const closed = { error: { message: "the browser was closed" } };
  let lastId = 0;
  let unfinished = "";

  function receive(message: Incoming): void {
    if (message.id === undefined) events.emit(`${message.sessionId} ${message.method}`, message.params);
    else waiting.get(message.id)?.(message);
  }

  fromBrowser.setEncoding("utf8").on("data", (text: string) => {
    const parts = text.split("\0");
    parts[0] = unfinished + parts[0];
    unfinished = parts.pop()!;
    for (const part of parts) receive(JSON.parse(part));
  });
  fromBrowser.on("close", () => waiting.forEach((settle) => settle(closed)));
  // A broken pipe is met as its closing.
  for (const pipe of [toBrowser, fromBrowser]) pipe.on("error", () => {});

  function send(sessionId: string | undefined, method: string, params: unknown): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const id = ++lastId;
      const settle = ({ result, error }: Incoming): void => {
        waiting.delete(id);
        if (error) reject(new Error(error.message));
        else resolve(result);
      };
      if (fromBrowser.destroyed) return settle(closed);
      waiting.set(id, settle);
      toBrowser.write(`${JSON.stringify({ id, sessionId, method, params })}\0`);
    });
  }

  return (sessionId) =>
    ({
      send: (method: string, params: unknown) => send(sessionId, method, params),
      on: (method: string, listener: (params: unknown) => void) =>
        events.on(`${sessionId} ${method}`, listener),
    }) as unknown as DevToolsTarget;
}
