import type { Size } from "@/packages/timeline/queries";
import { countLeading, EDGE_TOLERANCE_MS } from "@/packages/timeline/time";
import type { AnalysisLookup } from "../analysis";
import { bindTool, type BoundTool } from "../bind";
import { captionLayers } from "../graphics/caption-layers";
import type { PictureContext } from "../tool";
import { plainLayer, type FramePlan, type Layer } from "./layer";
import type { PlannedTrack, RenderPlan } from "./render-plan";

export type FrameContext = Pick<PictureContext, "document" | "output" | "timelineMs" | "analysis">;

function withEffects(layer: Layer, effects: BoundTool[], context: PictureContext): Layer {
  for (const { tool, valuesAt } of effects) tool.picture?.(layer, valuesAt(context.sourceMs), context);
  return layer;
}

function trackLayers({ slot, clips }: PlannedTrack, frame: FrameContext): Layer[] {
  const edgeMs = frame.timelineMs + EDGE_TOLERANCE_MS;
  const planned = clips[countLeading(clips, ({ startMs }) => startMs <= edgeMs) - 1];
  if (!slot.startsWith("V") || !planned || edgeMs >= planned.endMs || planned.asset.kind === "audio")
    return [];
  const { clip, asset, map } = planned;
  const localMs = frame.timelineMs - planned.startMs;
  const sourceMs = map.sourceAt(localMs);
  const layer = plainLayer(clip.id, { kind: "media", asset, sourceMs, blendFrames: false });
  return [
    withEffects(layer, planned.effects, {
      ...frame,
      localMs,
      sourceMs,
      durationMs: map.durationMs,
      clip,
      asset,
    }),
  ];
}

function graphicLayers(frame: FrameContext): Layer[] {
  const edgeMs = frame.timelineMs + EDGE_TOLERANCE_MS;
  return frame.document.graphics
    .filter(({ startMs, durationMs }) => startMs <= edgeMs && edgeMs < startMs + durationMs)
    .flatMap((graphic) => {
      const localMs = frame.timelineMs - graphic.startMs;
      const context = { ...frame, localMs, sourceMs: localMs, durationMs: graphic.durationMs };
      const own = bindTool(graphic);
      const source = own.tool.graphic?.(own.valuesAt(localMs), context);
      const effects = graphic.effects.filter((effect) => effect.enabled).map(bindTool);
      return source ? [withEffects(plainLayer(graphic.id, source), [own, ...effects], context)] : [];
    });
}

/** What the frame at `timelineMs` shows. A media layer shows the source frame on screen 1 ms after its `sourceMs`. */
export function planFrame(
  plan: RenderPlan,
  timelineMs: number,
  output: Size,
  analysis: AnalysisLookup,
): FramePlan {
  const frame = { document: plan.document, output, timelineMs, analysis };
  const layers = [
    ...plan.tracks.flatMap((track) => trackLayers(track, frame)),
    ...graphicLayers(frame),
    ...captionLayers(frame),
  ];
  return { widthPx: output.widthPx, heightPx: output.heightPx, timelineMs, layers };
}
