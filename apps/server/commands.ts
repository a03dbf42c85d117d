import { and, eq, or } from "drizzle-orm";
import type { User } from "@/packages/api/shapes";
import { users } from "./accounts/tables";
import { eqUuid } from "./database/columns";
import { reapplyDeletions } from "./deletion/reapply";
import { overdueDeletions } from "./deletion/requests";
import { closeServices, openServices, type Services } from "./services";
import { readSettings, type Environment } from "./settings";
import { DELETION_RULES } from "./subjects";

export interface OperatorCommand {
  /** Its arguments, for the usage line. */
  usage: string;
  about: string;
  /** Returns what to print, or throws an error that says what is wrong. */
  run(args: string[], place: { dataDir: string; environment?: Environment }): Promise<string>;
}

function withServices(work: (services: Services, args: string[]) => Promise<string>): OperatorCommand["run"] {
  return async (args, { dataDir, environment = process.env }) => {
    const services = await openServices(readSettings(environment, { host: "", dataDir }));
    try {
      return await work(services, args);
    } finally {
      await closeServices(services);
    }
  };
}

function setRole(role: User["role"]): OperatorCommand["run"] {
  return withServices(async ({ db }, [who = ""]) => {
    const [user] = await db
      .update(users)
      .set({ role })
      .where(and(or(eqUuid(users.id, who), eq(users.authId, who)), eq(users.status, "active")))
      .returning();
    if (!user) throw new Error("No active account has this id. The app shows it under Settings, Account.");
    return `${user.id} now has the role ${role}.`;
  });
}

export const OPERATOR_COMMANDS: Record<string, OperatorCommand> = {
  "grant-moderator": { usage: "ACCOUNT_ID", about: "Make an account a moderator", run: setRole("moderator") },
  "revoke-moderator": { usage: "ACCOUNT_ID", about: "Take the moderator role away", run: setRole("user") },
  "overdue-deletions": {
    usage: "",
    about: "List the deletion requests that are unfinished after an hour",
    run: withServices(async ({ db }) => {
      const overdue = await overdueDeletions(db);
      const lines = overdue.map(({ code, requestedAt }) => `${code} requested ${requestedAt}`);
      return lines.join("\n") || "No deletion is overdue.";
    }),
  },
  "apply-deletions": {
    usage: "[LEDGER...]",
    about: "After a restore from a backup, delete again the accounts that were deleted since",
    run: withServices(async (services, ledgerFiles) => {
      const count = await reapplyDeletions(services, DELETION_RULES, ledgerFiles);
      return `Accounts deleted again: ${count}.`;
    }),
  },
};
