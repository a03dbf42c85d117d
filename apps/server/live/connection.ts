import { randomUUID } from "node:crypto";
import type { WebSocket } from "ws";
import { API_LIMITS } from "@/packages/api/limits";
import type { ServerMessage } from "@/packages/api/live-messages";
import type { Refusal } from "../refusal";

/** A reader this far behind is dropped, and catches up when it reconnects. */
const MAX_UNSENT_BYTES = 3 * API_LIMITS.documentBytes;

const CLOSE_CODES = { refused: 1008, comeBack: 1012 } as const;

/** One socket. */
export class Connection {
  readonly id = randomUUID();
  /** Once set, nothing more that it has sent is applied. */
  isRefused = false;

  constructor(readonly socket: WebSocket) {}

  /** A string is a message that is already encoded, for sending to many. */
  send(message: ServerMessage | string): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(typeof message === "string" ? message : JSON.stringify(message));
  }

  refuse({ body }: Refusal): void {
    if (this.isRefused) return;
    this.isRefused = true;
    this.send({ type: "refused", ...body });
    this.socket.close(CLOSE_CODES.refused);
  }

  /** Closes it so that the client connects again. */
  restart(): void {
    this.socket.close(CLOSE_CODES.comeBack);
  }
}
