import { eq, sql } from "drizzle-orm";
import { toCloudForm } from "@/packages/api/cloud-form";
import { parseDocument } from "@/packages/timeline/parse";
import { checkTools } from "@/packages/tools/bind";
import { rowsRule, type PersonalRule } from "../deletion/rule";
import { publish } from "../events";
import { mayUseStandIn } from "../http/stand-in";
import { found, Refusal } from "../refusal";
import type { Subject } from "../subject";
import { visibleProjects } from "./access";
import { readProject, saveProject } from "./documents";
import { projectEdits, projects as table } from "./tables";

/** Users who have asked the stand-in to answer their next save with 409. */
const awaitingConflict = new Set<string>();

const projectsRule: PersonalRule = {
  ...rowsRule("projects", table.ownerId),
  // The edits go with their project, by the foreign key.
  stores: [table, projectEdits],
  async measure({ db }, userId) {
    const editBytes = sql`(select sum(octet_length(changes)) from project_edits where project_id = projects.id)`;
    const [held] = await db
      .select({
        count: sql`count(*)`.mapWith(Number),
        bytes: sql`coalesce(sum(octet_length(snapshot) + coalesce(${editBytes}, 0)), 0)`.mapWith(Number),
      })
      .from(table)
      .where(eq(table.ownerId, userId));
    return held;
  },
  async *download({ db }, userId) {
    for (const { id } of await db.select({ id: table.id }).from(table).where(eq(table.ownerId, userId))) {
      const version = await readProject(db, id);
      if (version) yield version.document;
    }
  },
};

export const projects: Subject = {
  handlers: {
    projects: ({ db, userId }) => visibleProjects(db, userId),
    project: async ({ db, params }) => found(await readProject(db, params.id)),
    async saveProject(call) {
      const { userId, params, body } = call;
      const document = toCloudForm(parseDocument(body.document));
      checkTools(document);
      // The address decides, so that no document can pose as another project on a collaborator's device.
      document.project.id = params.id;
      if (awaitingConflict.delete(userId)) throw new Refusal("conflict");
      return { revision: await saveProject(call, userId, { revision: body.revision, document }) };
    },
    removeProject: ({ db, params }) =>
      db.transaction(async (tx) => {
        await tx.delete(table).where(eq(table.id, params.id));
        await publish(tx, { type: "projectRemoved", projectId: params.id });
      }),
    async refuseNextSave({ settings, request, userId }) {
      if (!mayUseStandIn(settings, request)) throw new Refusal("notFound");
      awaitingConflict.add(userId);
    },
  },
  deletionRules: [projectsRule],
};
