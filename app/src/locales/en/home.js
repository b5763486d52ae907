import { formatUnread } from "../format";

export default {
  title: "Places",
  create: "Create a place",
  explore: "Explore",
  emptyTitle: "No places yet",
  emptyHelp:
    "A place is a group that your friends can walk into. Make one, or find one that is open to all.",
  pickTitle: "Walk into a place",
  pickHelp: "Pick a card to see its channels and who is there.",
  unread: (count) => `${formatUnread(count)} unread`,
};
