/** A node that has not answered by now is taken for dead. Its stays still count if they come later. */
const ANSWER_LIMIT = 500;

/** One group's presence on the bus. It opens with a roll call, which every other follower answers with its own stays. */
export class GroupFeed {
  #noteAnswer = null;

  constructor({ bus, clock, groupId, ownStays, onChange, onAnswer }) {
    Object.assign(this, { bus, clock, groupId, topic: `presence:${groupId}` });

    this.subscription = bus.subscribe(this.topic, ({ kind, ...message }) => {
      if (kind === "change") return onChange(message);
      if (message.nodeId === bus.nodeId) return;
      if (kind === "rollCall")
        return this.#send("answer", { stays: ownStays() });
      onAnswer(message);
      this.#noteAnswer?.(message.nodeId);
    });
    this.ready = this.subscription.then(() => this.#gather());
  }

  #send(kind, fields) {
    this.bus.publish(this.topic, { kind, nodeId: this.bus.nodeId, ...fields });
  }

  async #gather() {
    const otherCount = await this.bus.countOthers(this.topic);
    if (otherCount === 0) return;

    const answerers = new Set();
    await new Promise((resolve) => {
      this.clock.after(ANSWER_LIMIT, resolve);
      this.#noteAnswer = (nodeId) =>
        answerers.add(nodeId).size >= otherCount && resolve();
      this.callRoll();
    });
    this.#noteAnswer = null;
  }

  publish(change) {
    this.#send("change", change);
  }

  callRoll() {
    this.#send("rollCall");
  }

  close() {
    this.subscription.then((unsubscribe) => unsubscribe());
  }
}
