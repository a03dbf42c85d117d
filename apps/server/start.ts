import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { isIPv6, type AddressInfo } from "node:net";
import { createApp } from "./http/app";
import { createRates } from "./http/rates";
import { serveLiveEditing } from "./live";
import { closeServices, openServices, type Services } from "./services";
import { readSettings, type Environment } from "./settings";
import { HANDLERS, SUBJECTS } from "./subjects";

const UPKEEP_MS = 30_000;
/** How long requests in progress get to finish at shutdown. */
const DRAIN_MS = 5000;
const UPLOAD_WITHIN_MS = 3_600_000;

export interface ServerOptions {
  /** 0 takes any free port. */
  port: number;
  host: string;
  dataDir: string;
  /** The exported web app. Without it, only the API is served. */
  webRoot?: string;
  environment?: Environment;
}

export interface RunningServer {
  url: string;
  services: Services;
  close(): Promise<void>;
}

/** Returns the stop. */
function startUpkeep(services: Services): () => Promise<void> {
  const keepUp = async (): Promise<void> => {
    for (const subject of SUBJECTS) {
      await subject.upkeep?.(services).catch((fault) => services.log.error({ fault }, "upkeep failed"));
    }
  };
  let round = keepUp();
  const timer = setInterval(() => (round = round.then(keepUp)), UPKEEP_MS);
  return () => {
    clearInterval(timer);
    return round;
  };
}

async function drain(server: Server): Promise<void> {
  const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(closeIdle);
  clearTimeout(deadline);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { port, host, dataDir, webRoot, environment = process.env } = options;
  const services = await openServices(readSettings(environment, { host, dataDir }));
  const stops = [() => closeServices(services)];
  const close = async (): Promise<void> => {
    for (const stop of stops.splice(0).reverse()) await stop();
  };
  try {
    for (const subject of SUBJECTS) await subject.start?.(services);
    stops.push(startUpkeep(services));
    const rates = createRates();
    const server = createServer(
      { requestTimeout: UPLOAD_WITHIN_MS },
      createApp(services, HANDLERS, rates, webRoot),
    );
    stops.push(() => drain(server));
    stops.push(await serveLiveEditing(server, services, rates));
    await once(server.listen(port, host), "listening");
    const address = server.address() as AddressInfo;
    return { url: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
