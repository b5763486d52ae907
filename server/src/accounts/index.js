/** People: how they sign in, their sessions and their profiles. Emits "profile.updated" (profile, changes). */
import { EventEmitter } from "node:events";
import { createBuiltInProvider } from "./builtInProvider.js";
import { createProfiles } from "./profiles.js";
import { addProviderRoutes } from "./providerRoutes.js";
import { createProviderTokens } from "./providerTokens.js";
import { addRoutes } from "./routes.js";
import { createSessions } from "./sessions.js";

export { authenticate } from "./sessions.js";

export async function setUp(parts) {
  const events = new EventEmitter();
  const providerTokens = createProviderTokens(parts);
  const provider = createBuiltInProvider({ ...parts, providerTokens });
  const sessions = await createSessions(parts);
  const profiles = createProfiles({ ...parts, events });

  addRoutes({ ...parts, sessions, profiles, providerTokens });
  addProviderRoutes({ ...parts, provider });
  return { events, provider, providerTokens, sessions, profiles };
}
