import { formatUnread } from "../format";

export default {
  title: "Places",
  create: "Create a place",
  explore: "Explore",
  emptyTitle: "No places yet",
  allArchivedTitle: "Nothing on Home",
  emptyHelp:
    "A place is a group that your friends can walk into. Make one, or find one that is open to all.",
  pickTitle: "Walk into a place",
  pickHelp:
    "A card lights up while someone is there. Pick one to join them, or to be the first.",
  rightNow: "Right now",
  walkInto: (name, who) => `Walk into ${name}: ${who}`,
  unread: (count) => `${formatUnread(count)} unread`,
  tabTitle: (name, unreadCount) =>
    unreadCount > 0 ? `(${formatUnread(unreadCount)}) ${name}` : name,
  pinned: "pinned",
  options: (name) => `Options for ${name}`,
  pin: ({ pinned }) => (pinned ? "Unpin" : "Pin"),
  archive: ({ archived }) => (archived ? "Unarchive" : "Archive"),
  orSwipeRight: "Or swipe the card right",
  orSwipeLeft: "Or swipe the card left",
  moveEarlier: "Move earlier",
  moveLater: "Move later",
  position: (place, count) =>
    `Card ${place} of ${count}. You can also hold a card and drag it.`,
  toggled: {
    pinned: ({ name, pinned }) => `${pinned ? "Unpinned" : "Pinned"} ${name}`,
    archived: ({ name, archived }) =>
      archived ? `${name} is back on Home` : `Archived ${name}`,
  },
  moved: (name) => `Moved ${name}`,
  undo: "Undo",
  notSaved: (reason) => `Not saved. ${reason}`,
  archived: "Archived",
  archivedLink: (count) => (count > 0 ? `Archived (${count})` : "Archived"),
  archivedHelp:
    "New messages leave these here. Swipe a card left to put it back on Home.",
  noArchivedTitle: "Nothing archived",
  noArchivedHelp:
    "Swipe a card left on Home to put it away here. You stay a member.",
};
