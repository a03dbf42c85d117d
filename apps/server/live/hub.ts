import { API_LIMITS } from "@/packages/api/limits";
import { HEARTBEAT_MS, type ClientMessage, type Presence } from "@/packages/api/live-messages";
import type { CloudProject } from "@/packages/api/shapes";
import { callerOf } from "../accounts/sessions";
import type { TokenHolder } from "../accounts/signer";
import { publish, type HeardEvent, type ServerEvent } from "../events";
import { checkRole, requireRole } from "../projects/access";
import { readRevisions } from "../projects/documents";
import { Refusal, toRefusal } from "../refusal";
import type { Services } from "../services";
import type { Connection } from "./connection";
import { Room } from "./room";

/** A socket that has said who it is. */
interface Seat {
  connection: Connection;
  projectId: string;
  holder: TokenHolder;
  room: Room;
  /** Set once its access has been checked. */
  admitted?: { project: CloudProject; person: Presence };
  /** Keeps its announcements in order. */
  announced: Promise<void>;
}

/** Who is connected to this process, and whether they still may be. */
export class Hub {
  private readonly seats = new Map<Connection, Seat>();
  private readonly rooms = new Map<string, Room>();
  private readonly unfinished = new Set<Promise<unknown>>();

  constructor(private readonly services: Services) {}

  async receive(connection: Connection, projectId: string, message: ClientMessage): Promise<void> {
    const seat = this.seats.get(connection);
    if (message.type === "hello") {
      if (seat) throw new Refusal("badRequest", "hello was sent twice.");
      return this.admit(connection, projectId, message.accessToken);
    }
    if (!seat?.admitted) throw new Refusal("signInRequired", "The first message must be hello.");
    if (message.type === "edit") {
      checkRole(seat.admitted.project.role, "editor");
      seat.room.submit(connection, message);
    } else {
      seat.admitted.person = { ...seat.admitted.person, selectedIds: message.selectedIds };
      this.announcePresence(seat);
    }
  }

  drop(connection: Connection): void {
    const seat = this.seats.get(connection);
    if (!seat) return;
    const { projectId, room } = seat;
    this.seats.delete(connection);
    room.leave(connection);
    this.track(room.settled());
    if (seat.admitted) this.announce(seat, { type: "left", projectId, connectionId: connection.id });
    const isEmpty = this.seatsWhere((other) => other.room === room).length === 0;
    if (isEmpty && this.rooms.get(projectId) === room) this.rooms.delete(projectId);
  }

  hear(event: HeardEvent): void {
    switch (event.type) {
      case "missedSome":
        return this.seats.forEach(({ connection }) => connection.restart());
      case "userAccessChanged":
        // Until a seat is admitted its project's owner is unknown, so it is checked too.
        return this.recheck(
          ({ holder, admitted }) =>
            holder.userId === event.userId || !admitted || admitted.project.ownerId === event.userId,
        );
      case "projectRemoved":
        // A new project may take the same id, and must not inherit this room.
        this.rooms.delete(event.projectId);
        return this.seatsWhere((seat) => seat.projectId === event.projectId).forEach(({ connection }) =>
          connection.refuse(new Refusal("notFound")),
        );
      case "revised":
        return this.rooms.get(event.projectId)?.hearOfRevision(event.revision);
      case "present":
        return this.rooms.get(event.projectId)?.hearOfPerson(event.person);
      case "left":
        return this.rooms.get(event.projectId)?.hearOfLeaving(event.connectionId);
      case "rollCall":
        return this.seatsWhere((seat) => seat.projectId === event.projectId).forEach(this.announcePresence);
    }
  }

  heartbeat(): void {
    if (this.rooms.size === 0) return;
    this.seats.forEach(this.announcePresence);
    this.rooms.forEach((room) => room.forgetPeopleSilentSince(Date.now() - 3 * HEARTBEAT_MS));
    // A process can die between storing a revision and announcing it.
    const looked = readRevisions(this.services.db, [...this.rooms.keys()]).then(
      (projects) => projects.forEach(({ id, revision }) => this.rooms.get(id)?.hearOfRevision(revision)),
      (fault: unknown) => this.services.log.warn({ fault }, "revisions were not read"),
    );
    this.track(looked);
  }

  /** Resolves when the work of the sockets that have closed is in the database. */
  async settled(): Promise<void> {
    while (this.unfinished.size > 0) await Promise.all(this.unfinished);
  }

  track(work: Promise<unknown>): void {
    this.unfinished.add(work);
    void work.finally(() => this.unfinished.delete(work));
  }

  private seatsWhere(test: (seat: Seat) => boolean): Seat[] {
    return [...this.seats.values()].filter(test);
  }

  private async admit(connection: Connection, projectId: string, accessToken: string): Promise<void> {
    const holder = await this.services.signer.verify(["access"], accessToken);
    if (this.seatsWhere((seat) => seat.holder.userId === holder.userId).length >= API_LIMITS.socketsPerUser) {
      throw new Refusal("tooFrequent", `An account has at most ${API_LIMITS.socketsPerUser} open sockets.`);
    }
    const isNewRoom = !this.rooms.has(projectId);
    const room = this.rooms.get(projectId) ?? new Room(this.services, projectId);
    this.rooms.set(projectId, room);
    // Seated before the check, so that a change of access during the check is not missed.
    const seat: Seat = { connection, projectId, holder, room, announced: Promise.resolve() };
    this.seats.set(connection, seat);
    const { project, displayName } = await this.accessOf(seat);
    if (connection.isRefused) return;
    const person = { connectionId: connection.id, userId: holder.userId, displayName, selectedIds: [] };
    seat.admitted = { project, person };
    room.enter(connection, project);
    this.announcePresence(seat);
    if (isNewRoom) this.announce(seat, { type: "rollCall", projectId });
  }

  private async accessOf({
    holder,
    projectId,
  }: Seat): Promise<{ project: CloudProject; displayName: string }> {
    const { db } = this.services;
    const { user } = await callerOf(db, holder);
    return { project: await requireRole(db, projectId, user.id, "viewer"), displayName: user.displayName };
  }

  private recheck(isAffected: (seat: Seat) => boolean): void {
    for (const seat of this.seatsWhere(isAffected)) {
      const checked = this.accessOf(seat).then(
        ({ project }) => {
          if (seat.admitted && seat.admitted.project.role !== project.role) seat.connection.restart();
        },
        (thrown: unknown) => seat.connection.refuse(toRefusal(thrown, this.services.log)),
      );
      this.track(checked);
    }
  }

  private readonly announcePresence = (seat: Seat): void => {
    const { admitted, projectId } = seat;
    if (admitted) this.announce(seat, { type: "present", projectId, person: admitted.person });
  };

  private announce(seat: Seat, event: ServerEvent): void {
    const { db, log } = this.services;
    seat.announced = seat.announced
      .then(() => publish(db, event))
      .catch((fault: unknown) => log.warn({ fault }, "presence was not announced"));
    this.track(seat.announced);
  }
}
