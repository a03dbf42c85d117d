import PgBoss from "pg-boss";
import { isDeleted } from "../accounts/sessions";
import type { Database } from "../database/database";
import { describeFault, type Logger } from "../log";
import { Refusal } from "../refusal";

/** A job that holds anything of a user's names the user, so that deletion can find it. */
export type JobData = { userId?: string; [field: string]: unknown };
export type QueueOptions = Omit<PgBoss.Queue, "name">;

/** Durable jobs, each run by one of the server's processes. */
export interface JobQueue {
  /** Makes the queue if it is new, and works on its jobs one at a time in this process. */
  work<Data extends JobData>(
    name: string,
    options: QueueOptions,
    run: (data: Data) => Promise<void>,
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
  const workerIds = new Map<string, string>();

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
      options: QueueOptions,
      run: (data: Data) => Promise<void>,
    ) {
      await database.exclusively(() => boss.createQueue(name, { name, ...options }));
      const workerId = await boss.work<Data>(name, async ([job]) => {
        try {
          await run(job.data);
        } catch (fault) {
          log.error({ fault, queue: name }, "a job failed");
          // pg-boss stores what is thrown, and a message can quote a user's data.
          throw describeFault(fault);
        } finally {
          // The next job need not wait for the next poll.
          boss.notifyWorker(workerId);
        }
      });
      workerIds.set(name, workerId);
    },
    async send(name, data, options = {}) {
      await boss.send(name, data, options);
      if (data.userId && (await isDeleted(database.db, data.userId))) {
        await forget(data.userId);
        throw new Refusal("accountDeleted");
      }
      const workerId = workerIds.get(name);
      if (workerId) boss.notifyWorker(workerId);
    },
    forget,
    stop: () => boss.stop({ timeout: 10_000 }),
  };
}
