/** An in-memory socket that echoes and acknowledges sends, and fakes presence and voice participants. */
export class StandInSocket {
  /** The socket that the app has open, for a test to read from, speak through or drop. */
  static current = null;
  static world = null;
  static OPEN = 1;
  static CLOSING = 2;

  readyState = StandInSocket.OPEN;
  sent = [];
  sentBinary = [];

  constructor(url, protocols, options) {
    Object.assign(this, { url, headers: options?.headers });
    StandInSocket.current = this;
    if (StandInSocket.world.isReachable)
      this.deliver({
        type: "ready",
        userId: StandInSocket.world.me.id,
        serverTime: new Date().toISOString(),
      });
    else this.drop();
  }

  /** Hands the app an event, or an ArrayBuffer as a binary frame. */
  deliver(event) {
    setTimeout(() =>
      this.onmessage?.({ data: event.type ? JSON.stringify(event) : event }),
    );
  }

  drop(code = 1006) {
    setTimeout(() => this.onclose?.({ code }));
  }

  close() {}

  send(data) {
    if (typeof data !== "string") return void this.sentBinary.push(data);
    const event = JSON.parse(data);
    this.sent.push(event);
    for (const answer of this.#answersTo(event)) this.deliver(answer);
  }

  #seat = null;

  #participants(seat) {
    const { me, friend, card } = StandInSocket.world;
    const seats = [
      { person: friend, muted: false },
      ...(seat ? [{ person: me, muted: Boolean(seat.muted) }] : []),
    ];
    this.#seat = seat;
    const participants = seats.map(({ person, muted }, slot) => ({
      ...person,
      userId: person.id,
      slot,
      muted,
      speaking: false,
    }));
    return {
      type: "voice.participants",
      groupId: card.id,
      participants,
      people: seats.map(({ person }) => person),
    };
  }

  #answersTo({ type, ...fields }) {
    const { world } = StandInSocket;
    switch (type) {
      case "message.send": {
        const message = world.store(world.me, fields);
        const { id: messageId, clientId, channelId, revision } = message;
        return [
          { type: "message.new", message },
          {
            type: "message.status",
            status: "sent",
            messageId,
            clientId,
            channelId,
            revision,
          },
        ];
      }
      case "resume":
        return [
          {
            type: "channel.heads",
            heads: [
              { channelId: world.channel.id, revision: world.messages.length },
            ],
            goneIds: [],
            resetIds: [],
          },
        ];
      case "presence.set":
        return [
          {
            type: "presence.update",
            groupId: world.card.id,
            count: 1,
            voiceCount: 0,
            faces: [world.friend],
          },
        ];
      case "voice.join":
        return [
          {
            type: "voice.joined",
            groupId: fields.groupId,
            visitId: fields.visitId,
            slot: 1,
          },
          this.#participants(fields),
        ];
      case "voice.mute":
        return [this.#participants({ ...this.#seat, ...fields })];
      case "voice.leave":
        return [this.#participants(null)];
      default:
        return [];
    }
  }
}
