import { setTimeout as delay } from "node:timers/promises";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import type { Logger } from "../log";
import type { Database, Listener } from "./database";

const START_UP_LOCK = 0x62_76_65;
const RECONNECT_MS = 1000;

export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  const config = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const logLoss = (fault: unknown): void => log.warn({ fault }, "lost a database connection");
  // An unheard error would end the process: the pool reports for idle clients, and a busy one for itself.
  const pool = new pg.Pool(config)
    .on("error", () => {})
    .on("connect", (client) => client.on("error", logLoss));
  await pool.query("select 1").catch(async (error: NodeJS.ErrnoException) => {
    await pool.end();
    throw new Error(`Cannot reach the database at DATABASE_URL: ${error.message || error.code}.`);
  });
  const db = drizzle(pool, { casing: "snake_case" });
  const listeningClients = new Set<pg.Client>();
  let closed = false;

  async function listen(channel: string, listener: Listener): Promise<void> {
    const client = new pg.Client(config).on("error", logLoss);
    await client.connect();
    client.on("notification", ({ payload = "" }) => listener.onPayload(payload));
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    if (closed) return client.end();
    listeningClients.add(client);
    client.once("end", async () => {
      listeningClients.delete(client);
      while (!closed) {
        try {
          await listen(channel, listener);
          return listener.onGap();
        } catch {
          await delay(RECONNECT_MS);
        }
      }
    });
  }

  return {
    db,
    async query<Row>(text: string, values?: unknown[]) {
      return { rows: (await pool.query(text, values)).rows as Row[] };
    },
    migrate: (migration) => migrate(db, migration),
    async exclusively(work) {
      const client = await pool.connect();
      try {
        await client.query("select pg_advisory_lock($1)", [START_UP_LOCK]);
        return await work();
      } finally {
        // Closing the connection releases the lock.
        client.release(true);
      }
    },
    listen,
    // Rewriting tables would lock out every other process, so this is left to autovacuum and the operator.
    scrub: async () => {},
    async close() {
      closed = true;
      await Promise.all([pool.end(), ...[...listeningClients].map((client) => client.end())]);
    },
  };
}
