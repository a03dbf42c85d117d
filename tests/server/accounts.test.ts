import { createHash } from "node:crypto";
import { decodeJwt, SignJWT } from "jose";
import { OAuth2Server } from "oauth2-mock-server";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { OPERATOR_COMMANDS } from "@/apps/server/commands";
import { mayUseStandIn } from "@/apps/server/http/stand-in";
import { readSettings } from "@/apps/server/settings";
import { onEachDatabase } from "../support/backend";
import { saveNew } from "../support/cloud-users";

test.each([
  [
    { DATABASE_URL: "mysql://user:hunter2@localhost/db" },
    /^Invalid setting\. DATABASE_URL: expected a postgres:\/\/ address\.$/,
  ],
  [{ OIDC_ISSUER: "https://id.test" }, /OIDC_CLIENT_ID together/],
  [{ OIDC_ISSUER: "http://id.test", OIDC_CLIENT_ID: "app" }, /OIDC_ISSUER: it must use https/],
  [{ OIDC_ISSUER: "nonsense", OIDC_CLIENT_ID: "app" }, /OIDC_ISSUER/],
  [{ SERVER_SECRET: "short", SANDBOX_BILLING: "perhaps" }, /SERVER_SECRET.*SANDBOX_BILLING/],
])("the settings %o are refused by name", (environment, message) => {
  expect(() => readSettings(environment, { host: "127.0.0.1", dataDir: "" })).toThrow(message);
});

