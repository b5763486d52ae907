/**
 * Gets events to exactly the sockets that may see them, on every node. Its `events` are local:
 * "enter" and "exit" (connection, groupAudience), "access" (groupAudience, before)
 * and "delivered" (event, groupAudience).
 */
import { EventEmitter } from "node:events";
import { SECOND } from "#protocol/limits";
import { textFrame } from "../infra/socket/connection.js";
import { GONE } from "./accessCache.js";
import { GroupAudience } from "./GroupAudience.js";
import { createPeople } from "./people.js";
import * as queries from "./queries.js";

const RECHECK_INTERVAL = 3 * SECOND;

export function createAudience({ db, bus, jobs, log, sockets, cache }) {
  const events = new EventEmitter();
  const groups = new Map();
  const groupsOf = new Map();
  const people = createPeople({ bus, onEnvelope: receiveForPerson });

  const onDeliver = (event, group) => events.emit("delivered", event, group);

  function receiveForPerson(userId, { event, joinedGroupId }) {
    if (joinedGroupId) return void welcome(userId, joinedGroupId);
    const frame = textFrame(event);
    for (const connection of people.connectionsOf(userId))
      connection.write(frame);
  }

  function closeIfEmpty(group) {
    if (group.connections.size > 0 || group.enteringCount > 0) return;
    groups.delete(group.groupId);
    group.close();
  }

  /** Resolves to whether the connection is new to the group. */
  async function enter(connection, groupId) {
    if (!groups.has(groupId))
      groups.set(
        groupId,
        new GroupAudience({
          groupId,
          cache,
          bus,
          log,
          onAdvance: follow,
          onDeliver,
        }),
      );
    const group = groups.get(groupId);
    group.enteringCount += 1;
    try {
      await group.ready;
      if (!group.access.shows(connection.userId)) await group.refresh();
      const entered = groupsOf.get(connection);
      if (
        !entered ||
        entered.has(group) ||
        !group.access.shows(connection.userId)
      )
        return false;
      entered.add(group);
      group.connections.add(connection);
      events.emit("enter", connection, group);
      return true;
    } finally {
      group.enteringCount -= 1;
      closeIfEmpty(group);
    }
  }

  function exit(connection, group) {
    groupsOf.get(connection).delete(group);
    group.connections.delete(connection);
    events.emit("exit", connection, group);
    closeIfEmpty(group);
  }

  /** Brings a group's sockets into line with its new access, telling only those whose view changed. */
  function follow(group, before) {
    const { groupId } = group;
    const userIds = new Set(
      Array.from(group.connections, ({ userId }) => userId),
    );
    for (const { userId, role } of group.access.changesSince(before, userIds)) {
      for (const connection of people
        .connectionsOf(userId)
        .filter((one) => group.connections.has(one))) {
        if (!role) exit(connection, group);
        connection.send({
          type: role ? "group.updated" : "group.removed",
          groupId,
        });
      }
    }
    events.emit("access", group, before);
  }

  const welcome = (userId, groupId) =>
    Promise.all(
      people.connectionsOf(userId).map((connection) =>
        enter(connection, groupId).then(
          (isNew) =>
            isNew && connection.send({ type: "group.updated", groupId }),
          () => connection.drop(),
        ),
      ),
    );

  async function enterAll(connection) {
    const groupIds = await queries.listGroupIdsOf(db, connection.userId);
    await Promise.all(groupIds.map((groupId) => enter(connection, groupId)));
  }

  sockets.beforeOpen(async (connection) => {
    groupsOf.set(connection, new Set());
    await people.add(connection);
    await enterAll(connection);
  });

  sockets.events.on("close", (connection) => {
    for (const group of groupsOf.get(connection) ?? []) exit(connection, group);
    groupsOf.delete(connection);
    people.remove(connection);
  });

  /** The bus may lose a change of access, so the database has the last word. */
  async function recheckAccess() {
    const checked = [...groups.values()].filter(({ access }) => access);
    const rows = await queries.listVersions(
      db,
      checked.map(({ groupId }) => groupId),
    );
    const versions = new Map(
      rows.map(({ id, accessVersion }) => [id, accessVersion]),
    );
    const behind = checked.filter(
      ({ groupId, access }) => access.version < (versions.get(groupId) ?? GONE),
    );
    await Promise.all(behind.map((group) => group.refresh()));
  }
  jobs.every(RECHECK_INTERVAL, recheckAccess);

  bus.onBreak(async () => {
    for (const connection of [...sockets.connections]) {
      await enterAll(connection).then(
        () => sockets.sendReady(connection),
        () => connection.drop(),
      );
    }
  });

  return {
    events,
    connectionsOf: people.connectionsOf,

    /** This node's part of a group, if it has one. Its `access` is at most a few seconds old. */
    inGroup: (groupId) =>
      groups.get(groupId)?.access ? groups.get(groupId) : undefined,

    toUser: (userId, event) => people.publish(userId, { event }),

    /** To the group's members, or only those among them who see `channelId` and are in `userIds`. */
    toGroup: ({ groupId, version }, event, { channelId, userIds } = {}) =>
      bus.publish(`group:${groupId}`, { version, event, channelId, userIds }),

    async announce(access, joinerIds) {
      const { groupId, version } = access;
      groups.get(groupId)?.advance(access);
      await Promise.all(joinerIds.map((userId) => welcome(userId, groupId)));
      bus.publish(`group:${groupId}`, { version });
      for (const userId of joinerIds)
        people.publish(userId, { joinedGroupId: groupId });
    },
  };
}
