// Breaks something at a seeded step of the engine's work, and checks that the person at the app can carry on.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import fc from "fast-check";
import type { Page } from "playwright-core";
import { expect } from "vitest";
import { WEB_ROOT } from "@/apps/cli/paths";
import type { TestApp } from "./app";
import { eventually } from "./editor";
import { beepTimesMs, readSound } from "./judge";
import { frameNumbers, numberedClip } from "./made-clips";
import { button, choose, goToFrame, press, savedProjects, startProject, storedUnder } from "./screens";

export const MISHAPS = [
  "the tab crashes",
  "the disk fills",
  "the engine dies",
  "the engine's workers die",
  "the decoders are taken back",
  "the encoders are taken back",
  "the codecs fall silent",
] as const;
export const ACTIVITIES = ["importing", "editing", "playing", "exporting"] as const;

export interface Trial {
  seed: number;
  activity: (typeof ACTIVITIES)[number];
  mishap: (typeof MISHAPS)[number];
}

/** Runs ahead of the engine's script. A step is a packet decoded, a frame encoded, a write or a message to a worker. */
const SABOTEUR = `{
  const channel = new BroadcastChannel("mishap");
  const [codecs, workers, silenced] = [new Map(), [], new WeakSet()];
  let armed;
  channel.onmessage = ({ data }) => !self.name && "stepsLeft" in data && ((armed = data), channel.postMessage({ ready: true }));
  const takeBack = (kind) => codecs.forEach((fail, codec) => {
    if (!(codec instanceof kind) || codec.state === "closed") return;
    codec.close();
    fail(new DOMException("Codec reclaimed due to inactivity.", "QuotaExceededError"));
  });
  const strikes = {
    "the engine dies": () => close(),
    "the engine's workers die": () => workers.forEach((worker) => Worker.prototype.terminate.call(worker)),
    "the decoders are taken back": () => [VideoDecoder, AudioDecoder].forEach(takeBack),
    "the encoders are taken back": () => takeBack(VideoEncoder),
    "the codecs fall silent": () => codecs.forEach((_, codec) => silenced.add(codec)),
  };
  const step = () => {
    if (!armed || armed.stepsLeft-- !== 0) return;
    channel.postMessage({ struck: true });
    queueMicrotask(strikes[armed.mishap] ?? (() => {}));
  };
  for (const [name, work] of [["VideoDecoder", "decode"], ["AudioDecoder", "decode"], ["VideoEncoder", "encode"]]) {
    self[name] = class extends self[name] {
      constructor({ output, error }) {
        super({ output: (...made) => (silenced.has(this) ? made[0].close?.() : output(...made)), error });
        codecs.set(this, error);
      }
      [work](...input) { super[work](...input); if (name !== "AudioDecoder" || this.decodeQueueSize % 20 === 1) step(); }
      flush() { return super.flush().then(() => silenced.has(this) && new Promise(() => {})); }
    };
  }
  const { write } = FileSystemSyncAccessHandle.prototype;
  FileSystemSyncAccessHandle.prototype.write = function (...input) { step(); return write.apply(this, input); };
  self.Worker = class extends Worker {
    constructor(...input) { super(...input); workers.push(this); }
    postMessage(...input) { super.postMessage(...input); step(); }
  };
}`;

const FRAMES = 60;
const SMALL = { width: 320, height: 180, durationS: FRAMES / 30 };
/** Each takes another way in: a copy, the device's decoder, and FFmpeg's. */
const secondClips = [
  () => numberedClip({ ...SMALL, firstNumber: FRAMES }),
  () => numberedClip({ ...SMALL, firstNumber: FRAMES, extra: ["-pix_fmt", "yuv444p"] }),
  () =>
    numberedClip({
      ...SMALL,
      firstNumber: FRAMES,
      extension: "avi",
      extra: ["-c:v", "mpeg4", "-q:v", "2", "-c:a", "pcm_s16le"],
    }),
];
/** A little under what each activity takes. */
const STEP_COUNTS = { importing: 60, editing: 12, playing: 60, exporting: 80 };
/** The first frames are trimmed away, so that part of the export is encoded. */
const TRIMMED_FRAMES = 3;
const ADVICE = /try again|Free some up/i;

