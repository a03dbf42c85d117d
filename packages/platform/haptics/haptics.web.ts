import type { Haptics } from "./types";

function vibrate(durationMs: number): void {
  // Before the first touch, a browser refuses and logs an error.
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(durationMs);
}

export const haptics: Haptics = { tick: () => vibrate(4), tap: () => vibrate(8), success: () => vibrate(24) };
