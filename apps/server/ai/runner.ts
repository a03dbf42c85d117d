import { createReadStream } from "node:fs";
import { mkdir, rm, utimes } from "node:fs/promises";
import { join } from "node:path";
import { and, eq, lt, lte, ne, not, sql, type SQL } from "drizzle-orm";
import { AI_RESULT_DAYS } from "@/packages/api/ai/jobs";
import { API_LIMITS } from "@/packages/api/limits";
import { isDeleted } from "../accounts/sessions";
import { DAY_S, fromNow, NOW } from "../database/columns";
import { removeFile, storeFile, userFolder } from "../files/store";
import type { Services } from "../services";
import { Refusal as NothingToGive } from "./engines/job";
import { removeVoiceProfiles } from "./engines/model-server";
import { endJob, forgetVoices, IS_UNFINISHED, wakeWorker } from "./jobs";
import { runFeature } from "./run-feature";
import { abilitiesOf, aiSettingsOf } from "./server-abilities";
import { aiJobs, type JobRow } from "./tables";
import { findUpload } from "./uploads";

const HEARTBEAT_MS = 1000;
/** A worker that has been silent for this long is taken to be dead. */
const SILENCE_LIMIT_S = 20;

const IS_OF_ACTIVE_USER = sql`exists (select from users where users.id = ai_jobs.user_id and users.status = 'active')`;

/** True for as long as this try still has the job. */
function isThisTry({ id, attempts }: JobRow): SQL {
  return sql`${aiJobs.id} = ${id} and ${aiJobs.status} = 'running' and ${aiJobs.attempts} = ${attempts} and ${IS_OF_ACTIVE_USER}`;
}

/** Inside the user's folder, so that deletion takes it too. */
function workFolder(services: Services, { id, userId, attempts }: JobRow): string {
  return join(userFolder(services, userId), `work-${id}-${attempts}`);
}

async function retryOrFail(services: Services, job: JobRow, cause: string): Promise<void> {
  const delayS = services.settings.AI_RETRY_SECONDS.at(job.attempts - 1);
  const failure = { error: "engineFailed", cause } as const;
  if (delayS === undefined)
    return void (await endJob(services, job, { status: "failed", ...failure }, isThisTry(job)));
  const requeued = await services.db
    .update(aiJobs)
    .set({ status: "queued", progress: 0, statusAt: fromNow(delayS) })
    .where(isThisTry(job))
    .returning({ id: aiJobs.id });
  if (requeued.length > 0) await wakeWorker(services, job, delayS);
}

async function produce(
  services: Services,
  job: JobRow,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { id: jobId, userId, feature, params } = job;
  if (job.failsOnPurpose) throw new Error("The stand-in was told to fail this job.");
  const [media, reference] = await Promise.all(job.inputIds.map((id) => findUpload(services, userId, id)));
  const folder = workFolder(services, job);
  await mkdir(folder, { recursive: true });
  const [settings, abilities] = [aiSettingsOf(services.settings), await abilitiesOf(services.settings)];
  const { path, contentType } = await runFeature(
    { jobId, feature, params, media, reference, folder, settings, abilities },
    signal,
    onProgress,
  );
  const newFile = {
    userId,
    contentType,
    maxBytes: API_LIMITS.storedBytesPerUser,
    lifeS: AI_RESULT_DAYS * DAY_S,
  };
  const result = await storeFile(services, newFile, createReadStream(path));
  const outcome = {
    status: "succeeded",
    progress: 1,
    resultAssetId: result.id,
    resultType: contentType,
  } as const;
  if (!(await endJob(services, job, outcome, isThisTry(job)))) await removeFile(services, result);
}

/** Makes one try at a job, if it is due and no other worker has it. */
export async function runJob(services: Services, jobId: string, shutdown: AbortSignal): Promise<void> {
  const { db, log } = services;
  const [job] = await db
    .update(aiJobs)
    .set({
      status: "running",
      attempts: sql`${aiJobs.attempts} + 1`,
      statusAt: NOW,
      hasVoiceProfile: eq(aiJobs.feature, "voiceClone"),
    })
    .where(
      and(eq(aiJobs.id, jobId), eq(aiJobs.status, "queued"), lte(aiJobs.statusAt, NOW), IS_OF_ACTIVE_USER),
    )
    .returning();
  if (!job) return;
  const folder = workFolder(services, job);
  const stop = new AbortController();
  const onShutdown = (): void => stop.abort();
  shutdown.addEventListener("abort", onShutdown);
  let progress = 0;
  // This is also how a cancel, a suspension or a deletion in any process reaches the engine.
  const beat = async (): Promise<void> => {
    const alive = await db
      .update(aiJobs)
      .set({ progress, statusAt: NOW })
      .where(isThisTry(job))
      .returning({ id: aiJobs.id });
    if (alive.length === 0) return stop.abort();
    await utimes(folder, new Date(), new Date());
  };
  const heartbeat = setInterval(
    () => beat().catch((fault) => log.warn({ fault }, "a job's heartbeat failed")),
    HEARTBEAT_MS,
  );
  try {
    shutdown.throwIfAborted();
    await produce(services, job, stop.signal, (fraction) => (progress = fraction));
  } catch (error) {
    if (error instanceof NothingToGive) {
      await endJob(services, job, { status: "failed", error: error.code }, isThisTry(job));
    } else if (shutdown.aborted) {
      await db
        .update(aiJobs)
        .set({ status: "queued", progress: 0, attempts: job.attempts - 1 })
        .where(isThisTry(job));
    } else {
      // The server's own errors carry a code, and their messages name its paths and queries.
      const { message, code, cause } = error as NodeJS.ErrnoException;
      if (code || cause) log.error({ fault: error }, "a job could not be run");
      await retryOrFail(services, job, code || cause ? "The server could not run it." : message);
    }
  } finally {
    clearInterval(heartbeat);
    shutdown.removeEventListener("abort", onShutdown);
    const leftovers = (await isDeleted(db, job.userId)) ? userFolder(services, job.userId) : folder;
    await rm(leftovers, { recursive: true, force: true });
    // By the id and not by the row, which a deletion may have removed while the engine was at work.
    if (job.hasVoiceProfile) await removeVoiceProfiles(aiSettingsOf(services.settings), [job.id]);
  }
}

/** Takes up the jobs of dead workers, and those whose wake-up was lost. A closed account's are cancelled. */
export async function recoverJobs(services: Services): Promise<void> {
  const { db } = services;
  const isAbandoned = and(IS_UNFINISHED, not(IS_OF_ACTIVE_USER));
  for (const job of await db.select().from(aiJobs).where(isAbandoned))
    await endJob(services, job, { status: "cancelled" });
  const isSilent = and(eq(aiJobs.status, "running"), lt(aiJobs.statusAt, fromNow(-SILENCE_LIMIT_S)));
  for (const job of await db.select().from(aiJobs).where(isSilent)) {
    await rm(workFolder(services, job), { recursive: true, force: true });
    await retryOrFail(services, job, "Its worker stopped.");
  }
  const isDue = and(eq(aiJobs.status, "queued"), lte(aiJobs.statusAt, NOW));
  for (const job of await db.select().from(aiJobs).where(isDue)) await wakeWorker(services, job);
  await forgetVoices(services, ne(aiJobs.status, "running"));
}
