import type { Ease } from "./schema";

const CURVES: Record<Ease, (fraction: number) => number> = {
  linear: (fraction) => fraction,
  in: (fraction) => fraction * fraction,
  out: (fraction) => fraction * (2 - fraction),
  inOut: (fraction) => fraction * fraction * (3 - 2 * fraction),
  hold: (fraction) => (fraction < 1 ? 0 : 1),
};

/** Maps 0 to 1 onto 0 to 1. */
export function eased(fraction: number, ease: Ease = "linear"): number {
  return CURVES[ease](fraction);
}
