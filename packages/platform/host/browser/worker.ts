import { serveEngine } from "@/packages/engine/serve";
import { createBrowserHost } from "./host";

serveEngine(createBrowserHost);
