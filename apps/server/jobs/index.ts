import { keptRule } from "../deletion/rule";
import type { Subject } from "../subject";
import { JOB_TABLES } from "./queue";

const SETTINGS_TABLES = ["pgboss.version", "pgboss.queue", "pgboss.schedule", "pgboss.subscription"];

export const jobs: Subject = {
  deletionRules: [
    { kind: "jobs", stores: JOB_TABLES, purge: ({ queue }, userId) => queue.forget(userId) },
    ...SETTINGS_TABLES.map((table) => keptRule(table, "The job queue's own settings.")),
  ],
};
