import { serveEngine } from "@/packages/engine/serve";
import { createBrowserHost } from "./host";
import { holdLifeline } from "./lifeline";

serveEngine(() => holdLifeline().then(createBrowserHost));
