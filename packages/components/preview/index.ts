export { Filmstrip } from "./filmstrip";
export { nudgeLoopPoint, setLoopPoint, setLoopRange, useLoopRange } from "./loop-points";
export { askForBox, askForPoint, OnPicture, useLayerOutline, type PictureSize } from "./on-picture";
export {
  frameAtSide,
  pause,
  play,
  playhead,
  playRate,
  seekTo,
  useIsPlaying,
  usePlayheadMs,
} from "./playback";
export { usePreviewOverride } from "./preview-override";
export { useEngineEvent } from "./use-engine-event";
export { useThumbnails } from "./use-thumbnails";
export { useWaveform } from "./use-waveform";
export { runWork } from "./work";
