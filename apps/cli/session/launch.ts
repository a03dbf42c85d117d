import { spawn } from "node:child_process";
import type { Readable, Writable } from "node:stream";
import { chromiumOptions } from "./chromium";
import { connectDevTools, type DevToolsTarget } from "./devtools";

const START_LIMIT_MS = 180_000;
const CLOSE_LIMIT_MS = 10_000;
const KEPT_LOG_CHARACTERS = 2000;

/** The first two are the address bar's menus, which even a headless window loads, at a second of CPU time. */
const UNUSED_FEATURES = [
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "AimEnabled",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
  "SpareRendererForSitePerProcess",
];

const FLAGS = [
  "--headless",
  "--remote-debugging-pipe",
  // Containers allow no sandbox, and have little shared memory.
  "--no-sandbox",
  "--disable-dev-shm-usage",
  // The same pixels on every machine, and WebGL on one without a GPU.
  "--force-color-profile=srgb",
  "--disable-field-trial-config",
  "--enable-unsafe-swiftshader",
  // Nobody watches the page, and it must run at full speed all the same.
  "--mute-audio",
  "--disable-background-timer-throttling",
  "--disable-backgrounding-occluded-windows",
  "--disable-renderer-backgrounding",
  // Nothing is fetched, reported or asked of the desktop.
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
  "--no-first-run",
  "--password-store=basic",
  "--use-mock-keychain",
  "--disable-background-networking",
  "--disable-breakpad",
  "--disable-component-extensions-with-background-pages",
  "--disable-component-update",
  "--disable-default-apps",
  "--disable-extensions",
  "--disable-sync",
  `--disable-features=${UNUSED_FEATURES.join()}`,
];

export interface HeadlessBrowser {
  /** Its one page, still blank. */
  page: DevToolsTarget;
  onPageLost(listener: (cause: string) => void): void;
  close(): Promise<void>;
}

/** The profile is on disk, because a private window keeps its files in memory. Chromium ends if this process does. */
export async function launchChromium(profileFolder: string, moreFlags: string[]): Promise<HeadlessBrowser> {
  const { executablePath, args } = chromiumOptions();
  const flags = [...FLAGS, ...args, ...moreFlags, `--user-data-dir=${profileFolder}`];
  const child = spawn(executablePath, [...flags, "about:blank"], {
    stdio: ["ignore", "ignore", "pipe", "pipe", "pipe"],
    // Out of reach of Ctrl+C, on which the caller tidies up and closes the browser as part of that.
    detached: process.platform !== "win32",
  });
  let log = "";
  child.stderr!.on("data", (text: Buffer) => (log = (log + text).slice(-KEPT_LOG_CHARACTERS)));
  child.on("error", ({ message }) => (log = message));
  const ended = new Promise<void>((resolve) => child.on("close", () => resolve()));
  const targetOf = connectDevTools(child.stdio[3] as Writable, child.stdio[4] as Readable);
  const browser = targetOf();

  function killedAfter<Result>(limitMs: number, work: Promise<Result>): Promise<Result> {
    const timer = setTimeout(() => {
      child.kill("SIGKILL");
      child.stdio.forEach((pipe) => pipe?.destroy());
    }, limitMs);
    return work.finally(() => clearTimeout(timer));
  }

  function close(): Promise<void> {
    browser.send("Browser.close").catch(() => {});
    return killedAfter(CLOSE_LIMIT_MS, ended);
  }

  const attached = new Promise<string>((resolve, reject) => {
    browser.on("Target.attachedToTarget", ({ sessionId }) => resolve(sessionId));
    const pages = {
      autoAttach: true,
      flatten: true,
      waitForDebuggerOnStart: false,
      filter: [{ type: "page" }],
    };
    browser.send("Target.setAutoAttach", pages).catch(reject);
    void ended.then(reject);
  });
  const pageId = await killedAfter(START_LIMIT_MS, attached).catch(async () => {
    await close();
    throw new Error(`Chromium did not start: ${log.trim().split("\n").at(-1) || executablePath}`);
  });
  const page = targetOf(pageId);
  return {
    page,
    onPageLost(listener) {
      page.on("Inspector.targetCrashed", () => listener("the browser's page crashed"));
      browser.on("Target.detachedFromTarget", ({ sessionId }) => {
        if (sessionId === pageId) listener("the browser's page was closed");
      });
      void ended.then(() => listener("the browser was closed"));
    },
    close,
  };
}
