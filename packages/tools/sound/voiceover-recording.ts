import { addAssets, ensureTrack, newClip, roomAt, withItems, type Edit } from "@/packages/timeline/edits";
import type { MediaAsset, ProjectDocument } from "@/packages/timeline/schema";
import { defineTool } from "../tool";

const VOICE_SLOT = "A4";
const MIN_TAKE_MS = 100;

export const voiceoverRecording = defineTool({
  key: "voiceoverRecording",
  tier: "pro",
  group: "sound",
  icon: "mic",
  appliesTo: ["project"],
  use: "panel",
  params: {},
});

export function hasRoomForTake(document: ProjectDocument, timelineMs: number): boolean {
  return roomAt(document, VOICE_SLOT, timelineMs) >= MIN_TAKE_MS;
}

/**
 * Puts a take on the voice track without its first `leadMs`, and as far as the next take. If its place has been
 * filled meanwhile, it still joins the project's media.
 */
export function placeTake(asset: MediaAsset, timelineMs: number, leadMs: number): Edit {
  return (document, context) => {
    const [edited, track] = ensureTrack(addAssets([asset])(document, context), VOICE_SLOT, context);
    if (!hasRoomForTake(edited, timelineMs)) return edited;
    const inMs = Math.round(Math.min(leadMs, asset.durationMs / 2));
    const outMs = Math.min(asset.durationMs, inMs + roomAt(edited, VOICE_SLOT, timelineMs));
    return withItems(edited, [{ ...newClip(asset, track.id, timelineMs, context), inMs, outMs }]);
  };
}
