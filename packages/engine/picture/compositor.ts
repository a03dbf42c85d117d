import type { FramePlan, Layer } from "@/packages/tools/plan/layer";

export const COMPOSITOR_CHOICES = ["auto", "cpu", "gpu"] as const;
export type CompositorChoice = (typeof COMPOSITOR_CHOICES)[number];

/** A decoded picture as stored. The layer's asset gives the size at which it is shown, so a proxy fits as well. */
export interface SourcePicture {
  /** The same while the pixels are, so that stills and held frames are converted once. */
  key: string;
  /** Any pixel format, matrix and range; with straight alpha or none. Its owner closes it. */
  frame: VideoFrame;
  /** Clockwise, to make it upright. */
  rotationDegrees: 0 | 90 | 180 | 270;
  /** For blended slow motion: the next source frame and its share, 0 to 1. */
  next?: { key: string; frame: VideoFrame; share: number };
}

/** The picture of each media layer. A layer without one is left out. */
export type SourcePictures = ReadonlyMap<Layer, SourcePicture>;

export interface Compositor {
  readonly kind: "cpu" | "gpu";
  /**
   * A new frame of BT.709 limited-range planes at the plan's size, which the caller closes. Where nothing
   * touches the source frame, it shares that frame's pixels. One call at a time.
   */
  compose(plan: FramePlan, pictures: SourcePictures, timestampUs: number): Promise<VideoFrame>;
  dispose(): void;
}
