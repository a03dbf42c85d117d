import { pino, type Logger } from "pino";
import type { Settings } from "./settings";

export type { Logger };

/** An error's message can quote a query's values or a user's text, so only its kind and place are kept. */
export function describeFault(thrown: unknown): object {
  if (!(thrown instanceof Error)) return { name: typeof thrown };
  const { name, message, stack = "", cause, code } = thrown as NodeJS.ErrnoException;
  const messageAt = stack.indexOf(message);
  const frames = messageAt < 0 ? "" : stack.slice(messageAt + message.length);
  return {
    name,
    code,
    at: frames.match(/(?<=^\s+at ).*/gm),
    cause: cause instanceof Error ? describeFault(cause) : undefined,
  };
}

/** JSON lines on standard error. Log an error as `{ fault }`, and log no ids, names, addresses or content. */
export function createLog(settings: Settings): Logger {
  return pino(
    { level: settings.LOG_LEVEL, serializers: { fault: describeFault, err: describeFault } },
    process.stderr,
  );
}
