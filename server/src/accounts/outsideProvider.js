/** An OpenID Connect provider, through the code flow with PKCE. */
import * as oidc from "openid-client";
import { SECOND } from "#protocol/limits";
import { displayName } from "#protocol/schemas/accounts";
import { SetupError } from "../infra/config.js";
import { digest, newSecret } from "../infra/ids.js";
import * as queries from "./providerQueries.js";

const TIMEOUT = 10 * SECOND;
const NAMELESS = "New member";

/** The first of the provider's names that we can show. People can change it in Settings. */
const nameIn = (claims) =>
  [claims.name, claims.given_name, claims.nickname, claims.preferred_username]
    .map((name) => displayName.safeParse(name).data)
    .find(Boolean);

async function discover({ issuer, clientId, clientSecret }) {
  const url = new URL(issuer);
  try {
    return await oidc.discovery(
      url,
      clientId,
      undefined,
      clientSecret ? oidc.ClientSecretBasic(clientSecret) : oidc.None(),
      {
        timeout: TIMEOUT / SECOND,
        // The settings allow plain HTTP only on this machine.
        execute: url.protocol === "http:" ? [oidc.allowInsecureRequests] : [],
      },
    );
  } catch ({ message }) {
    throw new SetupError(
      `No OpenID Connect provider answers at OIDC_ISSUER, ${issuer} (${message}).`,
    );
  }
}

export async function createOutsideProvider({ config, db }) {
  const client = await discover(config.oidc);

  async function nameOf(claims, accessToken) {
    const canAsk = client.serverMetadata().userinfo_endpoint;
    return (
      nameIn(claims) ??
      (canAsk &&
        nameIn(await oidc.fetchUserInfo(client, accessToken, claims.sub))) ??
      NAMELESS
    );
  }

  return {
    /** Where to send the person, and the `secrets` that their browser must bring back. */
    begin(callbackUrl) {
      const secrets = {
        providerState: newSecret(),
        nonce: newSecret(),
        verifier: newSecret(),
      };
      const { href } = oidc.buildAuthorizationUrl(client, {
        redirect_uri: callbackUrl,
        scope: "openid profile",
        state: secrets.providerState,
        nonce: secrets.nonce,
        code_challenge: digest(secrets.verifier),
        code_challenge_method: "S256",
      });
      return { url: href, secrets };
    },

    /** Checks the provider's answer, and resolves to who the person is. */
    async finish(answerUrl, { providerState, nonce, verifier }) {
      const tokens = await oidc.authorizationCodeGrant(client, answerUrl, {
        expectedState: providerState,
        expectedNonce: nonce,
        pkceCodeVerifier: verifier,
      });
      const claims = tokens.claims();
      return {
        issuer: claims.iss,
        subject: claims.sub,
        displayName: await nameOf(claims, tokens.access_token),
      };
    },

    isNew: async (identity) =>
      !(await queries.findUserByIdentity(db, identity)),
  };
}
