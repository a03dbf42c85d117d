import { installDebianPackages, runVisibly } from "@/apps/cli/debian-packages";
import { findChromium, findProgram } from "@/apps/cli/session/chromium";

function installPrograms(): boolean {
  const missing = [
    ...(findChromium() ? [] : ["chromium"]),
    ...(findProgram(["ffmpeg", "ffmpeg.exe"]) ? [] : ["ffmpeg"]),
  ];
  // Text is tested in every script, and a bare server has no fonts for some.
  return (
    missing.length === 0 ||
    installDebianPackages([...missing, "fonts-noto-color-emoji", "fonts-wqy-microhei"])
  );
}

/** With arguments, only Vitest runs, and gets them. */
function runTests(args: string[]): boolean {
  return [
    args.length > 0 || runVisibly("npx", ["jest"]),
    runVisibly("npx", ["vitest", "run", ...args]),
  ].every(Boolean);
}

process.exitCode = installPrograms() && runTests(process.argv.slice(2)) ? 0 : 1;
