import type { MediaAsset } from "@/packages/timeline/schema";
import type { TimeRange } from "@/packages/timeline/time";
import type { AnalysisRequest } from "@/packages/tools/analysis";
import { spareRequest } from "@/packages/tools/smart/clip-path";
import { samplesIn } from "@/packages/tools/smart/footage";
import { steadyFrames, type SteadyFrame, type SteadySettings } from "@/packages/tools/smart/steady-path";
import type { TaskContext } from "../context";
import type { Handlers } from "../peer";

export interface SteadyReport {
  /** Enough of them for a graph. */
  frames: SteadyFrame[];
  /** The largest of any shot. */
  zoom: number;
  hasAnythingToTrack: boolean;
}

export interface AnalysisTasks {
  analyse(input: AnalysisRequest): unknown;
  /** What stabilising does to a range. It is worked out here because a long path is too much for a phone's interface. */
  reportSteadying(input: { asset: MediaAsset; range: TimeRange; settings: SteadySettings }): SteadyReport;
}

const GRAPH_POINTS = 400;

export const analysisTasks: Handlers<AnalysisTasks, TaskContext> = {
  analyse: (request, context) => context.analysis.ensure(request, context),
  async reportSteadying({ asset, range, settings }, context) {
    const samples = await context.analysis.ensure(spareRequest(asset, range), context);
    const frames = samplesIn(steadyFrames(samples, range, settings, asset.width / asset.height), range);
    const stride = Math.ceil(frames.length / GRAPH_POINTS);
    return {
      frames: frames.filter((_, index) => index % stride === 0),
      zoom: frames.reduce((most, { zoom }) => Math.max(most, zoom), 1),
      hasAnythingToTrack: samples.some(({ tracked }) => tracked),
    };
  },
};
