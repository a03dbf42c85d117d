import { footageAnalysers } from "./analysis/analysers";
import { createAnalysisStore } from "./analysis/store";
import { analysisTasks } from "./analysis/tasks";
import type { Engine } from "./context";
import { exportTasks } from "./export/tasks";
import type { EngineHost } from "./host";
import { importTasks } from "./import/tasks";
import { createPeer, dispatch, type Caller, type Message } from "./peer";
import { pictureAnalysers } from "./picture/analysers";
import { createPlayerTasks } from "./preview/tasks";
import { soundAnalysers } from "./sound/analysers";

/** Makes this worker the engine. `createHost` may call back to whatever started the worker. */
export function serveEngine<HostTasks>(createHost: (callPage: Caller<HostTasks>) => EngineHost): void {
  const peer = createPeer<HostTasks>({
    post: (message, transfer) => self.postMessage(message, { transfer }),
    onCall: (name, input, task) => dispatch(handlers, name, input, { ...engine, ...task }),
  });
  const host = createHost(peer.call);
  const analysis = createAnalysisStore(host, [...footageAnalysers, ...pictureAnalysers, ...soundAnalysers]);
  const engine: Engine = { host, analysis, emit: peer.emit };
  const handlers = { ...importTasks, ...exportTasks, ...analysisTasks, ...createPlayerTasks(engine) };
  self.addEventListener("message", (event: MessageEvent<Message>) => peer.receive(event.data));
}
