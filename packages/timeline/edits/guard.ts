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

function checkLimits(after: ProjectDocument, changes: readonly Change[]): void {
  for (const list of ["assets", "clips", "graphics", "markers"] as const) {
    if (after[list].length > LIMITS[list]) throw new EditorError("tooMany", { limit: LIMITS[list] });
  }
  for (const change of changes) {
    if ((change.list !== "clips" && change.list !== "graphics") || !change.value) continue;
    if (itemRange(change.value).endMs > LIMITS.durationMs) throw new EditorError("timelineTooLong");
    if (change.value.effects.length > LIMITS.effectsPerClip) {
      throw new EditorError("tooMany", { limit: LIMITS.effectsPerClip });
    }
  }
}

/** The rules that hold for every edit, whoever wrote it. */
export function checkEdit(before: ProjectDocument, after: ProjectDocument, changes: readonly Change[]): void {
  checkLocks(before, changes);
  checkLimits(after, changes);
}
