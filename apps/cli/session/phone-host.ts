import { randomUUID } from "node:crypto";
import { copyFile, symlink } from "node:fs/promises";
import { basename, join, resolve } from "node:path";
import { pathToFileURL } from "node:url";
import { createPhoneBridge } from "@/packages/platform/host/phone/device-host";
import { PHONE_PAGE } from "../paths";
import { createDesktopDevice } from "./desktop-device";
import type { HostSetup, SessionHost } from "./session";

/** The phone's own host code and bundled page, with this machine's files and FFmpeg under them. */
export async function startPhoneHost({ workFolder, post }: HostSetup): Promise<SessionHost> {
  const storeFolder = join(workFolder, "store");
  const bridge = createPhoneBridge(await createDesktopDevice(storeFolder), post);
  return {
    bridge,
    pageUrl: pathToFileURL(PHONE_PAGE).href,
    async pick(path) {
      // A phone's picker also hands over the file under a name that is not the user's.
      const picked = join(workFolder, randomUUID());
      await symlink(resolve(path), picked);
      return { name: basename(path), handle: pathToFileURL(picked).href };
    },
    save: (file, path) => copyFile(join(storeFolder, file), path),
    close: () => bridge.engine.stop().catch(() => {}),
  };
}
