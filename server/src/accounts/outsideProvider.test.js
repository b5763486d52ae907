import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { actAs, freePort, request, startServer } from "#testing";
import { startWithIdentityProvider } from "../../testing/identityProvider.js";
import { digest, newSecret } from "../infra/ids.js";

const codeVerifier = newSecret();
let server, invite;

before(async () => {
  server = await startWithIdentityProvider({
    SIGN_UP: "invite",
    LOG_LEVEL: "error",
  });
  invite = (await (await server.person("Host")).makeGroup()).code;
});
after(() => server.stop());

/** Keeps cookies and follows redirects, up to a page or to the address at which `stopAt` matches. */
function newBrowser() {
  const cookies = new Map();
  return async function visit(url, { form, stopAt = /#code=/ } = {}) {
    const response = await fetch(url, {
      redirect: "manual",
      headers: { cookie: [...cookies.values()].join("; "), origin: server.url },
      ...(form && { method: "POST", body: new URLSearchParams(form) }),
    });
    for (const line of response.headers.getSetCookie())
      cookies.set(line.split("=")[0], line.split(";")[0]);
    const next = response.headers.get("location");
    if (!next)
      return { url, status: response.status, page: await response.text() };
    const { href } = new URL(next, url);
    return stopAt.test(href) ? { url: href } : visit(href, { stopAt });
  };
}

async function signIn(form, { visit = newBrowser(), stopAt, ...start } = {}) {
  const query = new URLSearchParams({
    redirect_uri: "/signed-in",
    state: "state-123",
    code_challenge: digest(codeVerifier),
    ...start,
  });
  const login = await visit(`${server.url}/auth/provider?${query}`);
  return visit(login.url, { form, stopAt });
}

async function redeem({ url }) {
  const answer = new URLSearchParams(new URL(url).hash.slice(1));
  assert.equal(answer.get("state"), "state-123");
  const body = { token: answer.get("code"), codeVerifier };
  return actAs(
    server,
    (await request(server.url, "POST", "/auth/session", { body })).body,
  );
}

test("an invited person gets a profile with the provider's name, and later needs no invite", async () => {
  const first = await redeem(await signIn({ name: "Zoë" }, { invite }));
  const again = await redeem(await signIn({ name: "Zoë" }));
  assert.deepEqual([first.displayName, again.id], ["Zoë", first.id]);
  assert.deepEqual(await again.call("GET", "/me/sign-in"), { username: null });
});

test("a name that cannot be shown does not keep anyone out", async () => {
  const person = await redeem(
    await signIn({ name: "x".repeat(99) }, { invite }),
  );
  assert.equal(person.displayName, "New member");
});

test("a stranger is asked for an invite, and told when it is no good", async () => {
  const without = await signIn({ name: "Stranger" });
  assert.deepEqual(
    [without.status, /You need an invite/.test(without.page)],
    [403, true],
  );
  assert.match(
    (await signIn({ name: "Stranger" }, { invite: "WRONG234" })).page,
    /wrong or has expired/,
  );
});

test("a phone is handed back after a tap", async () => {
  const { page } = await signIn(
    { name: "Ben" },
    { invite, redirect_uri: "groupchat://signed-in" },
  );
  assert.match(page, /href="groupchat:\/\/signed-in#code=/);
});

test("a refusal at the provider offers another try", async () => {
  assert.match(
    (await signIn({ deny: "yes" })).page,
    /did not finish.*Try again/s,
  );
});

test("the provider's answer is good only in the browser that asked, with its own state", async () => {
  const visit = newBrowser();
  const { url } = await signIn(
    { name: "Cy" },
    { invite, visit, stopAt: /callback\?code=/ },
  );
  assert.equal((await newBrowser()(url)).status, 400);
  assert.equal(
    (await visit(url.replace(/state=[^&]+/, "state=other"))).status,
    400,
  );
});

test("the built-in provider is gone", async () => {
  for (const path of ["/auth/provider/accounts", "/auth/provider/login"])
    assert.equal(
      (await request(server.url, "POST", path, { body: {} })).status,
      404,
    );
});

test("an issuer that does not answer stops the start", async () => {
  const OIDC_ISSUER = `http://127.0.0.1:${await freePort()}`;
  await assert.rejects(
    startServer({ OIDC_ISSUER, OIDC_CLIENT_ID: "group-chat" }),
    /No OpenID Connect provider answers at OIDC_ISSUER/,
  );
});
