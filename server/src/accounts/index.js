/**
 * People: how they sign in, their sessions, their profiles and whom they block. Emits
 * "profile.updated" (profile, changes) and "block.changed" ({ blockerId, blockedId, isBlocked }).
 */
import { EventEmitter } from "node:events";
import { createBlocks } from "./blocks.js";
import { createProfiles } from "./profiles.js";
import { addRoutes } from "./routes.js";
import { createSessions } from "./sessions.js";
import { setUpSignIn } from "./signIn.js";
import { createStanding } from "./standing.js";

export { authenticate } from "./sessions.js";

export async function setUp(parts) {
  const events = new EventEmitter();
  const sessions = await createSessions(parts);
  const profiles = createProfiles({ ...parts, events });
  const blocks = createBlocks({ ...parts, events, profiles });
  const signIn = await setUpSignIn({ ...parts, sessions });
  const standing = createStanding({ ...parts, sessions, profiles, signIn });

  addRoutes({ ...parts, profiles, blocks });
  return { events, sessions, profiles, blocks, signIn, standing };
}
