import { isDeepStrictEqual } from "node:util";
import { SECOND } from "#protocol/limits";
import { MAX_HEARD } from "#protocol/voice/limits";
import { textFrame } from "../infra/socket/connection.js";
import { Downlink } from "./Downlink.js";
import { RoomHost } from "./RoomHost.js";
import { participantsEvent } from "./seating.js";
import { hostTopic, roomTopic } from "./topics.js";

const LEASE_LIFE = 6 * SECOND;

/**
 * This node's side of a room: its own seats, which it reports whole to the room's host so that a lost
 * report heals with the next. It becomes the host itself when the lease is free.
 */
export class Room {
  seats = new Set();
  #host = null;
  #roster = [];
  #speakingSlots = [];
  #isReportDue = false;
  #isClosed = false;

  /** `onSeated(seat)` and `onRefused(seat)` give the host's answer to a new seat. */
  constructor({ groupId, bus, clock, directory, load, ...answers }) {
    Object.assign(this, { groupId, bus, clock, directory }, answers);
    this.hostTopic = hostTopic(groupId);
    this.downlink = new Downlink({ seats: this.seats, clock, load });
    this.subscription = bus.subscribe(roomTopic(groupId), (message) =>
      Buffer.isBuffer(message)
        ? this.downlink.add(message)
        : this.#receive(message),
    );
    this.keepUp();
  }

  get isIdle() {
    return this.seats.size === 0 && (this.#host?.isEmpty ?? true);
  }

  sendUp(slotted) {
    this.bus.publish(this.hostTopic, slotted);
  }

  /** Call after any change of the seats. */
  report() {
    if (this.#isReportDue) return;
    this.#isReportDue = true;
    queueMicrotask(() => {
      this.#isReportDue = false;
      const { nodeId } = this.bus;
      const seats = [...this.seats].map(({ record }) => ({
        ...record,
        nodeId,
      }));
      this.bus.publish(this.hostTopic, { nodeId, seats });
    });
  }

  #receive(message) {
    if (message.type === "update") this.#update(message);
    else if (message.type === "hosted") this.report();
    else if (message.type === "vacated") this.keepUp();
    else
      for (const seat of this.seats)
        if (message.refusedIds.includes(seat.id)) this.onRefused(seat);
  }

  #update({ seats = this.#roster, speakingSlots }) {
    const withPeople = !isDeepStrictEqual(seats, this.#roster);
    if (!withPeople && isDeepStrictEqual(speakingSlots, this.#speakingSlots))
      return;
    this.#roster = seats;
    this.#speakingSlots = speakingSlots;
    this.downlink.talkerCount = Math.min(MAX_HEARD, speakingSlots.length);

    const frame = textFrame(
      participantsEvent(this.groupId, seats, { speakingSlots, withPeople }),
    );
    for (const seat of this.seats) {
      if (withPeople) this.#takeSlot(seat);
      if (withPeople || !seat.isLagging) seat.connection.write(frame);
    }
  }

  #takeSlot(seat) {
    const hadSlot = seat.slot !== null;
    seat.slot = this.#roster.find(({ id }) => id === seat.id)?.slot ?? null;
    if (!hadSlot && seat.slot !== null) this.onSeated(seat);
  }

  async keepUp() {
    await this.subscription;
    if (this.#isClosed) return;
    this.report();
    const { leases, nodeId } = this.bus;
    // While the bus is down each node hosts its own seats, so that they still hear each other.
    const holderId = await leases
      .claim(this.hostTopic, LEASE_LIFE)
      .catch(() => nodeId);
    if (this.#isClosed) return;
    await (holderId === nodeId ? this.#keepHosting() : this.#stopHosting());
  }

  async #keepHosting() {
    if (this.#host) return this.#host.keepUp();
    this.#host = new RoomHost(this);
    await this.#host.subscription;
    this.bus.publish(roomTopic(this.groupId), { type: "hosted" });
  }

  async #stopHosting() {
    const host = this.#host;
    this.#host = null;
    await host?.close();
  }

  async close() {
    this.#isClosed = true;
    const wasHost = this.#host !== null;
    await Promise.allSettled([
      this.bus.leases.release(this.hostTopic),
      this.#stopHosting(),
      this.subscription.then((unsubscribe) => unsubscribe()),
    ]);
    if (wasHost) this.bus.publish(roomTopic(this.groupId), { type: "vacated" });
  }
}
