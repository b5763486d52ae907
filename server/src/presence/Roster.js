/** Adds to, or removes from, a map of sets that keeps no empty set. */
function file(index, key, item) {
  if (index.has(key)) index.get(key).add(item);
  else index.set(key, new Set([item]));
}

function unfile(index, key, item) {
  const items = index.get(key);
  items.delete(item);
  if (items.size === 0) index.delete(key);
}

/**
 * The stays, on any node, in the groups that this node follows. A stay is one link's time in one group:
 * `{ id, nodeId, sessionId, runId, person, groupId, channelId, accessVersion, state, isHidden, since, until }`.
 * Its `state` is "looking", "background" or "cut", and it ends at `until` unless its node renews it.
 */
export class Roster {
  #stays = new Map();
  #byGroup = new Map();
  #byUser = new Map();

  get(id) {
    return this.#stays.get(id);
  }

  all() {
    return [...this.#stays.values()];
  }

  hasGroup(groupId) {
    return this.#byGroup.has(groupId);
  }

  inGroup(groupId) {
    return [...(this.#byGroup.get(groupId) ?? [])];
  }

  ofUser(userId) {
    return [...(this.#byUser.get(userId) ?? [])];
  }

  /** Returns the stay that this one replaces. */
  put(stay) {
    const replaced = this.remove(stay.id);
    this.#stays.set(stay.id, stay);
    file(this.#byGroup, stay.groupId, stay);
    file(this.#byUser, stay.person.id, stay);
    return replaced;
  }

  /** Returns the stay, if there was one. */
  remove(id) {
    const stay = this.#stays.get(id);
    if (!stay) return undefined;
    this.#stays.delete(id);
    unfile(this.#byGroup, stay.groupId, stay);
    unfile(this.#byUser, stay.person.id, stay);
    return stay;
  }
}
