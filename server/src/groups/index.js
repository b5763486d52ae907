/**
 * Groups, their members and the ways into them. Emits "role.changed" ({ groupId, userId, role, actorId })
 * and, when a verified group is renamed, "badge.lost" ({ groupId, userId, oldName }).
 */
import { EventEmitter } from "node:events";
import { createExplore } from "./explore.js";
import { createGroups } from "./groups.js";
import { addInviteRoutes } from "./inviteRoutes.js";
import { createInvites } from "./invites.js";
import { addMemberRoutes } from "./memberRoutes.js";
import { createMembers } from "./members.js";
import { createOwnership } from "./ownership.js";
import { createRosterChange } from "./roster.js";
import { addRoutes } from "./routes.js";

export function setUp(parts) {
  const { access, accounts, log } = parts;
  const events = new EventEmitter();
  const groups = createGroups({ ...parts, events });
  const changeRoster = createRosterChange({ ...parts, events, groups });
  const members = createMembers({ ...parts, groups, changeRoster });
  const ownership = createOwnership({ ...parts, groups, changeRoster });
  const invites = createInvites({ ...parts, groups, members });

  /** Tells everyone who shares a group with a person how they now look. */
  async function announcePerson({ id, displayName, avatarUrl }) {
    const event = {
      type: "person.updated",
      person: { id, displayName, avatarUrl },
    };
    for (const { id: groupId, accessVersion } of await groups.listOf(id))
      access.audience.toGroup({ groupId, version: accessVersion }, event);
  }

  accounts.events.on("profile.updated", (profile, changes) => {
    if ("displayName" in changes || "avatarUrl" in changes)
      announcePerson(profile).catch((error) =>
        log.error({ err: error }, "could not announce a profile"),
      );
  });
  accounts.signIn.acceptInvites(invites.admits);

  addRoutes({ ...parts, groups, explore: createExplore({ ...parts, groups }) });
  addMemberRoutes({ ...parts, members, ownership });
  addInviteRoutes({ ...parts, invites });
  return { ...groups, events, members, ownership, invites, announcePerson };
}
