import { socket } from "../socket/socket";
import { refreshCards, updateCards } from "./cards";

socket.on("ready", refreshCards);
socket.on("group.updated", refreshCards);
socket.on("group.removed", ({ groupId }) =>
  updateCards((cards) => cards.filter(({ id }) => id !== groupId)),
);
