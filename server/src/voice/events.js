import * as schemas from "#protocol/schemas/voice";

export function addEvents({ sockets, visits }) {
  const turns = new WeakMap();

  /** A join waits for the database, and a mute or leave sent just after it must not overtake it. */
  const inTurn = (handle) => (connection, fields) => {
    const run = () => handle(connection, fields);
    const turn = Promise.resolve(turns.get(connection)).then(run, run);
    turns.set(connection, turn);
    return turn;
  };

  sockets.event({
    type: "voice.join",
    summary:
      "Take a seat in a group's voice room, giving up any other; answered by `voice.joined`",
    fields: schemas.joinEvent,
    handle: inTurn(visits.join),
    refuse(connection, { visitId }, error) {
      connection.send({
        type: "error",
        about: "voice.join",
        visitId: typeof visitId === "string" ? visitId : undefined,
        error,
      });
    },
  });

  sockets.event({
    type: "voice.mute",
    summary: "Stop or start being heard and, with `deafened`, hearing",
    fields: schemas.muteEvent,
    handle: inTurn(visits.mute),
  });

  sockets.event({
    type: "voice.leave",
    summary: "Give up my seat",
    handle: inTurn(visits.leave),
  });

  sockets.event({
    type: "voice.moderate",
    summary: "As an admin, mute someone or remove them from the voice room",
    fields: schemas.moderateEvent,
    handle: visits.moderate,
  });
}
