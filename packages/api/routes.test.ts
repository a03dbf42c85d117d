import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { ROUTES } from "./routes";

test("the API's page lists every route and no other", () => {
  const page = readFileSync(new URL("../../docs/api.md", import.meta.url), "utf8");
  const listed = [...page.matchAll(/`([A-Z]+ \/[^`]+)`/g)].map(([, route]) => route);
  expect(listed.sort()).toEqual(
    Object.values(ROUTES)
      .map(({ method, path }) => `${method} ${path}`)
      .sort(),
  );
});
