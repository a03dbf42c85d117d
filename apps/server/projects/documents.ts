import { and, asc, eq, gt, sql } from "drizzle-orm";
import { API_LIMITS } from "@/packages/api/limits";
import type { ProjectSummary, Version } from "@/packages/api/shapes";
import { applyChanges, type Change } from "@/packages/timeline/changes";
import { projectDurationMs } from "@/packages/timeline/queries";
import type { ProjectDocument } from "@/packages/timeline/schema";
import { NOW } from "../database/columns";
import type { Db } from "../database/database";
import { publish } from "../events";
import { found, Refusal } from "../refusal";
import { requireRole } from "./access";
import { projectEdits, projects } from "./tables";

export interface StoredEdit {
  revision: number;
  changes: Change[];
}

function summaryOf(document: ProjectDocument): ProjectSummary {
  const { name, aspect, fps } = document.project;
  return { name, aspect, fps, durationMs: Math.round(projectDurationMs(document)) };
}

export async function readProject(db: Db, projectId: string): Promise<Version | undefined> {
  // One statement, so that the snapshot and its edits belong together.
  const edits = sql<string[]>`array(
    select changes from project_edits where project_id = ${projectId} order by project_edits.revision)`;
  const [row] = await db
    .select({ revision: projects.revision, snapshot: projects.snapshot, edits })
    .from(projects)
    .where(eq(projects.id, projectId));
  if (!row) return undefined;
  const changes = row.edits.flatMap((text): Change[] => JSON.parse(text));
  return { revision: row.revision, document: applyChanges(row.snapshot, changes) };
}

export function readEditsAfter(db: Db, projectId: string, revision: number): Promise<StoredEdit[]> {
  return db
    .select({ revision: projectEdits.revision, changes: projectEdits.changes })
    .from(projectEdits)
    .where(and(eq(projectEdits.projectId, projectId), gt(projectEdits.revision, revision)))
    .orderBy(asc(projectEdits.revision));
}

/** Keeps other writers out until the transaction ends, and returns the revision. */
export async function lockProject(tx: Db, projectId: string): Promise<number> {
  const [row] = await tx
    .select({ revision: projects.revision })
    .from(projects)
    .where(eq(projects.id, projectId))
    .for("no key update");
  return found(row).revision;
}

/** Stores a locked project's next version: as the edits that led to it, or without them as a new snapshot. */
export async function writeVersion(
  tx: Db,
  { revision, document }: Version,
  edits?: StoredEdit[],
): Promise<void> {
  const projectId = document.project.id;
  await tx
    .update(projects)
    .set({ revision, summary: summaryOf(document), updatedAt: NOW, snapshot: edits ? undefined : document })
    .where(eq(projects.id, projectId));
  if (edits) await tx.insert(projectEdits).values(edits.map((edit) => ({ projectId, ...edit })));
  else await tx.delete(projectEdits).where(eq(projectEdits.projectId, projectId));
  await publish(tx, { type: "revised", projectId, revision });
}

async function createProject(tx: Db, ownerId: string, document: ProjectDocument): Promise<boolean> {
  const created = await tx
    .insert(projects)
    .values({
      id: document.project.id,
      ownerId,
      revision: 1,
      summary: summaryOf(document),
      snapshot: document,
    })
    .onConflictDoNothing()
    .returning({ id: projects.id });
  if (created.length === 0) return false;
  if ((await tx.$count(projects, eq(projects.ownerId, ownerId))) > API_LIMITS.projectsPerUser) {
    throw new Refusal("limitReached", `An account holds at most ${API_LIMITS.projectsPerUser} projects.`);
  }
  return true;
}

/** Saves over the revision that the writer last saw, 0 for a new project, and returns the next. */
export function saveProject(db: Db, userId: string, { revision, document }: Version): Promise<number> {
  const projectId = document.project.id;
  return db.transaction(async (tx) => {
    if (revision === 0 && (await createProject(tx, userId, document))) return 1;
    await requireRole(tx, projectId, userId, "editor");
    if ((await lockProject(tx, projectId)) !== revision) throw new Refusal("conflict");
    await writeVersion(tx, { revision: revision + 1, document });
    return revision + 1;
  });
}
