import { and, asc, eq, gt } from "drizzle-orm";
import { tidyCode } from "@/packages/api/codes";
import { API_LIMITS } from "@/packages/api/limits";
import type { CloudProject, Invite, MemberRole } from "@/packages/api/shapes";
import { users } from "../accounts/tables";
import { randomCode } from "../codes";
import { DAY_S, fromNow, NOW } from "../database/columns";
import type { Db } from "../database/database";
import { publish } from "../events";
import { requireRole, visibleProjects } from "../projects/access";
import { Refusal } from "../refusal";
import { invites, members } from "./tables";

const CODE_LENGTH = 12;
const shown = { code: invites.code, role: invites.role, expiresAt: invites.expiresAt };
const isOpen = gt(invites.expiresAt, NOW);

export function openInvites(db: Db, projectId: string): Promise<Invite[]> {
  return db
    .select(shown)
    .from(invites)
    .where(and(eq(invites.projectId, projectId), isOpen))
    .orderBy(asc(invites.expiresAt));
}

export async function createInvite(
  db: Db,
  projectId: string,
  inviterId: string,
  role: MemberRole,
): Promise<Invite> {
  const { openInvitesPerProject, inviteDays } = API_LIMITS;
  if ((await openInvites(db, projectId)).length >= openInvitesPerProject) {
    throw new Refusal("limitReached", `A project has at most ${openInvitesPerProject} open invites.`);
  }
  const [invite] = await db
    .insert(invites)
    .values({
      code: randomCode(CODE_LENGTH),
      projectId,
      inviterId,
      role,
      expiresAt: fromNow(inviteDays * DAY_S),
    })
    .returning(shown);
  return invite;
}

/** An invite can raise a viewer to an editor, and never lowers a role. */
export function acceptInvite(db: Db, typedCode: string, userId: string): Promise<CloudProject> {
  return db.transaction(async (tx) => {
    const [invite] = await tx
      .select({ projectId: invites.projectId, role: invites.role })
      .from(invites)
      .innerJoin(users, and(eq(users.id, invites.inviterId), eq(users.status, "active")))
      .where(and(eq(invites.code, tidyCode(typedCode)), isOpen));
    if (!invite) throw new Refusal("inviteInvalid");
    const { projectId, role } = invite;
    const [known] = await visibleProjects(tx, userId, projectId);
    if (known && known.role !== "viewer") return known;
    if (
      !known &&
      (await tx.$count(members, eq(members.projectId, projectId))) >= API_LIMITS.membersPerProject
    ) {
      throw new Refusal(
        "limitReached",
        `A project has at most ${API_LIMITS.membersPerProject} collaborators.`,
      );
    }
    await tx
      .insert(members)
      .values({ projectId, userId, role })
      .onConflictDoUpdate({ target: [members.projectId, members.userId], set: { role } });
    await publish(tx, { type: "userAccessChanged", userId });
    return requireRole(tx, projectId, userId, "viewer");
  });
}
