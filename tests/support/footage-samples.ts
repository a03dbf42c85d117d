import { ACTIVITY_STRIPS, activityDigits, type FootageSample } from "@/packages/tools/smart/footage";

/** A measurement of sharp, still, well-lit footage at 30 frames a second, with whatever `changesAt` says. */
export function footageSamples(
  count: number,
  changesAt: (frame: number) => Partial<FootageSample> = () => ({}),
): FootageSample[] {
  const still = {
    x: 0,
    y: 0,
    turn: 0,
    tracked: true,
    change: 0.02,
    brightness: 0.5,
    sharpness: 2,
    activity: activityAt(-1),
  };
  return Array.from({ length: count }, (_, frame) => ({
    atMs: (frame * 1000) / 30,
    ...still,
    ...changesAt(frame),
  }));
}

/** Something moving at a fraction of the way along the picture. */
export const activityAt = (along: number, level = 8) =>
  activityDigits(
    Array.from({ length: ACTIVITY_STRIPS }, (_, strip) =>
      Math.abs((strip + 0.5) / ACTIVITY_STRIPS - along) < 0.05 ? level : 0,
    ),
  );
