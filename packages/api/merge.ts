import { applyChanges, type Change } from "@/packages/timeline/changes";
import { clipEndMs } from "@/packages/timeline/queries";
import type { Clip, ProjectDocument, Slot } from "@/packages/timeline/schema";
import { EDGE_TOLERANCE_MS } from "@/packages/timeline/time";

/** One writer's changes, made without knowing what others have done since. */
export interface LiveEdit {
  changes: Change[];
  spares: Change[];
}

/** The tracks and assets that the changed clips stand on. */
export function sparesFor(document: ProjectDocument, changes: readonly Change[]): Change[] {
  const clips = changes.flatMap((change) => (change.list === "clips" && change.value ? [change.value] : []));
  return entriesUsedBy(clips, document);
}

function entriesUsedBy(clips: readonly Clip[], { tracks, assets }: ProjectDocument): Change[] {
  const trackIds = new Set(clips.map((clip) => clip.trackId));
  const assetIds = new Set(clips.map((clip) => clip.assetId));
  return [
    ...tracks
      .filter(({ id }) => trackIds.has(id))
      .map((value): Change => ({ list: "tracks", id: value.id, value })),
    ...assets
      .filter(({ id }) => assetIds.has(id))
      .map((value): Change => ({ list: "assets", id: value.id, value })),
  ];
}

/** A track or asset that one person removed while another used it comes back. */
function keepWhatClipsUse(document: ProjectDocument, before: ProjectDocument, spares: Change[]): Change[] {
  const trackIds = new Set(document.tracks.map(({ id }) => id));
  const assetIds = new Set(document.assets.map(({ id }) => id));
  const stranded = document.clips.filter(
    (clip) => !trackIds.has(clip.trackId) || !assetIds.has(clip.assetId),
  );
  if (stranded.length === 0) return [];
  const sources = applyChanges(applyChanges(before, spares), entriesUsedBy(stranded, before));
  return entriesUsedBy(stranded, sources).filter(
    (change) => change.list !== "project" && !(change.list === "tracks" ? trackIds : assetIds).has(change.id),
  );
}

/** Where two people each made a track for one slot, the first track takes the clips of both. */
function joinTracks(document: ProjectDocument): Change[] {
  const firstIds = new Map<Slot, string>();
  return document.tracks.flatMap((track): Change[] => {
    const trackId = firstIds.get(track.slot) ?? track.id;
    firstIds.set(track.slot, trackId);
    if (trackId === track.id) return [];
    const moves = document.clips
      .filter((clip) => clip.trackId === track.id)
      .map((clip): Change => ({ list: "clips", id: clip.id, value: { ...clip, trackId } }));
    return [{ list: "tracks", id: track.id, value: null }, ...moves];
  });
}

/** Of two clips that overlap, the later one moves on to the end of the earlier. */
function separateClips(document: ProjectDocument): Change[] {
  const endsMs = new Map<string, number>();
  const changes: Change[] = [];
  for (let clip of [...document.clips].sort((a, b) => a.startMs - b.startMs)) {
    const freeFromMs = endsMs.get(clip.trackId) ?? 0;
    if (freeFromMs > clip.startMs + 2 * EDGE_TOLERANCE_MS) {
      clip = { ...clip, startMs: Math.round(freeFromMs) };
      changes.push({ list: "clips", id: clip.id, value: clip });
    }
    endsMs.set(clip.trackId, clipEndMs(clip));
  }
  return changes;
}

/**
 * Applies an edit, last writer wins per entry, and mends what two valid edits can break together.
 * The server and every client run this same function, so a client can foresee the server's answer.
 * The changes returned are the edit's and then the mends.
 */
export function mergeEdit(
  before: ProjectDocument,
  edit: LiveEdit,
): { document: ProjectDocument; changes: Change[] } {
  let document = applyChanges(before, edit.changes);
  let { changes } = edit;
  const mends = [() => keepWhatClipsUse(document, before, edit.spares), joinTracks, separateClips];
  for (const mend of mends) {
    const mended = mend(document);
    document = applyChanges(document, mended);
    changes = changes.concat(mended);
  }
  return { document, changes };
}
