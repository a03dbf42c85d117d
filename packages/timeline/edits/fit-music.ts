import { assetOf, clipEndMs, trackInSlot } from "../queries";
import type { ProjectDocument } from "../schema";
import { EDGE_TOLERANCE_MS } from "../time";
import type { Edit } from "./edit";
import { MAIN_SLOT } from "./tracks";
import { trimItem } from "./trim";

/** Where the main track ends; 0 while it is empty. */
export function pictureEndMs(document: ProjectDocument): number {
  const mainId = trackInSlot(document, MAIN_SLOT)?.id;
  return document.clips.reduce(
    (endMs, clip) => (clip.trackId === mainId ? Math.max(endMs, clipEndMs(clip)) : endMs),
    0,
  );
}

/**
 * Keeps the music on A1 from running on over black when an edit changes the main track's length. Music that
 * ended with the picture goes on doing so, and music that was drawn out past it is left as it is.
 */
export function withMusicFitted(edit: Edit): Edit {
  return (before, context) => {
    const after = edit(before, context);
    const track = trackInSlot(after, "A1");
    if (!track || track.locked || after.clips === before.clips) return after;
    const [wasMs, nowMs] = [pictureEndMs(before), pictureEndMs(after)];
    const last = after.clips
      .filter(({ trackId, startMs }) => trackId === track.id && startMs < nowMs)
      .sort((a, b) => a.startMs - b.startMs)
      .at(-1);
    if (wasMs === nowMs || !last || !before.clips.includes(last) || assetOf(after, last)?.kind !== "audio")
      return after;
    const endMs = clipEndMs(last);
    const endedWithIt = Math.abs(endMs - wasMs) <= EDGE_TOLERANCE_MS;
    const sticksOutAnew = endMs > nowMs && (endMs < wasMs || wasMs === 0);
    return endedWithIt || sticksOutAnew
      ? trimItem(last.id, "end", nowMs - endMs, false)(after, context)
      : after;
  };
}
