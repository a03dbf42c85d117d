import { createWorkspace, type Kernels } from "./kernels";

export interface Spectrum {
  real: Float32Array;
  imaginary: Float32Array;
}

export function emptySpectrum(size: number): Spectrum {
  return { real: new Float32Array(size), imaginary: new Float32Array(size) };
}

/** Keeps the arrays from falling on the same lines of the processor's cache. */
export const PADDING = 80;

/** A radix-4 transform of one size: a power of two, 16 or more. */
export class Fft {
  /** A periodic Hann window. */
  readonly window: Float32Array;
  private readonly kernels: Kernels;
  private readonly twiddles: Spectrum;
  private readonly work: Spectrum;
  private readonly spare: Spectrum;
  private readonly gapBytes: number;

  constructor(readonly size: number) {
    const { kernels, take } = createWorkspace(7 * (size + PADDING));
    const part = (): Float32Array => take(size + PADDING).subarray(0, size);
    [this.twiddles, this.work, this.spare] = [0, 1, 2].map(() => ({ real: part(), imaginary: part() }));
    this.window = part();
    this.kernels = kernels;
    this.gapBytes = 4 * (size + PADDING);
    const quarter = size / 4;
    for (let i = 0; i < size; i++) {
      const angle = (-2 * Math.PI * (i % quarter) * (1 + Math.floor(i / quarter))) / size;
      this.twiddles.real[i] = Math.cos(angle);
      this.twiddles.imaginary[i] = Math.sin(angle);
      this.window[i] = 0.5 - 0.5 * Math.cos((2 * Math.PI * i) / size);
    }
  }

  /** In place. */
  forward(data: Spectrum): void {
    this.load(data.real, data.imaginary, 0);
    this.transformInto(data);
  }

  /** In place, and `size` times too large. */
  inverse({ real, imaginary }: Spectrum): void {
    this.forward({ real: imaginary, imaginary: real });
  }

  /** Transforms both channels at once, windowed: the left as the real part and the right as the imaginary. */
  analyse(left: Float32Array, right: Float32Array, offset: number, into: Spectrum): void {
    this.load(left, right, offset);
    this.kernels.windowed(this.work.real.byteOffset, this.gapBytes, this.window.byteOffset, 4 * this.size);
    this.transformInto(into);
  }

  /** The power of both channels together in each bin up to half the size, from a spectrum that `analyse` made. */
  power({ real, imaginary }: Spectrum, into: Float32Array): void {
    const { kernels, work, spare, gapBytes, size } = this;
    this.load(real, imaginary, 0);
    kernels.binPowers(work.real.byteOffset, gapBytes, 4 * size, spare.real.byteOffset);
    into.set(spare.real.subarray(0, size / 2 + 1));
  }

  private load(real: Float32Array, imaginary: Float32Array, offset: number): void {
    this.work.real.set(real.subarray(offset, offset + this.size));
    this.work.imaginary.set(imaginary.subarray(offset, offset + this.size));
  }

  private transformInto(result: Spectrum): void {
    const { kernels, size, gapBytes, twiddles } = this;
    let [from, to] = [this.work, this.spare];
    for (let stride = 1; stride < size; stride *= 4) {
      const [input, output] = [from.real.byteOffset, to.real.byteOffset];
      if (4 * stride <= size)
        kernels.fourWayPass(input, output, gapBytes, twiddles.real.byteOffset, 4 * size, 4 * stride);
      else for (const part of [0, gapBytes]) kernels.twoWayPass(input + part, output + part, 4 * size);
      [from, to] = [to, from];
    }
    result.real.set(from.real);
    result.imaginary.set(from.imaginary);
  }
}

const transforms = new Map<number, Fft>();

/** Shared, for the small sizes that are used again and again. */
export function fftOf(size: number): Fft {
  if (!transforms.has(size)) transforms.set(size, new Fft(size));
  return transforms.get(size)!;
}
