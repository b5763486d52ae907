import { randomInt } from "node:crypto";
import { INVITE_LIFE } from "#protocol/limits";
import { invitePath } from "#protocol/links";
import { MAX_ACTIVE_INVITES } from "#protocol/places";
import { inviteCode } from "#protocol/schemas/groups";
import { toIso } from "../infra/clock.js";
import { conflict, notFound, Refusal } from "../infra/errors.js";
import * as queries from "./inviteQueries.js";

/** No 0, 1, I or O, which people mix up when they read a code aloud or type it. */
const ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789";
const CODE_LENGTH = 8;

const newCode = () =>
  Array.from(
    { length: CODE_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join("");

/** One answer for unknown, revoked and expired codes. */
const expired = () => new Refusal(404, "invite_expired", "Invite expired");

const present = (invite, origin) => ({
  ...invite,
  url: origin + invitePath(invite.code),
  expiresAt: toIso(invite.expiresAt),
});

export function createInvites({ db, clock, access, groups, members }) {
  const isUsable = (invite, groupAccess) =>
    !invite.revoked && invite.expiresAt > clock.now() && !groupAccess.isClosed;

  async function findOrRefuse(source, code) {
    const invite = await queries.findInvite(source, code);
    if (!invite) throw expired();
    return invite;
  }

  return {
    /** Whether a code, as a person typed it, would let someone in now. */
    async admits(typed) {
      const { data: code } = inviteCode.safeParse(typed);
      const invite = code && (await queries.findInvite(db, code));
      return Boolean(
        invite && isUsable(invite, await access.ofGroup(invite.groupId)),
      );
    },

    async create(userId, groupId, origin) {
      await access.demand(userId, "invite.create", { groupId });
      const createdAt = clock.now();
      const active = await queries.listActiveInvites(db, groupId, createdAt);
      if (active.length >= MAX_ACTIVE_INVITES)
        throw conflict(
          `A group can have at most ${MAX_ACTIVE_INVITES} invites at once. Revoke some first.`,
        );
      const invite = {
        code: newCode(),
        groupId,
        createdBy: userId,
        createdAt,
        expiresAt: createdAt + INVITE_LIFE,
      };
      await queries.insertInvite(db, invite);
      return present(await queries.findInvite(db, invite.code), origin);
    },

    async list(userId, groupId, origin) {
      const { isClosed } = await access.demand(userId, "invite.list", {
        groupId,
      });
      if (isClosed) return [];
      const active = await queries.listActiveInvites(db, groupId, clock.now());
      return active.map((invite) => present(invite, origin));
    },

    /** What the link's page shows, to anyone who holds the code. `userId` may be null. */
    async preview(userId, code) {
      const invite = await findOrRefuse(db, code);
      const groupAccess = await access.ofGroup(invite.groupId);
      if (!isUsable(invite, groupAccess)) throw expired();
      return {
        group: await groups.find(invite.groupId),
        joinedGroupId: groupAccess.shows(userId) ? invite.groupId : null,
      };
    },

    async join(userId, code) {
      const { groupId } = await findOrRefuse(db, code);
      return members.join(userId, groupId, async (tx, before) => {
        if (!isUsable(await findOrRefuse(tx, code), before)) throw expired();
      });
    },

    async revoke(userId, code) {
      const invite = await queries.findInvite(db, code);
      if (!invite) throw notFound();
      await access.demand(userId, "invite.revoke", { groupId: invite.groupId });
      await queries.revokeInvite(db, code);
    },
  };
}
