import * as Native from "expo-haptics";
import type { Haptics } from "./types";

/** A device without a motor refuses, which is nothing to report. */
function play(effect: Promise<void>): void {
  effect.catch(() => {});
}

export const haptics: Haptics = {
  tick: () => play(Native.selectionAsync()),
  tap: () => play(Native.impactAsync(Native.ImpactFeedbackStyle.Light)),
  success: () => play(Native.notificationAsync(Native.NotificationFeedbackType.Success)),
};
