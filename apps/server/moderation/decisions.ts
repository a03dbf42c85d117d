import { and, eq, ne } from "drizzle-orm";
import type { ReportCase } from "@/packages/api/shapes";
import { endSessions } from "../accounts/sessions";
import { users } from "../accounts/tables";
import { randomCode } from "../codes";
import type { Db } from "../database/database";
import { Refusal } from "../refusal";
import type { Services } from "../services";
import { reportCase } from "./cases";
import { referrals, reports } from "./tables";

type Outcome = Pick<typeof reports.$inferInsert, "status" | "referralRef">;

function decide(
  db: Db,
  reportId: string,
  moderatorId: string,
  outcomeOf: (tx: Db, report: ReportCase) => Promise<Outcome>,
): Promise<ReportCase> {
  return db.transaction(async (tx) => {
    const report = await reportCase(tx, reportId);
    if (report.targetUserId === moderatorId) {
      throw new Refusal("forbidden", "Another moderator must decide a report about you.");
    }
    const decided = await tx
      .update(reports)
      .set(await outcomeOf(tx, report))
      .where(and(eq(reports.id, report.id), eq(reports.status, "open")))
      .returning({ id: reports.id });
    if (decided.length === 0) throw new Refusal("alreadyDecided");
    return reportCase(tx, reportId);
  });
}

export function dismissReport(db: Db, reportId: string, moderatorId: string): Promise<ReportCase> {
  return decide(db, reportId, moderatorId, async () => ({ status: "dismissed" }));
}

export function suspendAccount(
  { db, signer }: Services,
  reportId: string,
  moderatorId: string,
): Promise<ReportCase> {
  return decide(db, reportId, moderatorId, async (tx, { targetUserId, reason }) => {
    const [user] = targetUserId
      ? await tx
          .update(users)
          .set({ status: "suspended" })
          .where(and(eq(users.id, targetUserId), ne(users.status, "deleted")))
          .returning()
      : [];
    if (!user?.authId) throw new Refusal("notFound", "The reported account has been deleted.");
    await endSessions(tx, { userId: user.id });
    // A second report about one person joins the first referral.
    const signInHash = signer.keyedHash(user.authId);
    const [referral] = await tx
      .insert(referrals)
      .values({ ref: `REF-${randomCode(10)}`, signInHash, reason })
      .onConflictDoUpdate({ target: referrals.signInHash, set: { signInHash } })
      .returning();
    return { status: "actioned", referralRef: referral.ref };
  });
}
