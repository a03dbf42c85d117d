import type { EngineClient, EngineTasks } from "@/packages/engine/contract";
import { createEventHub } from "@/packages/engine/events";
import { createPeer, type PeerSetup } from "@/packages/engine/peer";
import { EditorError } from "@/packages/timeline/errors";
import { fromWire, toWire, type PageTasks } from "./wire";

/** What the app does for one engine. */
export interface AppHost {
  onCall: PeerSetup["onCall"];
  /** Sees each of the engine's answers to the app. */
  onResult(text: string): void;
  /** The engine is gone: ends its work and removes what it left unfinished. */
  stop(): Promise<void>;
}

export interface BridgeSetup {
  post(text: string): void;
  createHost?(): AppHost;
}

export interface Bridge {
  engine: EngineClient;
  receive(text: string): void;
  /** The page died. Calls made from now on wait for the next one. */
  pageLost(cause: string): void;
  /** Settles when the page answers, or is lost. */
  ping(): Promise<void>;
}

/** The app's end of the line to a page that runs `serveOverBridge`. */
export function createBridge({ post, createHost }: BridgeSetup): Bridge {
  const events = createEventHub();
  /** Holds messages until the page is ready. */
  let queued: string[] | undefined = [];
  let host: AppHost | undefined;
  let hostsStopped: Promise<unknown> = Promise.resolve();
  const peer = createPeer<EngineTasks & PageTasks>({
    post: (message) => (queued ? queued.push(toWire(message)) : post(toWire(message))),
    onCall: (name, input, task) => (host ??= createHost?.())?.onCall(name, input, task),
    onEvent(name, payload) {
      if (name === "stopped") stopHost();
      if (name !== "ready") return events.emit(name, payload);
      // A page that announces itself twice has been reloaded behind our back.
      if (!queued) pageLost("reloaded");
      queued?.forEach((text) => post(text));
      queued = undefined;
    },
  });

  function stopHost(): void {
    hostsStopped = Promise.all([hostsStopped, host?.stop()]);
    host = undefined;
  }

  function pageLost(cause: string): void {
    queued = [];
    peer.abandon(new EditorError("engineStopped", { cause }));
    stopHost();
    events.emit("stopped", null);
  }

  async function stop(): Promise<void> {
    if (queued) queued = [];
    // A page that is lost meanwhile has stopped too.
    else await peer.call("stop", null).catch(() => {});
    peer.abandon(new EditorError("cancelled"));
    stopHost();
    await hostsStopped;
  }

  function receive(text: string): void {
    const message = fromWire(text);
    // A lost page's last words would be answered to the next page, which numbers its calls anew.
    if (queued && !(message.type === "event" && message.name === "ready")) return;
    if (message.type === "result") host?.onResult(text);
    peer.receive(message);
  }

  return {
    engine: { call: peer.call, on: events.on, stop },
    receive,
    pageLost,
    ping: () => peer.call("ping", null).catch(() => {}),
  };
}
