import { JUDGE_RATE_HZ } from "./judge";

type Band = { shape?: string; frequency: number; gainDb: number; q: number };

/** A band's numerator and denominator, by the formulas of the Audio EQ Cookbook. */
function coefficients({ shape = "peaking", frequency, gainDb, q }: Band): number[][] {
  const a = 10 ** (gainDb / 40);
  const angle = (2 * Math.PI * frequency) / JUDGE_RATE_HZ;
  const alpha = Math.sin(angle) / (2 * q);
  if (shape === "peaking")
    return [a, 1 / a].map((gain) => [1 + alpha * gain, -2 * Math.cos(angle), 1 - alpha * gain]);
  const side = shape === "lowShelf" ? 1 : -1;
  const cos = side * Math.cos(angle);
  const slope = 2 * Math.sqrt(a) * alpha;
  return [
    [a + 1 - (a - 1) * cos + slope, 2 * side * (a - 1 - (a + 1) * cos), a + 1 - (a - 1) * cos - slope].map(
      (each) => a * each,
    ),
    [a + 1 + (a - 1) * cos + slope, -2 * side * (a - 1 + (a + 1) * cos), a + 1 + (a - 1) * cos - slope],
  ];
}

export function cookbookDb(bands: Band[], frequencyHz: number): number {
  const angle = (2 * Math.PI * frequencyHz) / JUDGE_RATE_HZ;
  const size = ([first, middle, last]: number[]) =>
    Math.hypot((first + last) * Math.cos(angle) + middle, (first - last) * Math.sin(angle));
  return bands
    .map(coefficients)
    .reduce((sumDb, [above, below]) => sumDb + 20 * Math.log10(size(above) / size(below)), 0);
}
