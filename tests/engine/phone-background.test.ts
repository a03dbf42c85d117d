import { EventEmitter, once } from "node:events";
import { readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createDesktopDevice } from "@/apps/cli/session/desktop-device";
import { importProject } from "@/apps/cli/render/render-project";
import { startSession, type EngineSession } from "@/apps/cli/session/session";
import { descendantIds, HAS_PROC, readProc } from "@/bench/processes";
import type { EngineClient } from "@/packages/engine/contract";
import { superviseEngine } from "@/packages/platform/host/phone/supervisor";
import { randomAt } from "@/packages/tools/hash";
import { projectOf } from "../support/engine";
import { frameNumbers, numberedClip } from "../support/made-clips";

/** Raise it for a longer search. */
const ROUNDS = Number(process.env.ROUNDS ?? 2);
const SMALL = { width: 320, height: 180, durationS: 2 };
const SETTINGS = { resolution: "720p", fps: 30, quality: "source", compositor: "cpu" } as const;

describe.skipIf(!HAS_PROC)("while the app is away, at a random message from the web view", () => {
  const happenings = new EventEmitter();
  let session: EngineSession;
  let engine: EngineClient;
  let isAway = false;
  let messageCount = 0;

  const store = () => join(session.workFolder, "store");
  const stored = () =>
    readdirSync(store(), { recursive: true, encoding: "utf8" }).filter((path) =>
      /^(scratch|exports|media)./.test(path),
    );

  function setAway(value: boolean) {
    isAway = value;
    happenings.emit("presence");
  }

  function signalWebView(signal: NodeJS.Signals) {
    const renderers = descendantIds().filter((id) => readProc(`${id}/cmdline`).includes("--type=renderer"));
    expect(renderers).not.toEqual([]);
    for (const id of renderers) process.kill(Number(id), signal);
  }

  async function freeze() {
    signalWebView("SIGSTOP");
    // The length of the absence, in which the app's side runs on. Nothing depends on it.
    await sleep(100);
    signalWebView("SIGCONT");
  }

  async function kill() {
    const lost = new Promise((resolve) => engine.on("stopped", resolve));
    signalWebView("SIGKILL");
    await lost;
    await Promise.all([once(happenings, "ready"), session.reloadPage()]);
  }

  beforeAll(async () => {
    session = await startSession("phone");
    const { bridge } = session;
    const { receive } = bridge;
    bridge.receive = (text) => {
      receive(text);
      if (text.includes('"ready"')) happenings.emit("ready");
      // Progress comes by the clock, so it would make the count differ from run to run.
      else if (text.startsWith('{"type":"call"')) happenings.emit(`message ${++messageCount}`);
    };
    const presence = {
      isAway: () => isAway,
      onChange: (listener) => (
        happenings.on("presence", listener),
        () => happenings.off("presence", listener)
      ),
    };
    const device = await createDesktopDevice(store());
    // Chromium reports a death, and a loaded machine must not pass for a silent one.
    engine = superviseEngine({ bridge, device, presence, replacePage() {} });
  });
  afterAll(() => session.close());

  /** `work` gives the one file that it makes. */
  async function expectToSurvive(seed: number, work: () => Promise<string>, expectedFrames: number[]) {
    messageCount = 0;
    rmSync(join(store(), await work()));
    const usualCount = messageCount;
    for (let round = 0; round < 2 * ROUNDS; round++) {
      const before = stored();
      messageCount = 0;
      const moment = `message ${1 + Math.floor(randomAt(seed, round) * usualCount)}`;
      const interrupted = new Promise((resolve, reject) =>
        happenings.once(moment, () => {
          setAway(true);
          (round % 2 === 0 ? kill() : freeze()).then(() => resolve(setAway(false)), reject);
        }),
      );
      // Reading ahead depends on timing, so a run can end a few messages short. It is then interrupted at its end.
      const [file] = await Promise.all([work().finally(() => happenings.emit(moment)), interrupted]);
      expect(frameNumbers(join(store(), file))).toEqual(expectedFrames);
      await expect.poll(() => stored().sort(), { timeout: 60_000 }).toEqual([...before, file].sort());
    }
  }

  it("an import survives its being frozen or killed, and leaves only its own file", async () => {
    const path = numberedClip({ ...SMALL, extension: "mkv" });
    const importing = async () =>
      (await engine.call("importMedia", { file: await session.pick(path), assetId: "asset" })).localUri;
    await expectToSurvive(1, importing, frameNumbers(path));
  });

  it("so does an export", async () => {
    const path = numberedClip(SMALL);
    const task = { signal: new AbortController().signal, report() {} };
    // A real copy, as the app makes: one that `render` links to goes with the web view.
    const copying = {
      ...session,
      engine: { call: (name, input) => engine.call(name, { ...input, inPlace: false }) },
    };
    const document = await importProject(copying, projectOf([{ path, inMs: 800 }]), "", task);
    const exporting = async () => (await engine.call("exportVideo", { document, settings: SETTINGS })).file;
    await expectToSurvive(2, exporting, frameNumbers(path).slice(24));
  });
});