/** Returns whether the mishap struck, and what the person was told. */
export async function runTrial(app: TestApp, { seed, activity, mishap }: Trial) {
  const [{ stepsLeft, roomBytes, secondClip }] = fc.sample(
    fc.noBias(
      fc.record({
        stepsLeft: fc.nat(STEP_COUNTS[activity]),
        roomBytes: fc.nat(20_000),
        secondClip: fc.constantFrom(...secondClips),
      }),
    ),
    { seed, numRuns: 1 },
  );
  const opened = await app.open("desktop", { serviceWorkers: "block" });
  const { context, pageErrors } = opened;
  let { page } = opened;
  const { origin } = new URL(app.url);
  const devtools = await context.newCDPSession(page);
  const outcome = { struck: false, told: "" };
  let striking: Promise<unknown> | undefined;
  let crashedPage: Page | undefined;

  const strikes: Partial<Record<Trial["mishap"], () => Promise<unknown>>> = {
    async "the tab crashes"() {
      const address = (crashedPage = page).url();
      devtools.send("Page.crash").catch(() => {});
      await page.waitForEvent("crash");
      await page.close();
      page = await context.newPage();
      page.on("pageerror", (error) => pageErrors.push(error));
      await page.goto(address);
    },
    async "the disk fills"() {
      const { usage } = await devtools.send("Storage.getUsageAndQuota", { origin });
      await devtools.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: usage + roomBytes });
    },
  };

  const clips = async () => (await savedProjects(page))[0].clips.sort((a, b) => a.startMs - b.startMs);
  const complaint = () =>
    page.getByText(/couldn't|stopped|went wrong|out of space|enough/).filter({ visible: true });
  /** Waits for the work to succeed or for a message, which must give advice. Returns whether it succeeded. */
  async function settles(on: Page, succeeded: () => Promise<boolean>, mayFail: boolean) {
    let [isDone, told] = [false, ""];
    const look = async () => {
      isDone = await succeeded();
      [told = ""] = isDone || !mayFail ? [] : await complaint().allTextContents();
      return isDone || told !== "";
    };
    await expect.poll(() => on === crashedPage || look(), { timeout: 150_000, interval: 100 }).toBe(true);
    if (told) expect((outcome.told = told)).toMatch(ADVICE);
    return isDone;
  }

  let exportedPath = "";
  const playhead = (on: Page) => on.getByRole("slider", { name: "Playhead" }).first();
  const activities: Record<Trial["activity"], (on: Page, mayFail: boolean) => Promise<boolean>> = {
    async importing(on, mayFail) {
      if ((await clips()).length === 2) return true;
      await on.evaluate(`{
        const dataTransfer = new DataTransfer();
        dataTransfer.items.add(new File([Uint8Array.fromBase64("${readFileSync(secondClip(), "base64")}")], "second"));
        document.body.dispatchEvent(new DragEvent("drop", { dataTransfer, bubbles: true }));
      }`);
      return settles(on, async () => (await savedProjects(on))[0].clips.length === 2, mayFail);
    },
    async editing(on, mayFail) {
      const isTrimmed = async () => (await savedProjects(on))[0].clips.some(({ inMs }) => inMs > 0);
      if (await isTrimmed()) return true;
      await goToFrame(on, 40);
      await goToFrame(on, TRIMMED_FRAMES);
      await on.keyboard.press("q");
      return settles(on, isTrimmed, mayFail);
    },
    async playing(on, mayFail) {
      await on.keyboard.press("Home");
      await eventually(() => playhead(on).getAttribute("aria-valuenow")).toBe("0");
      await press(on, "Play");
      const frame = async () => Number(await playhead(on).getAttribute("aria-valuenow"));
      // A new engine starts paused, wherever the last one got to.
      const isAtRest = async () =>
        (await button(on, "Play").isVisible()) && (outcome.struck || (await frame()) > 0);
      const hasEnded = async () => (await frame()) >= 2 * FRAMES - TRIMMED_FRAMES;
      await settles(on, mayFail ? isAtRest : hasEnded, mayFail);
      return hasEnded();
    },
    async exporting(on, mayFail) {
      // A download fails only with its tab.
      on.on("download", async (download) => (exportedPath = await download.path().catch(() => "")));
      if (!on.url().includes("/export/")) await press(on, "Export");
      await choose(on, "Source");
      await press(on, "Start export");
      return settles(on, async () => exportedPath !== "", mayFail);
    },
  };

  async function withMishap() {
    await page.exposeFunction("struck", () => {
      outcome.struck = true;
      striking ??= strikes[mishap]?.();
    });
    const arm = (plan: object) =>
      page.evaluate(`new Promise((ready) => {
        window.mishaps ??= new BroadcastChannel("mishap");
        const asking = setInterval(() => mishaps.postMessage(${JSON.stringify(plan)}), 500);
        mishaps.onmessage = ({ data }) => (data.struck ? struck() : ready(clearInterval(asking)));
        mishaps.postMessage(${JSON.stringify(plan)});
      })`);
    // A copy takes only a write or two.
    const isCopy = activity === "importing" && secondClip === secondClips[0];
    await arm({ mishap, stepsLeft: isCopy ? 0 : stepsLeft });
    const succeeded = await activities[activity](page, true).catch((error: unknown) => {
      if (mishap !== "the tab crashes" || !outcome.struck) throw error;
    });
    if (!outcome.struck) await arm({ stepsLeft: -1 }).catch(() => {});
    await striking;
    if (mishap === "the disk fills") await devtools.send("Storage.overrideQuotaForOrigin", { origin });
    // An edit that found no room is saved by itself once there is some.
    await page.getByText("aren't saved yet").waitFor({ state: "detached" });
    if (crashedPage || !succeeded) {
      await button(page, /^(Export|Start export)$/).waitFor();
      if (!exportedPath) expect(await activities[activity](page, false)).toBe(true);
    }
  }

  try {
    const body = SABOTEUR + readFileSync(join(WEB_ROOT, "engine/worker.js"), "utf8");
    await context.route("**/engine/worker.js", (route) =>
      route.fulfill({ body, contentType: "text/javascript" }).catch(() => {}),
    );
    await startProject(page, [numberedClip(SMALL)]);
    for (const name of ACTIVITIES) {
      if (name === activity) await withMishap();
      else if (name !== "playing") expect(await activities[name](page, false)).toBe(true);
    }
    const kept = Array.from({ length: 2 * FRAMES - TRIMMED_FRAMES }, (_, index) => TRIMMED_FRAMES + index);
    expect(frameNumbers(exportedPath)).toEqual(kept);
    const beepsMs = beepTimesMs(readSound(exportedPath)[0]);
    expect(beepsMs.map((timeMs) => 10 * Math.round(timeMs / 10))).toEqual([400, 900, 1400, 2400, 2900, 3400]);

    await page.goto(app.url);
    await eventually(() => storedUnder(page, "opfs/scratch/")).toEqual([]);
    await eventually(() => storedUnder(page, "opfs/media/")).toHaveLength(2);
    expect(await clips()).toHaveLength(2);
    expect(pageErrors).toEqual([]);
    return outcome;
  } finally {
    await context.close();
  }
}
