import type { FramePlan, Layer } from "@/packages/tools/plan/layer";
import { visibleLayers } from "@/packages/tools/plan/visibility";

/** Footage that moves on by no more than this has not jumped. */
const SEAMLESS_MS = 100;

function footageIn(plan: FramePlan): Layer[] {
  return visibleLayers(plan).filter(({ source }) => source.kind !== "raster");
}

function lookOf(layer: Partial<Layer>): string {
  return JSON.stringify({ ...layer, id: "", source: { ...layer.source, sourceMs: 0 } });
}

/** Whether a fade, a transition or an animated effect moves on between two frames. */
export function isAnimating(before: FramePlan, after: FramePlan): boolean {
  return footageIn(before).map(lookOf).join() !== footageIn(after).map(lookOf).join();
}

/** Whether they do so by more than moving the picture. */
export function isRecolouring(before: FramePlan, after: FramePlan): boolean {
  const coloursOf = (plan: FramePlan): string =>
    footageIn(plan)
      .map((layer) => lookOf({ ...layer, geometry: undefined }))
      .join();
  return coloursOf(before) !== coloursOf(after);
}

function carriesOn(before: Layer, after: Layer): boolean {
  if (before.id === after.id) return true;
  if (before.source.kind !== "media" || after.source.kind !== "media") return false;
  return (
    Math.abs(after.source.sourceMs - before.source.sourceMs) <= SEAMLESS_MS &&
    lookOf(before) === lookOf(after)
  );
}

/**
 * Whether the picture changes all at once, which a mere split does not make it do. A cut needs a key frame:
 * an encoder that judges by brightness alone would keep patches of the old colours.
 */
export function isCut(before: FramePlan, after: FramePlan): boolean {
  const [earlier, later] = [footageIn(before), footageIn(after)];
  return earlier.length !== later.length || later.some((layer, index) => !carriesOn(earlier[index], layer));
}
