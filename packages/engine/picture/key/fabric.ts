import type { Yuv } from "@/packages/tools/plan/rgb";
import { bearingOf, colourAt, fitOf, likelyReach } from "./bearing";
import { around, patchesOf, type Cells } from "./grid";
import { FLAT, type Probe, type Probes } from "./subject-probes";

/** Fabric is less uneven than this. */
const SMOOTH = 0.25;
/** A smooth patch is sheer all over if this much of it plainly is. */
const LEAST_SHEER_SHARE = 0.1;
const LEAST_FABRIC_PROBES = 60;
const PLATEAU_PROBES = 6;
/** Two probes may be of one fabric if they fit this well, allowing for this much noise. */
const LEAST_FIT = 0.3;
const JOIN_NOISE = 0.05;

function meanOf(colours: Yuv[]): Yuv {
  return [0, 1, 2].map(
    (index) => colours.reduce((sum, colour) => sum + colour[index], 0) / colours.length,
  ) as Yuv;
}

function quantileOf(probes: Probe[], share: number): number {
  return Float32Array.from(probes, ({ bearing }) => bearing.distance).sort()[
    Math.floor(share * probes.length)
  ];
}

/** Whether a probe lies in a wide stretch of one solid colour, where a fold of fabric would be only a ridge. */
function isPlateau(frame: Cells, probes: Probes, at: number): boolean {
  const { isInWedge, bearing } = probes[at]!;
  const isLevel = (other: number): boolean =>
    Math.abs((probes[other]?.bearing.distance ?? 0) / bearing.distance - 1) < FLAT / 2;
  return !isInWedge && around(frame, at, PLATEAU_PROBES).every(isLevel);
}

/** The probes of smooth, sheer stretches, each with the likeliest reach of its stretch. */
export function findFabric(frame: Cells, probes: Probes): Map<number, number> {
  const probeAt = (at: number): Probe => probes[at]!;
  const reaches = new Map<number, number>();
  const patches = patchesOf(
    frame,
    (at) => (probes[at]?.unevenness ?? 1) < SMOOTH,
    (at, other) => fitOf(probeAt(at).bearing, probeAt(other).bearing, JOIN_NOISE) > LEAST_FIT,
  );
  for (const patch of patches) {
    const plainlySheer = patch
      .map(probeAt)
      .filter(({ isInWedge, unevenness }) => isInWedge && unevenness < SMOOTH / 2);
    if (plainlySheer.length < LEAST_FABRIC_PROBES) continue;
    const screen = meanOf(plainlySheer.map((probe) => probe.screen));
    const bearing = bearingOf(meanOf(plainlySheer.map((probe) => probe.colour)), screen);
    // A patch can creep into something solid through a blurred edge.
    const colour = colourAt(bearing, screen, likelyReach(bearing, screen, bearing.distance));
    const alike = patch.filter((at) => {
      const probe = probeAt(at);
      return (
        probe.isInWedge || fitOf(probe.bearing, bearingOf(colour, probe.screen), JOIN_NOISE / 2) > LEAST_FIT
      );
    });
    const plateau = alike.filter((at) => isPlateau(frame, probes, at));
    const solidFrom =
      plateau.length < LEAST_FABRIC_PROBES
        ? Infinity
        : (1 - 2 * FLAT) * quantileOf(plateau.map(probeAt), 0.1);
    const members = alike.filter((at) => probeAt(at).bearing.distance < solidFrom);
    if (plainlySheer.length < LEAST_SHEER_SHARE * members.length || members.length === 0) continue;
    const reach = likelyReach(bearing, screen, quantileOf(members.map(probeAt), 0.9));
    for (const at of members) reaches.set(at, reach);
  }
  return reaches;
}
