#!/usr/bin/env node
import { existsSync } from "node:fs";

// A checkout builds on demand. An installed package comes built, without this script.
const prepareScript = new URL("../../scripts/prepare.mjs", import.meta.url);
if (existsSync(prepareScript)) {
  const { prepare } = await import(prepareScript.href);
  await prepare(process.argv[2] === "start" ? ["engine", "web"] : ["engine"]).catch((error) => {
    console.error(error.message);
    process.exit(1);
  });
}
await import("../../dist/cli/main.mjs");
