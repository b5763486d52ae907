/** Turns a group's stays into what one member may see of them. */
import { MAX_FACES } from "#protocol/presence";
import { toIso } from "../infra/clock.js";
import { groupBy } from "../infra/collections.js";

const byArrival = (a, b) =>
  a.since - b.since || (a.person.id < b.person.id ? -1 : 1);

/** Each person once, by their first stay in the list. */
function byPerson(stays) {
  const people = new Map();
  for (const stay of stays)
    if (!people.has(stay.person.id)) people.set(stay.person.id, stay);
  return people;
}

/** Some people, cheap to show to each of many viewers. */
class Crowd {
  constructor(stays) {
    this.people = byPerson(stays);
    // One more than is shown, since the viewer may be among them.
    this.front = [...this.people.values()]
      .slice(0, MAX_FACES + 1)
      .map(({ person }) => person);
  }

  seenBy(viewerId) {
    return {
      count: this.people.size - (this.people.has(viewerId) ? 1 : 0),
      faces: this.front.filter(({ id }) => id !== viewerId).slice(0, MAX_FACES),
    };
  }
}

/** Who is in a group at one moment. Its methods take the access that holds when they are called. */
export class Gathering {
  constructor(stays, groupAccess) {
    const shown = stays
      .filter(
        ({ isHidden, person }) => !isHidden && groupAccess.shows(person.id),
      )
      .sort(byArrival);
    this.inChannels = shown.filter(
      ({ person, channelId }) =>
        channelId && groupAccess.shows(person.id, channelId),
    );
    this.everyone = new Crowd(shown);
    this.channels = Array.from(
      groupBy(this.inChannels, ({ channelId }) => channelId),
      ([channelId, inside]) => [channelId, new Crowd(inside)],
    );
  }

  includes(userId) {
    return this.everyone.people.has(userId);
  }

  seenBy(viewerId) {
    return this.everyone.seenBy(viewerId);
  }

  channelsSeenBy(viewerId, groupAccess) {
    return Object.fromEntries(
      this.channels
        .filter(([channelId]) => groupAccess.shows(viewerId, channelId))
        .map(([channelId, crowd]) => [channelId, crowd.seenBy(viewerId)])
        .filter(([, { count }]) => count > 0),
    );
  }

  listFor(viewerId, groupAccess) {
    const whereabouts = byPerson(
      this.inChannels.filter(({ channelId }) =>
        groupAccess.shows(viewerId, channelId),
      ),
    );
    return [...this.everyone.people.values()]
      .filter(({ person }) => person.id !== viewerId)
      .map(({ person, since }) => ({
        ...person,
        channelId: whereabouts.get(person.id)?.channelId ?? null,
        since: toIso(since),
      }));
  }
}
