/**
 * Keeps the roster alike on the nodes that follow a group. A stay carries its own end, so nothing outlives
 * a lost event or a dead node. Its `events` are "change" (groupId) and "ended" (stay id).
 */
import { EventEmitter } from "node:events";
import { isDeepStrictEqual } from "node:util";
import { SECOND } from "#protocol/limits";
import { distinct, groupBy } from "../infra/collections.js";
import { GroupFeed } from "./GroupFeed.js";
import { Roster } from "./Roster.js";

/** How long a group that was only asked about stays followed. */
const LINGER = 10 * SECOND;

/** What others can see of a stay. A renewal changes none of it. */
const lookOf = ({ channelId, person, isHidden }) => [
  channelId,
  person,
  isHidden,
];

export function createReplication({ bus, clock, sockets, access }) {
  const events = new EventEmitter();
  const roster = new Roster();
  const feeds = new Map();

  const staysOfNode = (groupId, nodeId) =>
    roster.inGroup(groupId).filter((stay) => stay.nodeId === nodeId);

  /** Changes this node's roster alone. */
  function apply({ stays = [], ended = [] }) {
    const touched = ended.filter(({ id }) => roster.remove(id));
    for (const stay of stays) {
      const replaced = roster.put(stay);
      if (!replaced || !isDeepStrictEqual(lookOf(replaced), lookOf(stay)))
        touched.push(stay);
    }
    for (const groupId of distinct(touched.map((stay) => stay.groupId)))
      events.emit("change", groupId);
  }

  const openFeed = (groupId) =>
    new GroupFeed({
      ...{ bus, clock, groupId },
      ownStays: () => staysOfNode(groupId, bus.nodeId),

      onChange(change) {
        apply(change);
        for (const { id } of change.ended) events.emit("ended", id);
      },

      /** What a node no longer lists ended while the bus was down. */
      onAnswer({ nodeId, stays }) {
        const listedIds = new Set(stays.map(({ id }) => id));
        const known = staysOfNode(groupId, nodeId);
        apply({ stays, ended: known.filter(({ id }) => !listedIds.has(id)) });
      },
    });

  function follow(groupId) {
    if (!feeds.has(groupId)) feeds.set(groupId, openFeed(groupId));
    return Object.assign(feeds.get(groupId), { wantedAt: clock.now() });
  }

  const isNeeded = ({ groupId, wantedAt }) =>
    access.audience.inGroup(groupId) ||
    clock.now() - wantedAt < LINGER ||
    staysOfNode(groupId, bus.nodeId).length > 0;

  // A link opens with its groups known, so that its first word can end what it left on another node.
  const catchingUp = new WeakMap();
  access.audience.events.on("enter", (connection, { groupId }) => {
    const waits = [catchingUp.get(connection), follow(groupId).ready];
    if (!connection.socket) catchingUp.set(connection, Promise.all(waits));
  });
  sockets.beforeOpen(async (connection) => {
    await catchingUp.get(connection);
    catchingUp.delete(connection);
  });
  bus.onBreak(() => feeds.forEach((feed) => feed.callRoll()));

  return {
    events,
    roster,
    apply,

    /** Resolves once the roster holds the group, even if none of this node's links is in it. */
    catchUp: (groupId) => follow(groupId).ready,

    /** Adds or replaces `stays` and removes those `ended`, in one step for each group. */
    publish({ stays = [], ended = [] }) {
      const [put, removed] = [stays, ended].map((list) =>
        groupBy(list, (stay) => stay.groupId),
      );
      for (const groupId of distinct([...removed.keys(), ...put.keys()]))
        follow(groupId).publish({
          stays: put.get(groupId) ?? [],
          ended: removed.get(groupId) ?? [],
        });
    },

    /** Drops the stays that have lapsed, and the groups that this node no longer needs. */
    tidy() {
      apply({
        ended: roster.all().filter(({ until }) => until <= clock.now()),
      });
      for (const feed of feeds.values()) {
        if (isNeeded(feed)) continue;
        feeds.delete(feed.groupId);
        feed.close();
        apply({ ended: roster.inGroup(feed.groupId) });
      }
    },
  };
}
