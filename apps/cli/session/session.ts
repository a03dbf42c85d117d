import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { EngineClient } from "@/packages/engine/contract";
import type { PickedFile, StoredFile } from "@/packages/engine/files";
import type { Bridge } from "@/packages/platform/host/bridge/app-end";
import { EditorError } from "@/packages/timeline/errors";
import { startBrowserHost } from "./browser-host";
import type { DevToolsTarget } from "./devtools";
import { launchChromium } from "./launch";
import { startPhoneHost } from "./phone-host";

export const PLATFORMS = ["browser", "phone"] as const;
export type Platform = (typeof PLATFORMS)[number];

export interface HostSetup {
  page: DevToolsTarget;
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
  bridge: Bridge;
  /** Starts the page again, also after its process has died. */
  reloadPage(): Promise<unknown>;
  workFolder: string;
  profileFolder: string;
}

/** Opens the page with what a phone's web view would give it to talk through. */
async function openPage(page: DevToolsTarget, url: string): Promise<void> {
  const source = "window.ReactNativeWebView = { postMessage: (text) => toApp(text) }";
  await Promise.all([
    page.send("Page.enable"),
    page.send("Runtime.enable"),
    page.send("Runtime.addBinding", { name: "toApp" }),
    page.send("Page.addScriptToEvaluateOnNewDocument", { source }),
  ]);
  const { errorText } = await page.send("Page.navigate", { url });
  if (errorText) throw new EditorError("engineStopped", { cause: errorText });
}

/** Starts the app's engine in headless Chromium, on one platform's host, with an empty media store. */
export async function startSession(platform: Platform, chromiumFlags: string[] = []): Promise<EngineSession> {
  const workFolder = await mkdtemp(join(tmpdir(), "browser-video-editor-"));
  const closers: (() => Promise<void>)[] = [
    () => rm(workFolder, { recursive: true, force: true, maxRetries: 3 }),
  ];
  async function close(): Promise<void> {
    for (const closer of closers.splice(0).reverse()) await closer();
  }

  try {
    const profileFolder = join(workFolder, "profile");
    const browser = await launchChromium(profileFolder, chromiumFlags);
    closers.push(browser.close);
    const { page } = browser;
    let executionContextId: number | undefined;
    // As an argument, since text inside a script would be compiled.
    const post = (text: string): void => {
      const functionDeclaration = `(data) => void dispatchEvent(new MessageEvent("message", { data }))`;
      page
        .send("Runtime.callFunctionOn", {
          functionDeclaration,
          executionContextId,
          arguments: [{ value: text }],
        })
        .catch((error: Error) => host.bridge.pageLost(error.message));
    };
    const host = await (platform === "phone" ? startPhoneHost : startBrowserHost)({ page, workFolder, post });
    closers.push(host.close);
    page.on("Runtime.bindingCalled", (call) => {
      if (call.name !== "toApp") return;
      executionContextId = call.executionContextId;
      host.bridge.receive(call.payload);
    });
    await new Promise<void>((resolve, reject) => {
      browser.onPageLost((cause) => {
        host.bridge.pageLost(cause);
        reject(new EditorError("engineStopped", { cause }));
      });
      // The engine's first message says that it is ready.
      page.on("Runtime.bindingCalled", ({ name }) => name === "toApp" && resolve());
      openPage(page, host.pageUrl).catch(reject);
    });
    const { bridge, pick, save } = host;
    const reloadPage = (): Promise<unknown> => page.send("Page.reload");
    return { engine: bridge.engine, bridge, reloadPage, workFolder, profileFolder, pick, save, close };
  } catch (error) {
    await close();
    throw error;
  }
}
