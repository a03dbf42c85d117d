import type { TimeRange } from "@/packages/timeline/time";
import { shotsOf } from "./cuts";
import { sampleIndexAt, samplesIn, type FootageSample } from "./footage";
import { shiftRoom, turnRoom, zoomToCover, type Nudge } from "./nudge";
import { smoothingOffsets, stepSeconds, type Smoothing } from "./smooth-path";

export interface SteadySettings {
  /** 0 to 100. */
  strength: number;
  tripod: boolean;
  /** In percent above the picture's own size. */
  maxZoom: number;
}

export interface SteadyFrame {
  atMs: number;
  /** Where the scene had drifted to since the shot began. Adding the correction gives the steadied path. */
  path: Nudge;
  correction: Nudge;
  /** The same throughout a shot, so that the picture does not breathe. */
  zoom: number;
}

/** The most of the zoom's margin that turning may use; shifts get the rest, and all that a frame's turn leaves. */
const TURN_SHARE = 0.7;
/** So many blurred or flashed frames in a row are bridged. More, and there is nothing to track. */
const LONGEST_GAP_FRAMES = 6;

function smoothingOf({ strength, tripod }: SteadySettings): Smoothing {
  return tripod ? { easeSeconds: 0.5, holdSeconds: 200 } : { easeSeconds: 2 * (strength / 100) ** 2 };
}

/** Each frame's move. Over a short gap the camera is taken to carry on, as stopping dead would jolt a pan. */
function movesOf(shot: readonly FootageSample[]): Nudge[] {
  const moves: Nudge[] = shot.map((sample, index) => (index > 0 ? sample : { x: 0, y: 0, turn: 0 }));
  let last = 0;
  shot.forEach((after, index) => {
    if (index === 0 || !after.tracked) return;
    const before = last > 0 ? shot[last] : after;
    if (index - last - 1 <= LONGEST_GAP_FRAMES) {
      for (let gap = last + 1; gap < index; gap++) {
        const between = (axis: keyof Nudge): number =>
          before[axis] + ((after[axis] - before[axis]) * (gap - last)) / (index - last);
        moves[gap] = { x: between("x"), y: between("y"), turn: between("turn") };
      }
    }
    last = index;
  });
  return moves;
}

function runningTotal(values: readonly number[]): number[] {
  let total = 0;
  return values.map((value) => (total += value));
}

function steadyShot(
  shot: FootageSample[],
  settings: SteadySettings,
  aspect: number,
): Omit<SteadyFrame, "zoom">[] {
  const moves = movesOf(shot);
  const steps = stepSeconds(shot);
  const smoothing = smoothingOf(settings);
  // A hair under the cap, which rounding in the warp must not pass.
  const zoom = 1 + (0.99 * settings.maxZoom) / 100;

  const angles = runningTotal(moves.map(({ turn }) => turn));
  const turns = smoothingOffsets(
    angles,
    steps,
    smoothing,
    shot.map(() => TURN_SHARE * turnRoom(zoom, aspect)),
  );
  // Shifts are summed along the axes of the levelled picture, in which they are then corrected.
  const xs = runningTotal(moves.map(({ x, y }, n) => x * Math.cos(turns[n]) - y * Math.sin(turns[n])));
  const ys = runningTotal(moves.map(({ x, y }, n) => x * Math.sin(turns[n]) + y * Math.cos(turns[n])));
  const rooms = Array.from(turns, (turn) => shiftRoom(turn, zoom, aspect));
  const [shiftsX, shiftsY] = [xs, ys].map((path, axis) =>
    smoothingOffsets(
      path,
      steps,
      smoothing,
      rooms.map((room) => room[axis]),
    ),
  );
  return shot.map(({ atMs }, n) => ({
    atMs,
    path: { x: xs[n], y: ys[n], turn: angles[n] },
    correction: { x: shiftsX[n], y: shiftsY[n], turn: turns[n] },
  }));
}

/** As much of a correction as a zoom hides. */
function limitedTo(zoom: number, correction: Nudge, aspect: number): Nudge {
  let { x, y, turn } = correction;
  for (let tries = 0; tries < 60; tries++) {
    if (zoomToCover({ x, y, turn }, aspect) <= zoom) return { x, y, turn };
    [x, y, turn] = [0.9 * x, 0.9 * y, 0.9 * turn];
  }
  return { x: 0, y: 0, turn: 0 };
}

/**
 * The correction for each sample, shot by shot. Only the frames that are `shown` set the zoom: the others are
 * spare, for transitions, and are corrected as far as that zoom allows.
 */
export function steadyFrames(
  samples: readonly FootageSample[],
  shown: TimeRange,
  settings: SteadySettings,
  aspect: number,
): SteadyFrame[] {
  const shownSamples = new Set(samplesIn(samples, shown));
  return shotsOf(samples).flatMap((shot) => {
    const frames = steadyShot(shot, settings, aspect);
    const zoom = frames.reduce(
      (most, { correction }, n) =>
        shownSamples.has(shot[n]) ? Math.max(most, zoomToCover(correction, aspect)) : most,
      1,
    );
    return frames.map((frame) => ({ ...frame, zoom, correction: limitedTo(zoom, frame.correction, aspect) }));
  });
}

/** The correction at a source time. Blended slow motion shows a mix of two frames, and gets the same mix. */
export function steadyAt(frames: readonly SteadyFrame[], sourceMs: number, blended: boolean): SteadyFrame {
  const index = sampleIndexAt(frames, sourceMs);
  const [from, to] = [frames[index], frames[index + 1]];
  if (!blended || to?.zoom !== from.zoom) return from;
  const share = Math.max(0, (sourceMs - from.atMs) / (to.atMs - from.atMs));
  const mixed = (axis: keyof Nudge): number =>
    from.correction[axis] * (1 - share) + to.correction[axis] * share;
  return { ...from, correction: { x: mixed("x"), y: mixed("y"), turn: mixed("turn") } };
}
