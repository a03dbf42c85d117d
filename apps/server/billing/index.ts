import { eq, lt } from "drizzle-orm";
import type { Routes } from "@/packages/api/routes";
import type { PaidPlan } from "@/packages/api/shapes";
import { users } from "../accounts/tables";
import { DAY_S, NOW } from "../database/columns";
import { keptRule, rowsRule } from "../deletion/rule";
import { mayUseStandIn } from "../http/stand-in";
import { found, Refusal } from "../refusal";
import type { Call, Subject } from "../subject";
import { entitlementOf } from "./entitlement";
import { entitlements, sandboxPurchases } from "./tables";

const PLAN_DAYS = { monthly: 31, yearly: 366 };

type BillingCall = Omit<Call<Routes["restorePurchase"]>, "body">;
type Purchase = { plan: PaidPlan; expiresAt: string | null };

async function sandboxBuyer({ db, settings, signer, request, userId }: BillingCall): Promise<string> {
  if (!settings.SANDBOX_BILLING && !mayUseStandIn(settings, request)) throw new Refusal("billingUnavailable");
  const [user] = await db.select({ authId: users.authId }).from(users).where(eq(users.id, userId));
  return signer.keyedHash(`buyer ${found(user?.authId ?? undefined)}`);
}

async function link({ db, userId }: BillingCall, { plan, expiresAt }: Purchase): Promise<void> {
  const entitlement = { userId, plan, expiresAt, source: "local" };
  await db
    .insert(entitlements)
    .values(entitlement)
    .onConflictDoUpdate({ target: entitlements.userId, set: entitlement });
}

/** A device may say when its plan ends, but not beyond the plan's length. */
function expiryOf(plan: PaidPlan, claimed: string | null | undefined): string | null {
  if (plan === "lifetime") return null;
  const latestMs = Date.now() + PLAN_DAYS[plan] * DAY_S * 1000;
  return new Date(claimed ? Math.max(0, Math.min(Date.parse(claimed), latestMs)) : latestMs).toISOString();
}

export const billing: Subject = {
  handlers: {
    entitlement: ({ db, userId }) => entitlementOf(db, userId),
    async recordPurchase(call) {
      const { db, userId, body } = call;
      const buyerHash = await sandboxBuyer(call);
      const purchase = { plan: body.plan, expiresAt: expiryOf(body.plan, body.expiresAt) };
      await db
        .insert(sandboxPurchases)
        .values({ buyerHash, ...purchase })
        .onConflictDoUpdate({ target: sandboxPurchases.buyerHash, set: purchase });
      await link(call, purchase);
      return entitlementOf(db, userId);
    },
    async restorePurchase(call) {
      const { db, userId } = call;
      const buyerHash = await sandboxBuyer(call);
      const [purchase] = await db
        .select()
        .from(sandboxPurchases)
        .where(eq(sandboxPurchases.buyerHash, buyerHash));
      if (purchase) await link(call, purchase);
      return entitlementOf(db, userId);
    },
  },
  deletionRules: [
    rowsRule("entitlement", entitlements.userId),
    keptRule(
      sandboxPurchases,
      "The sandbox store's record of a plan, under a keyed hash, until it runs out.",
    ),
  ],
  async upkeep({ db }) {
    await db.delete(sandboxPurchases).where(lt(sandboxPurchases.expiresAt, NOW));
  },
};
