import { EventEmitter, once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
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

type RunJob<Data> = (data: Data, shutdown: AbortSignal) => Promise<void>;

/** Durable jobs, each run by one of the server's processes. */
export interface JobQueue {
  /** Makes the queue if it is new, and works on its jobs. `shutdown` tells a long job to stop. */
  work<Data extends JobData>(name: string, options: QueueOptions, run: RunJob<Data>): Promise<void>;
  send(name: string, data: JobData, options?: PgBoss.SendOptions): Promise<void>;
  /** Removes a user's jobs in every state, and counts them. */
  forget(userId: string): Promise<number>;
  stop(): Promise<void>;
}

export const JOB_TABLES = ["pgboss.job", "pgboss.archive"];

/** How often to look for jobs that other processes have sent. */
const POLL_MS = 2000;
const STOP_WITHIN_MS = 10_000;

export async function openJobQueue(database: Database, log: Logger): Promise<JobQueue> {
  const boss = new PgBoss({ db: { executeSql: database.query }, schedule: false, deleteAfterDays: 1 });
  const logFault = (fault: unknown): void => log.error({ fault }, "the job queue failed");
  await boss.on("error", logFault).start();
  const shutdown = new AbortController();
  const workerLoops: Promise<void>[] = [];
  const alarm = new EventEmitter().setMaxListeners(0);
  const wake = (): boolean => alarm.emit("wake");
  const poll = setInterval(wake, POLL_MS);

  // pg-boss's own workers do not await a job's last query, so losing the database then would end the process.
  async function workUntilShutdown<Data>(name: string, run: RunJob<Data>): Promise<void> {
    while (!shutdown.signal.aborted) {
      const woken = once(alarm, "wake");
      const [job] = await boss.fetch<Data>(name);
      if (!job) {
        await woken;
        continue;
      }
      await run(job.data, shutdown.signal)
        .then(
          () => boss.complete(name, job.id),
          (fault: unknown) => {
            log.error({ fault, queue: name }, "a job failed");
            // pg-boss stores this, and a message can quote a user's data.
            return boss.fail(name, job.id, describeFault(fault));
          },
        )
        .catch(logFault);
    }
  }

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
    async work(name, { workers = 1, ...options }, run) {
      await database.exclusively(() => boss.createQueue(name, { name, ...options }));
      workerLoops.push(...Array.from({ length: workers }, () => workUntilShutdown(name, run)));
    },
    async send(name, data, options = {}) {
      await boss.send(name, data, options);
      if (data.userId && (await isDeleted(database.db, data.userId))) {
        await forget(data.userId);
        throw new Refusal("accountDeleted");
      }
      const afterMs = typeof options.startAfter === "number" ? options.startAfter * 1000 : 0;
      setTimeout(wake, afterMs).unref();
    },
    forget,
    async stop() {
      shutdown.abort();
      clearInterval(poll);
      wake();
      await Promise.race([Promise.all(workerLoops), delay(STOP_WITHIN_MS, undefined, { ref: false })]);
      await boss.stop({ graceful: false });
    },
  };
}
