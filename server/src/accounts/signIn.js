/** The way from a provider's page to a session. */
import { createBuiltInProvider, forgetIdentity } from "./builtInProvider.js";
import { addOutsideProviderRoutes } from "./outsideProviderRoutes.js";
import { createPasswordChanges } from "./passwordChanges.js";
import { addPasswordRoutes } from "./passwordRoutes.js";
import { addProviderRoutes } from "./providerRoutes.js";
import { createProviderTokens } from "./providerTokens.js";
import { addSessionRoutes } from "./sessionRoutes.js";
import { createSignUpGate } from "./signUpGate.js";

async function setUpProvider(parts) {
  if (!parts.config.oidc)
    return addProviderRoutes({
      ...parts,
      provider: createBuiltInProvider(parts),
    });
  const { createOutsideProvider } = await import("./outsideProvider.js");
  addOutsideProviderRoutes({
    ...parts,
    provider: await createOutsideProvider(parts),
  });
}

export async function setUpSignIn(parts) {
  const providerTokens = createProviderTokens(parts);
  const signUpGate = createSignUpGate(parts);

  await setUpProvider({ ...parts, providerTokens, signUpGate });
  addSessionRoutes({ ...parts, providerTokens });
  addPasswordRoutes({
    ...parts,
    passwordChanges: createPasswordChanges(parts),
  });
  return { acceptInvites: signUpGate.acceptInvites, forget: forgetIdentity };
}
