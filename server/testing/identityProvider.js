/** oidc-provider on a free loopback port, as the outside provider. Its login takes any name and no password. */
import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import Provider from "oidc-provider";
import { newSecret } from "../src/infra/ids.js";
import { startServer } from "./server.js";

const LOGIN_PAGE = `<form method="post">
  <label>Name at the provider <input name="name"></label>
  <button>Allow</button> <button name="deny" value="yes">Deny</button>
</form>`;

const LIVES = ["AccessToken", "Grant", "IdToken", "Interaction", "Session"];

function createProvider(issuer, client) {
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  return new Provider(issuer, {
    clients: [client],
    jwks: { keys: [privateKey.export({ format: "jwk" })] },
    cookies: { keys: [newSecret()] },
    claims: { openid: ["sub"], profile: ["name"] },
    features: { devInteractions: { enabled: false } },
    pkce: { required: () => true },
    ttl: Object.fromEntries(LIVES.map((kind) => [kind, 600])),
    findAccount: (context, sub) => ({
      accountId: sub,
      claims: () => ({ sub, name: sub }),
    }),
  });
}

async function logIn(provider, clientId, request, response) {
  const { session } = await provider.interactionDetails(request, response);
  if (request.method === "GET" && !session)
    return response.setHeader("content-type", "text/html").end(LOGIN_PAGE);
  const form = new URLSearchParams(await text(request));
  if (form.has("deny"))
    return provider.interactionFinished(request, response, {
      error: "access_denied",
    });

  const accountId = session?.accountId ?? form.get("name");
  const grant = new provider.Grant({ accountId, clientId });
  grant.addOIDCScope("openid profile");
  return provider.interactionFinished(request, response, {
    login: { accountId },
    consent: { grantId: await grant.save() },
  });
}

/** A server whose people sign in at a provider of its own. Its `stop` ends both. */
export async function startWithIdentityProvider(overrides) {
  const http = createServer().listen(0, "127.0.0.1");
  await once(http, "listening");
  const issuer = `http://127.0.0.1:${http.address().port}`;
  const client = {
    client_id: "group-chat",
    client_secret: newSecret(),
    // As a native client it may return to any loopback port, so the server can choose its own.
    application_type: "native",
    redirect_uris: ["http://127.0.0.1/auth/provider/callback"],
  };
  const provider = createProvider(issuer, client);
  const answer = provider.callback();
  http.on("request", (request, response) =>
    request.url.startsWith("/interaction/")
      ? logIn(provider, client.client_id, request, response)
      : answer(request, response),
  );

  const server = await startServer({
    OIDC_ISSUER: issuer,
    OIDC_CLIENT_ID: client.client_id,
    OIDC_CLIENT_SECRET: client.client_secret,
    ...overrides,
  });
  return {
    ...server,
    async stop() {
      await server.stop();
      http.close().closeAllConnections();
    },
  };
}
