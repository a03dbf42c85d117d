import * as Audio from "expo-audio";
import { microphone } from "@/packages/platform/microphone";

const mockCalls: unknown[] = [];

jest.mock("expo-audio", () => ({
  RecordingPresets: jest.requireActual("expo-audio/src/RecordingConstants").RecordingPresets,
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: async ({ allowsRecording }) => mockCalls.push(allowsRecording),
  AudioModule: {
    AudioRecorder: jest.fn(() => ({
      uri: "file:///cache/take.m4a",
      getStatus: () => ({ metering: -18 }),
      prepareToRecordAsync: async () => mockCalls.push("prepare"),
      record: () => mockCalls.push("record"),
      stop: async () => mockCalls.push("stop"),
      release: () => mockCalls.push("release"),
    })),
  },
}));

beforeEach(() => void mockCalls.splice(0));

test("a take is recorded as AAC, and the microphone is let go afterwards", async () => {
  const recording = await microphone.record();
  expect(recording.levelDb()).toBe(-18);
  expect(await recording.stop()).toBe("file:///cache/take.m4a");
  expect(mockCalls).toEqual([true, "prepare", "record", "stop", "release", false]);
  expect(Audio.AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ extension: ".m4a", outputFormat: "aac " }),
  );
});

test("without permission nothing is opened", async () => {
  jest.mocked(Audio.requestRecordingPermissionsAsync).mockResolvedValueOnce({ granted: false });
  await expect(microphone.record()).rejects.toThrow("microphoneRefused");
  expect(mockCalls).toEqual([]);
});
