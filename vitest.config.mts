import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL(".", import.meta.url)).replace(/[\\/]$/, "") } },
  test: {
    maxWorkers: Math.min(4, Math.max(2, availableParallelism() - 1)),
    // Generous, because no test asserts a time: these only end a hang.
    testTimeout: 300_000,
    hookTimeout: 300_000,
    projects: [
      { extends: true, test: { name: "unit", include: ["{packages,apps,scripts}/**/*.test.ts"] } },
      {
        extends: true,
        test: {
          name: "server",
          include: ["tests/server/**/*.test.ts"],
          globalSetup: "tests/support/build-engine.ts",
        },
      },
      {
        extends: true,
        test: {
          name: "engine",
          include: ["tests/engine/**/*.test.ts"],
          globalSetup: "tests/support/build-engine.ts",
        },
      },
      {
        extends: true,
        test: { name: "app", include: ["tests/app/**/*.test.ts"], globalSetup: "tests/support/build-app.ts" },
      },
    ],
  },
});
