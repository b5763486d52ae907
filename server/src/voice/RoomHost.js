import { isDeepStrictEqual } from "node:util";
import { SECOND } from "#protocol/limits";
import { groupBy } from "../infra/collections.js";
import { Floor } from "./Floor.js";
import { arrange } from "./seating.js";
import { hostTopic, roomTopic } from "./topics.js";

/** A node that has not reported its seats for this long is taken to be gone. */
const REPORT_LIFE = 6 * SECOND;

/** Speaking and mute changes are told at most five times a second. */
const ANNOUNCE_GAP = 200;

const idsOf = (seats) => seats.map(({ id }) => id).join();

/** A room, on the node that holds its lease: it gives out the slots and picks the loudest. */
export class RoomHost {
  #floor = new Floor(() => this.#announceSoon());
  #reports = new Map();
  #seats;
  #hasNewSeats = true;
  #isDue = false;
  #cancelPause = null;

  constructor({ groupId, bus, clock, directory }) {
    Object.assign(this, { groupId, bus, clock, directory });
    this.topic = roomTopic(groupId);

    // A room taken over from another node carries on with the same people in the same slots.
    this.#seats = directory.seatsIn(groupId);
    for (const [nodeId, seats] of groupBy(this.#seats, (seat) => seat.nodeId))
      this.#reports.set(nodeId, { seats, at: clock.now() });

    this.subscription = bus.subscribe(hostTopic(groupId), (message) =>
      Buffer.isBuffer(message) ? this.#relay(message) : this.#note(message),
    );
  }

  get isEmpty() {
    return this.#seats.length === 0;
  }

  #relay(slotted) {
    if (this.#floor.admit(slotted, this.clock.now()))
      this.bus.publish(this.topic, slotted);
  }

  #note({ nodeId, seats }) {
    this.#reports.set(nodeId, { seats, at: this.clock.now() });
    this.#rearrange();
  }

  #rearrange() {
    const before = this.#seats;
    const reported = [...this.#reports.values()].flatMap(({ seats }) => seats);
    const { seats, refusedIds } = arrange(reported, before);
    this.#seats = seats;
    if (refusedIds.length > 0)
      this.bus.publish(this.topic, { type: "full", refusedIds });
    if (isDeepStrictEqual(seats, before)) return;

    this.#hasNewSeats = true;
    for (const { slot } of before) {
      if (!seats.some((seat) => seat.slot === slot && !seat.muted))
        this.#floor.dismiss(slot);
    }
    if (idsOf(seats) === idsOf(before)) this.#announceSoon();
    else this.#announce();
  }

  #announceSoon() {
    this.#isDue = true;
    if (!this.#cancelPause) this.#announce();
  }

  #announce() {
    const seats = this.#seats;
    const hasNewSeats = this.#hasNewSeats;
    this.#isDue = this.#hasNewSeats = false;
    this.#pause();
    this.bus.publish(this.topic, {
      type: "update",
      seats: hasNewSeats ? seats : undefined,
      speakingSlots: seats
        .map(({ slot }) => slot)
        .filter((slot) => this.#floor.isSpeaking(slot)),
    });
    if (hasNewSeats) this.directory.post(this.groupId, seats);
  }

  /** Holds changes back for a moment. While anyone speaks, it also notices spurts that just stop. */
  #pause() {
    this.#cancelPause?.();
    this.#cancelPause = this.clock.after(ANNOUNCE_GAP, () => {
      this.#floor.dismissSilent(this.clock.now());
      this.#cancelPause = null;
      if (this.#isDue) this.#announce();
      else if (!this.#floor.isSilent) this.#pause();
    });
  }

  /** Forgets nodes that are gone, and repeats who is here, since the bus may have lost it. */
  keepUp() {
    for (const [nodeId, { at }] of this.#reports)
      if (this.clock.now() - at > REPORT_LIFE) this.#reports.delete(nodeId);
    this.#rearrange();
    this.#hasNewSeats = true;
    this.#announceSoon();
  }

  async close() {
    this.#cancelPause?.();
    (await this.subscription)();
  }
}
