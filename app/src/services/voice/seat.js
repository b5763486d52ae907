/** My seat on the server: taken, told of my mute state, and taken again whenever the link returns. */
import mitt from "mitt";
import { v7 as newId } from "uuid";
import { MINUTE } from "#protocol/limits";
import { RECONNECTING_AFTER } from "#protocol/voice/limits";
import { strings } from "@/locales";
import { isSilenced, voiceStore } from "@/store/voice";
import { socket } from "../socket/socket";

/** Nobody expects their microphone to go live again long after the room went quiet. */
const GIVE_UP_AFTER = 5 * MINUTE;

/** "taken" (isFirstTime), "lost" (words), "silenced" by an admin, and "acknowledged" (sequence). */
export const seatEvents = mitt();

let seat = null;

const muteState = (state = voiceStore.getState()) => ({
  muted: isSilenced(state),
  deafened: state.deafened,
});

function ask() {
  const { groupId, visitId, wasTaken } = seat;
  if (Date.now() - seat.heardAt > GIVE_UP_AFTER) return lose("disconnected");
  seat.triedAt = Date.now();
  seat.told = muteState();
  const fields = { groupId, visitId, isRejoin: wasTaken, ...seat.told };
  socket.send("voice.join", fields);
}

const lose = (reason) => seatEvents.emit("lost", strings.voice.left[reason]);

export function takeSeat(groupId) {
  seat = { groupId, visitId: newId(), wasTaken: false, heardAt: Date.now() };
  ask();
}

export function giveUpSeat() {
  seat = null;
  socket.send("voice.leave");
}

export function tellMuteState() {
  const { muted, deafened } = muteState();
  if (!seat || (muted === seat.told.muted && deafened === seat.told.deafened))
    return;
  seat.told = { muted, deafened };
  socket.send("voice.mute", seat.told);
}

/** A seat hears from the server every two seconds, so it finds a dead link long before the socket would. */
export function checkLink() {
  if (!seat) return;
  const now = Date.now();
  if (now - seat.heardAt > GIVE_UP_AFTER) return lose("disconnected");
  if (now - Math.max(seat.heardAt, seat.triedAt) < RECONNECTING_AFTER) return;

  // What arrived while this thread was busy is handled before the next tick, and clears the doubt.
  if (seat.doubtedAt > Math.max(seat.heardAt, seat.triedAt)) {
    seat.triedAt = now;
    socket.reconnect();
  }
  seat.doubtedAt = now;
}

const onMine = (type, listener) =>
  socket.on(type, (event) => {
    if (!seat || event.visitId !== seat.visitId) return;
    seat.heardAt = Date.now();
    listener(event);
  });

onMine("voice.joined", () => {
  const isFirstTime = !seat.wasTaken;
  seat.wasTaken = true;
  seatEvents.emit("taken", isFirstTime);
});
onMine("voice.left", ({ reason }) =>
  reason === "disconnected" ? ask() : lose(reason),
);
onMine("voice.muted", () => seatEvents.emit("silenced"));
onMine("error", ({ error }) => seatEvents.emit("lost", error.message));

socket.on("voice.ack", ({ sequence }) => {
  if (!seat) return;
  seat.heardAt = Date.now();
  seatEvents.emit("acknowledged", sequence);
});
socket.on(
  "down",
  () => seat && voiceStore.setState({ status: "reconnecting" }),
);
socket.on("ready", () => {
  if (seat && voiceStore.getState().status === "reconnecting") ask();
});
