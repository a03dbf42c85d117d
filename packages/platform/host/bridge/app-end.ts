import type { EngineClient, EngineTasks } from "@/packages/engine/contract";
import { createEventHub } from "@/packages/engine/events";
import { createPeer, type PeerSetup } from "@/packages/engine/peer";
import { EditorError } from "@/packages/timeline/errors";
import { fromWire, toWire } from "./wire";

export interface BridgeSetup {
  post(text: string): void;
  onHostCall?: PeerSetup["onCall"];
  /** Ends whatever the host still does for an engine that is gone. */
  stopHost?(): Promise<void>;
}

export interface Bridge {
  engine: EngineClient;
  receive(text: string): void;
  /** The page died. Calls made from now on wait for the next one. */
  pageLost(cause: string): void;
}

/** The app's end of the line to a page that runs `serveOverBridge`. */
export function createBridge({ post, onHostCall, stopHost }: BridgeSetup): Bridge {
  const events = createEventHub();
  /** Holds messages until the page is ready. */
  let queued: string[] | undefined = [];
  const peer = createPeer<EngineTasks & { stop(input: null): void }>({
    post: (message) => (queued ? queued.push(toWire(message)) : post(toWire(message))),
    onCall: (name, input, task) => onHostCall?.(name, input, task),
    onEvent(name, payload) {
      if (name !== "ready") return events.emit(name, payload);
      // A page that announces itself twice has been reloaded behind our back.
      if (!queued) pageLost("reloaded");
      queued?.forEach((text) => post(text));
      queued = undefined;
    },
  });

  function pageLost(cause: string): void {
    queued = [];
    peer.abandon(new EditorError("engineStopped", { cause }));
    void stopHost?.();
    events.emit("stopped", null);
  }

  async function stop(): Promise<void> {
    if (queued) queued = [];
    else await peer.call("stop", null);
    peer.abandon(new EditorError("cancelled"));
    await stopHost?.();
  }

  return {
    engine: { call: peer.call, on: events.on, stop },
    receive: (text) => peer.receive(fromWire(text)),
    pageLost,
  };
}
