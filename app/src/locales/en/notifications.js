import { formatTime } from "../format";

const ROLE_CHANGES = {
  owner: (group) => `You now own ${group}`,
  admin: (group) => `You are now an admin of ${group}`,
  member: (group) => `You are no longer an admin of ${group}`,
};

export default {
  title: "Notifications",
  bell: (unread) =>
    unread ? `Notifications, ${unread} unread` : "Notifications",
  unread: "Unread",
  markAllRead: "Mark all as read",
  emptyTitle: "Nothing yet",
  emptyHelp: "Mentions of you, and news of your groups and roles, appear here.",
  headlines: {
    mention: ({ detail }) => `${detail.author.displayName} mentioned you`,
    verified: ({ detail, groupName }) =>
      `${groupName} is ${detail.isVerified ? "now" : "no longer"} verified`,
    affiliation: ({ detail: { voucherName, vouchedName, isVouched } }) =>
      `${voucherName} ${isVouched ? "now" : "no longer"} vouches for ${vouchedName}`,
    role: ({ detail, groupName }) => ROLE_CHANGES[detail.role](groupName),
  },

  bannerTitle: "Notifications are off",
  bannerHelp: "You will miss messages and mentions.",
  turnOn: "Turn on",
  openSettings: "Open settings",
  blockedInBrowser: "Allow them in this site's settings, beside the address.",
  unsupported: "This browser shows them only over HTTPS, or not at all.",

  settings: "Notification settings",
  settingsHelp: "Levels for groups and channels, and quiet hours",
  groups: "Groups",
  wholeGroup: "Notify me about",
  channels: "Channels",
  channelsHelp: "A channel's own level beats the group's.",
  levels: { all: "All", mentions: "Mentions", none: "None" },
  levelHelp: {
    all: "Every message",
    mentions: "Only when I am mentioned",
    none: "Nothing",
  },
  sameAsGroup: "Same as the group",
  everywhere: "In every group",
  quietHours: "Quiet hours",
  quietHoursDetail: "Silence notifications at set times",
  quietSpan: (start, end) => `${formatTime(start)} to ${formatTime(end)}`,
  quietZone: (timeZone) => `Every day, in ${timeZone.replace(/_/g, " ")}`,
  quietHoursHelp:
    "Mentions still come through wherever the level is Mentions. The Notifications list records them all.",
  quietStart: "From",
  quietEnd: "Until",

  channelName: "Messages",
  reply: "Reply",
  send: "Send",
  hiddenTitle: "Group Chat",
  hiddenBody: "Something new is waiting. Unlock the app to see it.",
  replyWaiting: "Your reply will be sent when you are back online.",
  replyKept: "Your reply is not sent yet. Open the chat to send it.",
  replyFailed: "Your reply was not sent. Open the chat to see it.",
};
