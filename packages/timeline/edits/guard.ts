import type { Change } from "../changes";
import { EditorError } from "../errors";
import { LIMITS } from "../limits";
import type { ProjectDocument } from "../schema";
import { itemRange } from "./items";

function checkLocks(before: ProjectDocument, changes: readonly Change[]): void {
  for (const { id: trackId, slot } of before.tracks.filter(({ locked }) => locked)) {
    const clipIds = new Set(before.clips.filter((clip) => clip.trackId === trackId).map(({ id }) => id));
    const touches = (change: Change): boolean =>
      change.list === "clips"
        ? clipIds.has(change.id) || change.value?.trackId === trackId
        : change.list === "captions" && slot === "CAP";
    if (changes.some(touches)) throw new EditorError("trackLocked", { slot });
  }
}

function checkCount({ length }: readonly unknown[], limit: number): void {
  if (length > limit) throw new EditorError("tooMany", { limit });
}

/** A document past any of these would be saved, and then refused when it is next opened. */
function checkLimits(after: ProjectDocument, changes: readonly Change[]): void {
  for (const list of ["assets", "clips", "graphics", "markers"] as const)
    checkCount(after[list], LIMITS[list]);
  checkCount(after.captions, LIMITS.graphics);
  for (const change of changes) {
    if (!change.value) continue;
    if (change.list === "captions") checkCount(change.value.words, LIMITS.captionWords);
    if (change.list === "clips") checkCount(change.value.speedKeyframes, LIMITS.keyframes);
    if (change.list !== "clips" && change.list !== "graphics") continue;
    if (itemRange(change.value).endMs > LIMITS.durationMs) throw new EditorError("timelineTooLong");
    checkCount(change.value.effects, LIMITS.effectsPerClip);
  }
}

/** The rules that hold for every edit, whoever wrote it. */
export function checkEdit(before: ProjectDocument, after: ProjectDocument, changes: readonly Change[]): void {
  checkLocks(before, changes);
  checkLimits(after, changes);
}
