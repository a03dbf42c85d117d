// What a tool compiles to, without an engine.
import { parseDocument } from "@/packages/timeline/parse";
import { frameSize } from "@/packages/timeline/queries";
import type { ProjectDocument } from "@/packages/timeline/schema";
import { planFrame } from "@/packages/tools/plan/frame-plan";
import type { Rgb } from "@/packages/tools/plan/layer";
import { compilePlan } from "@/packages/tools/plan/render-plan";

export const VIDEO = {
  id: "video",
  localUri: "media/video.mp4",
  width: 1920,
  height: 1080,
  durationMs: 60_000,
  fps: 30,
};

/** Clips are of VIDEO, on V1 and ten seconds long, unless they say otherwise. */
export function documentWith(
  clips: object[],
  { project = {}, assets = [] as object[], ...rest } = {},
): ProjectDocument {
  return parseDocument({
    formatVersion: 1,
    project: { id: "project", ...project },
    assets: [VIDEO, ...assets],
    tracks: ["V1", "V2", "A1"].map((slot) => ({ id: slot, slot })),
    clips: clips.map((clip, index) => ({
      id: `clip${index}`,
      trackId: "V1",
      assetId: "video",
      outMs: 10_000,
      ...clip,
    })),
    ...rest,
  });
}

/** `measured` answers every analysis. */
export function layersAt(document: ProjectDocument, timelineMs: number, measured?: unknown) {
  return planFrame(
    compilePlan(document),
    timelineMs,
    frameSize(document.project.aspect, 1080),
    () => measured as never,
  ).layers;
}

export const layerWith = (type: string, params: object = {}, timelineMs = 0) =>
  layersAt(documentWith([{ effects: [{ type, params }] }]), timelineMs)[0];

/** A tool's grade as a function of colours, clamped as the engine does. */
export function gradeOf(type: string, params: object = {}) {
  const steps = layerWith(type, params).colour;
  return (colour: readonly number[]): Rgb => {
    const result = [...colour] as Rgb;
    for (const step of steps) step.apply(result);
    return result.map((value) => Math.max(0, Math.min(1, value))) as Rgb;
  };
}
