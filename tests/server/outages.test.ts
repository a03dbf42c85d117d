import { setTimeout as delay } from "node:timers/promises";
import fc from "fast-check";
import { expect, test } from "vitest";
import { closeServices, openServices } from "@/apps/server/services";
import { eventually, onEachDatabase, openSocket, send } from "../support/backend";
import { editLive, saveNew, signIn, spacedClips } from "../support/cloud-users";
import { spawnServer } from "../support/server-process";

const ROUNDS = 2;

/** Saves and edits live without a pause, and keeps what the server has acknowledged. */
async function keepBusy(url) {
  const user = await signIn(url);
  const [saved, edited] = [await saveNew(user), await saveNew(user)];
  const editor = await editLive(url, user, edited.document);
  const done = { revision: 1, movedToMs: 4000, receipts: [] };
  let isBusy = true;
  const repeat = async (work) => {
    while (isBusy) await work().catch(() => delay(50));
  };
  const working = repeat(async () => {
    editor.move("clip2", ++done.movedToMs);
    const { revision, document } = await user.call("project", { id: saved.id });
    document.project.name = `v${revision + 1}`;
    const reply = await user.call("saveProject", { id: saved.id, body: { revision, document } });
    done.revision = reply.revision;
  });
  return {
    editedId: edited.id,
    user,
    /** Resolves some way into the work, and into an account's purge. */
    async goOn(pauseMs) {
      const { revision } = done;
      await eventually(async () => {
        expect([done.revision > revision + 2, editor.session.status.isConnected]).toEqual([true, true]);
        const leaver = await signIn(url);
        await saveNew(leaver, spacedClips("Forget me"));
        done.receipts.push((await leaver.call("deleteAccount")).code);
      });
      await delay(pauseMs);
    },
    async stop() {
      isBusy = false;
      await working;
    },
    async expectNothingLost() {
      const found = await user.call("project", { id: saved.id });
      expect(found.revision).toBeGreaterThanOrEqual(done.revision);
      expect(found.document.project.name).toBe(`v${found.revision}`);
      await eventually(() => expect(editor.session.status).toMatchObject({ isSaved: true }));
      const { document } = await user.call("project", { id: edited.id });
      expect(document.clips.map(({ startMs }) => startMs)).toEqual([0, 2000, done.movedToMs]);
      for (const code of done.receipts) {
        await eventually(async () =>
          expect((await send(url, "GET", `/deletions/${code}`)).body.state).toBe("done"),
        );
      }
      editor.session.close();
    },
  };
}

const pausesMs = (seed) => fc.sample(fc.noBias(fc.nat(100)), { seed, numRuns: ROUNDS });

onEachDatabase((backend) => {
  test("stopping waits for a job that has begun, and records how it ended", async () => {
    const { queue, settings } = backend.services;
    const begun = [];
    await queue.work("slow", { retryLimit: 0, workers: 2 }, async ({ fails }, shutdown) => {
      begun.push(fails);
      await new Promise((resolve) => shutdown.addEventListener("abort", resolve));
      if (fails) throw new Error("stopped");
    });
    await Promise.all([true, false].map((fails) => queue.send("slow", { fails })));
    await eventually(() => expect(begun).toHaveLength(2));
    await backend.stop();

    const services = await openServices(settings);
    const { rows } = await services.database
      .query("select state from pgboss.job where name = 'slow' order by state")
      .finally(() => closeServices(services));
    expect(rows).toEqual([{ state: "completed" }, { state: "failed" }]);
  });

  test("killing the server at any point loses nothing acknowledged, and editors carry on by themselves", async () => {
    await backend.stop();
    let server = await spawnServer(backend.dataDir, backend.environment);
    const work = await keepBusy(server.url);
    try {
      if (!backend.postgres) await expect(backend.start()).rejects.toThrow(/is in use by process \d+/);
      for (const pauseMs of pausesMs(1)) {
        await work.goOn(pauseMs);
        await server.stop("SIGKILL");
        server = await spawnServer(backend.dataDir, backend.environment, server.port);
      }
      await work.stop();
      await work.expectNothingLost();

      const watcher = await openSocket(server.url, work.editedId, work.user.accessToken);
      await watcher.hear("welcome");
      expect(await server.stop()).toBe(0);
      expect(await watcher.closed).toBe(1012);
    } finally {
      await Promise.all([work.stop(), server.stop("SIGKILL")]);
    }
  });

  test.runIf(backend.kind === "PostgreSQL")(
    "the server outlives losing its database connections at any point",
    async () => {
      await backend.stop();
      let server = await spawnServer(backend.dataDir, backend.environment);
      const work = await keepBusy(server.url);
      try {
        for (const pauseMs of [...pausesMs(2), ...pausesMs(3)]) {
          await work.goOn(pauseMs);
          backend.postgres.dropConnections();
        }
        await work.goOn(0);
        await work.stop();
        expect(await server.stop()).toBe(0);
        // A start retries unfinished purges, which spares the wait for the next upkeep.
        server = await spawnServer(backend.dataDir, backend.environment, server.port);
        await work.expectNothingLost();
      } finally {
        await Promise.all([work.stop(), server.stop("SIGKILL")]);
      }
    },
  );
});
