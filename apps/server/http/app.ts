import compression from "compression";
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from "express";
import type { Logger } from "../log";
import { Refusal, toRefusal } from "../refusal";
import type { Services } from "../services";
import { isLoopback } from "../settings";
import type { Handlers } from "../subject";
import { createApiRouter } from "./api";
import { RateRefusal, type SpendRate } from "./rates";
import { securityHeaders, serveWebApp } from "./web-app";

/** On one machine, compressing a file this large takes far longer than sending it. */
const LARGE_FILE_BYTES = 8 * 2 ** 20;

/** Names the route and never the address, which holds ids and invite codes. */
function logRequests(log: Logger): RequestHandler {
  return (_request, response, next) => {
    const startMs = performance.now();
    response.once("finish", () => {
      const { routeName } = response.locals;
      const ms = Math.round(performance.now() - startMs);
      if (routeName) log.info({ route: routeName, status: response.statusCode, ms }, "request");
    });
    next();
  };
}

function answerRefusals(log: Logger): ErrorRequestHandler {
  return (thrown, _request, response, _next) => {
    if (response.headersSent) return void response.destroy();
    // Express and its file server mark the caller's mistakes, such as a broken escape, with a status.
    const isCallersMistake = !(thrown instanceof Refusal) && thrown?.status < 500;
    const refusal = isCallersMistake ? new Refusal("badRequest") : toRefusal(thrown, log);
    if (refusal instanceof RateRefusal) response.set("Retry-After", String(refusal.retryAfterS));
    response.status(refusal.status).json(refusal.body);
  };
}

export function createApp(
  services: Services,
  handlers: Partial<Handlers>,
  spend: SpendRate,
  webRoot: string | undefined,
): Express {
  const { settings, log } = services;
  const app = express().set("trust proxy", settings.TRUSTED_PROXIES).set("etag", false);
  const isOnOneMachine = isLoopback(settings.host) && settings.TRUSTED_PROXIES === 0;
  const filter: typeof compression.filter = (request, response) =>
    compression.filter(request, response) &&
    !(isOnOneMachine && Number(response.get("Content-Length")) > LARGE_FILE_BYTES);
  app.use(logRequests(log), securityHeaders(), compression({ filter }));
  app.use(createApiRouter(services, handlers, spend));
  if (webRoot) app.use(serveWebApp(webRoot));
  app.use(() => {
    throw new Refusal("notFound");
  });
  return app.use(answerRefusals(log));
}
