import { counted } from "../format";

const DAY = { weekday: "short", month: "short", day: "numeric" };
const THIS_YEAR = new Intl.DateTimeFormat(undefined, DAY);
const ANY_YEAR = new Intl.DateTimeFormat(undefined, {
  ...DAY,
  year: "numeric",
});

function day(date, today) {
  const yesterday = new Date(
    today.getFullYear(),
    today.getMonth(),
    today.getDate() - 1,
  );
  if (date.toDateString() === today.toDateString()) return "Today";
  if (date.toDateString() === yesterday.toDateString()) return "Yesterday";
  return (
    date.getFullYear() === today.getFullYear() ? THIS_YEAR : ANY_YEAR
  ).format(date);
}

function typing([first, second, ...others]) {
  if (others.length > 0)
    return `${first} and ${others.length + 1} others are typing…`;
  return second ? `${first} and ${second} are typing…` : `${first} is typing…`;
}

export default {
  placeholder: (channelName) => `Message #${channelName}`,
  send: "Send",
  tooLong: (excess, max) =>
    `${counted(excess, "character")} too long. A message can have ${max.toLocaleString("en")}.`,
  suggestions: "Suggestions",
  replyingTo: (name) => `Replying to ${name}`,
  cancelReply: "Cancel reply",
  editing: "Editing your message",
  cancelEdit: "Cancel editing",
  saveEdit: "Save edit",
  typing,

  emptyTitle: "No messages yet",
  emptyHelp: "Say hello to get things going.",
  beginning: (channelName) => `This is the start of #${channelName}`,
  loadMore: "Load more messages",
  day,
  unread: "Unread messages",
  toLatest: (count) =>
    count ? `Jump to the latest, ${count} unread` : "Jump to the latest",
  gone: "That message is no longer there.",

  status: {
    sending: "Sending",
    sent: "Sent",
    delivered: "Delivered",
    read: "Read",
    failed: "Failed",
  },
  readBy: (count) => `Read by ${count}`,
  retry: "Retry",
  discard: "Discard",
  edited: "edited",
  deleted: "Message deleted",
  blocked: "Message from someone you blocked",
  show: "Show",
  toOriginal: (name, text) => `In reply to ${name}: ${text}`,
  invite: {
    load: "Show the invite",
    open: "Open",
    join: "Join",
    named: (action, groupName) => `${action} ${groupName}`,
    expiredHelp: "Ask for a new link.",
  },

  menu: {
    open: (name) => `Actions for the message from ${name}`,
    reply: "Reply",
    copy: "Copy text",
    copied: "Copied",
    edit: "Edit",
    reactors: "Who reacted",
    report: "Report",
    ban: (name) => `Ban ${name}`,
    remove: "Delete",
    removeTitle: "Delete this message?",
    removeHelp: "It goes for everyone, with its files.",
  },

  reactions: {
    react: (emoji) => `React with ${emoji}`,
    pill: (emoji, count) => `${emoji}, ${counted(count, "reaction")}`,
    more: "More emoji",
    title: "Pick a reaction",
    search: "Search emoji",
    noMatch: "No emoji match. Try another word.",
  },

  customEmoji: {
    title: "Custom emoji",
    add: "Add emoji",
    name: "Name",
    nameHelp: "Members type it between colons, like :party_cat:.",
    remove: (shortcode) => `Remove :${shortcode}:`,
    removeAction: "Remove",
    removeHelp: "Messages that use it will show its name instead.",
    emptyTitle: "No custom emoji yet",
    emptyHelp: "Add a picture or a GIF, and everyone here can use it.",
    emptyHelpForMember: "An admin can add some for everyone here.",
  },
};
