import { existsSync } from "node:fs";
import { cp, mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { PACKAGE_ROOT } from "@/apps/cli/paths";
import { DATABASE_FOLDER } from "@/apps/server/database/embedded";
import packageFile from "@/package.json";

/** Making an empty PGlite database takes seconds, and copying one does not. */
export async function copyEmptyDatabase(dataDir: string) {
  const cache = join(PACKAGE_ROOT, ".cache");
  const template = join(cache, `empty-pglite-${packageFile.dependencies["@electric-sql/pglite"]}`);
  if (!existsSync(template)) {
    await mkdir(cache, { recursive: true });
    const draft = await mkdtemp(`${template}-`);
    await (await PGlite.create(draft)).close();
    await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  }
  await cp(template, join(dataDir, DATABASE_FOLDER), { recursive: true });
}
