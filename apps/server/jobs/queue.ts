import PgBoss from "pg-boss";
import { isDeleted } from "../accounts/sessions";
import type { Database } from "../database/database";
import { describeFault, type Logger } from "../log";
import { Refusal } from "../refusal";

/** A job that holds anything of a user's names the user, so that deletion can find it. */
export type JobData = { userId?: string; [field: string]: unknown };
export type QueueOptions = Omit<PgBoss.Queue, "name"> & {
  /** How many jobs this process runs at once: 1 by default, and 0 leaves them to the others. */
  workers?: number;
};

/** Durable jobs, each run by one of the server's processes. */
export interface JobQueue {
  /** Makes the queue if it is new, and works on its jobs. `shutdown` tells a long job to stop. */
  work<Data extends JobData>(
    name: string,
    options: QueueOptions,
    run: (data: Data, shutdown: AbortSignal) => Promise<void>,
  ): Promise<void>;
  send(name: string, data: JobData, options?: PgBoss.SendOptions): Promise<void>;
  /** Removes a user's jobs in every state, and counts them. */
  forget(userId: string): Promise<number>;
  stop(): Promise<void>;
}

export const JOB_TABLES = ["pgboss.job", "pgboss.archive"];

export async function openJobQueue(database: Database, log: Logger): Promise<JobQueue> {
  const boss = new PgBoss({ db: { executeSql: database.query }, schedule: false, deleteAfterDays: 1 });
  boss.on("error", (fault) => log.error({ fault }, "the job queue failed"));
  await boss.start();
  const workerIds = new Map<string, string[]>();
  const shutdown = new AbortController();

  /** Spares a job the wait for the next poll. */
  const wake = (name: string): void => workerIds.get(name)?.forEach((id) => boss.notifyWorker(id));

  async function forget(userId: string): Promise<number> {
    let count = 0;
    for (const table of JOB_TABLES) {
      const { rows } = await database.query(`delete from ${table} where data->>'userId' = $1 returning id`, [
        userId,
      ]);
      count += rows.length;
    }
    return count;
  }

  return {
    async work<Data extends JobData>(
      name: string,
      { workers = 1, ...options }: QueueOptions,
      run: (data: Data, shutdown: AbortSignal) => Promise<void>,
    ) {
      await database.exclusively(() => boss.createQueue(name, { name, ...options }));
      const handle = async ([job]: PgBoss.Job<Data>[]): Promise<void> => {
        try {
          await run(job.data, shutdown.signal);
        } catch (fault) {
          log.error({ fault, queue: name }, "a job failed");
          // pg-boss stores what is thrown, and a message can quote a user's data.
          throw describeFault(fault);
        } finally {
          wake(name);
        }
      };
      workerIds.set(name, await Promise.all(Array.from({ length: workers }, () => boss.work(name, handle))));
    },
    async send(name, data, options = {}) {
      await boss.send(name, data, options);
      if (data.userId && (await isDeleted(database.db, data.userId))) {
        await forget(data.userId);
        throw new Refusal("accountDeleted");
      }
      const afterMs = typeof options.startAfter === "number" ? options.startAfter * 1000 : 0;
      setTimeout(() => wake(name), afterMs).unref();
    },
    forget,
    stop() {
      shutdown.abort();
      return boss.stop({ timeout: 10_000 });
    },
  };
}
