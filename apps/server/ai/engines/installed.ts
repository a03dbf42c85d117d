import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { delimiter, dirname, join } from "node:path";

const require = createRequire(import.meta.url);

export const PACKAGE_ROOT = dirname(require.resolve("browser-video-editor/package.json"));
/** They weigh far more than the app, so they are a package of their own. */
export const ENGINES_FOLDER = join(PACKAGE_ROOT, "ai-engines");

/** A package, or a file in one. */
export function enginePath(name: string): string {
  return join(ENGINES_FOLDER, "node_modules", name);
}

/** These packages are not there when the project is compiled, so the caller states the part that it uses. */
export function requireEngine<Module>(name: string): Module {
  return require(enginePath(name));
}

export function hasProgram(name: string): boolean {
  const folders: string[] = (process.env.PATH ?? "").split(delimiter);
  return folders.some((folder) => existsSync(join(folder, name)));
}
