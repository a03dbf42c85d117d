import { and, arrayContains, desc, eq, inArray, type SQL } from "drizzle-orm";
import { AI_ROUTES, type AiJob } from "@/packages/api/ai/jobs";
import { eqUuid, NOW } from "../database/columns";
import { removeFile } from "../files/store";
import { found } from "../refusal";
import type { Services } from "../services";
import { removeVoiceProfiles } from "./engines/model-server";
import { lockJobsOf } from "./quota";
import { aiSettingsOf } from "./server-abilities";
import { aiCharges, aiJobs, type JobRow } from "./tables";

export const AI_QUEUE = "ai";
export const IS_UNFINISHED = inArray(aiJobs.status, ["queued", "running"]);

export function shown(job: JobRow): AiJob {
  return AI_ROUTES.aiJob.reply.parse(job);
}

export function jobsOf({ db }: Services, userId: string, where?: SQL): Promise<JobRow[]> {
  return db
    .select()
    .from(aiJobs)
    .where(and(eq(aiJobs.userId, userId), where))
    .orderBy(desc(aiJobs.createdAt));
}

/** Another user's job does not exist. */
export async function findJob(services: Services, userId: string, id: string): Promise<JobRow> {
  return found((await jobsOf(services, userId, eqUuid(aiJobs.id, id))).at(0));
}

/** The table says what is to be done. The queue only wakes a worker, so a lost or doubled entry does no harm. */
export function wakeWorker({ queue }: Services, { id, userId }: JobRow, afterS = 0): Promise<void> {
  return queue.send(AI_QUEUE, { userId, jobId: id }, { singletonKey: id, startAfter: afterS });
}

type Outcome = Partial<JobRow> & { status: "succeeded" | "failed" | "cancelled" };

/** Ends a job that is still as `where` expects, removes its inputs, and refunds it unless it succeeded. */
export function endJob(
  services: Services,
  job: JobRow,
  outcome: Outcome,
  where = IS_UNFINISHED,
): Promise<boolean> {
  const { id, userId } = job;
  return services.db.transaction(async (tx) => {
    await lockJobsOf(tx, userId);
    const ended = await tx
      .update(aiJobs)
      .set({ ...outcome, inputIds: [], params: null, statusAt: NOW })
      .where(and(eq(aiJobs.id, id), where))
      .returning({ id: aiJobs.id });
    if (ended.length === 0) return false;
    if (outcome.status !== "succeeded") await tx.delete(aiCharges).where(eq(aiCharges.jobId, id));
    for (const inputId of job.inputIds) {
      const isShared = and(eq(aiJobs.userId, userId), arrayContains(aiJobs.inputIds, [inputId]));
      if ((await tx.$count(aiJobs, isShared)) === 0)
        await removeFile({ ...services, db: tx }, { userId, id: inputId });
    }
    return true;
  });
}

/** Throws while the model server cannot be reached, and the jobs then stay marked for another try. */
export async function forgetVoices({ db, settings }: Services, where: SQL | undefined): Promise<void> {
  const jobs = await db
    .select({ id: aiJobs.id })
    .from(aiJobs)
    .where(and(eq(aiJobs.hasVoiceProfile, true), where));
  const ids = jobs.map(({ id }) => id);
  if (ids.length === 0) return;
  await removeVoiceProfiles(aiSettingsOf(settings), ids);
  await db.update(aiJobs).set({ hasVoiceProfile: false }).where(inArray(aiJobs.id, ids));
}

export async function removeJob(services: Services, userId: string, id: string): Promise<void> {
  await endJob(services, await findJob(services, userId, id), { status: "cancelled" });
  const { resultAssetId } = await findJob(services, userId, id);
  if (resultAssetId) await removeFile(services, { userId, id: resultAssetId });
  await forgetVoices(services, eq(aiJobs.id, id));
  await services.db.delete(aiJobs).where(eq(aiJobs.id, id));
}
