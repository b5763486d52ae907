/** In a browser the app leaves for the provider's page, and starts afresh when that sends it back. */
import { SIGN_IN_RETURN } from "#protocol/links";
import { strings } from "@/locales";
import { inviteParams } from "./providerInvite";

const KEY = "signIn";

const toBase64Url = (bytes) =>
  btoa(String.fromCharCode(...new Uint8Array(bytes)))
    .replaceAll("+", "-")
    .replaceAll("/", "_")
    .replaceAll("=", "");

const newSecret = () => toBase64Url(crypto.getRandomValues(new Uint8Array(32)));

export async function askProvider() {
  const [state, codeVerifier] = [newSecret(), newSecret()];
  const challenge = toBase64Url(
    await crypto.subtle.digest(
      "SHA-256",
      new TextEncoder().encode(codeVerifier),
    ),
  );
  sessionStorage.setItem(
    KEY,
    JSON.stringify({
      state,
      codeVerifier,
      returnTo: location.pathname + location.search,
    }),
  );
  location.assign(
    `/auth/provider?${new URLSearchParams({ redirect_uri: SIGN_IN_RETURN.web, state, code_challenge: challenge, ...inviteParams() })}`,
  );
  return null;
}

/** The provider's answer, if this page load is its return. The address goes back to where the person was. */
export function takeProviderAnswer() {
  if (location.pathname !== SIGN_IN_RETURN.web) return null;
  const answer = new URLSearchParams(location.hash.slice(1));
  const asked = JSON.parse(sessionStorage.getItem(KEY));
  sessionStorage.removeItem(KEY);
  history.replaceState(null, "", asked?.returnTo ?? "/");
  if (answer.get("state") !== asked?.state)
    throw new Error(strings.accounts.signInFailed);
  return { token: answer.get("code"), codeVerifier: asked.codeVerifier };
}
