import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { Platform } from "react-native";
import { EditorError } from "@/packages/timeline/errors";
import type { Microphone } from "./types";

const { extension, bitRate, ios, android } = RecordingPresets.HIGH_QUALITY;
/** Flat, as the native recorder takes them. */
const OPTIONS = {
  extension,
  bitRate,
  sampleRate: 48_000,
  numberOfChannels: 1,
  isMeteringEnabled: true,
  ...(Platform.OS === "ios" ? ios : android),
};

/** The preview plays in a web view, which must not be interrupted. */
function allowRecording(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: "mixWithOthers" });
}

export const microphone: Microphone = {
  async record() {
    if (!(await requestRecordingPermissionsAsync()).granted) throw new EditorError("microphoneRefused");
    await allowRecording(true);
    // Not `useAudioRecorder`, which would drop the take when its panel closes.
    const recorder = new AudioModule.AudioRecorder(OPTIONS);
    const release = (): Promise<void> => {
      recorder.release();
      return allowRecording(false);
    };
    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch {
      await release();
      throw new EditorError("microphoneMissing");
    }
    return {
      levelDb: () => recorder.getStatus().metering ?? -Infinity,
      async stop() {
        try {
          await recorder.stop();
          return recorder.uri!;
        } finally {
          await release();
        }
      },
    };
  },
};
