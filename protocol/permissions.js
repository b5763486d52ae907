/** The one permission function. The server enforces it; the app uses it to offer only what will work. */

export const ROLES = ["owner", "admin", "member"];

const isMember = ({ role }) => ROLES.includes(role);
const isOwner = ({ role }) => role === "owner";
const isAdmin = ({ role }) => role === "owner" || role === "admin";

const outranks = ({ role, targetRole }) =>
  ROLES.indexOf(role) < ROLES.indexOf(targetRole);

const seesChannel = ({ role, channel }) =>
  isMember({ role }) &&
  Boolean(channel) &&
  (!channel.isPrivate ||
    role === "owner" ||
    channel.allowedRoleIds.includes(role));

const whileOpen = (rule) => (situation) =>
  !situation.isClosed && rule(situation);

const RULES = {
  "group.view": isMember,
  "group.edit": whileOpen(isAdmin),
  "group.extend": whileOpen(isOwner),
  "group.handOver": isOwner,
  "group.delete": isOwner,
  "group.askVerification": whileOpen(isAdmin),
  "invite.list": isAdmin,
  "invite.create": whileOpen(isAdmin),
  "invite.revoke": isAdmin,
  "member.remove": (situation) => isAdmin(situation) && outranks(situation),
  "member.setRole": (situation) => isOwner(situation) && outranks(situation),
  "ban.manage": isAdmin,
  "emoji.edit": whileOpen(isAdmin),
  "category.edit": whileOpen(isAdmin),
  "channel.create": whileOpen(isAdmin),
  "channel.edit": whileOpen(
    (situation) => isAdmin(situation) && seesChannel(situation),
  ),
  "channel.view": seesChannel,
  "message.send": whileOpen(seesChannel),
  "message.moderate": (situation) =>
    isAdmin(situation) && seesChannel(situation),
  "voice.join": whileOpen(isMember),
  "voice.moderate": (situation) => isAdmin(situation) && outranks(situation),
};

/**
 * Whether someone with `role` (none for a stranger) may do `action`.
 * `channel` and `targetRole` name what it is done to; `isClosed` marks a read-only group.
 */
export const can = (action, situation) => RULES[action](situation);
