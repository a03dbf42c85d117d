export interface Spectrum {
  real: Float32Array;
  imaginary: Float32Array;
}

export function emptySpectrum(size: number): Spectrum {
  return { real: new Float32Array(size), imaginary: new Float32Array(size) };
}

/** A Stockham radix-4 transform of one power-of-two size. */
export class Fft {
  /** A periodic Hann window. */
  readonly window: Float32Array;
  private readonly cosines: Float64Array;
  private readonly sines: Float64Array;
  private readonly spare: Spectrum;

  constructor(readonly size: number) {
    this.cosines = Float64Array.from({ length: size }, (_, i) => Math.cos((2 * Math.PI * i) / size));
    this.sines = Float64Array.from({ length: size }, (_, i) => -Math.sin((2 * Math.PI * i) / size));
    this.window = Float32Array.from(this.cosines, (cosine) => 0.5 - 0.5 * cosine);
    this.spare = emptySpectrum(size);
  }

  /** In place. */
  forward(data: Spectrum): void {
    let from = data;
    let to = this.spare;
    let stride = 1;
    for (; stride * 4 < this.size; stride *= 4) {
      this.fourWay(from, to, stride);
      [from, to] = [to, from];
    }
    // The last pass reads and writes the same places, so it can land in `data` from either buffer.
    if (stride * 4 === this.size) this.fourWay(from, data, stride);
    else twoWay(from, data, stride);
  }

  /** In place, and `size` times too large. */
  inverse({ real, imaginary }: Spectrum): void {
    this.forward({ real: imaginary, imaginary: real });
  }

  /** Transforms both channels at once from `offset`, windowed: the left as the real part, the right as the imaginary. */
  analyse(left: Float32Array, right: Float32Array, offset: number, into: Spectrum): void {
    const { window, size } = this;
    const { real, imaginary } = into;
    for (let i = 0; i < size; i++) {
      real[i] = left[offset + i] * window[i];
      imaginary[i] = right[offset + i] * window[i];
    }
    this.forward(into);
  }

  /** The power of both channels together in each bin up to half the size, from a spectrum that `analyse` made. */
  power({ real, imaginary }: Spectrum, into: Float32Array): void {
    const { size } = this;
    for (let bin = 0; bin <= size / 2; bin++) {
      const twin = (size - bin) & (size - 1);
      const own = real[bin] * real[bin] + imaginary[bin] * imaginary[bin];
      into[bin] = (own + real[twin] * real[twin] + imaginary[twin] * imaginary[twin]) / 2;
    }
  }

  private fourWay(from: Spectrum, to: Spectrum, stride: number): void {
    const { real: inRe, imaginary: inIm } = from;
    const { real: outRe, imaginary: outIm } = to;
    const { cosines, sines } = this;
    const quarter = this.size >> 2;
    for (let group = 0; group < quarter; group += stride) {
      const cos1 = cosines[group];
      const sin1 = sines[group];
      const cos2 = cosines[2 * group];
      const sin2 = sines[2 * group];
      const cos3 = cosines[3 * group];
      const sin3 = sines[3 * group];
      for (let a = group, out = 4 * group; a < group + stride; a++, out++) {
        const b = a + quarter;
        const c = b + quarter;
        const d = c + quarter;
        const evenSumRe = inRe[a] + inRe[c];
        const evenSumIm = inIm[a] + inIm[c];
        const evenGapRe = inRe[a] - inRe[c];
        const evenGapIm = inIm[a] - inIm[c];
        const oddSumRe = inRe[b] + inRe[d];
        const oddSumIm = inIm[b] + inIm[d];
        const oddGapRe = inRe[b] - inRe[d];
        const oddGapIm = inIm[b] - inIm[d];
        outRe[out] = evenSumRe + oddSumRe;
        outIm[out] = evenSumIm + oddSumIm;
        let re = evenGapRe + oddGapIm;
        let im = evenGapIm - oddGapRe;
        outRe[out + stride] = re * cos1 - im * sin1;
        outIm[out + stride] = re * sin1 + im * cos1;
        re = evenSumRe - oddSumRe;
        im = evenSumIm - oddSumIm;
        outRe[out + 2 * stride] = re * cos2 - im * sin2;
        outIm[out + 2 * stride] = re * sin2 + im * cos2;
        re = evenGapRe - oddGapIm;
        im = evenGapIm + oddGapRe;
        outRe[out + 3 * stride] = re * cos3 - im * sin3;
        outIm[out + 3 * stride] = re * sin3 + im * cos3;
      }
    }
  }
}

function twoWay(from: Spectrum, to: Spectrum, half: number): void {
  for (const part of ["real", "imaginary"] as const) {
    const input = from[part];
    const output = to[part];
    for (let i = 0; i < half; i++) {
      const first = input[i];
      const second = input[i + half];
      output[i] = first + second;
      output[i + half] = first - second;
    }
  }
}

const transforms = new Map<number, Fft>();

/** Shared, for the small sizes that are used again and again. */
export function fftOf(size: number): Fft {
  if (!transforms.has(size)) transforms.set(size, new Fft(size));
  return transforms.get(size)!;
}
