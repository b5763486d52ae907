/** Sends `presence.update` to this node's links: a group's first change at once, then one a second at most. */
import { UPDATE_INTERVAL } from "#protocol/presence";
import { textFrame } from "../infra/socket/connection.js";
import { Gathering } from "./Gathering.js";

const LINKS_PER_TURN = 100;
const NOBODY = JSON.stringify({ count: 0, faces: [], voiceCount: 0 });

export function createUpdates({ clock, sockets, access, roster, visits }) {
  const { audience } = access;
  const voiceCounts = new Map();
  /** By group audience: the last update, and what each link that was told of anyone was told. */
  const boards = new WeakMap();
  /** By group id, while its second runs: whether anything has changed in it. */
  const pauses = new Map();
  /** The groups of links that are not open yet. */
  const awaited = new WeakMap();

  const voiceCountOf = (groupId) => voiceCounts.get(groupId) ?? 0;

  function encode(groupId, view) {
    const frame = textFrame({ type: "presence.update", groupId, ...view });
    return { frame, text: JSON.stringify(view) };
  }

  function redraw(group) {
    const { groupId } = group;
    const gathering = new Gathering(roster.inGroup(groupId), group.access);
    const voiceCount = voiceCountOf(groupId);
    const board = {
      gathering,
      voiceCount,
      // Most viewers are on Home and not here themselves, so they share one frame.
      common: encode(groupId, { ...gathering.seenBy(null), voiceCount }),
      told: boards.get(group)?.told ?? new Map(),
    };
    boards.set(group, board);
    return board;
  }

  function updateFor(connection, group, { gathering, voiceCount, common }) {
    const { userId } = connection;
    const isInside = visits.groupIdOf(connection) === group.groupId;
    if (!isInside && !gathering.includes(userId)) return common;

    const view = { ...gathering.seenBy(userId), voiceCount };
    const channels = isInside && gathering.channelsSeenBy(userId, group.access);
    if (Object.keys(channels).length > 0) view.channels = channels;
    return encode(group.groupId, view);
  }

  /** A link hears only what is news to it, so that not even the timing of an update betrays a private channel. */
  function tell(connection, group) {
    if (!connection.socket || !group.connections.has(connection)) return;
    const board = boards.get(group) ?? redraw(group);
    const { frame, text } = updateFor(connection, group, board);
    if (text === (board.told.get(connection) ?? NOBODY)) return;
    if (text === NOBODY) board.told.delete(connection);
    else board.told.set(connection, text);
    connection.write(frame);
  }

  /** Each write is a system call, and a message must not wait behind thousands of them. */
  function tellInTurns(waiting, group) {
    for (const connection of waiting.splice(0, LINKS_PER_TURN))
      tell(connection, group);
    if (waiting.length > 0) setImmediate(tellInTurns, waiting, group);
  }

  function noteChange(groupId) {
    const group = audience.inGroup(groupId);
    if (!group) return;
    if (pauses.has(groupId)) return void pauses.set(groupId, true);

    redraw(group);
    tellInTurns([...group.connections], group);
    pauses.set(groupId, false);
    clock.after(UPDATE_INTERVAL, () => {
      const hasChanged = pauses.get(groupId);
      pauses.delete(groupId);
      if (hasChanged) noteChange(groupId);
    });
  }

  const isOccupied = ({ groupId }) =>
    voiceCounts.has(groupId) || roster.hasGroup(groupId);

  /** Brings one link up to the group's last update. */
  function greet(connection, group) {
    if (group && isOccupied(group)) tell(connection, group);
  }

  audience.events.on("enter", (connection, group) => {
    if (connection.socket) greet(connection, group);
    else if (awaited.has(connection)) awaited.get(connection).push(group);
    else awaited.set(connection, [group]);
  });
  sockets.events.on("open", (connection) => {
    for (const group of awaited.get(connection) ?? []) greet(connection, group);
    awaited.delete(connection);
  });
  audience.events.on("exit", (connection, group) =>
    boards.get(group)?.told.delete(connection),
  );
  audience.events.on(
    "access",
    (group) => isOccupied(group) && noteChange(group.groupId),
  );

  return {
    noteChange,
    voiceCountOf,
    greet: (connection, groupId) =>
      greet(connection, audience.inGroup(groupId)),

    setVoiceCount(groupId, count) {
      if (count > 0) voiceCounts.set(groupId, count);
      else voiceCounts.delete(groupId);
      noteChange(groupId);
    },
  };
}
