import { resolve } from "node:path";
import express, { Router, type RequestHandler } from "express";
import helmet from "helmet";
import { isNavigation } from "./api";

const HASHED_NAME = /[.-][0-9a-f]{16,}(@\dx)?\.\w+$/;
const LOCAL = ["'self'", "blob:", "data:"];

export function securityHeaders(): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: LOCAL,
        // The preview's audio worklet comes from a data address.
        scriptSrc: [...LOCAL, "'wasm-unsafe-eval'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    // Any opener policy cuts the sign-in popup off from the app when it returns from the provider.
    crossOriginOpenerPolicy: false,
    // TLS, and so this header, belongs to the proxy in front.
    strictTransportSecurity: false,
  });
}

export function serveWebApp(webRoot: string): Router {
  const root = resolve(webRoot);
  return Router()
    .use(
      express.static(root, {
        redirect: false,
        setHeaders: (response, path) =>
          response.set(
            "Cache-Control",
            HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
          ),
      }),
    )
    .use((request, response, next) => {
      if (!isNavigation(request)) return next();
      response.set("Cache-Control", "no-cache").vary("Accept").sendFile("index.html", { root });
    });
}
