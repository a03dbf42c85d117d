import type { ProcessorStep } from "@/packages/tools/plan/sound-step";
import { Compressor, Gate } from "./dynamics";
import { Echo } from "./echo";
import { Filters } from "./filters";
import { limiterOf } from "./limiter";
import type { Processor } from "./processor";
import { Reverb } from "./reverb";

export function createProcessor(step: ProcessorStep): Processor {
  switch (step.kind) {
    case "filters":
      return new Filters(step);
    case "compressor":
      return new Compressor(step);
    case "limiter":
      return limiterOf(step);
    case "gate":
      return new Gate(step);
    case "reverb":
      return new Reverb(step);
    case "echo":
      return new Echo(step);
  }
}

/** What a processor cannot glide: a step with another layout needs a new one. */
export function layoutOf(step: ProcessorStep): string {
  if (step.kind === "filters") return `filters ${step.bands.length}`;
  return step.kind === "echo" ? `echo ${step.delayMs}` : step.kind;
}
