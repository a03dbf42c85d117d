import { readdirSync } from "node:fs";
import { join } from "node:path";
import type { ConfigContext, ExpoConfig } from "expo/config";
import { withAppDelegate } from "expo/config-plugins";
import { version } from "./package.json";
import { palettes } from "./theme.config";

const APP_ID = "app.browservideoeditor";
const photosPermission = "Import videos and photos to edit. They stay on this device.";
const microphonePermission = "Record a voiceover for your video.";

const LAUNCHED = "return super.application(application, didFinishLaunchingWithOptions: launchOptions)";
const LEAVE_OUT_OF_BACKUPS = `var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupRule = URLResourceValues()
    backupRule.isExcludedFromBackup = true
    try? documents.setResourceValues(backupRule)
    `;

/** What `allowBackup: false` does on Android. iOS has no such setting, only a mark that the app puts on its folder. */
function withoutIosBackups(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (!contents.includes(LEAVE_OUT_OF_BACKUPS)) {
      project.modResults.contents = contents.replace(LAUNCHED, LEAVE_OUT_OF_BACKUPS + LAUNCHED);
    }
    return project;
  });
}

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const locales = readdirSync(join(projectRoot, "packages/i18n/locales")).map((name) =>
    name.replace(".json", ""),
  );
  return withoutIosBackups({
    name: "Video Editor",
    slug: "browser-video-editor",
    scheme: "videoeditor",
    version,
    icon: "./assets/icon.png",
    userInterfaceStyle: "automatic",
    ios: { bundleIdentifier: APP_ID, supportsTablet: true },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: "./assets/icon-mark.png",
        monochromeImage: "./assets/icon-mark.png",
        backgroundColor: palettes.light.primary,
      },
      // A backup would upload footage, and keep it past a deletion.
      allowBackup: false,
      blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    },
    web: { bundler: "metro", output: "single" },
    plugins: [
      ["expo-audio", { microphonePermission, enableBackgroundPlayback: false }],
      ["expo-image-picker", { photosPermission, microphonePermission, cameraPermission: false }],
      // The app turns right to left by itself, with no restart, so the system must not turn it as well.
      ["expo-localization", { supportedLocales: locales, supportsRTL: false }],
      [
        "expo-media-library",
        // From Android 13 the system's picker needs no permission, and saving needs none either.
        {
          photosPermission,
          savePhotosPermission: "Save the videos that you export.",
          granularPermissions: [],
        },
      ],
      ["expo-notifications", { icon: "./assets/icon-mark.png", color: palettes.light.primary }],
      ["expo-secure-store", { faceIDPermission: false }],
      "expo-video",
      "expo-web-browser",
    ],
  });
}
