import { Readable } from "node:stream";
import { eq } from "drizzle-orm";
import { tidyCode } from "@/packages/api/codes";
import type { HeldData } from "@/packages/api/shapes";
import { found } from "../refusal";
import type { Services } from "../services";
import { projectsSharedBy } from "../sharing/members";
import type { Subject } from "../subject";
import { LEDGER_FILE } from "./ledger";
import { purge } from "./purge";
import { overdueDeletions, receiptOf, requestDeletion, unfinishedDeletions } from "./requests";
import { isPersonal, keptRule, type DeletionRule, type PersonalRule } from "./rule";
import { deletions } from "./tables";

const QUEUE = "purge";

function queuePurge({ queue }: Services, code: string): Promise<void> {
  return queue.send(QUEUE, { code }, { singletonKey: code });
}

async function heldData(services: Services, rules: PersonalRule[], userId: string): Promise<HeldData> {
  const kinds: HeldData["kinds"] = [];
  for (const rule of rules) {
    const held = await rule.measure?.(services, userId);
    if (held?.count) kinds.unshift({ kind: rule.kind, ...held });
  }
  return { kinds, sharedProjects: await projectsSharedBy(services.db, userId) };
}

/** One JSON object with a list for each kind, written an item at a time. */
async function* download(services: Services, rules: PersonalRule[], userId: string): AsyncIterable<string> {
  yield `{"downloadedAt":"${new Date().toISOString()}"`;
  for (const rule of rules) {
    if (!rule.download) continue;
    yield `,"${rule.kind}":[`;
    let separator = "";
    for await (const item of rule.download(services, userId)) {
      yield separator + JSON.stringify(item);
      separator = ",";
    }
    yield "]";
  }
  yield "}";
}

/** Built from the other subjects' rules. */
export function deletionSubject(rules: DeletionRule[]): Subject {
  const personalRules = rules.filter(isPersonal);
  return {
    handlers: {
      heldData: (call) => heldData(call, personalRules, call.userId),
      async downloadData(call) {
        call.response.type("json");
        return Readable.from(download(call, personalRules, call.userId));
      },
      async deleteAccount(call) {
        const deletion = await requestDeletion(call, call.userId);
        if (!deletion.completedAt) await queuePurge(call, deletion.code);
        return receiptOf(deletion);
      },
      async receipt({ db, params }) {
        const [deletion] = await db
          .select()
          .from(deletions)
          .where(eq(deletions.code, tidyCode(params.code)));
        return receiptOf(found(deletion));
      },
    },
    deletionRules: [
      keptRule(deletions, "Receipts: a code, dates, counts and a hash of the account's random id."),
      keptRule(LEDGER_FILE, "The same codes and hashes, for applying deletions again after a restore."),
    ],
    start: (services) =>
      services.queue.work<{ code: string }>(QUEUE, { policy: "short", retryLimit: 0 }, ({ code }) =>
        purge(services, rules, code),
      ),
    // The table, not the queue, says what is unfinished. So a purge that failed or was killed is always retried.
    async upkeep(services) {
      for (const { code } of await unfinishedDeletions(services.db)) await queuePurge(services, code);
      const overdue = await overdueDeletions(services.db);
      if (overdue.length > 0) services.log.error({ count: overdue.length }, "deletions are overdue");
    },
  };
}
