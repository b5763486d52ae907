import { setTimeout as sleep } from "node:timers/promises";
import { v7 as newId } from "uuid";
import { WebSocket } from "ws";
import { MAX_PAGE_SIZE, SECOND } from "#protocol/limits";
import { request } from "#testing";

const FIRST_RETRY = 300;
const SLOWEST_RETRY = 10 * SECOND;

const spread = (wait) => wait * (0.5 + Math.random() / 2);

/**
 * One person in one group, recovering as the app does and no better: it reconnects, resends what was not
 * answered, and fetches only after "ready", a gap or a failed fetch. What the server never tells it stays missing.
 */
export class Device {
  /** The channel as this device has it, by position less one. */
  messages = [];
  /** Every send, in order: `{ clientId, text }`, then `messageId` or `wasRefused`. */
  sent = [];
  isOnline = false;
  isLooking = false;
  isInVoice = false;
  hereCount = null;
  framesHeard = 0;
  #unanswered = new Map();
  #failures = 0;
  #updateCount = 0;
  #isStartingOver = false;
  #catchingUp = Promise.resolve();

  /** It starts on the first of `urls`, and tries the next after each drop. */
  constructor(person, group, urls) {
    Object.assign(this, { person, group, urls: [...urls] });
    this.#connect();
  }

  get hasUnanswered() {
    return this.#unanswered.size > 0;
  }

  emit(type, fields) {
    if (this.isOnline) this.socket.send(JSON.stringify({ type, ...fields }));
  }

  call(method, path, body) {
    return request(this.urls[0], method, path, {
      token: this.person.token,
      body,
    });
  }

  say(text) {
    const send = { clientId: newId(), text };
    this.sent.push(send);
    this.retry(send);
  }

  retry(send) {
    const { clientId, text } = send;
    this.#unanswered.set(clientId, send);
    this.emit("message.send", {
      channelId: this.group.channelId,
      clientId,
      text,
    });
  }

  look(isLooking) {
    this.isLooking = isLooking;
    this.emit("presence.set", { groupId: isLooking ? this.group.id : null });
  }

  setInVoice(isInVoice) {
    this.isInVoice = isInVoice;
    if (isInVoice) this.emit("voice.join", { groupId: this.group.id });
    else this.emit("voice.leave");
  }

  /** Goes for good, without a word. */
  vanish() {
    this.isGone = true;
    this.socket.terminate();
  }

  #connect() {
    if (this.isGone) return;
    this.socket = new WebSocket(
      `${this.urls[0].replace("http", "ws")}/socket`,
      {
        headers: { authorization: `Bearer ${this.person.token}` },
      },
    )
      .on("error", () => {})
      .on("close", () => this.#reconnect())
      .on("message", (data, isBinary) => {
        if (isBinary) this.framesHeard += 1;
        else
          for (const event of [JSON.parse(data)].flat())
            this.#handlers[event.type]?.(event);
      });
  }

  async #reconnect() {
    this.isOnline = false;
    this.urls.push(this.urls.shift());
    const wait = Math.min(SLOWEST_RETRY, FIRST_RETRY * 2 ** this.#failures++);
    await (this.heldUntil ?? sleep(spread(wait)));
    this.heldUntil = null;
    this.#connect();
  }

  #handlers = {
    ready: () => {
      this.isOnline = true;
      this.#failures = 0;
      for (const send of this.#unanswered.values()) this.retry(send);
      if (this.isLooking) this.look(true);
      if (this.isInVoice) this.setInVoice(true);
      this.#catchUp();
      this.#loadCard();
    },

    "message.new": ({ message }) => {
      if (message.position > this.messages.length + 1) this.#catchUp();
      else this.#keep(message);
      this.emit("delivered", {
        channelId: message.channelId,
        messageId: message.id,
      });
      this.newestPushed = Math.max(this.newestPushed ?? 0, message.position);
    },

    "message.status": ({ clientId, status, messageId }) => {
      const send = this.#unanswered.get(clientId);
      if (!this.#unanswered.delete(clientId)) return;
      Object.assign(
        send,
        status === "failed" ? { wasRefused: true } : { messageId },
      );
    },

    "presence.update": ({ count }) => {
      this.#updateCount += 1;
      this.hereCount = count;
    },
  };

  #keep({ id, position }) {
    this.messages[position - 1] = id;
  }

  /** Resolves to nothing on a failure. One that is the server's makes the device start over a little later. */
  async #fetchItems(path) {
    const answer = await this.call("GET", path).catch(() => null);
    if (!(answer?.status < 500)) this.#startOverLater();
    return answer?.body?.items;
  }

  async #startOverLater() {
    if (this.#isStartingOver) return;
    this.#isStartingOver = true;
    await sleep(spread(SLOWEST_RETRY));
    this.#isStartingOver = false;
    if (this.isOnline) this.#handlers.ready();
  }

  #catchUp() {
    this.#catchingUp = this.#catchingUp.then(async () => {
      let page;
      do {
        const from = this.messages.at(-1) ?? this.group.firstMessageId;
        const side = this.messages.length > 0 ? "after" : "around";
        page = await this.#fetchItems(
          `/channels/${this.group.channelId}/messages?limit=${MAX_PAGE_SIZE}&${side}=${from}`,
        );
        page?.forEach((message) => this.#keep(message));
      } while (page?.length >= MAX_PAGE_SIZE / 2);
    });
  }

  async #loadCard() {
    const updateCount = this.#updateCount;
    const cards = await this.#fetchItems("/groups");
    if (cards && updateCount === this.#updateCount)
      this.hereCount = cards[0]?.hereCount;
  }
}
