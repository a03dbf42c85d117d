import { createEnginePage } from "@/packages/engine/page";
import { createPeer } from "@/packages/engine/peer";
import { fromWire, toWire } from "./wire";

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(text: string): void };
  }
}

export interface BridgedPageSetup {
  createWorker(): Worker;
  /** Lets the page put its own objects into a call's input. */
  adaptInput?(input: unknown): unknown;
}

/** Makes this page an engine that is driven by string messages, from React Native or from Node. */
export function serveOverBridge({ createWorker, adaptInput = (input) => input }: BridgedPageSetup): void {
  const peer = createPeer<Record<string, (input: unknown) => unknown>>({
    post: (message) => window.ReactNativeWebView.postMessage(toWire(message)),
    onCall: (name, input, task) =>
      name === "stop" ? engine.stop() : engine.call(name as never, adaptInput(input) as never, task),
  });
  const engine = createEnginePage({
    stage: document.body,
    createWorker,
    emit: peer.emit,
    onHostCall: peer.call,
  });
  // Capturing, because Android sends the event to the document and iOS to the window.
  window.addEventListener(
    "message",
    (event: MessageEvent<string>) => peer.receive(fromWire(event.data)),
    true,
  );
  peer.emit("ready", null);
}
