import { execFileSync, spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";

const DEBIAN_ROOT = "/usr/lib/postgresql";

function findPrograms(): string | undefined {
  const folders = [
    spawnSync("pg_config", ["--bindir"], { encoding: "utf8" }).stdout?.trim() ?? "",
    ...(existsSync(DEBIAN_ROOT)
      ? readdirSync(DEBIAN_ROOT).map((name) => join(DEBIAN_ROOT, name, "bin"))
      : []),
    ...(process.env.PATH ?? "").split(delimiter),
  ];
  return folders.find((folder) => folder && existsSync(join(folder, "initdb")));
}

const programs = findPrograms();

/** CI never skips: there, a missing PostgreSQL fails the tests that need it. */
export const skipPostgres = !programs && process.env.CI !== "true";

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync("id", [flag, "nobody"], { encoding: "utf8" }));
  return { uid: id("-u"), gid: id("-g") };
}

export type TestPostgres = Awaited<ReturnType<typeof startPostgres>>;

/** A throwaway cluster, which listens only on a socket in its own folder. */
export async function startPostgres({ fsync = false } = {}) {
  if (!programs) throw new Error("PostgreSQL is not installed. On Debian: apt-get install postgresql");
  const folder = mkdtempSync(join(tmpdir(), "bve-pg-"));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { ...process.env, LC_ALL: "C" } };
  const data = join(folder, "data");
  execFileSync(
    join(programs, "initdb"),
    ["-D", data, "-U", "test", "-A", "trust", "-E", "UTF8", "-N"],
    options,
  );
  const settings = ["-c", "listen_addresses=", "-c", `fsync=${fsync}`];
  const child = spawn(join(programs, "postgres"), ["-D", data, "-k", folder, ...settings], options);
  const exited = once(child, "exit");
  let log = "";
  await new Promise<void>((resolve, reject) => {
    void exited.then(() => reject(new Error(`PostgreSQL stopped: ${log}`)));
    child.stderr.on("data", (chunk) => {
      log += chunk;
      if (log.includes("ready to accept connections")) resolve();
    });
  });
  const url = `postgres://test@localhost/postgres?host=${encodeURIComponent(folder)}`;
  const run = (program: string, args: string[], input?: Buffer) =>
    execFileSync(join(programs, program), ["-h", folder, "-U", "test", "-d", "postgres", ...args], {
      input,
      stdio: "pipe",
    });
  return {
    url,
    log: () => log,
    dropConnections: () =>
      run("psql", [
        "-c",
        "select pg_terminate_backend(pid) from pg_stat_activity where pid <> pg_backend_pid() and backend_type = 'client backend'",
      ]),
    backUp: () => run("pg_dump", ["--format=custom"]),
    restore(backup: Buffer) {
      run("psql", ["-c", "drop schema public, pgboss, drizzle cascade; create schema public"]);
      run("pg_restore", [], backup);
    },
    async stop() {
      child.kill("SIGINT");
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
