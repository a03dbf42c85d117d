import { EditorError } from "../errors";
import { assetOf, clipsOnTrack } from "../queries";
import type { Clip, MediaAsset, ProjectDocument, Slot } from "../schema";
import { addAssets } from "./add";
import type { Edit, EditContext } from "./edit";
import {
  findItems,
  groupByTrack,
  isClip,
  spanOf,
  startingAt,
  withItems,
  withoutItems,
  type Item,
} from "./items";
import { packed, placeInGap, rippleIn, rippleOut } from "./place";
import { ensureTrack, isMainTrack, MAIN_SLOT, slotAccepts } from "./tracks";

function slotOf(document: ProjectDocument, trackId: string): Slot {
  return document.tracks.find(({ id }) => id === trackId)!.slot;
}

/** Puts clips, in timeline order, on a track. Where the main track ripples, they go in at its nearest cut. */
function land(
  document: ProjectDocument,
  clips: readonly Clip[],
  slot: Slot,
  ripple: boolean,
  context: EditContext,
): ProjectDocument {
  if (!clips.every((clip) => slotAccepts(slot, assetOf(document, clip)!))) {
    throw new EditorError("wrongTrack", { slot });
  }
  const [edited, { id: trackId }] = ensureTrack(document, slot, context);
  const landed = clips.map((clip) => (clip.trackId === trackId ? clip : { ...clip, trackId }));
  return ripple && slot === MAIN_SLOT
    ? rippleIn(edited, landed, clips[0].startMs)
    : placeInGap(edited, landed);
}

export interface Move {
  byMs: number;
  /** Used where all the clips come from one track. */
  toSlot?: Slot;
  /** The main track closes up behind the clips and opens up for them. */
  ripple: boolean;
}

/** No clip is ever overwritten: one that would cover another takes the nearest gap. */
export function moveItems(ids: readonly string[], { byMs, toSlot, ripple }: Move): Edit {
  return (document, context) => {
    const items = findItems(document, ids);
    if (items.length === 0) return document;
    const movedMs = Math.max(byMs, -spanOf(items).startMs);
    const moved = <Kind extends Item>(item: Kind): Kind => startingAt(item, item.startMs + movedMs);
    const groups = groupByTrack(items.filter(isClip));
    let edited = withItems(document, items.filter((item) => !isClip(item)).map(moved));
    for (const [trackId, clips] of groups) {
      const lift = ripple && isMainTrack(document, trackId) ? rippleOut : withoutItems;
      const slot = (groups.size === 1 && toSlot) || slotOf(document, trackId);
      edited = land(lift(edited, clips), clips.map(moved), slot, ripple, context);
    }
    // A clip that ends up where it was is not a change.
    const originals = new Map(document.clips.map((clip) => [clip.id, clip]));
    const settled = edited.clips.map((clip) => {
      const original = originals.get(clip.id)!;
      return original.trackId === clip.trackId ? startingAt(original, clip.startMs) : clip;
    });
    return withItems({ ...edited, clips: document.clips }, settled);
  };
}

/** With `ripple`, later clips of the same track close the hole. */
export function removeItems(ids: readonly string[], ripple: boolean): Edit {
  return (document) => {
    const items = findItems(document, ids);
    return withoutItems(ripple ? rippleOut(document, items.filter(isClip)) : document, items);
  };
}

export function closeGaps(trackId: string): Edit {
  return (document) => withItems(document, packed(clipsOnTrack(document, trackId), 0));
}

/** Moves a clip to another place in its track's order. The clips between close up. */
export function reorderClip(trackId: string, fromIndex: number, toIndex: number): Edit {
  return (document) => {
    const clips = clipsOnTrack(document, trackId);
    if (!clips[fromIndex] || !clips[toIndex]) return document;
    const first = Math.min(fromIndex, toIndex);
    const { startMs } = clips[first];
    clips.splice(toIndex, 0, ...clips.splice(fromIndex, 1));
    return withItems(document, packed(clips.slice(first, Math.max(fromIndex, toIndex) + 1), startMs));
  };
}

/** Copied items, with what they need if their track or media is undone before they are pasted. */
export interface Clipboard {
  items: Item[];
  slots: Record<string, Slot>;
  assets: MediaAsset[];
}

export function copyItems(document: ProjectDocument, ids: readonly string[]): Clipboard {
  const items = findItems(document, ids);
  const assetIds = new Set(items.filter(isClip).map(({ assetId }) => assetId));
  return {
    items,
    slots: Object.fromEntries(document.tracks.map(({ id, slot }) => [id, slot])),
    assets: document.assets.filter(({ id }) => assetIds.has(id)),
  };
}

export function pasteItems({ items, slots, assets }: Clipboard, atMs: number, ripple: boolean): Edit {
  return (document, context) => {
    if (items.length === 0) return document;
    const byMs = atMs - spanOf(items).startMs;
    const copies = items.map((item) => ({ ...startingAt(item, item.startMs + byMs), id: context.newId() }));
    const graphics = copies.filter((item) => !isClip(item));
    let edited = withItems(addAssets(assets)(document, context), graphics);
    for (const [trackId, clips] of groupByTrack(copies.filter(isClip))) {
      edited = land(edited, clips, slots[trackId], ripple, context);
    }
    return edited;
  };
}

/** The copies follow the originals. */
export function duplicateItems(ids: readonly string[]): Edit {
  return (document, context) => {
    const clipboard = copyItems(document, ids);
    if (clipboard.items.length === 0) return document;
    return pasteItems(clipboard, spanOf(clipboard.items).endMs, true)(document, context);
  };
}
