/** Groups, their members and the invites that lead into them. */
import { EventEmitter } from "node:events";
import { createGroups } from "./groups.js";
import { createInvites } from "./invites.js";
import { createMembers } from "./members.js";
import { addRoutes } from "./routes.js";

export function setUp(parts) {
  const events = new EventEmitter();
  const groups = createGroups(parts);
  const members = createMembers({ ...parts, groups });
  const invites = createInvites({ ...parts, groups, members });

  addRoutes({ ...parts, groups, members, invites });
  return { ...groups, events, members, invites };
}
