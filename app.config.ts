import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APP_ID = "app.browservideoeditor";

const config: ExpoConfig = {
  name: "Video Editor",
  slug: "browser-video-editor",
  scheme: "videoeditor",
  version,
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { bundler: "metro", output: "single" },
};

export default config;
