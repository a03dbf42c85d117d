import { eq } from "drizzle-orm";
import { NOW } from "../database/columns";
import type { Services } from "../services";
import { isPersonal, type DeletionRule } from "./rule";
import { deletions } from "./tables";

/** Applies every rule to one request. It can be stopped anywhere, repeated, and run by two processes at once. */
export async function purge(services: Services, rules: DeletionRule[], code: string): Promise<void> {
  const { db, database } = services;
  const isThis = eq(deletions.code, code);
  const [deletion] = await db.select().from(deletions).where(isThis);
  if (!deletion || deletion.completedAt) return;
  const { userId } = deletion;
  if (userId) {
    for (const rule of rules.filter(isPersonal)) {
      const count = await rule.purge(services, userId);
      if (count === 0) continue;
      await db.transaction(async (tx) => {
        const [{ removed }] = await tx.select().from(deletions).where(isThis).for("update");
        removed[rule.kind] = (removed[rule.kind] ?? 0) + count;
        await tx.update(deletions).set({ removed }).where(isThis);
      });
    }
    await db.update(deletions).set({ userId: null }).where(isThis);
  }
  await database.scrub();
  await db.update(deletions).set({ completedAt: NOW }).where(isThis);
}
