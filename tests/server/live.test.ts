import { setTimeout as delay } from "node:timers/promises";
import fc from "fast-check";
import { afterAll, afterEach, beforeAll, expect, test } from "vitest";
import { startServer } from "@/apps/server/start";
import { toCloudForm } from "@/packages/api/cloud-form";
import { API_LIMITS } from "@/packages/api/limits";
import { checkDocument } from "@/packages/timeline/parse";
import { eventually, onEachDatabase, suspend } from "../support/backend";
import { editLive, saveNew, share, spacedClips } from "../support/cloud-users";
import { intentArbitrary, validChanges } from "../support/random-changes";

onEachDatabase((backend) => {
  /** On PostgreSQL, every second editor is on a second server. */
  let second;
  const editors = [];
  beforeAll(async () => {
    const { dataDir, environment } = backend;
    if (backend.postgres) second = await startServer({ port: 0, host: "127.0.0.1", dataDir, environment });
  });
  afterEach(() => editors.splice(0).forEach(({ session }) => session.close()));
  afterAll(() => second?.close());

  async function gather(count) {
    const users = await Promise.all(Array.from({ length: count }, () => backend.signIn()));
    const { id, document } = await saveNew(users[0]);
    for (const [index, user] of users.entries()) {
      await share(users[0], id, user);
      editors.push(await editLive(index % 2 && second ? second.url : backend.url, user, document));
    }
    const allAgree = () =>
      eventually(async () => {
        const { document: stored } = await users[0].call("project", { id });
        for (const editor of editors) {
          expect(editor.session.status).toMatchObject({ isConnected: true, isSaved: true });
          expect(toCloudForm(editor.document)).toEqual(stored);
        }
        return stored;
      });
    return { id, document, users, allAgree };
  }

  test("a move, a selection, a whole save and a departure reach the other editor", async () => {
    const { id, document, users, allAgree } = await gather(2);
    const [ana, ben] = editors;
    ana.move("clip0", 9000);
    expect((await allAgree()).clips[0].startMs).toBe(9000);
    expect(await users[1].call("projects")).toMatchObject([{ revision: 2, durationMs: 10_000 }]);

    ana.session.select(["clip0"]);
    const selections = () =>
      Object.fromEntries(ben.session.status.people.map((person) => [person.userId, person.selectedIds]));
    await eventually(() => expect(selections()).toEqual({ [users[0].id]: ["clip0"], [users[1].id]: [] }));

    await users[0].call("saveProject", { id, body: { revision: 2, document } });
    expect(await allAgree()).toEqual(document);
    ana.session.close();
    await eventually(() => expect(Object.keys(selections())).toEqual([users[1].id]));
  });

  test.each([1, 2])(
    "editors who edit at random and lose their sockets end with one valid document (seed %i)",
    async (seed) => {
      const { allAgree } = await gather(4);
      const steps = fc.sample(fc.tuple(fc.nat(3), intentArbitrary, fc.nat(40)), {
        seed,
        numRuns: 400,
        unbiased: true,
      });
      for (const [who, intent, luck] of steps) {
        editors[who].apply(validChanges(editors[who].document, intent));
        if (luck === 0) editors[who].dropSocket();
        if (luck < 20) await delay(5);
      }
      const stored = await allAgree();
      checkDocument(stored);
      const markerIds = steps.filter(([, { kind }]) => kind === "marker").map(([, { id }]) => id);
      expect(stored.markers.map(({ id }) => id).sort()).toEqual(markerIds.sort());
      expect(JSON.stringify(await backend.query("select * from project_edits"))).not.toContain("private");
    },
  );

  test("a long history is folded into the snapshot, and nobody misses an edit", async () => {
    const user = await backend.signIn();
    const { id, document } = await saveNew(user);
    await backend.query("update projects set revision = 497 where id = $1", [id]);
    editors.push(
      await editLive(backend.url, user, document),
      await editLive(second?.url ?? backend.url, user, document),
    );
    for (let step = 1; step <= 4; step++) {
      editors[0].move("clip2", 4000 + step);
      await eventually(() => expect(editors[1].document.clips[2].startMs).toBe(4000 + step));
    }
    expect(await backend.query("select revision from project_edits where project_id = $1", [id])).toEqual([
      { revision: 501 },
    ]);
    expect(await user.call("project", { id })).toEqual({ revision: 501, document: editors[1].document });
  });

  test("suspension closes a socket in any process", async () => {
    const { users } = await gather(2);
    await suspend(backend, users[1].id);
    await eventually(() => expect(editors[1].endedWith?.reason).toBe("suspended"));
    expect(editors[0].session.status.isConnected).toBe(true);
  });

  const [clip] = spacedClips().clips;
  const edit = (value) => ({
    type: "edit",
    changes: [{ list: "clips", id: clip.id, value: { ...clip, ...value } }],
  });
  test.each([
    ["no JSON", "{", /must be JSON/],
    ["an unknown type", { type: "shout" }, /^type/],
    ["two ids", edit({ id: "other" }), /id differs/],
    ["a missing asset", edit({ assetId: "gone" }), /no asset has this id/],
    ["a clip that ends before it starts", edit({ inMs: 5000 }), /after inMs/],
    ["an unknown effect", edit({ effects: [{ type: "nonsense" }] }), /no tool has this name/],
    ["deep nesting", `${"[".repeat(9999)}${"]".repeat(9999)}`, /nested/],
  ])("a message with %s is refused with the cause, and changes nothing", async (_name, message, cause) => {
    const { id, users, document, allAgree } = await gather(1);
    const live = await backend.openSocket(id, users[0].accessToken);
    live.say(message);
    expect((await live.hear("refused")).message).toMatch(cause);
    expect(await live.closed).toBe(1008);
    expect(await allAgree()).toEqual(document);
  });

  test("paths that a client sends are dropped, and floods and oversized messages end its socket", async () => {
    const { id, users, document, allAgree } = await gather(1);
    const [live, big, stranger] = [
      await backend.openSocket(id, users[0].accessToken),
      await backend.openSocket(id, users[0].accessToken),
      await backend.openSocket(id),
    ];
    live.say({
      type: "edit",
      changes: [{ list: "assets", id: "asset", value: { ...document.assets[0], localUri: "/a" } }],
    });
    await live.hear("edit");
    expect(await allAgree()).toEqual(document);
    for (let count = 0; count < 5 * API_LIMITS.socketMessagesPerSecond; count++)
      live.say({ type: "select", selectedIds: [] });
    expect((await live.hear("refused")).error).toBe("tooFrequent");
    big.say("x".repeat(API_LIMITS.documentBytes + 1));
    expect(await big.closed).toBe(1009);
    stranger.say("x".repeat(API_LIMITS.requestBytes + 1));
    expect((await stranger.hear("refused")).error).toBe("tooLarge");
  });

  test.runIf(backend.kind === "PostgreSQL")(
    "editing goes on after the database drops every connection",
    async () => {
      const { allAgree } = await gather(2);
      backend.postgres.dropConnections();
      editors[0].move("clip0", 9000);
      expect((await allAgree()).clips[0].startMs).toBe(9000);
    },
  );
});
