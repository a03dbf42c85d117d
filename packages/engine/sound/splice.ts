import type { Stereo } from "./contract";
import { fade, silence } from "./samples";

/** Short enough to keep a sound that starts on a cut within 2 ms of its place. */
export const JOIN_SAMPLES = 128;
/** How much sound `ringOut` learns from. */
export const HISTORY_SAMPLES = 1024;
const ORDER = 32;

/** Burg's method, whose predictor is always stable. */
function predictorOf(history: Float32Array): Float64Array {
  const forward = Float64Array.from(history);
  const backward = Float64Array.from(history);
  const weights = new Float64Array(ORDER + 1);
  weights[0] = 1;
  for (let order = 1; order <= ORDER; order++) {
    let cross = 0;
    let energy = 1e-12;
    for (let i = order; i < history.length; i++) {
      cross += forward[i] * backward[i - 1];
      energy += forward[i] * forward[i] + backward[i - 1] * backward[i - 1];
    }
    const reflection = (-2 * cross) / energy;
    for (let i = history.length - 1; i >= order; i--) {
      backward[i] = backward[i - 1] + reflection * forward[i];
      forward[i] += reflection * backward[i - 1];
    }
    const earlier = weights.slice();
    for (let i = 1; i <= order; i++) weights[i] += reflection * earlier[order - i];
  }
  return weights;
}

/**
 * How a sound that has just been cut off would have gone on, fading away. Added to the next sound's fade-in, it
 * makes a join with no click and no dip, and uses none of the sound that was cut away.
 */
export function ringOut(history: Stereo, sampleCount: number): Stereo {
  const tail = silence(sampleCount);
  history.forEach((past, channel) => {
    const weights = predictorOf(past);
    const signal = new Float64Array(ORDER + sampleCount);
    signal.set(past.subarray(-ORDER));
    for (let i = ORDER; i < signal.length; i++) {
      for (let lag = 1; lag <= ORDER; lag++) signal[i] -= weights[lag] * signal[i - lag];
    }
    tail[channel].set(signal.subarray(ORDER));
  });
  fade(tail, "out", 0, sampleCount);
  return tail;
}
