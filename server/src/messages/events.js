import * as schemas from "#protocol/schemas/messages";

export function addEvents({ sockets, sending, history, marks, typing }) {
  sockets.event({
    type: "message.send",
    summary: "Send a message; answered by `message.status` once it is on disk",
    fields: schemas.sendEvent,
    async handle(connection, fields) {
      const {
        id: messageId,
        channelId,
        clientId,
        revision,
      } = await sending.send(connection.userId, fields);
      connection.send({
        type: "message.status",
        status: "sent",
        messageId,
        channelId,
        clientId,
        revision,
      });
    },
    refuse(connection, { clientId }, error) {
      connection.send({
        type: "message.status",
        status: "failed",
        clientId: typeof clientId === "string" ? clientId : null,
        error,
      });
    },
  });

  sockets.event({
    type: "typing",
    summary: "I am typing in a channel; repeat it every 3 seconds",
    fields: schemas.typingEvent,
    handle: ({ userId }, { channelId }) => typing.start(userId, channelId),
  });

  sockets.event({
    type: "delivered",
    summary: "This device has stored the channel up to a message",
    fields: schemas.markEvent,
    handle: ({ userId }, fields) =>
      marks.record(userId, fields, { isRead: false }),
  });

  sockets.event({
    type: "read",
    summary: "I have read the channel up to a message",
    fields: schemas.markEvent,
    handle: ({ userId }, fields) =>
      marks.record(userId, fields, { isRead: true }),
  });

  sockets.event({
    type: "resume",
    summary: "Ask where my cached channels stand; answered by `channel.heads`",
    fields: schemas.resumeEvent,
    async handle(connection, { cursors }) {
      const heads = await history.heads(connection.userId, cursors);
      const shown = new Set(heads.map(({ channelId }) => channelId));
      const goneIds = cursors
        .map(({ channelId }) => channelId)
        .filter((channelId) => !shown.has(channelId));
      const resetIds = await history.findDiverged(cursors, heads);
      connection.send({ type: "channel.heads", heads, goneIds, resetIds });
    },
  });
}
