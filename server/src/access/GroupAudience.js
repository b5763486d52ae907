import { textFrame } from "../infra/socket/connection.js";

/** The connections on this node whose people belong to one group. */
export class GroupAudience {
  connections = new Set();
  /** The newest access that this node has seen; null until `ready`. */
  access = null;
  /** Connections on their way in, which keep an empty audience open. */
  enteringCount = 0;
  #backlog = null;

  /** `onAdvance(audience, before)` runs whenever `access` has moved on, and `onDeliver(event, audience)` after each event. */
  constructor({ groupId, cache, bus, log, onAdvance, onDeliver }) {
    Object.assign(this, { groupId, cache, log, onAdvance, onDeliver });
    this.subscription = bus.subscribe(`group:${groupId}`, (envelope) =>
      this.#receive(envelope),
    );
    this.ready = this.subscription.then(() => this.refresh());
  }

  async refresh() {
    this.advance(await this.cache.current(this.groupId));
  }

  advance(access) {
    const before = this.access;
    if (before && access.version <= before.version) return;
    this.access = access;
    if (before) this.onAdvance(this, before);
  }

  /** Writes an event to this node's connections that may see the channel or, given none, the group. */
  deliver({ event, channelId, userIds }) {
    if (!event) return;
    const frame = textFrame(event);
    const { access } = this;
    const isForEveryone =
      !userIds &&
      (!channelId || access.channels.get(channelId)?.isPrivate === false);
    const chosen = userIds && new Set(userIds);
    for (const connection of this.connections) {
      const { userId } = connection;
      if (
        isForEveryone ||
        ((!chosen || chosen.has(userId)) && access.shows(userId, channelId))
      )
        connection.write(frame);
    }
    this.onDeliver(event, this);
  }

  #isBehind(envelope) {
    return !this.access || this.access.version < envelope.version;
  }

  /** An event from a newer access version waits for that version, and later events wait behind it. */
  #receive(envelope) {
    if (!this.#backlog && !this.#isBehind(envelope))
      return this.deliver(envelope);

    const backlog = Promise.resolve(this.#backlog)
      .then(() => this.#isBehind(envelope) && this.refresh())
      .then(() => this.deliver(envelope))
      .catch((error) => {
        // They reconnect and resume, which brings them what could not be delivered.
        this.log.error({ err: error }, "could not reload access");
        for (const connection of this.connections) connection.drop();
      })
      .finally(() => {
        if (this.#backlog === backlog) this.#backlog = null;
      });
    this.#backlog = backlog;
  }

  close() {
    this.subscription.then((unsubscribe) => unsubscribe()).catch(() => {});
  }
}
