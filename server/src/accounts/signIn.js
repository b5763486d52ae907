/** The way from a provider's page to a session. */
import { createBuiltInProvider } from "./builtInProvider.js";
import { addProviderRoutes } from "./providerRoutes.js";
import { createProviderTokens } from "./providerTokens.js";
import { addSessionRoutes } from "./sessionRoutes.js";

export async function setUpSignIn(parts) {
  const providerTokens = createProviderTokens(parts);
  const provider = createBuiltInProvider({ ...parts, providerTokens });

  addProviderRoutes({ ...parts, provider });
  addSessionRoutes({ ...parts, providerTokens });
  return { provider, providerTokens };
}
