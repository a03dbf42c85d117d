import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { copyFile, readdir, readFile, rename, writeFile } from "node:fs/promises";
import { join, relative, sep } from "node:path";
import { PACKAGE_ROOT, WEB_ROOT } from "@/apps/cli/paths";
import { bundleScript } from "./build-engine";

const SERVICE_WORKER = "service-worker.js";

function exportWithExpo(): void {
  const cli = join(PACKAGE_ROOT, "node_modules/expo/bin/cli");
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [cli, "export", "--platform", "web", "--output-dir", relative(PACKAGE_ROOT, WEB_ROOT)],
    {
      cwd: PACKAGE_ROOT,
      encoding: "utf8",
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  if (status !== 0) throw new Error(`expo export failed.\n${stdout}${stderr}`);
}

/** Several hosts and packers leave out any folder named node_modules, and the icon font lies in one. */
async function moveLibraryAssets(): Promise<void> {
  await rename(join(WEB_ROOT, "assets/node_modules"), join(WEB_ROOT, "assets/libraries"));
  const scripts = join(WEB_ROOT, "_expo/static/js/web");
  for (const name of await readdir(scripts)) {
    const code = await readFile(join(scripts, name), "utf8");
    await writeFile(join(scripts, name), code.replaceAll("/assets/node_modules/", "/assets/libraries/"));
  }
}

/** Each file's address, with a digest of its content. */
async function listSite(): Promise<Record<string, string>> {
  const digests: Record<string, string> = {};
  for (const entry of await readdir(WEB_ROOT, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile() || entry.name === "metadata.json") continue;
    const path = join(entry.parentPath, entry.name);
    const address = `/${relative(WEB_ROOT, path).replaceAll(sep, "/")}`;
    digests[address] = createHash("sha256")
      .update(await readFile(path))
      .digest("hex")
      .slice(0, 16);
  }
  return digests;
}

/** Builds the site, with the engine that is in `public`, and the worker that keeps it all offline. */
export async function buildWeb(): Promise<void> {
  exportWithExpo();
  await moveLibraryAssets();
  const define = { SITE_FILES: JSON.stringify(await listSite()) };
  await writeFile(join(WEB_ROOT, SERVICE_WORKER), await bundleScript("app/service-worker.ts", { define }));
  // Static hosts answer an unknown path with this page, which lets a link into the app work there.
  await copyFile(join(WEB_ROOT, "index.html"), join(WEB_ROOT, "404.html"));
}
