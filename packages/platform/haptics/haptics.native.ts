import * as Native from "expo-haptics";
import { Platform } from "react-native";
import type { Haptics } from "./types";

/**
 * On Android, the calls made for iOS buzz the motor for 50 ms or more, even with touch feedback switched off.
 * A device without a motor, or without that effect, refuses, which is nothing to report.
 */
function play(onAndroid: Native.AndroidHaptics, onIos: () => Promise<void>): void {
  (Platform.OS === "android" ? Native.performAndroidHapticsAsync(onAndroid) : onIos()).catch(() => {});
}

export const haptics: Haptics = {
  tick: () => play(Native.AndroidHaptics.Clock_Tick, Native.selectionAsync),
  tap: () =>
    play(Native.AndroidHaptics.Virtual_Key, () => Native.impactAsync(Native.ImpactFeedbackStyle.Light)),
  success: () =>
    play(Native.AndroidHaptics.Confirm, () =>
      Native.notificationAsync(Native.NotificationFeedbackType.Success),
    ),
};
