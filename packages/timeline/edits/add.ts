import { EditorError } from "../errors";
import { STILL_DURATION_MS } from "../limits";
import { trackInSlot } from "../queries";
import type { Clip, MediaAsset, ProjectDocument, Slot } from "../schema";
import { EDGE_TOLERANCE_MS } from "../time";
import { inSequence, requireTier, type Edit, type EditContext } from "./edit";
import { pictureEndMs, withMusicFitted } from "./fit-music";
import { getClip, withItems } from "./items";
import { gapsOnTrack, rippleIn } from "./place";
import { adoptFormat } from "./project";
import { ensureTrack, MAIN_SLOT, MUSIC_SLOTS, OVERLAY_SLOTS, slotAccepts, slotTier } from "./tracks";
import { updateClip } from "./update";

/** Small enough to show what lies under it, so it is clear that there are two pictures. */
const OVERLAY_SCALE = 0.5;
/** A gap shorter than this is no room for a clip. */
const MIN_ROOM_MS = 100;

export function hasPicture({ kind }: MediaAsset): boolean {
  return kind === "video" || kind === "image";
}

/** Adds assets to the project's media, without putting them on the timeline. */
export function addAssets(assets: readonly MediaAsset[]): Edit {
  return (document, context) => {
    const known = new Set(document.assets.map(({ id }) => id));
    const added = assets.filter(({ id }) => !known.has(id));
    if (added.length === 0) return document;
    const first = document.assets.some(hasPicture) ? undefined : added.find(hasPicture);
    const edited = { ...document, assets: [...document.assets, ...added] };
    return first ? adoptFormat(first)(edited, context) : edited;
  };
}

export function newClip(asset: MediaAsset, trackId: string, startMs: number, context: EditContext): Clip {
  const outMs = asset.kind === "image" ? STILL_DURATION_MS : asset.durationMs;
  return {
    id: context.newId(),
    trackId,
    assetId: asset.id,
    inMs: 0,
    outMs,
    startMs,
    speedKeyframes: [],
    effects: [],
  };
}

function insertOn(slot: Slot, assets: readonly MediaAsset[], nearMs: number): Edit {
  return (document, context) => {
    if (assets.length === 0) return document;
    const [edited, track] = ensureTrack(document, slot, context);
    const clips = assets.map((asset) => newClip(asset, track.id, 0, context));
    return rippleIn(edited, clips, Math.min(nearMs, gapsOnTrack(edited, track.id).at(-1)!.startMs));
  };
}

/** Cuts the sound that an edit adds where the main track ends. Its handle can draw it out again. */
function endingWithPicture(edit: Edit): Edit {
  return (document, context) => {
    const edited = edit(document, context);
    const endMs = pictureEndMs(edited);
    const known = new Set(document.clips.map(({ id }) => id));
    const cut = edited.clips
      .filter(
        ({ id, startMs, outMs }) =>
          !known.has(id) && startMs + MIN_ROOM_MS < endMs && startMs + outMs > endMs,
      )
      .map((clip) => ({ ...clip, outMs: endMs - clip.startMs }));
    return withItems(edited, cut);
  };
}

/** Pictures go into the main track at the cut nearest to a time, and sound at the end of A1. */
export function insertAssets(assets: readonly MediaAsset[], nearMs: number): Edit {
  const sounds = assets.filter(({ kind }) => kind === "audio");
  return inSequence([
    addAssets(assets),
    withMusicFitted(insertOn(MAIN_SLOT, assets.filter(hasPicture), nearMs)),
    endingWithPicture(insertOn("A1", sounds, Infinity)),
  ]);
}

export function appendAssets(assets: readonly MediaAsset[]): Edit {
  return insertAssets(assets, Infinity);
}

/** How long a clip that starts at a time could be. */
export function roomAt(document: ProjectDocument, slot: Slot, atMs: number): number {
  const track = trackInSlot(document, slot);
  if (!track) return Infinity;
  if (track.locked) return 0;
  const gap = gapsOnTrack(document, track.id).find(({ endMs }) => endMs > atMs);
  return gap && gap.startMs <= atMs + EDGE_TOLERANCE_MS ? gap.endMs - atMs : 0;
}

/** The first of these slots that is free at a time. Throws where there is none, or it needs Pro. */
export function freeSlotAt(
  document: ProjectDocument,
  slots: readonly Slot[],
  atMs: number,
  context: Pick<EditContext, "tier">,
  neededMs = MIN_ROOM_MS,
): Slot {
  const slot = slots.find((candidate) => roomAt(document, candidate, atMs) >= neededMs);
  if (!slot) throw new EditorError("noFreeTrack");
  requireTier(slotTier(slot), context);
  return slot;
}

/** Starts a clip at a time on the first of the slots that is free then, cut short if the next clip is near. */
function placeAsset(
  asset: MediaAsset,
  slots: readonly Slot[],
  atMs: number,
  effects: Clip["effects"] = [],
): Edit {
  return (document, context) => {
    const slot = freeSlotAt(document, slots, atMs, context);
    if (!slotAccepts(slot, asset)) throw new EditorError("wrongTrack", { slot });
    const [edited, track] = ensureTrack(addAssets([asset])(document, context), slot, context);
    const clip = newClip(asset, track.id, atMs, context);
    const outMs = Math.min(clip.outMs, roomAt(document, slot, atMs));
    return withItems(edited, [{ ...clip, outMs, effects }]);
  };
}

export function addOverlay(asset: MediaAsset, atMs: number, slots: readonly Slot[] = OVERLAY_SLOTS): Edit {
  return placeAsset(asset, slots, atMs, [
    { type: "transform", params: { scale: OVERLAY_SCALE }, enabled: true },
  ]);
}

export function addSound(asset: MediaAsset, atMs: number, slots: readonly Slot[] = MUSIC_SLOTS): Edit {
  return endingWithPicture(placeAsset(asset, slots, atMs));
}

/** Other media in the clip's place, with its effects and, where the new media is long enough, its length. */
export function replaceClipAsset(clipId: string, asset: MediaAsset): Edit {
  return (document, context) => {
    const { trackId, inMs, outMs } = getClip(document, clipId);
    const { slot } = document.tracks.find(({ id }) => id === trackId)!;
    if (!slotAccepts(slot, asset)) throw new EditorError("wrongTrack", { slot });
    const availableMs = asset.kind === "image" ? Infinity : asset.durationMs;
    const lengthMs = Math.min(outMs - inMs, availableMs);
    // Keyframes are in source time, so the same range keeps them where they were.
    const newInMs = Math.min(inMs, availableMs - lengthMs);
    const replaced = { assetId: asset.id, inMs: newInMs, outMs: newInMs + lengthMs };
    return inSequence([addAssets([asset]), updateClip(clipId, (clip) => ({ ...clip, ...replaced }))])(
      document,
      context,
    );
  };
}

/** Points an asset at another file. Its clips stay as they are. */
export function relinkAsset(assetId: string, found: MediaAsset): Edit {
  return (document) => ({
    ...document,
    assets: document.assets.map((asset) => {
      if (asset.id !== assetId) return asset;
      if (asset.kind !== found.kind) throw new EditorError("wrongMedia");
      return { ...found, id: assetId };
    }),
  });
}
