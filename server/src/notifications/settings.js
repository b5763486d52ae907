/** What each person has chosen: levels, quiet hours and screenshot alerts. */
import { toJson } from "../infra/database/index.js";
import { notFound } from "../infra/errors.js";
import * as queries from "./settingsQueries.js";

export function createSettings({ db, access }) {
  /** A map by user id, in two queries. With a `groupId`, only the levels inside that group are read. */
  async function ofPeople(userIds, groupId) {
    const [saved, levels] = await Promise.all([
      queries.listSettings(db, userIds),
      queries.listLevels(db, userIds, groupId),
    ]);
    const people = new Map(
      userIds.map((userId) => [
        userId,
        { quietHours: null, screenshotAlerts: true, levels: {} },
      ]),
    );
    for (const { userId, ...row } of saved)
      Object.assign(people.get(userId), row);
    for (const { userId, placeId, level } of levels)
      people.get(userId).levels[placeId] = level;
    return people;
  }

  const of = async (userId) => (await ofPeople([userId])).get(userId);

  async function announce(userId) {
    const settings = await of(userId);
    access.audience.toUser(userId, { type: "notification.settings", settings });
    return settings;
  }

  return {
    of,
    ofPeople,

    async update(userId, { quietHours, ...changes }) {
      if (quietHours !== undefined)
        changes.quietHours = quietHours && toJson(quietHours);
      await queries.saveSettings(db, userId, changes);
      return announce(userId);
    },

    async setLevel(userId, groupId, { channelId, level }) {
      if (!(await access.ofGroup(groupId)).shows(userId, channelId))
        throw notFound();
      const row = { userId, groupId, placeId: channelId ?? groupId, level };
      await (level ? queries.saveLevel : queries.deleteLevel)(db, row);
      return announce(userId);
    },

    forget: (userId) => queries.deleteSettingsOf(db, userId),
  };
}
