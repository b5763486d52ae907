import { distinct } from "../infra/collections.js";
import * as queries from "./queries.js";

/** What anyone who shares a group with a person may know of them. */
const toPerson = ({ id, displayName, avatarUrl }) => ({
  id,
  displayName,
  avatarUrl,
});

export function createProfiles({ db, access, events }) {
  const find = (userId) => queries.findProfile(db, userId);

  return {
    find,

    /** A map from user id to `{ id, displayName, avatarUrl }`. */
    async peopleById(userIds) {
      const profiles = await queries.listProfiles(db, distinct(userIds));
      return new Map(
        profiles.map((profile) => [profile.id, toPerson(profile)]),
      );
    },

    async update(userId, changes) {
      if (Object.keys(changes).length > 0)
        await queries.updateUser(db, userId, changes);
      const profile = await find(userId);
      access.audience.toUser(userId, { type: "profile.updated", profile });
      events.emit("profile.updated", profile, changes);
      return profile;
    },
  };
}
