import { users } from "../accounts/tables";
import { sha256 } from "../codes";
import type { Services } from "../services";
import { readLedgers } from "./ledger";
import { purge } from "./purge";
import { requestDeletion } from "./requests";
import type { DeletionRule } from "./rule";
import { deletions } from "./tables";

/** Deletes the accounts that a restored backup has brought back, and counts them. Old receipts work again. */
export async function reapplyDeletions(
  services: Services,
  rules: DeletionRule[],
  ledgerFiles: string[],
): Promise<number> {
  const { db, settings } = services;
  const entries = await readLedgers(settings, ledgerFiles);
  const accounts = await db.select({ id: users.id }).from(users);
  const idsByHash = new Map(accounts.map(({ id }) => [sha256(id), id]));
  let count = 0;
  // Newest first: an earlier line for the same account is from a request that failed before it was recorded.
  for (const entry of entries.reverse()) {
    const userId = idsByHash.get(entry.userHash);
    if (userId) {
      idsByHash.delete(entry.userHash);
      await purge(services, rules, (await requestDeletion(services, userId, entry)).code);
      count++;
    } else {
      await db
        .insert(deletions)
        .values({ ...entry, removed: {}, completedAt: entry.requestedAt })
        .onConflictDoNothing();
    }
  }
  return count;
}
