import { refreshBlocks } from "../accounts/blocks";
import { queryClient } from "../queryClient";
import { socket } from "../socket/socket";
import { refreshCards, updateCard, updateCards } from "./cards";
import "./deadlines";

/** Refetches what is on screen of the queries whose key starts so. */
const invalidate = (...queryKey) => queryClient.invalidateQueries({ queryKey });

socket.on("ready", () => {
  refreshCards();
  refreshBlocks();
  invalidate("place");
  invalidate("tickets");
});

socket.on("group.updated", ({ groupId }) => {
  refreshCards();
  invalidate("place", groupId);
});

socket.on("group.removed", ({ groupId }) => {
  updateCards((cards) => cards.filter(({ id }) => id !== groupId));
  queryClient.removeQueries({ queryKey: ["place", groupId] });
});

socket.on("members.updated", ({ groupId, memberCount }) => {
  updateCard(groupId, () => ({ memberCount }));
  invalidate("place", groupId, "members");
});

socket.on("blocks.updated", refreshBlocks);
socket.on("ticket.updated", () => invalidate("tickets"));
