import { strings } from "@/locales";
import { lampsStore, roomsStore, voiceStore } from "@/store/voice";
import { getCards } from "../groups/cards";
import { whileSignedIn } from "../lifecycle";
import { navigationRef } from "../navigationRef";
import { socket } from "../socket/socket";
import { showToast } from "../toast";
import { clearLamps, refreshLamps, setLampsOf } from "./lamps";

const forgetRoom = ({ groupId }) =>
  roomsStore.setState({ [groupId]: undefined });

const outOfReach = ({ participants, people }) => ({
  isOutOfReach: true,
  people,
  participants: participants.map((one) => ({
    ...one,
    speaking: false,
    reconnecting: true,
  })),
});

socket.on("voice.participants", ({ groupId, participants, people }) =>
  roomsStore.setState((rooms) => ({
    [groupId]: { participants, people: people ?? rooms[groupId]?.people },
  })),
);

socket.on("voice.lamps", ({ groupId, items }) => setLampsOf(groupId, items));

socket.on("voice.nudge", ({ groupId, person, isInRoom }) => {
  const card = getCards().find(({ id }) => id === groupId);
  if (!card) return;
  showToast(strings.voice.nudge(person.displayName, card.name, isInRoom), {
    label: strings.voice.open,
    onPress: () => navigationRef.navigate("VoiceRoom", { groupId }),
  });
});

// Lamps are an extra: one that fails to load shows with the next change or connection.
const catchUp = () => refreshLamps().catch(() => {});
socket.on("ready", catchUp);
socket.on("group.updated", catchUp);
socket.on("members.updated", ({ groupId }) => {
  if (lampsStore.getState()[groupId]) catchUp();
});
socket.on("group.removed", forgetRoom);

// A new link is sent every occupied room, and none of those that have emptied meanwhile.
// My own stays in view for as long as I am waiting to get back in.
socket.on("down", () => {
  const { groupId } = voiceStore.getState();
  const mine = roomsStore.getState()[groupId];
  roomsStore.setState(mine ? { [groupId]: outOfReach(mine) } : {}, true);
});
voiceStore.subscribe(({ groupId }, before) => {
  const { isOutOfReach } = roomsStore.getState()[before.groupId] ?? {};
  if (isOutOfReach && groupId !== before.groupId) forgetRoom(before);
});

whileSignedIn({
  stop() {
    roomsStore.setState({}, true);
    clearLamps();
  },
});
