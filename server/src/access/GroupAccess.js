import { can } from "#protocol/permissions";
import { standingOf } from "#protocol/places";
import { forbidden, notFound, Refusal } from "../infra/errors.js";

/** Who may see and do what in one group, as of one access version. It never changes once built. */
export class GroupAccess {
  /** `roles` maps user ids to roles, and `channels` maps channel ids to their privacy. */
  constructor({
    groupId,
    version,
    endsAt = null,
    ownerId,
    roles = new Map(),
    channels = new Map(),
    clock,
  }) {
    Object.assign(this, {
      groupId,
      version,
      endsAt,
      ownerId,
      roles,
      channels,
      clock,
    });
  }

  get isClosed() {
    return standingOf(this, this.clock.now()).isClosed;
  }

  allows(userId, action, { channelId, targetId } = {}) {
    return can(action, {
      role: this.roles.get(userId),
      targetRole: this.roles.get(targetId),
      channel: this.channels.get(channelId),
      isClosed: this.isClosed,
    });
  }

  /** Whether the person may know of the channel or, given none, of the group. */
  shows(userId, channelId) {
    return this.allows(userId, channelId ? "channel.view" : "group.view", {
      channelId,
    });
  }

  /** Why the action is not allowed, or null when it is. */
  refusalOf(userId, action, subject = {}) {
    if (!this.shows(userId, subject.channelId)) return notFound();
    if (this.allows(userId, action, subject)) return null;
    if (!this.isClosed) return forbidden();
    const why = this.ownerId === null ? "has no owner" : "has ended";
    return new Refusal(403, "closed", `This place ${why} and is read-only.`);
  }

  demand(userId, action, subject) {
    const refusal = this.refusalOf(userId, action, subject);
    if (refusal) throw refusal;
    return this;
  }

  channelIdsShownTo(userId) {
    return [...this.channels.keys()].filter((channelId) =>
      this.shows(userId, channelId),
    );
  }

  hasSameChannelsAs(other) {
    return (
      JSON.stringify([...this.channels]) === JSON.stringify([...other.channels])
    );
  }

  #channelsShownOnlyHere(userId, other) {
    return this.channelIdsShownTo(userId).filter(
      (id) => !other.shows(userId, id),
    );
  }

  /** For each person whose view differs from `before`: their role and the channels gained and lost. */
  *changesSince(
    before,
    userIds = new Set([...before.roles.keys(), ...this.roles.keys()]),
  ) {
    const hasSameChannels = this.hasSameChannelsAs(before);
    // What someone sees follows from their role, so a crowd needs working out once.
    const byRoles = {};
    for (const userId of userIds) {
      const [oldRole, role] = [
        before.roles.get(userId),
        this.roles.get(userId),
      ];
      if (hasSameChannels && role === oldRole) continue;
      const { gained, lost } = (byRoles[`${oldRole} ${role}`] ??= {
        gained: this.#channelsShownOnlyHere(userId, before),
        lost: before.#channelsShownOnlyHere(userId, this),
      });
      if (role !== oldRole || gained.length + lost.length > 0)
        yield { userId, oldRole, role, gained, lost };
    }
  }
}
