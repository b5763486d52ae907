/** A private group with one of everything in it, and one person in each standing towards it. */
import sharp from "sharp";
import { setModerator } from "../src/accounts/moderators.js";
import { connect, request } from "./client.js";

export const STANDINGS = [
  "owner",
  "admin",
  "member",
  "removed",
  "banned",
  "stranger",
  "moderator",
  "nobody",
];

export const OWNER = ["owner"];
export const ADMINS = [...OWNER, "admin"];
export const MEMBERS = [...ADMINS, "member"];
export const AUTHOR = ["member"];
export const MODERATOR = ["moderator"];
export const SIGNED_IN = STANDINGS.filter((standing) => standing !== "nobody");
export const UNBANNED = SIGNED_IN.filter((standing) => standing !== "banned");

const frames = await Promise.all(
  ["red", "blue"].map((background) =>
    sharp({ create: { width: 8, height: 8, channels: 3, background } })
      .png()
      .toBuffer(),
  ),
);

export const PICTURE = frames[0];
const GIF = await sharp(frames, { join: { animated: true } })
  .gif()
  .toBuffer();

export function formWith(bytes) {
  const form = new FormData();
  form.append("file", new Blob([bytes]), "file");
  return form;
}

export const uploadAs = async (person, bytes = PICTURE) =>
  (await person.attempt("POST", "/media", formWith(bytes))).body.id;

/**
 * `member` wrote the message and the ticket; `bystander` is a member to act on, and `outcast` is banned already.
 * The scene is set in a new group, unless it is given one with its `owner`.
 */
export async function createScene(server, { owner, group } = {}) {
  owner ??= await server.person("owner");
  group ??= await owner.makeGroup();
  const names = [...STANDINGS.slice(1, -1), "bystander", "outcast"];
  const people = Object.fromEntries(
    (await server.people(...names)).map((person) => [
      person.displayName,
      person,
    ]),
  );
  const { admin, member, removed, banned, moderator, bystander, outcast } =
    people;
  people.nobody = {
    attempt: (method, path, body) =>
      request(server.url, method, path, { body }),
    connect: () => connect(server.url),
  };

  for (const person of [admin, member, removed, banned, bystander, outcast])
    await person.call("POST", `/invites/${group.code}/join`);
  const inGroup = (method, path, body) =>
    owner.call(method, `/groups/${group.id}/${path}`, body);
  await inGroup("PATCH", `members/${admin.id}`, { role: "admin" });
  await inGroup("DELETE", `members/${removed.id}`);
  for (const { id } of [banned, outcast]) await inGroup("PUT", `bans/${id}`);
  await setModerator(server.parts.db, moderator.id, true);

  /** What a path's `:name` stands for. Each is made on first use, since most rows need few. */
  const makers = {
    groupId: () => group.id,
    channelId: () => group.channelId,
    code: () => group.code,
    userId: () => bystander.id,
    outcastId: () => outcast.id,
    emoji: () => encodeURIComponent("👍"),
    spareChannelId: async () =>
      (await inGroup("POST", "channels", { name: "spare" })).id,
    categoryId: async () =>
      (await inGroup("POST", "categories", { name: "Plans" })).id,
    messageId: async () => (await member.post(group.channelId, "hello")).id,
    looseMediaId: () => uploadAs(member),
    mediaId: async () =>
      (
        await member.post(group.channelId, "", {
          attachments: [await uploadAs(member, GIF)],
        })
      ).attachments[0].id,
    emojiId: async () =>
      (
        await inGroup("POST", "emoji", {
          shortcode: "spare",
          mediaId: await uploadAs(owner),
        })
      ).id,
    ticketId: async () =>
      (
        await member.call("POST", "/tickets", {
          subject: "Help",
          body: "Please",
        })
      ).id,
    async reportId() {
      await member.call("POST", "/reports", {
        kind: "group",
        targetId: group.id,
        reason: "spam",
      });
      return (
        await server.parts.db
          .selectFrom("reports")
          .select("id")
          .orderBy("id", "desc")
          .executeTakeFirst()
      ).id;
    },
    async publicGroupId() {
      const { id } = await owner.makeGroup([banned], { visibility: "public" });
      await owner.call("PUT", `/groups/${id}/bans/${banned.id}`);
      return id;
    },
    async verifiedGroupId() {
      await moderator.attempt(
        "POST",
        `/console/groups/${group.id}/verification`,
        { isVerified: "true", name: group.name },
      );
      return group.id;
    },
  };
  const made = {};

  return {
    ...people,
    owner,
    group,
    idOf: (name) => (made[name] ??= makers[name]()),
  };
}
