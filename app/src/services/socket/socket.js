/**
 * The one link to the server, which comes back by itself. Listen with `socket.on(type)`: to any
 * server event, to "binary" (an ArrayBuffer), or to "down". "ready" means that events may have been missed.
 */
import mitt from "mitt";
import { PING_INTERVAL, REQUEST_TIMEOUT, SECOND } from "#protocol/limits";
import { CLOSE_SIGNED_OUT } from "#protocol/links";
import { connectionStore, isOnline } from "@/store/connection";
import { myId, sessionStore } from "@/store/session";
import { api, apiEvents } from "../api";
import { openSocket } from "./openSocket";

const FIRST_RETRY = 300;
const SLOWEST_RETRY = 10 * SECOND;
const QUIET_WAIT = 4 * SECOND;
const SILENCE_LIMIT = 2.5 * PING_INTERVAL;

const events = mitt();
let link = null;
let isWanted = false;
let hasNetwork = true;
let failures = 0;
let heardAt = 0;
let timer;
let catchUpTimer = null;

/** Waits vary at random, so that a restarted server is not met by everyone at once. */
const spread = (ms) => ms * (0.5 + Math.random() / 2);

const downStatus = () => (hasNetwork ? "unreachable" : "offline");

function wait(ms, action) {
  clearTimeout(timer);
  timer = setTimeout(action, ms);
}

/** A link can die without closing, so silence counts as a drop. */
function watchForSilence() {
  const left = heardAt + SILENCE_LIMIT - Date.now();
  if (left > 0) wait(left, watchForSilence);
  else reconnectLater();
}

function receive({ data }) {
  heardAt = Date.now();
  if (typeof data !== "string") return events.emit("binary", data);
  for (const event of [JSON.parse(data)].flat()) {
    if (event.type === "ready") {
      if (event.userId !== myId()) return apiEvents.emit("replaced");
      failures = 0;
      connectionStore.setState({
        status: "online",
        clockOffset: Date.parse(event.serverTime) - heardAt,
      });
      watchForSilence();
    }
    events.emit(event.type, event);
  }
}

function handleClose({ code }) {
  if (code === CLOSE_SIGNED_OUT) return apiEvents.emit("refused");
  // A refused handshake looks like any other failure; a REST call tells them apart.
  if (!isOnline() && hasNetwork) api.get("/me").catch(() => {});
  reconnectLater();
}

/** Android ignores the closing of a link that has yet to open, and would then keep it for good. */
function discard(old) {
  const close = () => old.close();
  Object.assign(old, { onopen: close, onmessage: null, onclose: null });
  close();
}

function hangUp(status) {
  clearTimeout(timer);
  clearTimeout(catchUpTimer);
  catchUpTimer = null;
  const wasOnline = isOnline();
  if (link) discard(link);
  link = null;
  connectionStore.setState({ status });
  if (wasOnline) events.emit("down");
}

function connect() {
  link = Object.assign(openSocket(sessionStore.getState().serverUrl), {
    onmessage: receive,
    onclose: handleClose,
  });
  wait(QUIET_WAIT, admitDelay);
}

/** Until now, what is on screen has passed for current. */
function admitDelay() {
  connectionStore.setState({ status: downStatus() });
  wait(REQUEST_TIMEOUT - QUIET_WAIT, reconnectLater);
}

function reconnectLater() {
  hangUp(downStatus());
  wait(spread(Math.min(SLOWEST_RETRY, FIRST_RETRY * 2 ** failures++)), connect);
}

// A read that failed while the link stayed up leaves a hole that nothing else would fill.
apiEvents.on("unanswered", () => {
  if (!isOnline()) return;
  catchUpTimer ??= setTimeout(() => {
    catchUpTimer = null;
    events.emit("ready", { type: "ready" });
  }, spread(SLOWEST_RETRY));
});

function transmit(data) {
  // A link that the server is closing takes nothing more, some time before it reports the close.
  const isUp = isOnline() && link.readyState === WebSocket.OPEN;
  if (isUp) link.send(data);
  return isUp;
}

export const socket = {
  on: events.on,
  off: events.off,

  /** Both say whether the link was up. Nothing is queued here. */
  send: (type, fields) => transmit(JSON.stringify({ type, ...fields })),
  sendBinary: transmit,

  start() {
    isWanted = true;
    socket.reconnect();
  },

  stop() {
    isWanted = false;
    hangUp("connecting");
  },

  /** Replaces the link at once, for whoever has reason to think that it is dead or could be up. */
  reconnect() {
    if (!isWanted) return;
    failures = 0;
    hangUp(isOnline() ? "connecting" : connectionStore.getState().status);
    connect();
  },

  /** For a return to the screen: while the phone slept, no timer was there to notice a dead link. */
  wake: () => (isOnline() ? watchForSilence() : socket.reconnect()),

  /** Only a hint: a server on this machine or network can be reached with no internet. */
  setHasNetwork(value) {
    if (value === hasNetwork) return;
    hasNetwork = value;
    if (hasNetwork) socket.reconnect();
    else if (isWanted) reconnectLater();
  },
};
