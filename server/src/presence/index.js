/** Who is in which group right now. It lives in memory, and is rebuilt from what the apps say. */
import { z } from "zod";
import { PING_INTERVAL, SECOND } from "#protocol/limits";
import { PRESENCE_LAPSE } from "#protocol/presence";
import { id, listOf } from "#protocol/schemas/fields";
import { personHere, whereabouts } from "#protocol/schemas/presence";
import { Gathering } from "./Gathering.js";
import { createProfiles } from "./profiles.js";
import { createReplication } from "./replication.js";
import { createUpdates } from "./updates.js";
import { createVisits } from "./visits.js";

export async function setUp(parts) {
  const { clock, jobs, http, sockets, access } = parts;
  const replication = createReplication(parts);
  const { roster } = replication;
  const profiles = await createProfiles({ ...parts, replication });
  const visits = createVisits({ ...parts, replication, profiles });
  const updates = createUpdates({ ...parts, roster, visits });

  const gatheringIn = (groupAccess) =>
    new Gathering(roster.inGroup(groupAccess.groupId), groupAccess);

  async function countOthers(userId, groupId) {
    await replication.catchUp(groupId);
    if (!roster.hasGroup(groupId)) return 0;
    const groupAccess =
      access.audience.inGroup(groupId)?.access ??
      (await access.ofGroup(groupId));
    return gatheringIn(groupAccess).seenBy(userId).count;
  }

  // A link that has missed a ping is probably gone, and its person should not miss a notification too.
  const isWatched = ({ state, until }) =>
    state === "looking" &&
    clock.now() - (until - PRESENCE_LAPSE) <= PING_INTERVAL;

  replication.events.on("change", updates.noteChange);
  sockets.events.on("close", (connection) => {
    visits.cut(connection);
    profiles.release(connection.userId);
  });
  jobs.every(SECOND, function keepStaysTrue() {
    visits.renew();
    replication.tidy();
  });

  sockets.event({
    type: "presence.set",
    summary: "Say which group and channel is on my screen",
    fields: whereabouts,
    handle(connection, fields) {
      visits.set(connection, fields);
      updates.greet(connection, fields.groupId);
    },
  });

  http.route({
    method: "GET",
    url: "/groups/:groupId/presence",
    summary: "Everyone else who is here, in the order that they came",
    params: z.object({ groupId: id }),
    answer: listOf(personHere),
    async handle({ userId, params }) {
      const groupAccess = await access.demand(userId, "group.view", params);
      await replication.catchUp(params.groupId);
      return { items: gatheringIn(groupAccess).listFor(userId, groupAccess) };
    },
  });

  return {
    setVoiceCount: updates.setVoiceCount,

    /** Only for people who have a link to this node. */
    isHidden: (userId) => profiles.appearanceOf(userId).isHidden,

    /** The name and picture of someone who has a link to this node, from memory. */
    personOf: (userId) => profiles.appearanceOf(userId)?.person,

    /** The counts on a member's card. */
    countsFor: async (userId, groupId) => ({
      hereCount: await countOthers(userId, groupId),
      voiceCount: updates.voiceCountOf(groupId),
    }),

    /** Whether the channel is on one of the person's screens now, hidden or not. Ask a node that they have a link to. */
    isViewing: (userId, channelId) =>
      roster
        .ofUser(userId)
        .some((stay) => stay.channelId === channelId && isWatched(stay)),
  };
}
