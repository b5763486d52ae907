/** On phones the provider's page opens in the system's browser sheet. */
import { AuthRequest } from "expo-auth-session";
import { APP_SCHEME, SIGN_IN_RETURN } from "#protocol/links";
import { strings } from "@/locales";
import { inviteParams } from "./providerInvite";

/** Resolves to `{ token, codeVerifier }`, or to null when the person backs out. */
export async function askProvider(serverUrl) {
  const request = new AuthRequest({
    clientId: APP_SCHEME,
    redirectUri: SIGN_IN_RETURN.phone,
    extraParams: inviteParams(),
  });
  const result = await request.promptAsync({
    authorizationEndpoint: `${serverUrl}/auth/provider`,
  });
  if (result.type === "error") throw new Error(strings.accounts.signInFailed);
  return result.type === "success"
    ? { token: result.params.code, codeVerifier: request.codeVerifier }
    : null;
}

/** A phone's answer comes back to `askProvider`, never through a new launch. */
export const takeProviderAnswer = () => null;
