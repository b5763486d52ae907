/** A row for each socket event, from which the roles test and the benchmarks send theirs. */
import { newId } from "../src/infra/ids.js";
import { until } from "./client.js";
import { ADMINS, MEMBERS } from "./roleScene.js";

export const inGroup = (scene) => ({ groupId: scene.group.id });
const inChannel = (scene) => ({ channelId: scene.group.channelId });
const atMessage = async (scene) => ({
  ...inChannel(scene),
  messageId: await scene.idOf("messageId"),
});
export const seatOf = (watcher, id) =>
  watcher
    .all("voice.participants")
    .at(-1)
    ?.participants.find(({ userId }) => userId === id);

const hasMark =
  (column) =>
  ({ db, scene, id }) =>
    db
      .selectFrom("marks")
      .innerJoin("channels", "channels.id", "marks.channelId")
      .select(column)
      .where((eb) => eb.and({ userId: id, ...inChannel(scene) }))
      .whereRef(column, "=", "lastPosition")
      .executeTakeFirst();

/**
 * Who an event works for: its fields, and how to tell that it did. `watcher` is the bystander's socket,
 * in the channel and the voice room; `isSeated` has the sender ask for a seat first.
 */
export const EVENTS = {
  "message.send": [
    MEMBERS,
    (scene) => ({ ...inChannel(scene), clientId: newId(), text: "hi" }),
    ({ watcher, id }) =>
      watcher.all("message.new").some(({ message }) => message.authorId === id),
  ],
  typing: [
    MEMBERS,
    inChannel,
    ({ watcher, id }) =>
      watcher.all("typing").some(({ userIds }) => userIds.includes(id)),
  ],
  delivered: [MEMBERS, atMessage, hasMark("deliveredPosition")],
  read: [MEMBERS, atMessage, hasMark("readPosition")],
  resume: [
    MEMBERS,
    (scene) => ({ cursors: [inChannel(scene)] }),
    ({ link }) =>
      link.all("channel.heads").some(({ heads }) => heads.length > 0),
  ],
  "presence.set": [
    MEMBERS,
    inGroup,
    async ({ scene, id }) =>
      JSON.stringify(
        await scene.bystander.call("GET", `/groups/${scene.group.id}/presence`),
      ).includes(id),
  ],
  "voice.join": [MEMBERS, inGroup, ({ watcher, id }) => seatOf(watcher, id)],
  "voice.mute": [
    MEMBERS,
    () => ({ muted: false }),
    ({ watcher, id }) => seatOf(watcher, id)?.muted === false,
    { isSeated: true },
  ],
  "voice.leave": [
    MEMBERS,
    () => ({}),
    ({ watcher, link, id }) =>
      link.all("voice.joined").length > 0 && !seatOf(watcher, id),
    { isSeated: true },
  ],
  "voice.moderate": [
    ADMINS,
    (scene) => ({
      ...inGroup(scene),
      userId: scene.bystander.id,
      action: "mute",
    }),
    ({ watcher, scene, link }) =>
      link.all("error").length === 0 &&
      seatOf(watcher, scene.bystander.id).muted,
  ],
};

/** Resolves to the socket of a member who is in the scene's channel and voice room. */
export async function sitIn(scene, person, { muted }) {
  const link = await person.connect();
  link.emit("presence.set", { ...inGroup(scene), ...inChannel(scene) });
  link.emit("voice.join", { ...inGroup(scene), muted });
  await until(() => seatOf(link, person.id), "a seat");
  return link;
}
