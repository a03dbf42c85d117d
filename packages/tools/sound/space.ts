import { numberParam } from "../params";
import { defineTool } from "../tool";
import { PRO_SOUND_EFFECT } from "./sound-effect";

const amount = numberParam({ min: 0, max: 100, initial: 35, unit: "percent" });

export const reverb = defineTool({
  ...PRO_SOUND_EFFECT,
  key: "reverb",
  icon: "church",
  startsOn: true,
  params: {
    amount,
    decayMs: numberParam({ min: 200, max: 8000, step: 50, initial: 1500, unit: "ms", logarithmic: true }),
  },
  sound: ({ amount, decayMs }) => [{ kind: "reverb", decayMs, wet: amount / 100 }],
});

export const echo = defineTool({
  ...PRO_SOUND_EFFECT,
  key: "echo",
  icon: "wifi-tethering",
  startsOn: true,
  params: {
    amount,
    delayMs: numberParam({ min: 20, max: 2000, step: 5, initial: 300, unit: "ms", logarithmic: true }),
    feedback: numberParam({ min: 0, max: 90, initial: 40, unit: "percent" }),
  },
  sound: ({ amount, delayMs, feedback }) => [
    { kind: "echo", delayMs, feedback: feedback / 100, wet: amount / 100 },
  ],
});
