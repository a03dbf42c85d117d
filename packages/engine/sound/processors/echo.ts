import type { Stereo } from "../contract";
import { sampleAt, silence } from "../samples";
import { GLIDE, type Processor, type StepOf } from "./processor";

const REPEATS_TO_SETTLE = 4;

export class Echo implements Processor<StepOf<"echo">> {
  readonly settleSamples: number;
  private readonly lines: Stereo;
  private slot = 0;
  private wet: number;
  private feedback: number;

  constructor(private step: StepOf<"echo">) {
    this.lines = silence(sampleAt(step.delayMs));
    this.settleSamples = REPEATS_TO_SETTLE * sampleAt(step.delayMs);
    this.wet = step.wet;
    this.feedback = step.feedback;
  }

  update(step: StepOf<"echo">): void {
    this.step = step;
  }

  process(block: Stereo): void {
    for (let i = 0; i < block[0].length; i++) {
      this.wet += GLIDE * (this.step.wet - this.wet);
      this.feedback += GLIDE * (this.step.feedback - this.feedback);
      for (let channel = 0; channel < 2; channel++) {
        const repeat = this.lines[channel][this.slot];
        this.lines[channel][this.slot] = block[channel][i] + this.feedback * repeat;
        block[channel][i] += this.wet * repeat;
      }
      this.slot = (this.slot + 1) % this.lines[0].length;
    }
  }
}