test("a server that listens beyond loopback has no stand-in", () => {
  const allows = (host) =>
    mayUseStandIn(readSettings({}, { host, dataDir: "" }), { headers: { host: "localhost:80" } });
  expect(["127.0.0.1", "::1", "0.0.0.0", "::", "192.168.1.2"].map(allows)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});

onEachDatabase((backend) => {
  const refresh = (refreshToken) => backend.send("POST", "/auth/refresh", { body: { refreshToken } });

  test("the stand-in gives one user for one code, and a moderator for moderator", async () => {
    const [first, again, other] = [
      await backend.signIn("ana"),
      await backend.signIn("ana"),
      await backend.signIn(),
    ];
    expect(again.user).toEqual(first.user);
    expect(first.user).toMatchObject({ displayName: "ana", role: "user", status: "active" });
    expect(other.id).not.toBe(first.id);
    expect((await backend.signIn("moderator")).user.role).toBe("moderator");
  });

  test.each([
    { origin: "https://elsewhere.test" },
    { origin: "http://127.0.0.1:1" },
    { origin: "null" },
    { host: "rebound.test" },
    { host: "127.0.0.1.rebound.test" },
    { "x-forwarded-for": "203.0.113.1" },
    { forwarded: "for=203.0.113.1" },
  ])("a request with %o can use neither the stand-in nor sandbox billing", async (headers) => {
    const { accessToken: token } = await backend.signIn();
    const replies = [
      await backend.send("GET", "/auth/method", { headers }),
      await backend.send("POST", "/auth/session", { headers, body: { code: "moderator" } }),
      await backend.send("PUT", "/entitlement", { headers, token, body: { plan: "lifetime" } }),
      await backend.send("POST", "/stand-in/conflict", { headers, token }),
    ];
    expect(replies.map(({ body }) => body.kind ?? body.error)).toEqual([
      "none",
      "signInUnavailable",
      "billingUnavailable",
      "notFound",
    ]);
  });

  test("access tokens are short, and no other token passes for one", async () => {
    const user = await backend.signIn();
    const claims = decodeJwt(user.accessToken);
    expect(claims.exp - claims.iat).toBe(900);
    const holder = { userId: user.id, sessionId: claims.sid };
    const expired = await backend.services.signer.sign("access", holder, { exp: claims.iat - 1 });
    const wronglySigned = await new SignJWT(claims)
      .setProtectedHeader({ alg: "HS256" })
      .sign(new Uint8Array(32));
    for (const token of [expired, wronglySigned, user.refreshToken, user.deletionToken]) {
      expect((await backend.send("GET", "/account", { token })).status).toBe(401);
    }
    expect((await refresh(user.deletionToken)).status).toBe(401);
  });

  test("refresh tokens rotate, are stored hashed, and an old one ends its session", async () => {
    const user = await backend.signIn();
    const racing = await Promise.all([1, 2, 3].map(() => refresh(user.refreshToken)));
    const second = racing[0].body.refreshToken;
    expect(second).not.toBe(user.refreshToken);
    expect(racing.map(({ body }) => body.refreshToken)).toEqual([second, second, second]);
    const stored = JSON.stringify(
      await backend.query("select * from sessions where user_id = $1", [user.id]),
    );
    expect(stored).toContain(createHash("sha256").update(second).digest("hex"));
    expect(stored).not.toContain(second);

    const third = (await refresh(second)).body;
    expect((await refresh(user.refreshToken)).status).toBe(401);
    expect((await refresh(third.refreshToken)).status).toBe(401);
    expect((await backend.send("GET", "/account", { token: third.accessToken })).status).toBe(401);
  });

  test("the token before the last one works only for a minute", async () => {
    const user = await backend.signIn();
    await refresh(user.refreshToken);
    await backend.query(
      "update sessions set refreshed_at = now() - interval '2 minutes' where user_id = $1",
      [user.id],
    );
    expect((await refresh(user.refreshToken)).status).toBe(401);
  });

  test("signing out ends that device's session, socket and deletion credential only", async () => {
    const laptop = await backend.signIn();
    const phone = await backend.signIn(laptop.code);
    const live = await backend.openSocket((await saveNew(laptop)).id, laptop.accessToken);
    await live.hear("welcome");
    await laptop.call("signOut");
    expect((await live.hear("refused")).error).toBe("signInRequired");
    expect((await backend.send("POST", "/account/deletion", { token: laptop.deletionToken })).status).toBe(
      401,
    );
    expect(await phone.call("projects")).toHaveLength(1);
  });

  test("a purchase is recorded for no longer than its plan, and lapses", async () => {
    const user = await backend.signIn();
    expect(await user.call("entitlement")).toMatchObject({ tier: "free", plan: "none" });
    await user.call("recordPurchase", { body: { plan: "monthly", expiresAt: "2999-01-01T00:00:00Z" } });
    const { expiresAt, ...rest } = await user.call("entitlement");
    expect(rest).toEqual({ tier: "pro", plan: "monthly", source: "local", cancelled: false });
    expect((Date.parse(expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(31, 1);
    await backend.query("update entitlements set expires_at = now() where user_id = $1", [user.id]);
    expect((await user.call("entitlement")).tier).toBe("free");
  });

  test("a command grants the moderator role, and sessions outlive a restart", async () => {
    const user = await backend.signIn();
    await backend.stop();
    const grant = (id) => OPERATOR_COMMANDS["grant-moderator"].run([id], backend);
    await expect(grant("nobody")).rejects.toThrow("No active account");
    await grant(user.id);
    await backend.start();
    expect((await backend.send("GET", "/moderation/reports", { token: user.accessToken })).status).toBe(200);
  });

  describe("with an OpenID Connect provider", () => {
    const provider = new OAuth2Server();
    const redirectUri = "browservideoeditor://signed-in";
    const codeVerifier = "v".repeat(43);
    const settings = () => ({
      OIDC_ISSUER: provider.issuer.url,
      OIDC_CLIENT_ID: "editor-app",
      OIDC_NAME: "Test ID",
    });
    beforeAll(async () => {
      await provider.issuer.keys.generate("RS256");
      await provider.start(0, "127.0.0.1");
      provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
      await backend.start({ ...settings(), LOG_LEVEL: "silent" });
    });
    afterAll(() => provider.stop());

    async function signIn({ verifier = codeVerifier, claims = {} } = {}) {
      const { body: method } = await backend.send("GET", "/auth/method");
      const query = new URLSearchParams({
        response_type: "code",
        client_id: method.clientId,
        redirect_uri: redirectUri,
        code_challenge_method: "S256",
        code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
      });
      const redirect = await fetch(`${method.authorizationEndpoint}?${query}`, { redirect: "manual" });
      const code = new URL(redirect.headers.get("location")).searchParams.get("code");
      provider.service.removeAllListeners("beforeTokenSigning");
      provider.service.on("beforeTokenSigning", ({ payload }) => Object.assign(payload, claims));
      return backend.send("POST", "/auth/session", { body: { code, codeVerifier: verifier, redirectUri } });
    }

    test("a code with its verifier signs in, as one user for one subject", async () => {
      const first = await signIn({ claims: { sub: "42", name: "Zoë <b>" } });
      expect(first.body.user).toMatchObject({ displayName: "Zoë <b>", role: "user" });
      expect((await signIn({ claims: { sub: "42" } })).body.user.id).toBe(first.body.user.id);
      expect((await signIn({ claims: { sub: "43" } })).body.user.id).not.toBe(first.body.user.id);
    });

    test.each([
      { verifier: "w".repeat(43) },
      { claims: { aud: "another-app" } },
      { claims: { iss: "https://other.test" } },
      { claims: { exp: 1 } },
    ])("a sign-in with %o is refused", async (fault) => {
      expect((await signIn(fault)).body.error).toBe("signInFailed");
    });

    test("the stand-in is off, and sandbox billing is off until the operator turns it on", async () => {
      expect((await backend.send("POST", "/auth/session", { body: { code: "moderator" } })).status).toBe(400);
      const token = (await signIn()).body.accessToken;
      const buy = () => backend.send("PUT", "/entitlement", { token, body: { plan: "yearly" } });
      expect((await buy()).body.error).toBe("billingUnavailable");
      await backend.start({ ...settings(), SANDBOX_BILLING: "true" });
      expect((await buy()).body).toMatchObject({ tier: "pro", plan: "yearly" });
    });
  });
});
