import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromium, type Page } from "playwright-core";
import type { EngineClient } from "@/packages/engine/contract";
import type { PickedFile, StoredFile } from "@/packages/engine/files";
import type { Bridge } from "@/packages/platform/host/bridge/app-end";
import { startBrowserHost } from "./browser-host";
import { chromiumOptions } from "./chromium";
import { startPhoneHost } from "./phone-host";

export const PLATFORMS = ["browser", "phone"] as const;
export type Platform = (typeof PLATFORMS)[number];

export interface HostSetup {
  page: Page;
  /** Empty, and removed when the session closes. */
  workFolder: string;
  post(text: string): void;
}

/** What differs between the platforms. */
export interface SessionHost {
  bridge: Bridge;
  pageUrl: string;
  /** As if the user had chosen this file. */
  pick(path: string): Promise<PickedFile>;
  /** Copies a file of the media store to this machine. */
  save(file: StoredFile, path: string): Promise<void>;
  close(): Promise<void>;
}

export interface EngineSession extends Pick<SessionHost, "pick" | "save" | "close"> {
  engine: EngineClient;
  page: Page;
  workFolder: string;
}

/** Starts the app's engine in headless Chromium, on one platform's host, with an empty media store. */
export async function startSession(platform: Platform): Promise<EngineSession> {
  const options = chromiumOptions();
  const workFolder = await mkdtemp(join(tmpdir(), "browser-video-editor-"));
  const closers: (() => Promise<void>)[] = [
    () => rm(workFolder, { recursive: true, force: true, maxRetries: 3 }),
  ];
  async function close(): Promise<void> {
    for (const closer of closers.splice(0).reverse()) await closer();
  }

  try {
    // A profile on disk, because a private window keeps its files in memory.
    const browser = await chromium.launchPersistentContext(join(workFolder, "profile"), options);
    closers.push(() => browser.close());
    const [page] = browser.pages();
    const devtools = await browser.newCDPSession(page);
    let executionContextId: number | undefined;
    // As an argument, since text inside a script would be compiled.
    const post = (text: string): void => {
      const functionDeclaration = `(data) => void dispatchEvent(new MessageEvent("message", { data }))`;
      devtools
        .send("Runtime.callFunctionOn", {
          functionDeclaration,
          executionContextId,
          arguments: [{ value: text }],
        })
        .catch((error: Error) => host.bridge.pageLost(error.message));
    };
    const host = await (platform === "phone" ? startPhoneHost : startBrowserHost)({ page, workFolder, post });
    closers.push(host.close);
    devtools.on("Runtime.bindingCalled", (call) => {
      if (call.name !== "toApp") return;
      executionContextId = call.executionContextId;
      host.bridge.receive(call.payload);
    });
    page.on("crash", () => host.bridge.pageLost("the browser's page crashed"));
    page.on("close", () => host.bridge.pageLost("the browser was closed"));
    await Promise.all([
      devtools.send("Runtime.enable"),
      devtools.send("Runtime.addBinding", { name: "toApp" }),
      page.addInitScript("window.ReactNativeWebView = { postMessage: (text) => toApp(text) }"),
    ]);
    await page.goto(host.pageUrl);
    return { engine: host.bridge.engine, page, workFolder, pick: host.pick, save: host.save, close };
  } catch (error) {
    await close();
    throw error;
  }
}
