// Runs a TypeScript script of this project, installing and building the engine first if need be.
import { spawnSync } from "node:child_process";
import { prepare, root, tsx } from "./prepare.mjs";

await prepare(["engine"]);
process.exitCode =
  spawnSync(process.execPath, [tsx, ...process.argv.slice(2)], { cwd: root, stdio: "inherit" }).status ?? 1;
