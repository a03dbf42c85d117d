import { performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";
import { haptics } from "@/packages/platform/haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  performAndroidHapticsAsync: jest.fn(() => Promise.reject(new Error("not on this version"))),
  selectionAsync: jest.fn(async () => {}),
}));

test("Android gets the system's touch feedback, and may refuse it", () => {
  haptics.tick();
  jest.replaceProperty(Platform, "OS", "android");
  haptics.tick();
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect(jest.mocked(performAndroidHapticsAsync).mock.calls).toEqual([["clock-tick"]]);
});
