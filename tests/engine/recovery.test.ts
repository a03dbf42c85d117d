import { readdirSync } from "node:fs";
import { join } from "node:path";
import { afterAll, beforeAll, expect, it } from "vitest";
import { projectOf, startEngine, type TestEngine } from "../support/engine";
import { frameNumbers, numberedClip } from "../support/made-clips";

let phone: TestEngine;
beforeAll(async () => void (phone = await startEngine("phone")));
afterAll(() => phone.close());

const unfinished = () =>
  readdirSync(join(phone.workFolder, "store"), { recursive: true, encoding: "utf8" }).filter((path) =>
    /^(scratch|exports)./.test(path),
  );

it.each([
  ["the app stops the engine", "cancelled", () => phone.engine.stop()],
  ["the system restarts the web view", "engineStopped", () => phone.page.reload()],
])(
  "when %s in mid-export, the export fails, leaves nothing, and the next works",
  async (_, code, interrupt) => {
    const path = numberedClip();
    const before = await phone.render(projectOf([{ path, outMs: 100 }])).then(unfinished);
    const document = await phone.importDocument(
      projectOf([{ path, speedKeyframes: [{ atMs: 0, speed: 0.1 }] }]),
    );
    const settings = { resolution: "720p", fps: 30, quality: "small", compositor: "cpu" } as const;
    let interrupted;
    const report = ({ fraction }) => void (fraction > 0.02 && (interrupted ??= interrupt()));
    await expect(phone.engine.call("exportVideo", { document, settings }, { report })).rejects.toMatchObject({
      code,
    });
    await interrupted;
    await expect.poll(unfinished, { timeout: 60_000 }).toEqual(before);
    expect(frameNumbers(await phone.render(projectOf([{ path, inMs: 1000, outMs: 1100 }])))).toEqual([
      30, 31, 32,
    ]);
  },
);
