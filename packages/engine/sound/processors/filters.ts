import { designFilter, type FilterDesign } from "@/packages/tools/sound/filter-design";
import { SAMPLE_RATE_HZ, type Stereo } from "../contract";
import { GLIDE, type Processor, type StepOf } from "./processor";

const GLIDE_SAMPLES = Math.ceil(14 / GLIDE);
/** Keeps a dying state out of the denormal range, where arithmetic is slow. */
const TINY = 1e-60;

/** One trapezoidal state-variable filter, for both channels. */
class Section {
  private readonly design: Float64Array;
  private target: FilterDesign;
  private glideLeft = 0;
  private readonly state = new Float64Array(4);

  constructor(design: FilterDesign) {
    this.design = Float64Array.from(design);
    this.target = design;
  }

  glideTo(design: FilterDesign): void {
    if (design.every((value, index) => value === this.target[index])) return;
    this.target = design;
    this.glideLeft = GLIDE_SAMPLES;
  }

  process(block: Stereo): void {
    const { design, target } = this;
    const count = block[0].length;
    let at = 0;
    for (; at < count && this.glideLeft > 0; at++) {
      if (--this.glideLeft === 0) design.set(target);
      for (let i = 0; i < design.length; i++) design[i] += GLIDE * (target[i] - design[i]);
      this.filter(block, at, at + 1);
    }
    this.filter(block, at, count);
  }

  private filter([left, right]: Stereo, from: number, to: number): void {
    const { design, state } = this;
    const cutoff = design[0];
    const inputMix = design[2];
    const bandMix = design[3];
    const lowMix = design[4];
    const scale = 1 / (1 + cutoff * (cutoff + design[1]));
    let leftFirst = state[0];
    let leftSecond = state[1];
    let rightFirst = state[2];
    let rightSecond = state[3];
    // Each sample waits on the last, so doing both channels together costs little more than one.
    for (let i = from; i < to; i++) {
      const leftBand = scale * (leftFirst + cutoff * (left[i] - leftSecond));
      const rightBand = scale * (rightFirst + cutoff * (right[i] - rightSecond));
      const leftLow = leftSecond + cutoff * leftBand;
      const rightLow = rightSecond + cutoff * rightBand;
      leftFirst = 2 * leftBand - leftFirst;
      rightFirst = 2 * rightBand - rightFirst;
      leftSecond = 2 * leftLow - leftSecond + TINY;
      rightSecond = 2 * rightLow - rightSecond + TINY;
      left[i] = inputMix * left[i] + bandMix * leftBand + lowMix * leftLow;
      right[i] = inputMix * right[i] + bandMix * rightBand + lowMix * rightLow;
    }
    state[0] = leftFirst;
    state[1] = leftSecond;
    state[2] = rightFirst;
    state[3] = rightSecond;
  }
}

export class Filters implements Processor<StepOf<"filters">> {
  readonly settleSamples: number;
  private readonly sections: Section[];

  constructor({ bands }: StepOf<"filters">) {
    this.sections = bands.map((band) => new Section(designFilter(band)));
    const ringS = Math.max(...bands.map(({ q, frequency }) => (3 * q) / frequency));
    this.settleSamples = Math.min(1, ringS) * SAMPLE_RATE_HZ;
  }

  process(block: Stereo): void {
    for (const section of this.sections) section.process(block);
  }

  update({ bands }: StepOf<"filters">): void {
    this.sections.forEach((section, index) => section.glideTo(designFilter(bands[index])));
  }
}
