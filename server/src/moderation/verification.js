/** The verified badge, and which groups a verified one vouches for. */
import { conflict, invalid } from "../infra/errors.js";
import * as queries from "./queries.js";

const subjectFor = ({ name }) => `Verify ${name}`;

export function createVerification({
  db,
  clock,
  access,
  groups,
  notifications,
  support: { tickets },
}) {
  async function tellAdmins(groupId, kind, detail) {
    const { roles } = await access.ofGroup(groupId);
    const adminIds = [...roles.keys()].filter(
      (id) => roles.get(id) !== "member",
    );
    if (adminIds.length > 0)
      await notifications.record(adminIds, { kind, groupId, detail });
  }

  /** Each side's admins hear of it, and learn the other's name only if that is public. */
  async function tellBoth(voucher, vouched, isVouched) {
    for (const { id } of [voucher, vouched]) {
      const nameOf = (group) =>
        group.id === id || group.visibility === "public"
          ? group.name
          : "A private group";
      await tellAdmins(id, "affiliation", {
        voucherName: nameOf(voucher),
        vouchedName: nameOf(vouched),
        isVouched,
      });
    }
  }

  const vouchedBy = async (groupId) =>
    groups.findAll(await queries.listVouchedIds(db, groupId));

  return {
    vouchedBy,

    /** What a member or an explorer may know of whom a group vouches for. */
    async shownVouchesOf(userId, groupId) {
      const group = await groups.find(groupId);
      if (group.visibility !== "public")
        await access.demand(userId, "group.view", { groupId });
      if (!group.verified) return [];
      return (await vouchedBy(groupId)).filter(
        ({ visibility, isClosed }) => visibility === "public" && !isClosed,
      );
    },

    async request(userId, groupId, body) {
      await access.demand(userId, "group.askVerification", { groupId });
      const group = await groups.find(groupId);
      if (group.verified) throw conflict("This place is verified already.");
      if ((await tickets.requestsFor(groupId)).length > 0)
        throw conflict(
          "Verification was requested already. The answer comes to the support desk.",
        );
      return tickets.ask(userId, { subject: subjectFor(group), body, groupId });
    },

    /** `name` is the one that the moderator saw. */
    async setVerified(groupId, { isVerified, name }) {
      if (await groups.setVerified(groupId, isVerified, name))
        await tellAdmins(groupId, "verified", { isVerified });
      if (!isVerified) return;
      for (const { id } of await tickets.requestsFor(groupId))
        await tickets.close(id, `${name} is now verified.`);
    },

    /** A renamed group has lost its badge, and goes back into the moderators' queue. */
    async reviewRename({ groupId, userId, oldName }) {
      const group = await groups.find(groupId);
      await tickets.open(userId, {
        subject: subjectFor(group),
        body: `This place was verified as “${oldName}” and is now named “${group.name}”.`,
        groupId,
      });
      await tellAdmins(groupId, "verified", { isVerified: false });
    },

    async setVouch(verifiedGroupId, { vouchedGroupId, isVouched }) {
      const pair = { verifiedGroupId, vouchedGroupId };
      const voucher = await groups.find(verifiedGroupId);
      const vouched = await groups.find(vouchedGroupId);
      if (voucher.id === vouched.id)
        throw invalid("A group cannot vouch for itself.");
      if (isVouched && !voucher.verified)
        throw conflict("Only a verified group can vouch for another.");
      const isChanged = await (isVouched
        ? queries.insertAffiliation(db, { ...pair, createdAt: clock.now() })
        : queries.deleteAffiliation(db, pair));
      if (!isChanged) return;
      await groups.announce(voucher.id);
      await tellBoth(voucher, vouched, isVouched);
    },
  };
}
