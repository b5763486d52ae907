/** Turns a client's text frames into calls of the areas' handlers. */
import { z } from "zod";
import { invalid, parseOrRefuse, tooFast, toRefusal } from "../errors.js";

function readEvent(data) {
  try {
    return JSON.parse(data.toString()) ?? {};
  } catch {
    throw invalid("A text frame must be one JSON event.");
  }
}

const sendError = (connection, event, error) =>
  connection.send({ type: "error", about: event?.type, error });

export function createDispatch({ clock, log }) {
  const handlers = new Map();

  let activeCount = 0;
  let onIdle = null;

  async function dispatch(connection, data) {
    let event, handler;
    activeCount += 1;
    try {
      event = readEvent(data);
      handler = handlers.get(event.type);
      if (!connection.allowance.take(clock.now())) throw tooFast();
      if (!handler) throw invalid("That event type is not known.");
      await handler.handle(
        connection,
        handler.fields && parseOrRefuse(handler.fields, event),
      );
    } catch (error) {
      (handler?.refuse ?? sendError)(
        connection,
        handler && event,
        toRefusal(error, log),
      );
    } finally {
      if (--activeCount === 0) onIdle?.();
    }
  }

  return {
    dispatch,
    handlers,

    /** Resolves once every event under way has been answered. */
    idle: () =>
      new Promise((resolve) =>
        activeCount === 0 ? resolve() : (onIdle = resolve),
      ),

    /**
     * Adds a client event: `{ type, summary, fields, handle(connection, fields) }`.
     * A failure is answered with an `error` event, or by `refuse(connection, event, error)`.
     */
    event({ fields, ...handler }) {
      handlers.set(handler.type, {
        ...handler,
        fields: fields && z.compile(fields),
      });
    },
  };
}
