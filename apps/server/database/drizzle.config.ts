import { defineConfig } from "drizzle-kit";

// After changing a table: npx drizzle-kit generate --config apps/server/database/drizzle.config.ts --name NAME
export default defineConfig({
  dialect: "postgresql",
  casing: "snake_case",
  schema: "./apps/server/*/tables.ts",
  out: "./apps/server/database/migrations",
});
