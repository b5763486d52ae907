/** One device's socket. Frames are built once and written straight to the TCP stream. */
import { Sender, WebSocket } from "ws";

/** A client this far behind has stopped reading. It is dropped, and catches up when it returns. */
const MAX_BACKLOG_BYTES = 4 * 1024 * 1024;

const TEXT = { fin: true, opcode: 1, mask: false, readOnly: true, rsv1: false };
const BINARY = { ...TEXT, opcode: 2 };

export const textFrame = (event) =>
  Buffer.concat(Sender.frame(Buffer.from(JSON.stringify(event)), TEXT));
export const binaryFrame = (bytes) =>
  Buffer.concat(Sender.frame(bytes, BINARY));

/** A ping, and an event with it, since apps cannot see pings and need a sign of life too. */
export const HEARTBEAT = Buffer.concat([
  ...Sender.frame(Buffer.alloc(0), { ...TEXT, opcode: 9 }),
  textFrame({ type: "heartbeat" }),
]);

const unflushed = [];

/** Everything written to a connection in one turn of the event loop leaves in one system call. */
function flushAll() {
  for (const connection of unflushed.splice(0)) connection.flush();
}

export class Connection {
  socket = null;
  /** Null when nothing waits: the first push onto an empty array would reserve room for seventeen. */
  #frames = null;

  constructor({ session, stream, allowance, now }) {
    this.sessionId = session.id;
    this.userId = session.userId;
    this.stream = stream;
    this.allowance = allowance;
    /** The last sign of life: any frame or pong. */
    this.heardAt = now;
  }

  /** Bytes that the client has yet to take. */
  get backlog() {
    return this.stream.writableLength;
  }

  send(event) {
    this.write(textFrame(event));
  }

  /** Takes the result of `textFrame` or `binaryFrame`, which many connections can share. */
  write(frame) {
    if (this.#frames) return void this.#frames.push(frame);
    this.#frames = [frame];
    if (unflushed.push(this) === 1) process.nextTick(flushAll);
  }

  flush() {
    const frames = this.#frames;
    this.#frames = null;
    if (!frames || this.socket?.readyState !== WebSocket.OPEN) return;
    if (this.backlog > MAX_BACKLOG_BYTES) this.drop();
    else
      this.stream.write(
        frames.length === 1 ? frames[0] : Buffer.concat(frames),
      );
  }

  close(code, reason) {
    this.flush();
    if (this.socket) this.socket.close(code, reason);
    else this.drop();
  }

  drop() {
    this.stream.destroy();
  }
}
