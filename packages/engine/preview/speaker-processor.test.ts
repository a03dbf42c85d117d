import { expect, it } from "vitest";
import { largestDifference } from "@/tests/support/judge";
import { SPEAKER_CODE, type SpeakerReport, type ToSpeaker } from "./speaker-processor";

function startSpeaker() {
  let processor;
  const reports: SpeakerReport[] = [];
  const engine = { postMessage: (report) => reports.push(report), onmessage: (_event) => {} };
  class Base {
    port = {};
  }
  new Function("AudioWorkletProcessor", "registerProcessor", SPEAKER_CODE)(
    Base,
    (_, Speaker) => (processor = new Speaker()),
  );
  processor.port.onmessage({ data: engine });
  const send = (data: ToSpeaker) => engine.onmessage({ data });
  const played: number[] = [];
  return {
    send,
    reports,
    played,
    write: (atSample: number, count: number, level: number, type: "write" | "overlay" = "write") =>
      send({
        type,
        atSample,
        samples: [new Float32Array(count).fill(level), new Float32Array(count).fill(level)],
      }),
    run(blocks: number) {
      for (let block = 0; block < blocks; block++) {
        const output = [new Float32Array(128), new Float32Array(128)];
        processor.process([], [output]);
        played.push(...output[0]);
      }
    },
  };
}

it("never steps: not at the start, a rewrite, a gap in the supply, a new run or the stop", () => {
  const { send, write, run, played, reports } = startSpeaker();
  send({ type: "prepare", run: 1 });
  write(0, 4000, 0.5);
  send({ type: "play" });
  run(8);
  expect(played[1000]).toBe(0.5);
  write(900, 1100, -0.5);
  run(16);
  expect(played[1500]).toBe(-0.5);
  expect(reports.at(-1)).toMatchObject({ run: 1, playedSamples: 2000, starvedSamples: 560 });
  write(2000, 4000, 0.5);
  run(4);
  send({ type: "stop" });
  send({ type: "prepare", run: 2 });
  write(0, 4000, 0.25);
  send({ type: "play" });
  run(4);
  expect(played.at(-1)).toBe(0.25);
  send({ type: "stop" });
  run(4);
  expect(played.at(-1)).toBe(0);
  expect(Math.max(...played.map((level, index) => Math.abs(level - (played[index - 1] ?? 0))))).toBeLessThan(
    0.005,
  );
});

it("plays an overlay in place of the queue, and fades to the queue while the overlay is late", () => {
  const { send, write, run, played, reports } = startSpeaker();
  send({ type: "prepare", run: 1 });
  write(0, 8000, 0.5);
  write(800, 800, -0.5, "overlay");
  send({ type: "play" });
  run(16);
  write(1600, 1600, -0.5, "overlay");
  run(16);
  expect([700, 1200, 1800, 2500, 3500].map((at) => played[at])).toEqual([0.5, -0.5, 0.5, -0.5, 0.5]);
  expect(reports.at(-1).starvedSamples).toBe(0);
  expect(largestDifference(played.slice(1), played.slice(0, -1))).toBeLessThan(0.005);
});
