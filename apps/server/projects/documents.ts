import { and, asc, eq, gt, inArray, sql } from "drizzle-orm";
import { API_LIMITS } from "@/packages/api/limits";
import type { ProjectSummary, Version } from "@/packages/api/shapes";
import { applyChanges, type Change } from "@/packages/timeline/changes";
import { projectDurationMs } from "@/packages/timeline/queries";
import type { ProjectDocument } from "@/packages/timeline/schema";
import type { Db } from "../database/database";
import { publish } from "../events";
import { Refusal } from "../refusal";
import type { Services } from "../services";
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

export function readRevisions(db: Db, projectIds: string[]): Promise<{ id: string; revision: number }[]> {
  return db
    .select({ id: projects.id, revision: projects.revision })
    .from(projects)
    .where(inArray(projects.id, projectIds));
}

/**
 * Stores a project's next version if it is still at `fromRevision`, and says whether it was: as the edits that
 * led to it, or without them as a new snapshot. It is one statement, so a move costs one round trip.
 */
export async function writeVersion(
  { database }: Services,
  fromRevision: number,
  { revision, document }: Version,
  edits?: StoredEdit[],
): Promise<boolean> {
  const projectId = document.project.id;
  const update = (more: string): string =>
    `update projects set revision = $3, summary = $4, updated_at = now() ${more} where id = $1 and revision = $2 returning id`;
  const values = [projectId, fromRevision, revision, JSON.stringify(summaryOf(document))];
  const { rows } = await (edits
    ? database.query(
        `with won as (${update("")})
         insert into project_edits (project_id, revision, changes)
         select id, edit.* from won, unnest($5::integer[], $6::text[]) as edit returning revision`,
        [...values, edits.map((edit) => edit.revision), edits.map(({ changes }) => JSON.stringify(changes))],
      )
    : database.query(
        `with won as (${update(", snapshot = $5")}), folded as (delete from project_edits using won where project_id = won.id)
         select id from won`,
        [...values, JSON.stringify(document)],
      ));
  return rows.length > 0;
}

/** Apart from the write, because PostgreSQL commits notifying transactions one at a time, disk wait and all. */
export function announceRevision({ db, log }: Services, projectId: string, revision: number): Promise<void> {
  // Rooms also look for themselves at each heartbeat.
  return publish(db, { type: "revised", projectId, revision }).catch((fault: unknown) =>
    log.warn({ fault }, "a revision was not announced"),
  );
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
export async function saveProject(
  services: Services,
  userId: string,
  { revision, document }: Version,
): Promise<number> {
  const { db } = services;
  const projectId = document.project.id;
  if (revision === 0 && (await db.transaction((tx) => createProject(tx, userId, document)))) return 1;
  await requireRole(db, projectId, userId, "editor");
  if (!(await writeVersion(services, revision, { revision: revision + 1, document })))
    throw new Refusal("conflict");
  await announceRevision(services, projectId, revision + 1);
  return revision + 1;
}
