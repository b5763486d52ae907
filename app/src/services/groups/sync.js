import { refreshBlocks } from "../accounts/blocks";
import { queryClient, refreshQueries } from "../queryClient";
import { socket } from "../socket/socket";
import { refreshCards, updateCard, updateCards } from "./cards";
import "./deadlines";
import { detailsKey, refreshDetails } from "./details";

const refreshTickets = () => refreshQueries({ queryKey: ["tickets"] });

socket.on("ready", () => {
  refreshCards();
  refreshBlocks();
  refreshDetails();
  refreshTickets();
});

socket.on("group.updated", ({ groupId }) => {
  refreshCards();
  refreshDetails(groupId);
});

socket.on("group.removed", ({ groupId }) => {
  updateCards((cards) => cards.filter(({ id }) => id !== groupId));
  queryClient.removeQueries({ queryKey: detailsKey(groupId) });
});

socket.on("members.updated", ({ groupId, memberCount }) => {
  updateCard(groupId, () => ({ memberCount }));
  refreshDetails(groupId, "members");
});

socket.on("person.updated", () => refreshDetails());
socket.on("blocks.updated", refreshBlocks);
socket.on("ticket.updated", refreshTickets);
