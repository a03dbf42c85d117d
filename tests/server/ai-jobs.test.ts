import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { ai } from "@/apps/server/ai";
import { API_LIMITS } from "@/packages/api/limits";
import { eventually, onEachDatabase } from "../support/backend";
import { signIn, uploadMedia } from "../support/cloud-users";
import { madeFile, madeSound, numberedClip } from "../support/made-clips";
import { startModelServer } from "../support/model-server";
import { spawnServer } from "../support/server-process";
import { placesHolding } from "./leftovers";

const tone = () => madeSound("0.3*sin(2*PI*440*t)", { durationS: 6 });
const sevenMinutes = () => madeFile("flac", ["-f", "lavfi", "-i", "anullsrc=r=8000:cl=mono", "-t", "420"]);
/** Smoothing it takes far longer than any test waits. */
const slowToSmooth = () =>
  madeFile("mp4", ["-f", "lavfi", "-i", "testsrc2=s=1280x720:r=30:d=4", "-preset", "ultrafast"]);

onEachDatabase((backend) => {
  let modelServer;
  const start = (settings = {}) =>
    backend.start({ ...modelServer.environment, AI_RETRY_SECONDS: "0,0,1", ...settings });
  beforeAll(async () => {
    modelServer = await startModelServer();
    await start();
  });
  afterAll(() => modelServer.close());

  async function proUser() {
    const user = await backend.signIn();
    await user.call("recordPurchase", { body: { plan: "lifetime" } });
    return user;
  }
  const submit = (user, feature, mediaId, params) =>
    user.call("createAiJob", {
      body: { feature, projectId: "local", inputRange: mediaId && { mediaId, startMs: 0, endMs: 1 }, params },
    });
  const run = async (user, feature, path, params) =>
    submit(user, feature, path && (await uploadMedia(user, path)).id, params);
  const reaches = (user, { id }, status) =>
    eventually(async () => {
      const job = await user.call("aiJob", { id });
      expect(job.status).toBe(status);
      return job;
    });
  const minutesLeft = async (user) => (await user.call("aiQuota")).minutesLeft;
  const filesOf = ({ id }) =>
    existsSync(join(backend.dataDir, "files", id)) ? readdirSync(join(backend.dataDir, "files", id)) : [];
  const reasonOf = (promise) =>
    promise.then(
      () => "allowed",
      ({ reason }) => reason,
    );

  test("captions are charged by the measured length, the input goes, and the result stays until it is removed", async () => {
    const user = await backend.signIn();
    expect((await user.call("aiFeatures")).autoCaptions).toMatchObject({
      available: true,
      engines: ["modelServer"],
    });
    const job = await reaches(user, await run(user, "autoCaptions", tone()), "succeeded");
    expect(job).toMatchObject({ progress: 1, attempts: 1, error: null, resultType: "application/json" });
    const result = await backend.send("GET", `/media/${job.resultAssetId}`, { token: user.accessToken });
    expect(result.body).toMatchObject({
      language: "de",
      words: [{ text: "Guten", startMs: 100 }, { text: "Tag." }],
    });
    await eventually(() => expect(filesOf(user)).toEqual([job.resultAssetId]));
    await user.call("removeAiJob", { id: job.id });
    expect([filesOf(user), await user.call("aiJobs"), await minutesLeft(user)]).toEqual([[], [], 29.9]);
  });

  test("a job that is told to fail is tried four times, ends failed, and costs nothing", async () => {
    const user = await backend.signIn();
    await user.call("failNextAiJob");
    const job = await reaches(user, await run(user, "autoCaptions", tone()), "failed");
    expect(job).toMatchObject({ attempts: 4, error: "engineFailed", resultAssetId: null });
    expect([await minutesLeft(user), filesOf(user)]).toEqual([30, []]);
  });

  test("a retry that succeeds is charged once", async () => {
    await start({ AI_RETRY_SECONDS: "600" });
    const user = await proUser();
    modelServer.state.failing = "/v1/sound-generation";
    const { id } = await run(user, "soundEffects", undefined, { prompt: "rain", seconds: 3 });
    await eventually(async () =>
      expect(await user.call("aiJob", { id })).toMatchObject({ status: "queued", attempts: 1 }),
    );
    modelServer.state.failing = "";
    await backend.query("update ai_jobs set status_at = now() where id = $1", [id]);
    await backend.query("update pgboss.job set start_after = now() where data->>'jobId' = $1", [id]);
    expect((await reaches(user, { id }, "succeeded")).attempts).toBe(2);
    expect(await minutesLeft(user)).toBe(199.95);
  });

  test("jobs that race cannot overspend, cancelling refunds, and a shared upload goes with its last job", async () => {
    await start({ AI_WORKERS: "0" });
    const user = await backend.signIn();
    const upload = await uploadMedia(user, sevenMinutes());
    const outcomes = await Promise.all(
      Array.from({ length: 8 }, () => reasonOf(submit(user, "autoCaptions", upload.id))),
    );
    expect(outcomes.sort()).toEqual([...Array(4).fill("allowed"), ...Array(4).fill("quotaExceeded")]);
    expect(await minutesLeft(user)).toBe(2);
    for (const { id } of await user.call("aiJobs")) {
      expect(filesOf(user)).toEqual([upload.id]);
      expect((await user.call("cancelAiJob", { id })).status).toBe("cancelled");
    }
    expect([await minutesLeft(user), filesOf(user)]).toEqual([30, []]);
  });

  test("what cannot run is refused with the cause, and costs nothing", async () => {
    const [free, pro] = [await backend.signIn(), await proUser()];
    const post = (body, headers) =>
      backend.send("POST", "/media/upload", { token: free.accessToken, body, headers });
    const video = readFileSync(numberedClip());
    const uploads = [
      await post(Buffer.from("#EXTM3U\nnot media")),
      await post(video.subarray(0, video.length / 2)),
      await post(Buffer.alloc(1), { "content-length": String(API_LIMITS.uploadBytes + 1) }),
    ];
    expect(uploads.map(({ body }) => body.error)).toEqual(["notMedia", "truncated", "tooLarge"]);
    expect(filesOf(free)).toEqual([]);
    const sound = await uploadMedia(pro, tone());
    const refusals = [
      submit(free, "soundEffects", undefined, { prompt: "rain" }),
      submit(free, "autoCaptions", sound.id),
      submit(pro, "autoCaptions"),
      submit(pro, "autoColour", sound.id),
      submit(pro, "voiceClone", sound.id, { text: "Hello" }),
      run(pro, "voiceClone", sevenMinutes(), { text: "Hello", consent: true }),
    ];
    expect(await Promise.all(refusals.map(reasonOf))).toEqual([
      "proRequired",
      "notFound",
      "badRequest",
      "badRequest",
      "badRequest",
      "tooLarge",
    ]);
    await backend.start();
    const again = await backend.signIn(pro.code);
    expect(await reasonOf(submit(again, "bRoll", undefined, { prompt: "sea" }))).toBe("aiUnavailable");
    expect(await minutesLeft(again)).toBe(200);
  });

  test("a killed worker's job is taken up again, a shutdown costs no try, and a cancel stops the engine", async () => {
    await backend.stop();
    const doomed = await spawnServer(backend.dataDir, { ...backend.environment, PATH: process.env.PATH });
    let user = await signIn(doomed.url);
    await user.call("recordPurchase", { body: { plan: "lifetime" } });
    const job = await run(user, "smoothSlowMotion", slowToSmooth(), { factor: 8 });
    await reaches(user, job, "running").finally(() => doomed.stop("SIGKILL"));

    await start();
    user = await backend.signIn(user.code);
    await backend.query("update ai_jobs set status_at = now() - interval '1 minute' where id = $1", [job.id]);
    await ai.upkeep(backend.services);
    const isOnSecondTry = async () =>
      expect(await user.call("aiJob", job)).toMatchObject({ status: "running", attempts: 2 });
    await eventually(isOnSecondTry);
    await start();
    user = await backend.signIn(user.code);
    await eventually(isOnSecondTry);
    expect(await minutesLeft(user)).toBeCloseTo(200 - 4 / 60);
    await user.call("cancelAiJob", job);
    await eventually(() => expect(filesOf(user)).toEqual([]));
    expect(await minutesLeft(user)).toBe(200);
  });

  test("deletion takes a running job, a result and a voice that the model server still holds", async () => {
    const user = await proUser();
    const cloned = await reaches(
      user,
      await run(user, "voiceClone", tone(), { text: "VOICE-MARK", consent: true }),
      "succeeded",
    );
    await reaches(user, await run(user, "smoothSlowMotion", slowToSmooth(), { factor: 8 }), "running");
    // As if the worker had been killed before it could remove the profile.
    modelServer.profiles.set("left", { id: "left", name: `browser-video-editor ${cloned.id}`, voice: "" });
    await backend.query("update ai_jobs set has_voice_profile = true where id = $1", [cloned.id]);
    const { code } = await user.call("deleteAccount");
    await eventually(async () => {
      expect((await user.call("receipt", { code })).state).toBe("done");
      expect(await placesHolding(backend, [user.id, cloned.id, "VOICE-MARK"])).toEqual([]);
    });
    expect(modelServer.profiles.size).toBe(0);
  });

  test("a week later, a job and its result are gone", async () => {
    const user = await backend.signIn();
    const job = await reaches(user, await run(user, "autoCaptions", tone()), "succeeded");
    const [{ days }] = await backend.query(
      "select round(extract(epoch from expires_at - now()) / 86400)::int as days from stored_files where id = $1",
      [job.resultAssetId],
    );
    await backend.query("update ai_jobs set status_at = now() - interval '8 days' where id = $1", [job.id]);
    await ai.upkeep(backend.services);
    expect([days, await user.call("aiJobs")]).toEqual([7, []]);
  });
});
