/** What presence tests do with links and time. */
import { PING_INTERVAL, SECOND } from "#protocol/limits";
import { until } from "./client.js";

/** Unlike the usual test clock it never moves by itself, so that a deadline can be tested to the second. */
export function createStillClock() {
  const timers = new Set();
  let now = Date.now();

  return {
    now: () => now,

    after(ms, action) {
      const timer = { dueAt: now + ms, action };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    /** Moves on, in steps short enough for the `alive` links to show that they are. */
    async pass(seconds, alive) {
      for (let left = seconds * SECOND; left > 0; left -= PING_INTERVAL) {
        now += Math.min(left, PING_INTERVAL);
        for (const timer of [...timers])
          if (timer.dueAt <= now && timers.delete(timer)) timer.action();
        await new Promise(setImmediate);
        await Promise.all(alive.map((link) => link.settle()));
      }
    },
  };
}

/** Says where a link is, and resolves once the server has taken it in. */
export function go(link, group, fields) {
  link.emit("presence.set", { groupId: group?.id ?? null, ...fields });
  return link.settle();
}

/** A new link, to the node at `url` if given, that is already in `group`. */
export async function enter(person, group, { url, ...fields } = {}) {
  const link = await person.connect(url);
  await go(link, group, fields);
  return link;
}

/** Closes a link, and resolves once its node has noticed. */
export async function hangUp(node, link) {
  const { connections } = node.parts.sockets;
  const { localPort } = link.socket._socket;
  const connection = [...connections].find(
    ({ stream }) => stream.remotePort === localPort,
  );
  link.socket.terminate();
  await until(() => !connections.has(connection), "the link to close");
}

/** Makes a link die without closing: it reads nothing more, so it answers no ping. */
export async function fallSilent(link) {
  await link.settle();
  link.socket.pause();
}

/** What a link was last told about a group. */
export const toldOf = (link, group) =>
  link
    .all("presence.update")
    .findLast(({ groupId }) => groupId === group.id) ?? { count: 0, faces: [] };

export const cardOf = (person, group) =>
  person.call("GET", `/groups/${group.id}`);

export const listOf = async (person, group) =>
  (await person.call("GET", `/groups/${group.id}/presence`)).items;
