import { numberParam } from "../params";
import { defineTool } from "../tool";
import { PRO_SOUND_EFFECT } from "./sound-effect";

const releaseMs = numberParam({
  min: 10,
  max: 1000,
  initial: 150,
  unit: "ms",
  logarithmic: true,
  advanced: true,
});

export const compressor = defineTool({
  ...PRO_SOUND_EFFECT,
  key: "compressor",
  icon: "compress",
  startsOn: true,
  params: {
    thresholdDb: numberParam({ min: -60, max: 0, initial: -20, unit: "dB" }),
    ratio: numberParam({ min: 1, max: 20, step: 0.1, initial: 4, logarithmic: true }),
    makeUpDb: numberParam({ min: 0, max: 24, step: 0.5, initial: 0, unit: "dB" }),
    attackMs: numberParam({ min: 1, max: 200, initial: 8, unit: "ms", logarithmic: true, advanced: true }),
    releaseMs,
  },
  sound: (values) => [{ kind: "compressor", ...values }],
});

export const limiter = defineTool({
  ...PRO_SOUND_EFFECT,
  key: "limiter",
  icon: "vertical-align-top",
  startsOn: true,
  params: {
    ceilingDb: numberParam({ min: -24, max: 0, step: 0.1, initial: -3, unit: "dB" }),
    inputGainDb: numberParam({ min: 0, max: 24, step: 0.5, initial: 0, unit: "dB" }),
  },
  sound: (values) => [{ kind: "limiter", ...values }],
});

export const noiseGate = defineTool({
  ...PRO_SOUND_EFFECT,
  key: "noiseGate",
  icon: "noise-control-off",
  startsOn: true,
  params: { thresholdDb: numberParam({ min: -80, max: 0, initial: -40, unit: "dB" }), releaseMs },
  sound: (values) => [{ kind: "gate", ...values }],
});
