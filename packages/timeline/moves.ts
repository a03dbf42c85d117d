import type { Change } from "./changes";
import { startingAt } from "./edits/items";
import type { Clip, ProjectDocument } from "./schema";

/** Clips that only start at another time. A ripple makes these by the thousand, and so they are cheap to send. */
export interface Moves {
  ids: string[];
  startsMs: number[];
}

function isOnlyMoved(was: Clip, now: Clip): boolean {
  let fieldCount = 0;
  for (const name in now) {
    if (name !== "startMs" && now[name as keyof Clip] !== was[name as keyof Clip]) return false;
    fieldCount++;
  }
  return fieldCount === Object.keys(was).length;
}

/** Takes the moves out of changes that `changesBetween` found from `before`. */
export function separateMoves(
  before: ProjectDocument,
  all: readonly Change[],
): { changes: Change[]; moves: Moves } {
  const moves: Moves = { ids: [], startsMs: [] };
  const earlier = new Map<string, Clip>();
  for (const clip of before.clips) earlier.set(clip.id, clip);
  const changes = all.filter((change) => {
    if (change.list !== "clips" || !change.value) return true;
    const was = earlier.get(change.id);
    if (!was || !isOnlyMoved(was, change.value)) return true;
    moves.ids.push(change.id);
    moves.startsMs.push(change.value.startMs);
    return false;
  });
  return { changes, moves };
}

export function movesAsChanges({ clips }: ProjectDocument, { ids, startsMs }: Moves): Change[] {
  const startsById = new Map(ids.map((id, index) => [id, startsMs[index]]));
  return clips
    .filter(({ id }) => startsById.has(id))
    .map((clip) => ({ list: "clips", id: clip.id, value: startingAt(clip, startsById.get(clip.id)!) }));
}
