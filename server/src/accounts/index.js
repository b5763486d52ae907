/** People: how they sign in, their sessions and their profiles. Emits "profile.updated" (profile, changes). */
import { EventEmitter } from "node:events";
import { createProfiles } from "./profiles.js";
import { addRoutes } from "./routes.js";
import { createSessions } from "./sessions.js";
import { setUpSignIn } from "./signIn.js";

export { authenticate } from "./sessions.js";

export async function setUp(parts) {
  const events = new EventEmitter();
  const sessions = await createSessions(parts);
  const profiles = createProfiles({ ...parts, events });
  const signIn = await setUpSignIn({ ...parts, sessions });

  addRoutes({ ...parts, profiles });
  return { events, sessions, profiles, signIn };
}
