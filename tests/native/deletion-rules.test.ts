import { readdirSync, readFileSync } from "node:fs";
import { MEDIA_FOLDERS } from "@/packages/engine/files";
import { DEVICE_STORES } from "@/packages/store/privacy/device-stores";

/** Every way to keep something on a phone or in a browser. */
const KEEPS_DATA =
  /\b(local|session)Storage\b|\bindexedDB\b|idb-keyval|\bcaches\.\w|getDirectory\(|\.cookie\b|cookieStore|Paths\.(document|cache)|(document|cache)Directory|async-storage|expo-secure-store|expo-sqlite|mmkv|scheduleNotification|showNotification|redux-persist\/lib/;

const folders = MEDIA_FOLDERS.map((folder) => `folder/${folder}`);

/** Each file that uses one, and the stores of the wipe that erase what it keeps. */
const RULES = {
  // The app's own files, which are the same for everyone.
  "app/service-worker.ts": [],
  "packages/platform/files/files.native.ts": folders,
  "packages/platform/files/files.web.ts": [...folders, "systemCaches"],
  "packages/platform/files/phone-files.ts": [...folders, "systemCaches"],
  "packages/platform/host/browser/opfs.ts": folders,
  "packages/platform/host/phone/native-device.ts": folders,
  "packages/platform/notifications/notifications.native.ts": ["notifications"],
  "packages/platform/notifications/notifications.web.ts": ["notifications"],
  // It only asks whether there is storage.
  "packages/platform/picker/picker.web.ts": [],
  "packages/platform/records/records.native.ts": ["records"],
  "packages/platform/records/records.web.ts": ["records"],
  "packages/platform/secure-storage/secure-storage.native.ts": ["secrets"],
  "packages/platform/secure-storage/secure-storage.web.ts": ["secrets"],
  // The wipe's own mark, which it removes last.
  "packages/platform/tabs/tabs.native.ts": [],
  "packages/platform/tabs/tabs.web.ts": [],
  "packages/platform/transfer/transfer.native.ts": ["systemCaches"],
};

test("whatever keeps data on the device has a rule in the wipe", () => {
  const keepers = ["app", "packages"]
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`.replaceAll("\\", "/")),
    )
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path) && KEEPS_DATA.test(readFileSync(path, "utf8")));
  expect(keepers.sort()).toEqual(Object.keys(RULES).sort());
  expect([...new Set(Object.values(RULES).flat())].sort()).toEqual(
    DEVICE_STORES.map(({ name }) => name).sort(),
  );
});
