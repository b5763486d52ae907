import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { CLOSE_SIGNED_OUT } from "#protocol/links";
import { connect, request, signUp, useServer } from "#testing";
import { digest, newSecret } from "../infra/ids.js";
import { createBuiltInProvider } from "./builtInProvider.js";
import { resetPassword } from "./passwordChanges.js";

describe("accounts", () => {
  const server = useServer();
  const codeVerifier = newSecret();
  const codeChallenge = digest(codeVerifier);
  const post = (path, body, headers) =>
    request(server.url, "POST", path, { body, headers });
  const logIn = ({ username, password }) =>
    post("/auth/provider/login", { username, password, codeChallenge });

  async function tokenFor(account) {
    return (await logIn(account)).body.token;
  }

  it("creates a profile once, and finds it again however the username is typed", async () => {
    const ada = await signUp(server, "  Ada ", { username: "Ada.L" });
    const token = await tokenFor({ ...ada, username: " ADA.l " });
    const { body } = await post("/auth/session", { token, codeVerifier });
    assert.deepEqual(
      [body.profile.id, body.profile.displayName],
      [ada.id, "Ada"],
    );
  });

  it("refuses a taken username, a short password and a wrong one", async () => {
    const ben = await signUp(server, "Ben");
    const create = (fields) =>
      post("/auth/provider/accounts", { ...ben, codeChallenge, ...fields });
    assert.equal(
      (await create({})).body.error.message,
      "That username is taken.",
    );
    assert.match(
      (await create({ username: "other", password: "short" })).body.error
        .message,
      /8 characters/,
    );
    const [wrong, unknown] = [
      await logIn({ ...ben, password: "not it" }),
      await logIn({ ...ben, username: "nobody" }),
    ];
    assert.equal(wrong.status, 401);
    assert.deepEqual(unknown.body, wrong.body);
  });

  it("takes a provider token once, with its verifier, within 60 seconds", async () => {
    const cy = await signUp(server, "Cy");
    const redeem = async (token, verifier = codeVerifier) =>
      (await post("/auth/session", { token, codeVerifier: verifier })).status;
    const token = await tokenFor(cy);
    assert.deepEqual([await redeem(token), await redeem(token)], [200, 401]);
    assert.equal(await redeem(await tokenFor(cy), newSecret()), 401);
    const late = await tokenFor(cy);
    server.clock.advance(61_000);
    assert.equal(await redeem(late), 401);
  });

  it("refuses a password that was replaced while it was being checked", async () => {
    const { username, password } = await signUp(server, "Gil");
    const { db } = server.parts;
    const providerTokens = { issue: () => resetPassword(db, username) };
    await assert.rejects(
      createBuiltInProvider({ db, providerTokens }).logIn({
        username,
        password,
      }),
      /do not match/,
    );
  });

  it("ends a session's sockets at sign-out, and leaves other devices alone", async () => {
    const [phone, laptop] = [
      await server.person("Di", "di"),
      await server.person("Di", "di"),
    ];
    const [phoneLink, laptopLink] = [
      await phone.connect(),
      await laptop.connect(),
    ];
    await phone.call("DELETE", "/auth/session");
    assert.equal(await phoneLink.closed, CLOSE_SIGNED_OUT);
    assert.equal((await phone.attempt("GET", "/me")).status, 401);
    await assert.rejects(phone.connect(), /401/);
    await laptop.call("PATCH", "/me", { displayName: "Diana" });
    await laptopLink.expect(
      "profile.updated",
      ({ profile }) => profile.displayName === "Diana",
    );
  });

  it("gives a browser a cookie in place of the token, good only from our own pages", async () => {
    const token = await tokenFor(await signUp(server, "Eve"));
    const [own, foreign] = [
      { origin: server.url },
      { origin: "https://elsewhere.example" },
    ];
    const body = { token, codeVerifier, useCookie: true };
    assert.equal((await post("/auth/session", body, foreign)).status, 403);
    const session = await post("/auth/session", body, own);
    assert.equal(session.body.sessionToken, undefined);
    assert.match(session.headers.get("set-cookie"), /HttpOnly; SameSite=Lax/);

    const cookie = session.headers.get("set-cookie").split(";")[0];
    const patch = async (headers) =>
      (
        await request(server.url, "PATCH", "/me", {
          body: {},
          headers: { cookie, ...headers },
        })
      ).status;
    assert.deepEqual(
      [await patch(own), await patch(foreign), await patch({})],
      [200, 403, 403],
    );
    await assert.rejects(connect(server.url, { cookie, ...foreign }), /403/);
    await (await connect(server.url, { cookie, ...own })).expect("ready");
  });

  describe("the provider's page", () => {
    const submit = (redirectUri, fields) =>
      fetch(
        `${server.url}/auth/provider?${new URLSearchParams({ redirect_uri: redirectUri, state: "state-123", code_challenge: codeChallenge, mode: "create" })}`,
        {
          method: "POST",
          headers: { origin: server.url },
          body: new URLSearchParams({
            displayName: "Fay",
            password: "long enough",
            ...fields,
          }),
          redirect: "manual",
        },
      );

    it("returns to the web app at once, and to the phone app after a tap", async () => {
      const web = await submit("/signed-in", { username: "fay" });
      assert.match(
        web.headers.get("location"),
        /^\/signed-in#code=[\w-]+&state=state-123$/,
      );
      const phone = await submit("groupchat://signed-in", { username: "fay2" });
      assert.equal(phone.status, 200);
      assert.match(await phone.text(), /href="groupchat:\/\/signed-in#code=/);
    });

    it("returns nowhere else", async () => {
      assert.equal(
        (
          await submit("https://elsewhere.example/signed-in", {
            username: "fay3",
          })
        ).status,
        400,
      );
    });

    it("shows an error beside its field, and what was typed as text", async () => {
      const page = await (
        await submit("/signed-in", { username: '"><b>' })
      ).text();
      assert.match(
        page,
        /id="username-note" class="note error">A username has/,
      );
      assert.match(page, /value="&quot;&gt;&lt;b&gt;"/);
    });
  });
});

describe("password guessing", () => {
  const server = useServer({
    PUBLIC_URL: "https://chat.example.org",
    TRUST_PROXY: "127.0.0.1",
    // One attempt on a username from each address, and three in all.
    RATE_LIMIT_SCALE: "0.05",
  });

  async function guessFrom(username, addresses) {
    const body = { username, password: "guess", codeChallenge: digest("") };
    const statuses = [];
    for (const address of addresses) {
      const headers = { "x-forwarded-for": address };
      const path = "/auth/provider/login";
      statuses.push(
        (await request(server.url, "POST", path, { body, headers })).status,
      );
    }
    return statuses;
  }

  it("is stopped for the guesser, who cannot lock the owner out", async () => {
    assert.deepEqual(
      await guessFrom("ada", [...Array(4).fill("192.0.2.1"), "192.0.2.2"]),
      [401, 429, 429, 429, 401],
    );
  });

  it("gains nothing from a range of IPv6 addresses, and little from many ranges", async () => {
    const ends = ["1::1", "1::2", "2::1", "3::1", "4::1"];
    assert.deepEqual(
      await guessFrom(
        "ben",
        ends.map((end) => `2001:db8:0:${end}`),
      ),
      [401, 429, 401, 401, 429],
    );
  });
});
