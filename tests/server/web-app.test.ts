import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { beforeAll, expect, test } from "vitest";
import { onEachDatabase } from "../support/backend";

const SCRIPT = "/static/index-0123456789abcdef0123456789abcdef.js";
const AS_PAGE = { headers: { accept: "text/html,*/*" } };

onEachDatabase(
  (backend) => {
    beforeAll(async () => {
      // An installed package often lies under a hidden folder.
      const webRoot = join(backend.dataDir, ".installed", "web");
      await mkdir(join(webRoot, "static"), { recursive: true });
      await writeFile(join(webRoot, "index.html"), "<title>App</title>");
      await writeFile(join(webRoot, SCRIPT), "void 0;".repeat(1000));
      await backend.start({}, { webRoot });
    });

    test.each(["/", "/account", "/projects/one", "/join/ABCD"])(
      "a browser that opens %s gets the app",
      async (path) => {
        const { text, headers } = await backend.send("GET", path, AS_PAGE);
        expect([text, headers["cache-control"]]).toEqual(["<title>App</title>", "no-cache"]);
        expect(headers["content-security-policy"]).toContain("'wasm-unsafe-eval'");
        expect(Object.keys(headers).filter((name) => /opener|embedder/.test(name))).toEqual([]);
      },
    );

    test("hashed files are compressed and cached for good, and a missing one is not the app", async () => {
      const { headers } = await backend.send("GET", SCRIPT, { headers: { "accept-encoding": "gzip" } });
      expect([headers["content-encoding"], headers["cache-control"]]).toEqual([
        "gzip",
        "public, max-age=31536000, immutable",
      ]);
      expect((await backend.send("GET", "/static/gone.js")).status).toBe(404);
      expect((await backend.send("GET", "/../../database/PG_VERSION")).status).toBe(404);
      expect((await backend.send("GET", "/health", AS_PAGE)).body).toEqual({
        status: "ok",
        overdueDeletions: 0,
      });
    });
  },
  ["PGlite"],
);
