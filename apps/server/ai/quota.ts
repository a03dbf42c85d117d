import { and, eq, gte, sql } from "drizzle-orm";
import { AI_QUOTA_MINUTES } from "@/packages/api/ai/jobs";
import { MINUTE_MS } from "@/packages/timeline/time";
import { entitlementOf } from "../billing/entitlement";
import type { Db } from "../database/database";
import { Refusal } from "../refusal";
import { aiCharges } from "./tables";

export const MONTH_START = sql`date_trunc('month', now(), 'UTC')`;

export async function quotaOf(
  db: Db,
  userId: string,
): Promise<{ minutesLeft: number; minutesPerMonth: number }> {
  const minutesPerMonth = AI_QUOTA_MINUTES[(await entitlementOf(db, userId)).tier];
  const [{ usedMs }] = await db
    .select({ usedMs: sql`coalesce(sum(${aiCharges.costMs}), 0)`.mapWith(Number) })
    .from(aiCharges)
    .where(and(eq(aiCharges.userId, userId), gte(aiCharges.createdAt, MONTH_START)));
  return { minutesLeft: Math.max(0, minutesPerMonth * MINUTE_MS - usedMs) / MINUTE_MS, minutesPerMonth };
}

/** One user's jobs begin and end one at a time, in every process, until the transaction ends. */
export async function lockJobsOf(tx: Db, userId: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${userId}, 0))`);
}

/** Call it under `lockJobsOf`, so that jobs that race cannot overspend. */
export async function charge(tx: Db, cost: { jobId: string; userId: string; costMs: number }): Promise<void> {
  const { minutesLeft } = await quotaOf(tx, cost.userId);
  const minutes = cost.costMs / MINUTE_MS;
  if (minutes > minutesLeft) {
    const message = `This needs ${minutes.toFixed(2)} minutes, and ${minutesLeft.toFixed(2)} are left this month.`;
    throw new Refusal("quotaExceeded", message);
  }
  await tx.insert(aiCharges).values(cost);
}
